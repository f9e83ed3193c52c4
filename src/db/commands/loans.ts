import { and, eq, lt } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';

import { getLoanDetail } from '../queries/loans';
import { countRows, getRecord } from '../queries/records';
import { loanRepayments } from '../schema';
import { isNotDeleted } from '../sql';
import type { RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';
import { assertNotInFuture } from './logDates';

export async function saveLoan(
  transaction: Transaction,
  fields: RecordFields<'loan'>,
  loanId?: string,
): Promise<string> {
  assertAmounts(fields.principalCents, fields.rateBasisPoints, fields.termMonths ?? 0);
  if (fields.termMonths === 0) throw new RuleError('finance.errors.zeroTerm');
  assertNotInFuture(transaction, fields.startDate);
  if (loanId !== undefined) {
    const earlierRepaymentCount = await countRows(
      transaction.db,
      loanRepayments,
      and(
        eq(loanRepayments.loanId, loanId),
        lt(loanRepayments.date, fields.startDate),
        isNotDeleted(loanRepayments),
      ),
    );
    if (earlierRepaymentCount > 0) throw new RuleError('finance.errors.repaymentBeforeLoan');
  }
  return transaction.save('loan', loanId, fields);
}

/** Deletes the loan's repayments with it. */
export async function deleteLoan(transaction: Transaction, loanId: string): Promise<void> {
  const { repayments } = await getLoanDetail(transaction.db, loanId, transaction.today);
  const repaymentIds = repayments.map(({ id }) => id);
  await transaction.delete('loanRepayment', repaymentIds);
  await transaction.delete('loan', [loanId]);
}

export async function saveRepayment(
  transaction: Transaction,
  fields: RecordFields<'loanRepayment'>,
  repaymentId?: string,
): Promise<string> {
  assertAmounts(fields.amountCents);
  assertNotInFuture(transaction, fields.date);
  const loan = await getRecord(transaction.db, 'loan', fields.loanId);
  if (fields.date < loan.startDate) throw new RuleError('finance.errors.repaymentBeforeLoan');
  return transaction.save('loanRepayment', repaymentId, fields);
}

export function deleteRepayment(transaction: Transaction, repaymentId: string): Promise<void> {
  return transaction.delete('loanRepayment', [repaymentId]);
}
