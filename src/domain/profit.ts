import { multiplyAndDivide } from './numbers';
import { GRAMS_PER_KG } from './units';

/** Yield per plant has two decimals in kg, because 4.901 is easily read as 4,901. */
const YIELD_STEP_GRAMS = 10;

export interface BatchTotals {
  revenueCents: number;
  linkedCostCents: number;
  tunnelShareCents: number;
  marketableGrams: number;
  /** Every plant that the batch has had, ended ones included. */
  plantCount: number;
}

export interface BatchResult extends BatchTotals {
  profitCents: number;
  costPerKgCents: number | null;
  gramsPerPlant: number | null;
}

/** Returns `null` when `marketableGrams` is 0. */
export function calculateCostPerKg(costCents: number, marketableGrams: number): number | null {
  return marketableGrams === 0 ? null : multiplyAndDivide(costCents, GRAMS_PER_KG, marketableGrams);
}

function calculateGramsPerPlant(marketableGrams: number, plantCount: number): number | null {
  if (marketableGrams === 0 || plantCount === 0) return null;
  return Math.round(marketableGrams / plantCount / YIELD_STEP_GRAMS) * YIELD_STEP_GRAMS;
}

export function calculateBatchResult(totals: BatchTotals): BatchResult {
  const { revenueCents, linkedCostCents, tunnelShareCents, marketableGrams, plantCount } = totals;
  const costCents = linkedCostCents + tunnelShareCents;
  return {
    ...totals,
    profitCents: revenueCents - costCents,
    costPerKgCents: calculateCostPerKg(costCents, marketableGrams),
    gramsPerPlant: calculateGramsPerPlant(marketableGrams, plantCount),
  };
}
