import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ErrorText, FieldRow, TextButton } from '@/components/common';
import { FormChoiceField, FormNumberField } from '@/components/forms';
import { listProductStocks } from '@/db/queries/stock';
import { requiresIntervals } from '@/domain/safety';
import { isConvertible, PRODUCT_UNITS } from '@/domain/stock';
import { FormProductPicker } from '@/features/inventory';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import type { RecipeFormState } from './useRecipeForm';

interface IngredientCardProps {
  form: RecipeFormState;
  index: number;
  onRemove?: () => void;
}

export function IngredientCard({ form, index, onRemove }: IngredientCardProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { data: products = [] } = useDatabaseQuery(listProductStocks);
  const { productId, unit, baseUnitsPer1000L } = useWatch({ control, name: `items.${index}` });
  const product = products.find(({ id }) => id === productId);
  const units = PRODUCT_UNITS.filter((otherUnit) => isConvertible(unit, otherUnit));

  /** A typed amount keeps its unit, unless the picked product is of the other dimension. */
  function applyProductUnit(pickedId: string | null): void {
    const productUnit = products.find(({ id }) => id === pickedId)?.unit;
    if (productUnit && (baseUnitsPer1000L === '' || !isConvertible(unit, productUnit))) {
      form.setValue(`items.${index}.unit`, productUnit);
    }
  }

  return (
    <Card>
      <FormProductPicker
        control={control}
        name={`items.${index}.productId`}
        label={t('water.recipes.ingredient', { number: index + 1 })}
        preferredType="fertilizer"
        onPicked={applyProductUnit}
      />
      {product && requiresIntervals(product.type) && (
        <ErrorText message={t('water.errors.ingredientNeedsIntervals', { name: product.name })} />
      )}
      <FieldRow>
        <FormNumberField
          control={control}
          name={`items.${index}.baseUnitsPer1000L`}
          label={t('water.recipes.rate')}
          suffix={unit}
        />
        <FormChoiceField
          control={control}
          name={`items.${index}.unit`}
          label={t('water.recipes.unit')}
          options={units.map((value) => ({ value, label: value }))}
        />
      </FieldRow>
      {onRemove && (
        <TextButton
          icon="close"
          label={t('water.recipes.removeIngredient')}
          className="-my-2 self-end"
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
