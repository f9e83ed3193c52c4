import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen, Screen, ScreenContent, Section, StatRow } from '@/components/common';
import { deleteRecipe } from '@/db/commands/recipes';
import { getRecord } from '@/db/queries/records';
import type { FertigationRecipe } from '@/db/schema';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDeleteCommand } from '@/hooks/useDeleteCommand';
import { formatNumber } from '@/i18n/numberFormat';

import { EC_UNIT } from './fieldOptions';
import { TankCalculator } from './TankCalculator';

function RecipeView({ recipe }: { recipe: FertigationRecipe }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteCommand();
  const { id, name, ecTarget, phTarget, items } = recipe;

  function requestDeletion(): void {
    void deleteRecord({
      name,
      consequence: t('water.recipes.keepsLogs'),
      command: (transaction) => deleteRecipe(transaction, id),
      onDeleted: navigation.goBack,
    });
  }

  return (
    <Screen
      title={name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('RecipeForm', { recipeId: id }),
        },
        { icon: 'trash-can-outline', label: t('common.delete'), onPress: requestDeletion },
      ]}
    >
      <ScreenContent>
        <StatRow
          stats={[
            {
              label: t('water.recipes.ecTarget'),
              value: ecTarget === null ? '–' : `${formatNumber(ecTarget, 2)} ${EC_UNIT}`,
            },
            {
              label: t('water.recipes.phTarget'),
              value: phTarget === null ? '–' : formatNumber(phTarget, 2),
            },
          ]}
        />
        <Section title={t('water.recipes.calculator')}>
          <TankCalculator items={items} />
        </Section>
      </ScreenContent>
    </Screen>
  );
}

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactNode {
  const { t } = useTranslation();
  const { recipeId } = route.params;
  const query = useDatabaseQuery(getRecord<'fertigationRecipe'>, 'fertigationRecipe', recipeId);
  return (
    <QueryScreen title={t('water.recipes.recipe')} query={query}>
      {(recipe) => <RecipeView recipe={recipe} />}
    </QueryScreen>
  );
}
