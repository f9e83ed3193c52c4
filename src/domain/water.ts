import type { CalendarDate, RecipeItems } from '@/types/records';

import { createRange, groupBy, sumBy } from './collections';
import { addDays, countDaysBetween, getPeriodRange } from './dates';
import { calculateDose } from './doses';
import { ML_PER_LITRE } from './units';

export const RECIPE_VOLUME_ML = 1000 * ML_PER_LITRE;

const DAYS_PER_WEEK = 7;

export interface IngredientDose {
  productId: string;
  doseBaseUnits: number;
}

interface AppliedIngredient {
  productId: string;
  actualDoseBaseUnits: number;
  waterMl: number | null;
}

export interface WateringStatus {
  lastDate: CalendarDate | null;
  hasLivingPlants: boolean;
}

export function calculateIngredientDoses(items: RecipeItems, waterMl: number): IngredientDose[] {
  return items.map(({ productId, baseUnitsPer1000L: rateBaseUnits }) => ({
    productId,
    doseBaseUnits: calculateDose({ rateBaseUnits, perWaterMl: RECIPE_VOLUME_ML, waterMl }),
  }));
}

export function sumDosesByProduct(doses: readonly IngredientDose[]): IngredientDose[] {
  return [...groupBy(doses, (dose) => dose.productId)].map(([productId, productDoses]) => ({
    productId,
    doseBaseUnits: sumBy(productDoses, (dose) => dose.doseBaseUnits),
  }));
}

/** Returns the rates at which `ingredients` were applied, once per product. */
export function deriveRecipeItems(ingredients: readonly AppliedIngredient[]): RecipeItems {
  const groups = [...groupBy(ingredients, (ingredient) => ingredient.productId).values()];
  return groups.flatMap(([{ productId, actualDoseBaseUnits: rateBaseUnits, waterMl }]) => {
    if (!waterMl) return [];
    const dilution = { rateBaseUnits, perWaterMl: waterMl, waterMl: RECIPE_VOLUME_ML };
    return { productId, baseUnitsPer1000L: calculateDose(dilution) };
  });
}

/** A tunnel is due once a day while it has living plants or a log from the last week. */
export function isWateringDue(
  { lastDate, hasLivingPlants }: WateringStatus,
  today: CalendarDate,
): boolean {
  if (lastDate === null) return hasLivingPlants;
  const elapsedDays = countDaysBetween(lastDate, today);
  return elapsedDays > 0 && (hasLivingPlants || elapsedDays <= DAYS_PER_WEEK);
}

export function addWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** Returns `weekCount` Mondays in ascending order. The last starts the week of `date`. */
export function listWeekStarts(date: CalendarDate, weekCount: number): CalendarDate[] {
  const { startDate } = getPeriodRange(date, 'isoWeek');
  return createRange(1 - weekCount, weekCount).map((offset) => addWeeks(startDate, offset));
}
