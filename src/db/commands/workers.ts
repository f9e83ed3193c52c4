import { RuleError } from '@/domain/ruleError';
import { calculateEarnedCents } from '@/domain/wages';

import type { RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';
import { assertNotInFuture } from './logDates';

export interface WorkerPaymentInput extends Omit<
  RecordFields<'workerPayment'>,
  'earnedCents' | 'halfDayCount'
> {
  /** An advance ignores this and `dailyRateCents`. A wage of 0 days pays what is already owed. */
  halfDayCount?: number;
  dailyRateCents?: number;
}

export async function saveWorker(
  transaction: Transaction,
  fields: RecordFields<'worker'>,
  workerId?: string,
): Promise<string> {
  assertAmounts(fields.dailyRateCents);
  return transaction.save('worker', workerId, fields);
}

/** The worker's payments remain in the farm's spending. */
export function deleteWorker(transaction: Transaction, workerId: string): Promise<void> {
  return transaction.delete('worker', [workerId]);
}

/** Stores what a wage earned, so that a later change of the worker's rate does not alter it. */
export async function saveWorkerPayment(
  transaction: Transaction,
  { dailyRateCents = 0, ...fields }: WorkerPaymentInput,
  paymentId?: string,
): Promise<string> {
  const halfDayCount = fields.type === 'wage' ? (fields.halfDayCount ?? 0) : 0;
  if (!Number.isInteger(halfDayCount) || halfDayCount < 0)
    throw new RuleError('labor.errors.halfDays');
  assertAmounts(fields.amountCents, dailyRateCents);
  assertNotInFuture(transaction, fields.date);
  const earnedCents = calculateEarnedCents(halfDayCount, dailyRateCents);
  return transaction.save('workerPayment', paymentId, { ...fields, halfDayCount, earnedCents });
}

export function deleteWorkerPayment(transaction: Transaction, paymentId: string): Promise<void> {
  return transaction.delete('workerPayment', [paymentId]);
}
