import type { RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';
import { assertNotInFuture } from './logDates';

export async function saveSubsidy(
  transaction: Transaction,
  fields: RecordFields<'subsidy'>,
  subsidyId?: string,
): Promise<string> {
  assertAmounts(fields.amountCents);
  assertNotInFuture(transaction, fields.date);
  return transaction.save('subsidy', subsidyId, fields);
}

export function deleteSubsidy(transaction: Transaction, subsidyId: string): Promise<void> {
  return transaction.delete('subsidy', [subsidyId]);
}
