import type { CalendarMonth } from '@/domain/dates';
import { deriveId } from '@/domain/ids';

import { listBudgets, listCopyableBudgets } from '../queries/budgets';
import type { Budget } from '../schema';
import type { Transaction } from '../types';
import { assertAmounts } from './amounts';

/**
 * Sets the budgets of `month`. An `amountCents` of 0 removes one. Unchanged budgets are not
 * written, so that another phone's edit of them stays.
 */
export async function saveBudgets(
  transaction: Transaction,
  month: CalendarMonth,
  amounts: readonly Pick<Budget, 'category' | 'amountCents'>[],
): Promise<void> {
  const existingBudgets = await listBudgets(transaction.db, month);
  for (const { category, amountCents } of amounts) {
    assertAmounts(amountCents);
    const id = deriveId('budget', category, month);
    const existing = existingBudgets.find((budget) => budget.id === id);
    if (amountCents === (existing?.amountCents ?? 0)) continue;
    if (amountCents === 0) await transaction.delete('budget', [id]);
    else if (existing) await transaction.update('budget', id, { amountCents });
    else await transaction.create('budget', { id, category, month, amountCents });
  }
}

/** Budgets that `month` already has are kept. */
export async function copyPreviousBudgets(
  transaction: Transaction,
  month: CalendarMonth,
): Promise<void> {
  await saveBudgets(transaction, month, await listCopyableBudgets(transaction.db, month));
}

export async function deleteBudgets(transaction: Transaction, month: CalendarMonth): Promise<void> {
  const budgetIds = (await listBudgets(transaction.db, month)).map(({ id }) => id);
  await transaction.delete('budget', budgetIds);
}
