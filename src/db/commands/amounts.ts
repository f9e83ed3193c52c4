import { RuleError } from '@/domain/ruleError';

/** Refuses any of `values` that is negative or not an integer. */
export function assertAmounts(...values: number[]): void {
  if (values.some((value) => !Number.isSafeInteger(value) || value < 0))
    throw new RuleError('expenses.errors.invalidAmount');
}
