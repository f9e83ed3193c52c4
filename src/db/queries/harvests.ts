import { and, between, desc, eq, isNull, max, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import { GRADES, sumHarvestLines, type HarvestTotals } from '@/domain/harvests';
import { RuleError } from '@/domain/ruleError';
import type { Grade } from '@/types/records';

import { batches, buyers, crops, harvests, type Harvest } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { harvestTotalColumns, isAwaitingPrice } from './revenue';

export interface HarvestFilter {
  range?: DateRange;
  batchId?: string;
  tunnelId?: string;
  /** Null selects the lines without a buyer. */
  buyerId?: string | null;
  isAwaitingPrice?: boolean;
}

/** The fields that the grade lines of one picking share. */
export type PickingFields = Pick<
  Harvest,
  'pickingId' | 'traceCode' | 'batchId' | 'tunnelId' | 'date' | 'pickedAt' | 'buyerId'
>;

export interface Picking extends PickingFields {
  /** From Premium to Reject. */
  lines: Harvest[];
}

export interface PickingSummary extends HarvestTotals, Pick<Harvest, 'pickingId' | 'date'> {
  latestLineId: string;
  batchName: string | null;
  illustration: string | null;
  buyerName: string | null;
}

export interface GradeYield {
  grade: Grade;
  marketableGrams: number;
}

export function buildHarvestCondition(filter: HarvestFilter): SQL | undefined {
  const { range, batchId, tunnelId, buyerId } = filter;
  return and(
    isNotDeleted(harvests),
    range && between(harvests.date, range.startDate, range.endDate),
    batchId ? eq(harvests.batchId, batchId) : undefined,
    tunnelId ? eq(harvests.tunnelId, tunnelId) : undefined,
    buyerId ? eq(harvests.buyerId, buyerId) : undefined,
    buyerId === null ? isNull(harvests.buyerId) : undefined,
    filter.isAwaitingPrice ? isAwaitingPrice : undefined,
  );
}

/** Where a merge has left the lines with different shared fields, the latest line's apply. */
export async function getPicking(db: Db, pickingId: string): Promise<Picking> {
  const lines = await db
    .select()
    .from(harvests)
    .where(and(eq(harvests.pickingId, pickingId), isNotDeleted(harvests)))
    .orderBy(desc(harvests.updatedAt));
  const [latestLine] = lines;
  if (!latestLine) throw new RuleError('common.errors.recordMissing');
  const { traceCode, batchId, tunnelId, date, pickedAt, buyerId } = latestLine;
  lines.sort((a, b) => GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade));
  return { pickingId, traceCode, batchId, tunnelId, date, pickedAt, buyerId, lines };
}

/** Lists the newest first. The totals cover only the lines that match `filter`. */
export function listPickings(
  db: Db,
  filter: HarvestFilter,
  limit: number,
): Promise<PickingSummary[]> {
  return db
    .select({
      ...harvestTotalColumns,
      // SQLite takes the columns that are not aggregated from the row with this maximum.
      updatedAt: max(harvests.updatedAt),
      latestLineId: harvests.id,
      pickingId: harvests.pickingId,
      date: harvests.date,
      batchName: batches.name,
      illustration: crops.illustration,
      buyerName: buyers.name,
    })
    .from(harvests)
    .leftJoin(batches, eq(batches.id, harvests.batchId))
    .leftJoin(crops, eq(crops.id, batches.cropId))
    .leftJoin(buyers, eq(buyers.id, harvests.buyerId))
    .where(buildHarvestCondition(filter))
    .groupBy(harvests.date, harvests.pickingId)
    .orderBy(desc(harvests.date), desc(harvests.pickingId))
    .limit(limit);
}

export async function hasHarvests(db: Db): Promise<boolean> {
  const lines = await db
    .select({ id: harvests.id })
    .from(harvests)
    .where(isNotDeleted(harvests))
    .limit(1);
  return lines.length > 0;
}

export async function getHarvestTotals(db: Db, filter: HarvestFilter): Promise<HarvestTotals> {
  const [totals] = await db
    .select(harvestTotalColumns)
    .from(harvests)
    .where(buildHarvestCondition(filter));
  return totals ?? sumHarvestLines([]);
}

export function listGradeYields(db: Db, filter: HarvestFilter): Promise<GradeYield[]> {
  return db
    .select({ grade: harvests.grade, marketableGrams: harvestTotalColumns.marketableGrams })
    .from(harvests)
    .where(buildHarvestCondition(filter))
    .groupBy(harvests.grade);
}
