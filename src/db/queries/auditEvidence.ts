import {
  and,
  between,
  countDistinct,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  or,
  type SQL,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { QuestionKey } from '@/domain/auditTemplate';
import type { DateRange } from '@/domain/dates';
import { requiresIntervals } from '@/domain/safety';
import { PRODUCT_TYPES } from '@/domain/stock';

import {
  applications,
  batches,
  harvests,
  healthIssues,
  irrigationLogs,
  products,
  stockLots,
} from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { countSprays, isFertilizerApplication } from './applicationLines';
import { isAppliedBetween } from './applications';
import { buildHarvestCondition } from './harvests';
import { countRows } from './records';
import { listPhiViolations } from './safetyViolations';
import { selectStockFigures } from './stockLines';

type EvidenceCounter = (db: Db, range: DateRange) => Promise<number>;

async function countValues(db: Db, column: SQLiteColumn, condition?: SQL): Promise<number> {
  const [result] = await db
    .select({ valueCount: countDistinct(column) })
    .from(column.table)
    .where(condition);
  return result?.valueCount ?? 0;
}

function isLoggedIn(
  table: typeof irrigationLogs | typeof healthIssues,
  { startDate, endDate }: DateRange,
): SQL | undefined {
  return and(isNotDeleted(table), between(table.date, startDate, endDate));
}

function countFertilizerApplications(db: Db, { startDate, endDate }: DateRange): Promise<number> {
  return countRows(
    db,
    applications,
    and(isNotDeleted(applications), isAppliedBetween(startDate, endDate), isFertilizerApplication),
  );
}

function countBatchesWithoutSeedLot(db: Db, { startDate, endDate }: DateRange): Promise<number> {
  const isGrowingInRange = and(
    lte(batches.sowDate, endDate),
    or(isNull(batches.completedOn), gte(batches.completedOn, startDate)),
  );
  return countRows(
    db,
    batches,
    and(isNotDeleted(batches), isGrowingInRange, isNull(batches.seedLot)),
  );
}

function countUnregisteredProducts(db: Db): Promise<number> {
  const needsRegistration = isInList(products.type, PRODUCT_TYPES.filter(requiresIntervals));
  return countRows(
    db,
    products,
    and(isNotDeleted(products), needsRegistration, isNull(products.registrationNumber)),
  );
}

/** Counts the lots that were expired and not empty on the last day of `range`. */
function countExpiredLots(db: Db, range: DateRange): Promise<number> {
  const productIds = db.select({ id: products.id }).from(products).where(isNotDeleted(products));
  const condition = and(
    isNotDeleted(stockLots),
    inArray(stockLots.productId, productIds),
    lt(stockLots.expiry, range.endDate),
    gt(selectStockFigures(range).closing, 0),
  );
  return countRows(db, stockLots, condition);
}

async function countPhiViolations(db: Db, { startDate, endDate }: DateRange): Promise<number> {
  const violations = await listPhiViolations(db);
  return violations.filter(({ date }) => startDate <= date && date <= endDate).length;
}

const COUNTERS = {
  seedLots: countBatchesWithoutSeedLot,
  irrigationRecords: (db, range) =>
    countRows(db, irrigationLogs, isLoggedIn(irrigationLogs, range)),
  fertilizerRecords: countFertilizerApplications,
  weeklyScouting: (db, range) =>
    countValues(db, healthIssues.reportId, isLoggedIn(healthIssues, range)),
  registeredProducts: countUnregisteredProducts,
  trainedOperators: (db, range) => countSprays(db, range, isNull(applications.operator)),
  expiredStock: countExpiredLots,
  harvestIntervals: countPhiViolations,
  deliveryTracing: (db, range) =>
    countValues(db, harvests.pickingId, buildHarvestCondition({ range, buyerId: null })),
} satisfies Partial<Record<QuestionKey, EvidenceCounter>>;

/** A question that the farm's own records bear on. */
export type EvidenceKey = keyof typeof COUNTERS;

export function hasEvidence(questionKey: QuestionKey): questionKey is EvidenceKey {
  return questionKey in COUNTERS;
}

export function countEvidence(db: Db, questionKey: EvidenceKey, range: DateRange): Promise<number> {
  return COUNTERS[questionKey](db, range);
}
