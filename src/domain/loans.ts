import type { CalendarDate, InterestMethod } from '@/types/records';

import { sumBy } from './collections';
import { addMonths } from './dates';
import { multiplyAndDivide } from './numbers';

export const BASIS_POINTS_PER_PERCENT = 100;
/** Divides a yearly rate in basis points into a monthly fraction. */
const MONTHLY_RATE_DIVISOR = 12 * 100 * BASIS_POINTS_PER_PERCENT;

export interface LoanTerms {
  principalCents: number;
  rateBasisPoints: number;
  interestMethod: InterestMethod;
  termMonths: number | null;
  startDate: CalendarDate;
}

export interface Repayment {
  date: CalendarDate;
  amountCents: number;
}

export interface Instalment {
  dueDate: CalendarDate;
  amountCents: number;
  isOverdue: boolean;
}

export interface LoanEstimate {
  repaidCents: number;
  balanceCents: number;
  /** Null for a loan without a term. */
  instalmentCents: number | null;
  /** Null for a loan without a term, and for one that is repaid. */
  nextInstalment: Instalment | null;
}

function calculateInterest(loan: LoanTerms, baseCents: number, monthCount = 1): number {
  return multiplyAndDivide(baseCents, loan.rateBasisPoints * monthCount, MONTHLY_RATE_DIVISOR);
}

/** A flat loan with a term owes all of its interest from the start. */
function calculateOpeningBalance(loan: LoanTerms): number {
  const { principalCents, interestMethod, termMonths } = loan;
  if (interestMethod === 'reducing' || termMonths === null) return principalCents;
  return principalCents + calculateInterest(loan, principalCents, termMonths);
}

function calculateMonthlyInterest(loan: LoanTerms, balanceCents: number): number {
  if (loan.interestMethod === 'reducing') return calculateInterest(loan, balanceCents);
  return loan.termMonths === null ? calculateInterest(loan, loan.principalCents) : 0;
}

/** Returns the equal monthly payment, or `null` for a loan without a term. */
export function calculateInstalment(loan: LoanTerms): number | null {
  const { principalCents, rateBasisPoints, interestMethod, termMonths } = loan;
  if (termMonths === null) return null;
  if (interestMethod === 'flat' || rateBasisPoints === 0)
    return multiplyAndDivide(calculateOpeningBalance(loan), 1, termMonths);
  const monthlyRate = rateBasisPoints / MONTHLY_RATE_DIVISOR;
  return Math.round((principalCents * monthlyRate) / (1 - (1 + monthlyRate) ** -termMonths));
}

function sumRepaymentsThrough(repayments: readonly Repayment[], date: CalendarDate): number {
  return sumBy(repayments, (repayment) => (repayment.date <= date ? repayment.amountCents : 0));
}

/** Adds interest at the end of each whole month since the start, until the loan is repaid. */
function estimateBalance(
  loan: LoanTerms,
  repayments: readonly Repayment[],
  date: CalendarDate,
): number {
  let chargedCents = calculateOpeningBalance(loan);
  for (let monthCount = 1; addMonths(loan.startDate, monthCount) <= date; monthCount += 1) {
    const periodStart = addMonths(loan.startDate, monthCount - 1);
    const periodEnd = addMonths(loan.startDate, monthCount);
    if (sumRepaymentsThrough(repayments, periodEnd) >= chargedCents) return 0;
    const openingCents = chargedCents - sumRepaymentsThrough(repayments, periodStart);
    chargedCents += calculateMonthlyInterest(loan, openingCents);
  }
  return Math.max(0, chargedCents - sumRepaymentsThrough(repayments, date));
}

/** Repayments cover instalments in order, and the last instalment clears the balance. */
function findNextInstalment(
  loan: LoanTerms,
  repayments: readonly Repayment[],
  today: CalendarDate,
): Instalment | null {
  const instalmentCents = calculateInstalment(loan);
  if (!instalmentCents || loan.termMonths === null) return null;
  const repaidCents = sumRepaymentsThrough(repayments, today);
  const ordinal = Math.min(Math.floor(repaidCents / instalmentCents) + 1, loan.termMonths);
  const dueDate = addMonths(loan.startDate, ordinal);
  const isOverdue = dueDate < today;
  const payoffCents = estimateBalance(loan, repayments, isOverdue ? today : dueDate);
  const amountCents =
    ordinal === loan.termMonths
      ? payoffCents
      : Math.min(payoffCents, ordinal * instalmentCents - repaidCents);
  return amountCents === 0 ? null : { dueDate, amountCents, isOverdue };
}

export function calculateRepaidRatio({ repaidCents, balanceCents }: LoanEstimate): number {
  return balanceCents === 0 ? 1 : repaidCents / (repaidCents + balanceCents);
}

export function estimateLoan(
  loan: LoanTerms,
  repayments: readonly Repayment[],
  today: CalendarDate,
): LoanEstimate {
  return {
    repaidCents: sumRepaymentsThrough(repayments, today),
    balanceCents: estimateBalance(loan, repayments, today),
    instalmentCents: calculateInstalment(loan),
    nextInstalment: findNextInstalment(loan, repayments, today),
  };
}
