import { multiplyAndDivide } from './numbers';

export const HALF_DAYS_PER_DAY = 2;

export function calculateEarnedCents(halfDayCount: number, dailyRateCents: number): number {
  return multiplyAndDivide(dailyRateCents, halfDayCount, HALF_DAYS_PER_DAY);
}

/** Returns the daily rate at which a wage was earned, or `null` for a payment without days. */
export function calculateWageRate(payment: {
  earnedCents: number;
  halfDayCount: number;
}): number | null {
  if (payment.halfDayCount === 0) return null;
  return multiplyAndDivide(payment.earnedCents, HALF_DAYS_PER_DAY, payment.halfDayCount);
}

/** Returns the payment that settles a wage. `balanceCents` is negative after an advance. */
export function calculateWageDue(earnedCents: number, balanceCents: number): number {
  return Math.max(0, earnedCents + balanceCents);
}
