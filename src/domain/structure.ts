import { RuleError } from './ruleError';

const MAX_BAGS_PER_STEP = 10_000;
const MAX_ROWS_PER_STEP = 200;

/** Returns how many bags fit in a row, or `null` without both measurements. */
export function calculateRowCapacity(
  lengthMm: number | null,
  spacingMm: number | null,
): number | null {
  return lengthMm && spacingMm ? Math.floor(lengthMm / spacingMm) : null;
}

export function assertStepSize(rowCount: number, bagsPerRow: number): void {
  if (rowCount * bagsPerRow > MAX_BAGS_PER_STEP) {
    throw new RuleError('farm.errors.tooManyBags', { limit: MAX_BAGS_PER_STEP });
  }
  if (rowCount > MAX_ROWS_PER_STEP) {
    throw new RuleError('farm.errors.tooManyRows', { limit: MAX_ROWS_PER_STEP });
  }
}
