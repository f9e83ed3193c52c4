import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Collapsible, FieldRow, QueryScreen, TextButton } from '@/components/common';
import {
  FormNumberField,
  FormScreen,
  FormTextField,
  useFormDatabase,
  useSubmission,
} from '@/components/forms';
import { saveRecipe } from '@/db/commands/recipes';
import { findRecipeDetail, type RecipeDetail } from '@/db/queries/recipes';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { EC_UNIT } from './fieldOptions';
import { IngredientCard } from './IngredientCard';
import { EMPTY_INGREDIENT, useRecipeForm } from './useRecipeForm';

function RecipeForm({ detail }: { detail: RecipeDetail | null }): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const form = useRecipeForm(detail);
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const submission = useSubmission(form, {
    save(output) {
      const recipe = { ...output, items: output.items.map(({ unit, ...item }) => item) };
      return database.write((transaction) => saveRecipe(transaction, recipe, detail?.recipe.id));
    },
  });

  return (
    <FormScreen
      title={t(detail ? 'water.recipes.edit' : 'water.recipes.add')}
      submission={submission}
      summary={detail ? t('water.recipes.keepsLogs') : undefined}
    >
      <FormTextField control={control} name="name" label={t('common.name')} />
      {fields.map(({ id }, index) => (
        <IngredientCard
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <TextButton
        icon="plus"
        label={t('water.recipes.addIngredient')}
        className="-my-2 px-1"
        onPress={() => append(EMPTY_INGREDIENT, { shouldFocus: false })}
      />
      <Collapsible
        icon="target"
        title={t('water.recipes.targets')}
        shouldOpen={detail !== null || submission.hasErrorIn('ecTarget', 'phTarget')}
      >
        <FieldRow>
          <FormNumberField
            control={control}
            name="ecTarget"
            label={t('water.recipes.ecTarget')}
            suffix={EC_UNIT}
          />
          <FormNumberField control={control} name="phTarget" label={t('water.recipes.phTarget')} />
        </FieldRow>
      </Collapsible>
    </FormScreen>
  );
}

export function RecipeFormScreen({ route }: ScreenProps<'RecipeForm'>): ReactNode {
  const { t } = useTranslation();
  const detailQuery = useDatabaseQuery(findRecipeDetail, route.params?.recipeId);
  return (
    <QueryScreen title={t('water.recipes.recipe')} query={detailQuery}>
      {(detail) => <RecipeForm detail={detail} />}
    </QueryScreen>
  );
}
