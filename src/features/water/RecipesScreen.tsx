import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  ListRow,
  QueryView,
  Screen,
  type IconButtonProps,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { listRecipes } from '@/db/queries/recipes';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { joinParts } from '@/i18n/formatters';

import { formatReadings } from './waterText';

export function RecipesScreen({ navigation }: ScreenProps<'Recipes'>): ReactNode {
  const { t } = useTranslation();
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('water.recipes.add'),
    onPress: () => navigation.navigate('RecipeForm'),
  };
  return (
    <Screen title={t('water.recipes.title')} actions={[addAction]}>
      <QueryView query={useDatabaseQuery(listRecipes)}>
        {(recipes) => (
          <ItemList
            items={recipes}
            getKey={(recipe) => recipe.id}
            renderItem={({ id, name, items, ecTarget, phTarget }) => (
              <ListRow
                hasChevron
                icon="flask"
                tone="accent"
                title={name}
                subtitle={joinParts(
                  t('water.recipes.ingredientCount', { count: items.length }),
                  formatReadings(ecTarget, phTarget),
                )}
                trailing={<SyncMark recordId={id} />}
                onPress={() => navigation.navigate('Recipe', { recipeId: id })}
              />
            )}
            empty={
              <EmptyState
                scene="stock"
                title={t('water.recipes.empty.title')}
                message={t('water.recipes.empty.message')}
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
