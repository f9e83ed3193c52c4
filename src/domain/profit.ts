import { multiplyAndDivide } from './numbers';
import { GRAMS_PER_KG } from './units';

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

export function calculateBatchResult(totals: BatchTotals): BatchResult {
  const { revenueCents, linkedCostCents, tunnelShareCents, marketableGrams, plantCount } = totals;
  const costCents = linkedCostCents + tunnelShareCents;
  const hasYield = marketableGrams > 0 && plantCount > 0;
  return {
    ...totals,
    profitCents: revenueCents - costCents,
    costPerKgCents: calculateCostPerKg(costCents, marketableGrams),
    gramsPerPlant: hasYield ? multiplyAndDivide(marketableGrams, 1, plantCount) : null,
  };
}
