import { assertPlanDates } from '@/domain/seasons';

import type { RecordFields, Transaction } from '../types';

export async function saveSeasonPlan(
  transaction: Transaction,
  fields: RecordFields<'seasonPlan'>,
  planId?: string,
): Promise<string> {
  assertPlanDates(fields);
  return transaction.save('seasonPlan', planId, fields);
}

/** Batches that were created from the plan are kept. */
export function deleteSeasonPlan(transaction: Transaction, planId: string): Promise<void> {
  return transaction.delete('seasonPlan', [planId]);
}
