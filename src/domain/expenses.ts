import type { ExpenseCategory } from '@/types/records';

export const EXPENSE_CATEGORIES: readonly ExpenseCategory[] = [
  'seeds',
  'inputs',
  'labor',
  'transportation',
  'utilities',
  'infrastructure',
  'other',
];

/** Returns the used part of a budget, which may exceed 1, or `null` when `budgetCents` is 0. */
export function calculateBudgetUse(spentCents: number, budgetCents: number): number | null {
  return budgetCents === 0 ? null : spentCents / budgetCents;
}
