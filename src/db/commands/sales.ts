import { RuleError } from '@/domain/ruleError';

import type { RecordFields, Transaction } from '../types';
import { assertNotInFuture } from './logDates';

function assertPositive(cents: number): void {
  if (cents <= 0) throw new RuleError('sales.errors.notPositive');
}

export function saveBuyer(
  transaction: Transaction,
  fields: RecordFields<'buyer'>,
  buyerId?: string,
): Promise<string> {
  return transaction.save('buyer', buyerId, fields);
}

/** The buyer's sales and payments remain. */
export function deleteBuyer(transaction: Transaction, buyerId: string): Promise<void> {
  return transaction.delete('buyer', [buyerId]);
}

export async function saveBuyerPayment(
  transaction: Transaction,
  fields: RecordFields<'buyerPayment'>,
  paymentId?: string,
): Promise<string> {
  assertNotInFuture(transaction, fields.date);
  assertPositive(fields.amountCents);
  return transaction.save('buyerPayment', paymentId, fields);
}

export function deleteBuyerPayment(transaction: Transaction, paymentId: string): Promise<void> {
  return transaction.delete('buyerPayment', [paymentId]);
}

export async function saveMarketPrice(
  transaction: Transaction,
  fields: RecordFields<'marketPrice'>,
  marketPriceId?: string,
): Promise<string> {
  assertNotInFuture(transaction, fields.date);
  assertPositive(fields.pricePerKgCents);
  return transaction.save('marketPrice', marketPriceId, fields);
}

export function deleteMarketPrice(transaction: Transaction, marketPriceId: string): Promise<void> {
  return transaction.delete('marketPrice', [marketPriceId]);
}
