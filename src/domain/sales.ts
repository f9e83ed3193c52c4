import { sumBy } from './collections';

export interface BuyerAccount {
  revenueCents: number;
  paidCents: number;
}

/** The result is negative when the buyer has paid in advance. */
export function calculateBuyerBalance({ revenueCents, paidCents }: BuyerAccount): number {
  return revenueCents - paidCents;
}

/** One buyer's advance does not reduce what another owes. */
export function calculateTotalOwed(accounts: readonly BuyerAccount[]): number {
  return sumBy(accounts, (account) => Math.max(0, calculateBuyerBalance(account)));
}
