import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import type { HarvestTotals } from '@/domain/harvests';
import { calculateTotalOwed } from '@/domain/sales';
import type { CalendarDate } from '@/types/records';

import { buyers, harvests } from '../schema';
import type { Db } from '../types';
import { listBuyerSummaries } from './buyers';
import {
  buildHarvestCondition,
  getHarvestTotals,
  hasHarvests,
  type HarvestFilter,
} from './harvests';
import { harvestTotalColumns } from './revenue';

const TOP_BUYER_COUNT = 5;

/** The totals of one buyer, or of the lines without one. */
export interface BuyerSales extends HarvestTotals {
  buyerId: string | null;
  buyerName: string | null;
}

export interface Sale extends BuyerSales {
  date: CalendarDate;
}

export interface SalesDashboard {
  hasHarvests: boolean;
  totals: HarvestTotals;
  topBuyers: BuyerSales[];
  /** Over all time, whatever the range. */
  owedCents: number;
}

const buyerSalesColumns = {
  ...harvestTotalColumns,
  buyerId: harvests.buyerId,
  buyerName: buyers.name,
};

/** Groups the harvest lines by date and buyer, newest first. */
export function listSales(db: Db, filter: HarvestFilter, limit: number): Promise<Sale[]> {
  const isSold = and(buildHarvestCondition(filter), gt(harvests.marketableGrams, 0));
  // `limit` sales span at most `limit` dates, so older lines need no grouping.
  const latestDates = db
    .selectDistinct({ date: harvests.date })
    .from(harvests)
    .where(isSold)
    .orderBy(desc(harvests.date))
    .limit(limit);
  return db
    .select({ ...buyerSalesColumns, date: harvests.date })
    .from(harvests)
    .leftJoin(buyers, eq(buyers.id, harvests.buyerId))
    .where(and(isSold, inArray(harvests.date, latestDates)))
    .groupBy(harvests.date, harvests.buyerId)
    .orderBy(desc(harvests.date), desc(harvests.buyerId))
    .limit(limit);
}

function listTopBuyers(db: Db, range: DateRange): Promise<BuyerSales[]> {
  return db
    .select(buyerSalesColumns)
    .from(harvests)
    .leftJoin(buyers, eq(buyers.id, harvests.buyerId))
    .where(buildHarvestCondition({ range }))
    .groupBy(harvests.buyerId)
    .having(sql`count(${buyers.id}) > 0 and ${harvestTotalColumns.revenueCents} > 0`)
    .orderBy(desc(harvestTotalColumns.revenueCents))
    .limit(TOP_BUYER_COUNT);
}

export async function getTotalOwed(db: Db): Promise<number> {
  return calculateTotalOwed(await listBuyerSummaries(db));
}

export async function getSalesDashboard(db: Db, range: DateRange): Promise<SalesDashboard> {
  return {
    hasHarvests: await hasHarvests(db),
    totals: await getHarvestTotals(db, { range }),
    topBuyers: await listTopBuyers(db, range),
    owedCents: await getTotalOwed(db),
  };
}
