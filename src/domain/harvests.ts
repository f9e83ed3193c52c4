import type { Grade } from '@/types/records';

import { sumBy } from './collections';
import { multiplyAndDivide } from './numbers';
import { GRAMS_PER_KG } from './units';

export const GRADES: readonly Grade[] = ['premium', 'gradeA', 'gradeB', 'reject'];

/** These limits keep grams × cents within SQLite's 64-bit integers. */
export const MAX_LINE_KG = 1_000_000;
export const MAX_PRICE_PER_KG = 1_000_000;

/** One grade of one picking. */
export interface HarvestLine {
  grade: Grade;
  marketableGrams: number;
  wasteGrams: number;
  pricePerKgCents: number | null;
}

export interface HarvestTotals {
  /** The yield. It includes the Reject grade, which can sell. */
  marketableGrams: number;
  wasteGrams: number;
  /** The part of `marketableGrams` that has no price yet. */
  unpricedGrams: number;
  revenueCents: number;
}

export function hasWeight(line: HarvestLine): boolean {
  return line.marketableGrams > 0 || line.wasteGrams > 0;
}

export function calculateLineRevenue({ marketableGrams, pricePerKgCents }: HarvestLine): number {
  return multiplyAndDivide(marketableGrams, pricePerKgCents ?? 0, GRAMS_PER_KG);
}

export function sumHarvestLines(lines: readonly HarvestLine[]): HarvestTotals {
  return {
    marketableGrams: sumBy(lines, (line) => line.marketableGrams),
    wasteGrams: sumBy(lines, (line) => line.wasteGrams),
    unpricedGrams: sumBy(lines, (line) =>
      line.pricePerKgCents === null ? line.marketableGrams : 0,
    ),
    revenueCents: sumBy(lines, calculateLineRevenue),
  };
}

/** Returns cents per kg, weighted by the priced weight, or `null` when nothing has a price. */
export function calculateAveragePrice(totals: HarvestTotals): number | null {
  const pricedGrams = totals.marketableGrams - totals.unpricedGrams;
  return pricedGrams > 0 ? multiplyAndDivide(totals.revenueCents, GRAMS_PER_KG, pricedGrams) : null;
}

/** Returns the share of waste in all that was picked, from 0 to 1. */
export function calculateWasteRatio({
  marketableGrams,
  wasteGrams,
}: Pick<HarvestTotals, 'marketableGrams' | 'wasteGrams'>): number {
  return wasteGrams === 0 ? 0 : wasteGrams / (marketableGrams + wasteGrams);
}
