import { useTranslation } from 'react-i18next';

import {
  createFieldRule,
  FieldError,
  parseNumberField,
  useValidatedForm,
  type ValidatedForm,
} from '@/components/forms';
import type { RecipeDetail } from '@/db/queries/recipes';
import type { RecordFields } from '@/db/types';
import { toInputText } from '@/domain/numbers';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import type { ProductUnit } from '@/types/records';

import { EC_OPTIONS, PH_OPTIONS } from './fieldOptions';

interface IngredientValues {
  productId: string | null;
  /** Typed in `unit`. */
  baseUnitsPer1000L: string;
  unit: ProductUnit;
}

interface RecipeValues {
  name: string;
  ecTarget: string;
  phTarget: string;
  items: IngredientValues[];
}

interface RecipeOutput extends Required<RecordFields<'fertigationRecipe'>> {
  items: { productId: string; baseUnitsPer1000L: number; unit: ProductUnit }[];
}

export type RecipeFormState = ValidatedForm<RecipeValues, RecipeOutput>;

export const EMPTY_INGREDIENT: IngredientValues = {
  productId: null,
  baseUnitsPer1000L: '',
  unit: 'kg',
};

const MAX_RATE_BASE_UNITS = 1000 * BASE_UNITS_PER_UNIT.kg;

function toIngredientValues({ recipe, products }: RecipeDetail): IngredientValues[] {
  return recipe.items.map(({ productId, baseUnitsPer1000L }) => {
    const { unit } = products.find(({ id }) => id === productId) ?? EMPTY_INGREDIENT;
    const rateText = toInputText(baseUnitsPer1000L, BASE_UNITS_PER_UNIT[unit]);
    return { productId, baseUnitsPer1000L: rateText, unit };
  });
}

export function useRecipeForm(detail: RecipeDetail | null): RecipeFormState {
  const { t } = useTranslation();

  function parseRate(input: string, { unit }: IngredientValues): number {
    const scale = BASE_UNITS_PER_UNIT[unit];
    const options = { scale, isPositive: true, max: MAX_RATE_BASE_UNITS / scale };
    const rateBaseUnits = parseNumberField(t, input, options);
    if (rateBaseUnits === null) throw new FieldError(t('validation.required'));
    return rateBaseUnits;
  }

  return useValidatedForm<RecipeValues, RecipeOutput>(
    {
      name: detail?.recipe.name ?? '',
      ecTarget: String(detail?.recipe.ecTarget ?? ''),
      phTarget: String(detail?.recipe.phTarget ?? ''),
      items: detail ? toIngredientValues(detail) : [EMPTY_INGREDIENT],
    },
    (rules) => ({
      name: rules.requiredText(),
      ecTarget: rules.optionalNumber(EC_OPTIONS),
      phTarget: rules.optionalNumber(PH_OPTIONS),
      items: rules.listOf({
        productId: rules.requiredChoice<string>(),
        baseUnitsPer1000L: createFieldRule(parseRate),
        unit: rules.anyValue<ProductUnit>(),
      }),
    }),
  );
}
