import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';
import { calculateBuyerBalance, type BuyerAccount } from '@/domain/sales';

import { buyerPayments, buyers, harvests, type Buyer, type BuyerPayment } from '../schema';
import { isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { lineRevenueCents } from './revenue';

export type BuyerSummary = Buyer & BuyerAccount;

const BUYER_ORDER = sql`${buyers.name} collate nocase`;

export function listBuyers(db: Db): Promise<Buyer[]> {
  return db.select().from(buyers).where(isNotDeleted(buyers)).orderBy(BUYER_ORDER);
}

function selectBuyerSummaries(db: Db, condition: SQL): Promise<BuyerSummary[]> {
  const revenue = db
    .select({ cents: sumOrZero(lineRevenueCents) })
    .from(harvests)
    .where(and(eq(harvests.buyerId, buyers.id), isNotDeleted(harvests)));
  const paid = db
    .select({ cents: sumOrZero(buyerPayments.amountCents) })
    .from(buyerPayments)
    .where(and(eq(buyerPayments.buyerId, buyers.id), isNotDeleted(buyerPayments)));
  return db
    .select({
      ...getTableColumns(buyers),
      revenueCents: sql<number>`${revenue}`,
      paidCents: sql<number>`${paid}`,
    })
    .from(buyers)
    .where(condition)
    .orderBy(BUYER_ORDER);
}

/** Lists the highest balance first. */
export async function listBuyerSummaries(db: Db): Promise<BuyerSummary[]> {
  const summaries = await selectBuyerSummaries(db, isNotDeleted(buyers));
  return summaries.sort((a, b) => calculateBuyerBalance(b) - calculateBuyerBalance(a));
}

/** Also returns a deleted buyer, whose sales and payments remain. */
export async function getBuyerSummary(db: Db, buyerId: string): Promise<BuyerSummary> {
  const [summary] = await selectBuyerSummaries(db, eq(buyers.id, buyerId));
  if (!summary) throw new RuleError('common.errors.recordMissing');
  return summary;
}

export function listBuyerPayments(db: Db, buyerId: string, limit: number): Promise<BuyerPayment[]> {
  return db
    .select()
    .from(buyerPayments)
    .where(and(eq(buyerPayments.buyerId, buyerId), isNotDeleted(buyerPayments)))
    .orderBy(desc(buyerPayments.date), desc(buyerPayments.id))
    .limit(limit);
}
