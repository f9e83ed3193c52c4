import { and, desc, eq, max, sql } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { isHarvestInWindow } from '@/domain/safety';
import type { CalendarDate } from '@/types/records';

import { batches, buyers, harvests, phiOverrides } from '../schema';
import { isInList, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { toLocalDate } from './applicationCoverage';
import { queryIntervalSources, selectEndSeconds } from './safetySources';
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
      .from(selectBatchTargets(source, batchIds))
      .crossJoin(source.table)
      .crossJoin(harvests)
      .where(
        and(
          eq(harvests.batchId, COVERED_BATCH_ID),
          sql`${harvests.date} between ${toLocalDate(source.appliedAt)}
            and date(${selectEndSeconds(source, 'phi')}, 'unixepoch', 'localtime')`,
          isNotDeleted(harvests),
          setsPhiOnBatch(source),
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
