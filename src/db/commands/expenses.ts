import type { RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';
import { assertNotInFuture } from './logDates';

/** The linked batch may be completed, because a bill can arrive after the crop has ended. */
export async function saveExpense(
  transaction: Transaction,
  fields: RecordFields<'expense'>,
  expenseId?: string,
): Promise<string> {
  assertAmounts(fields.amountCents);
  assertNotInFuture(transaction, fields.date);
  return transaction.save('expense', expenseId, fields);
}

export function deleteExpense(transaction: Transaction, expenseId: string): Promise<void> {
  return transaction.delete('expense', [expenseId]);
}
