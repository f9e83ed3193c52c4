import type { ApplicationMethod } from '@/types/records';

import { multiplyAndDivide } from './numbers';

export const APPLICATION_METHODS: readonly ApplicationMethod[] = [
  'spray',
  'drench',
  'fertigation',
  'granular',
];

const DOSE_TOLERANCE_PERCENT = 10;

/** `rateBaseUnits` of product per `perWaterMl` of water, in a tank of `waterMl`. */
export interface Dilution {
  rateBaseUnits: number;
  perWaterMl: number;
  waterMl: number;
}

export interface Doses {
  plannedDoseBaseUnits: number | null;
  actualDoseBaseUnits: number | null;
}

export function calculateDose({ rateBaseUnits, perWaterMl, waterMl }: Dilution): number {
  return multiplyAndDivide(rateBaseUnits, waterMl, perWaterMl);
}

/** Returns the signed share by which the actual dose misses the plan, or null within tolerance. */
export function getDoseDeviation({
  plannedDoseBaseUnits,
  actualDoseBaseUnits,
}: Doses): number | null {
  if (!plannedDoseBaseUnits || actualDoseBaseUnits === null) return null;
  const difference = actualDoseBaseUnits - plannedDoseBaseUnits;
  const isTolerated = Math.abs(difference) * 100 <= plannedDoseBaseUnits * DOSE_TOLERANCE_PERCENT;
  return isTolerated ? null : difference / plannedDoseBaseUnits;
}
