import { BASE_UNITS_PER_UNIT, SMALL_UNITS } from '@/domain/stock';
import type { ProductUnit } from '@/types/records';

import { formatWithUnit } from './formatters';

/** "1.75 L". Less than 1 kg or 1 L is shown in g or mL, so that a small dose keeps its digits. */
export function formatQuantity(baseUnits: number, unit: ProductUnit): string {
  const isFraction = baseUnits !== 0 && Math.abs(baseUnits) < BASE_UNITS_PER_UNIT[unit];
  const displayUnit = isFraction ? SMALL_UNITS[unit] : unit;
  return formatWithUnit(baseUnits / BASE_UNITS_PER_UNIT[displayUnit], displayUnit);
}
