import { and, desc, eq } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { estimateLoan, type LoanEstimate } from '@/domain/loans';
import type { CalendarDate } from '@/types/records';

import { loanRepayments, loans, type Loan, type LoanRepayment } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { getRecord } from './records';

export interface LoanSummary extends Loan, LoanEstimate {}

export interface LoanDetail {
  loan: LoanSummary;
  repayments: LoanRepayment[];
}

/** Lists running loans before repaid ones, and the newest first. */
export async function listLoans(db: Db, today: CalendarDate): Promise<LoanSummary[]> {
  const { loanId, date, amountCents } = loanRepayments;
  const repayments = await db
    .select({ loanId, date, amountCents })
    .from(loanRepayments)
    .where(isNotDeleted(loanRepayments));
  const repaymentsByLoan = groupBy(repayments, (repayment) => repayment.loanId);
  const farmLoans = await db
    .select()
    .from(loans)
    .where(isNotDeleted(loans))
    .orderBy(desc(loans.startDate));
  return farmLoans
    .map((loan) => ({ ...loan, ...estimateLoan(loan, repaymentsByLoan.get(loan.id) ?? [], today) }))
    .sort((a, b) => Math.sign(b.balanceCents) - Math.sign(a.balanceCents));
}

export async function getLoanDetail(
  db: Db,
  loanId: string,
  today: CalendarDate,
): Promise<LoanDetail> {
  const loan = await getRecord(db, 'loan', loanId);
  const repayments = await db
    .select()
    .from(loanRepayments)
    .where(and(eq(loanRepayments.loanId, loanId), isNotDeleted(loanRepayments)))
    .orderBy(desc(loanRepayments.date), desc(loanRepayments.id));
  return { loan: { ...loan, ...estimateLoan(loan, repayments, today) }, repayments };
}
