import {
  and,
  between,
  desc,
  eq,
  exists,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  max,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import { buildPriceTrend, type PriceTrend } from '@/domain/priceTrend';
import { GRAMS_PER_KG } from '@/domain/units';

import { batches, crops, harvests, marketPrices, type Crop, type MarketPrice } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { buildHarvestCondition } from './harvests';
import { harvestTotalColumns } from './revenue';

const RECENT_MARKET_COUNT = 6;

export interface MarketPriceSummary extends MarketPrice {
  cropName: string | null;
  illustration: string | null;
}

/** An id, or the id column of an outer query. */
type CropReference = string | typeof crops.id;

export function listMarketPrices(db: Db, limit: number): Promise<MarketPriceSummary[]> {
  return db
    .select({
      ...getTableColumns(marketPrices),
      cropName: crops.name,
      illustration: crops.illustration,
    })
    .from(marketPrices)
    .leftJoin(crops, eq(crops.id, marketPrices.cropId))
    .where(isNotDeleted(marketPrices))
    .orderBy(desc(marketPrices.date), desc(marketPrices.id))
    .limit(limit);
}

export async function listRecentMarkets(db: Db): Promise<string[]> {
  const entries = await db
    .select({ market: marketPrices.market })
    .from(marketPrices)
    .where(isNotDeleted(marketPrices))
    .groupBy(marketPrices.market)
    .orderBy(desc(max(marketPrices.date)))
    .limit(RECENT_MARKET_COUNT);
  return entries.map((entry) => entry.market);
}

function buildOwnSaleCondition(db: Db, cropId: CropReference, range: DateRange): SQL | undefined {
  const batchIds = db.select({ id: batches.id }).from(batches).where(eq(batches.cropId, cropId));
  return and(
    buildHarvestCondition({ range }),
    inArray(harvests.batchId, batchIds),
    isNotNull(harvests.pricePerKgCents),
    gt(harvests.marketableGrams, 0),
  );
}

function buildMarketPriceCondition(cropId: CropReference, range: DateRange): SQL | undefined {
  return and(
    isNotDeleted(marketPrices),
    eq(marketPrices.cropId, cropId),
    between(marketPrices.date, range.startDate, range.endDate),
  );
}

/** Lists the crops that have a priced sale or a market price in `range`. */
export function listPricedCrops(db: Db, range: DateRange): Promise<Crop[]> {
  const ownSales = db
    .select()
    .from(harvests)
    .where(buildOwnSaleCondition(db, crops.id, range));
  const quotes = db.select().from(marketPrices).where(buildMarketPriceCondition(crops.id, range));
  return db
    .select()
    .from(crops)
    .where(and(isNotDeleted(crops), or(exists(quotes), exists(ownSales))))
    .orderBy(sql`${crops.name} collate nocase`);
}

/** The series of the farm's own sales comes first, then the markets by name. */
export async function getPriceTrend(db: Db, cropId: string, range: DateRange): Promise<PriceTrend> {
  const ownSales = await db
    .select({
      date: harvests.date,
      amountCents: harvestTotalColumns.revenueCents,
      grams: harvestTotalColumns.marketableGrams,
    })
    .from(harvests)
    .where(buildOwnSaleCondition(db, cropId, range))
    .groupBy(harvests.date);
  const quotes = await db
    .select({
      date: marketPrices.date,
      market: marketPrices.market,
      amountCents: marketPrices.pricePerKgCents,
    })
    .from(marketPrices)
    .where(buildMarketPriceCondition(cropId, range))
    .orderBy(marketPrices.market);
  return buildPriceTrend([
    ...ownSales.map((sale) => ({ ...sale, market: null })),
    ...quotes.map((quote) => ({ ...quote, grams: GRAMS_PER_KG })),
  ]);
}
