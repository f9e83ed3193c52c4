import { and, countDistinct, desc, eq, max, sql, type SQL } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';
import type { Instant } from '@/types/records';

import {
  applications,
  batches,
  buyers,
  crops,
  harvests,
  type Harvest,
  type Product,
  type StockLot,
} from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { selectCoveredBatches } from './applicationLines';
import { findRecord } from './records';
import { harvestTotalColumns } from './revenue';
import { isAppliedBeforePicking } from './traces';

/** `buyerId` is null for the pickings without a buyer. */
export interface ReachedBuyer extends Pick<Harvest, 'buyerId' | 'marketableGrams'> {
  buyerName: string | null;
  contact: string | null;
  pickingCount: number;
}

export interface ReachedPicking extends Pick<
  Harvest,
  'pickingId' | 'traceCode' | 'date' | 'buyerId' | 'marketableGrams'
> {
  latestLineId: string;
  batchName: string | null;
  illustration: string | null;
  buyerName: string | null;
}

export interface LotTrace {
  lot: StockLot;
  product: Product | null;
  /** By descending weight. */
  buyers: ReachedBuyer[];
  /** The latest `limit` pickings. */
  pickings: ReachedPicking[];
}

const { marketableGrams } = harvestTotalColumns;

/** A subquery of each batch that the lot reached, with the time of its first application there. */
async function selectReachedBatches(db: Db, lotId: string): Promise<SQL> {
  const rows = await db
    .select({ batchId: sql<string>`batch_id`, appliedAt: sql<Instant>`min(applied_at)` })
    .from(selectCoveredBatches(and(eq(applications.lotId, lotId), isNotDeleted(applications))))
    .groupBy(sql`batch_id`);
  const firstApplications = Object.fromEntries(rows.map((row) => [row.batchId, row.appliedAt]));
  return sql`(select key as batch_id, value as applied_at
    from json_each(${JSON.stringify(firstApplications)})) as reached`;
}

const isReachedHarvest = and(
  eq(harvests.batchId, sql`reached.batch_id`),
  isNotDeleted(harvests),
  isAppliedBeforePicking(sql`reached.applied_at`, harvests),
);

function listReachedBuyers(db: Db, reachedBatches: SQL): Promise<ReachedBuyer[]> {
  return db
    .select({
      buyerId: harvests.buyerId,
      buyerName: buyers.name,
      contact: buyers.contact,
      pickingCount: countDistinct(harvests.pickingId),
      marketableGrams,
    })
    .from(reachedBatches)
    .crossJoin(harvests)
    .leftJoin(buyers, eq(buyers.id, harvests.buyerId))
    .where(isReachedHarvest)
    .groupBy(harvests.buyerId)
    .orderBy(desc(marketableGrams));
}

function listReachedPickings(
  db: Db,
  reachedBatches: SQL,
  limit: number,
): Promise<ReachedPicking[]> {
  const { pickingId, traceCode, date, buyerId } = harvests;
  return db
    .select({
      pickingId,
      traceCode,
      date,
      buyerId,
      marketableGrams,
      // SQLite takes the columns that are not aggregated from the row with this maximum.
      updatedAt: max(harvests.updatedAt),
      latestLineId: harvests.id,
      batchName: batches.name,
      illustration: crops.illustration,
      buyerName: buyers.name,
    })
    .from(reachedBatches)
    .crossJoin(harvests)
    .leftJoin(batches, eq(batches.id, harvests.batchId))
    .leftJoin(crops, eq(crops.id, batches.cropId))
    .leftJoin(buyers, eq(buyers.id, buyerId))
    .where(isReachedHarvest)
    .groupBy(date, pickingId)
    .orderBy(desc(date), desc(pickingId))
    .limit(limit);
}

/** A lot reaches every later picking of each batch that it was applied to. */
export async function getLotTrace(db: Db, lotId: string, limit: number): Promise<LotTrace> {
  const lot = await findRecord(db, 'stockLot', lotId);
  if (!lot) throw new RuleError('common.errors.recordMissing');
  const reachedBatches = await selectReachedBatches(db, lotId);
  return {
    lot,
    product: await findRecord(db, 'product', lot.productId),
    buyers: await listReachedBuyers(db, reachedBatches),
    pickings: await listReachedPickings(db, reachedBatches, limit),
  };
}
