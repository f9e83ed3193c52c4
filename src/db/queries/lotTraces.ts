import { and, countDistinct, desc, eq, max, sql, type SQL } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';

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

/** Each batch that the lot reached, with the time of its first application there. */
function selectReachedBatches(lotId: string): SQL {
  const covered = selectCoveredBatches(
    and(eq(applications.lotId, lotId), isNotDeleted(applications)),
  );
  return sql`(select batch_id, min(applied_at) as applied_at from ${covered} group by batch_id) as reached`;
}

const isReachedHarvest = and(
  eq(harvests.batchId, sql`reached.batch_id`),
  isNotDeleted(harvests),
  isAppliedBeforePicking(sql`reached.applied_at`, harvests),
);

function listReachedBuyers(db: Db, lotId: string): Promise<ReachedBuyer[]> {
  return db
    .select({
      buyerId: harvests.buyerId,
      buyerName: buyers.name,
      contact: buyers.contact,
      pickingCount: countDistinct(harvests.pickingId),
      marketableGrams,
    })
    .from(selectReachedBatches(lotId))
    .crossJoin(harvests)
    .leftJoin(buyers, eq(buyers.id, harvests.buyerId))
    .where(isReachedHarvest)
    .groupBy(harvests.buyerId)
    .orderBy(desc(marketableGrams));
}

function listReachedPickings(db: Db, lotId: string, limit: number): Promise<ReachedPicking[]> {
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
    .from(selectReachedBatches(lotId))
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
  return {
    lot,
    product: await findRecord(db, 'product', lot.productId),
    buyers: await listReachedBuyers(db, lotId),
    pickings: await listReachedPickings(db, lotId, limit),
  };
}
