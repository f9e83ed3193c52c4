import { and, desc, eq, max, min, sql, type SQL } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { isHarvestInWindow } from '@/domain/safety';
import type { CalendarDate } from '@/types/records';

import { batches, buyers, harvests, phiOverrides } from '../schema';
import { isInList, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { toLocalDate } from './applicationCoverage';
import { queryIntervalSources, selectEndSeconds, type IntervalSource } from './safetySources';
import {
  addWindowEnd,
  COVERED_BATCH_ID,
  mergeWindows,
  selectBatchTargets,
  selectWindowFields,
  setsPhiOnBatch,
  type SafetyWindow,
} from './safetyWindows';

interface PickingSummary {
  pickingId: string;
  date: CalendarDate;
  batchName: string | null;
  buyerName: string | null;
  marketableGrams: number;
}

/** A picking inside at least one PHI. */
export interface PhiViolation extends PickingSummary {
  windows: SafetyWindow[];
  /** The reasons of its overrides, oldest first. */
  reasons: string[];
  /** True while an application of `windows` is covered by no override. */
  needsReason: boolean;
}

/** Adds the batch's first and last harvest date. The limit makes SQLite read them once per target. */
function selectHarvestedTargets(source: IntervalSource, batchIds: readonly string[]): SQL {
  const selectDate = (aggregate: typeof min): SQL =>
    sql`(select ${aggregate(harvests.date)} from ${harvests} where ${harvests.batchId} = ${COVERED_BATCH_ID})`;
  return sql`(select *, ${selectDate(min)} as first_date, ${selectDate(max)} as last_date
    from ${selectBatchTargets(source, batchIds)} limit -1) as batch_targets`;
}

/** Narrows the index range to the batch's harvest dates, with a margin for time zones. */
function isNearHarvestPeriod(source: IntervalSource): SQL {
  return sql`${selectEndSeconds(source, 'phi')} >= unixepoch(first_date, '-1 day')
    and ${source.appliedAt} < date(last_date, '+2 days')`;
}

/** Compares whole days and seconds, and leaves the exact boundaries to `isHarvestInWindow`. */
function isHarvestNearWindow(source: IntervalSource): SQL {
  const endSeconds = selectEndSeconds(source, 'phi');
  return sql`${harvests.date} between ${toLocalDate(source.appliedAt)} and date(${endSeconds}, 'unixepoch', 'localtime')
    and (${harvests.pickedAt} is null
      or unixepoch(${harvests.pickedAt}) between unixepoch(${source.appliedAt}) and ${endSeconds})`;
}

async function listPickingWindows(
  db: Db,
  batchIds: readonly string[],
): Promise<(SafetyWindow & { pickingId: string })[]> {
  const rows = await queryIntervalSources(db, (source) =>
    db
      .select({
        ...selectWindowFields(source),
        pickingId: harvests.pickingId,
        date: harvests.date,
        pickedAt: harvests.pickedAt,
      })
      .from(selectHarvestedTargets(source, batchIds))
      .crossJoin(source.table)
      .crossJoin(harvests)
      .where(
        and(
          eq(harvests.batchId, COVERED_BATCH_ID),
          isHarvestNearWindow(source),
          isNotDeleted(harvests),
          isNearHarvestPeriod(source),
          // With the harvest's column, SQLite checks the plants only after a date has matched.
          setsPhiOnBatch(source, harvests.batchId),
        ),
      ),
  );
  return rows.map((row) => addWindowEnd('phi', row)).filter((row) => isHarvestInWindow(row, row));
}

function listPickingSummaries(db: Db, pickingIds: string[]): Promise<PickingSummary[]> {
  return db
    .select({
      pickingId: harvests.pickingId,
      date: harvests.date,
      batchName: batches.name,
      buyerName: max(buyers.name),
      marketableGrams: sumOrZero(harvests.marketableGrams),
    })
    .from(harvests)
    .leftJoin(batches, eq(batches.id, harvests.batchId))
    .leftJoin(buyers, eq(buyers.id, harvests.buyerId))
    .where(and(isInList(harvests.pickingId, pickingIds), isNotDeleted(harvests)))
    .groupBy(harvests.pickingId)
    .orderBy(desc(harvests.date));
}

async function listAllBatchIds(db: Db): Promise<string[]> {
  return (await db.select({ id: batches.id }).from(batches)).map(({ id }) => id);
}

/** Lists the pickings inside a PHI, newest first. `batchIds` defaults to every batch. */
export async function listPhiViolations(
  db: Db,
  batchIds?: readonly string[],
): Promise<PhiViolation[]> {
  const pickingWindows = await listPickingWindows(db, batchIds ?? (await listAllBatchIds(db)));
  const windowsByPicking = groupBy(pickingWindows, (window) => window.pickingId);
  const pickingIds = [...windowsByPicking.keys()];
  const overridesByPicking = groupBy(
    await db
      .select()
      .from(phiOverrides)
      .where(and(isInList(phiOverrides.pickingId, pickingIds), isNotDeleted(phiOverrides)))
      .orderBy(phiOverrides.createdAt),
    (override) => override.pickingId,
  );
  return (await listPickingSummaries(db, pickingIds)).map((picking) => {
    const windows = mergeWindows(windowsByPicking.get(picking.pickingId) ?? []);
    const overrides = overridesByPicking.get(picking.pickingId) ?? [];
    const overriddenIds = overrides.flatMap((override) => override.applicationIds);
    return {
      ...picking,
      windows,
      reasons: overrides.map((override) => override.reason),
      needsReason: windows.some((window) => !overriddenIds.includes(window.applicationId)),
    };
  });
}

export async function findPhiViolation(db: Db, pickingId: string): Promise<PhiViolation | null> {
  const lines = await db
    .selectDistinct({ batchId: harvests.batchId })
    .from(harvests)
    .where(eq(harvests.pickingId, pickingId));
  const violations = await listPhiViolations(
    db,
    lines.map((line) => line.batchId),
  );
  return violations.find((violation) => violation.pickingId === pickingId) ?? null;
}
