import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBoundField, type Binding, type BoundField } from '@/components/forms';
import { RecordPicker, useOwnerAction } from '@/components/records';
import { listRecipes } from '@/db/queries/recipes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';

import { formatReadings } from './waterText';

export function FormRecipePicker<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field: BoundField<string | null> = useBoundField(binding);
  const { data: recipes = [] } = useDatabaseQuery(listRecipes);
  return (
    <RecordPicker
      {...field}
      isOptional
      label={t('water.recipes.recipe')}
      options={recipes.map((recipe) => ({
        value: recipe.id,
        label: recipe.name,
        description: formatReadings(recipe.ecTarget, recipe.phTarget),
        icon: 'flask',
        tone: 'accent',
      }))}
      fallbackLabel={useRecord('fertigationRecipe', field.value)?.name}
      createAction={useOwnerAction({
        label: t('water.recipes.add'),
        onPress: () => navigation.navigate('RecipeForm'),
      })}
    />
  );
}
