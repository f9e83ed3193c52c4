import { and, between, count, desc, eq, notExists, sql, type SQL } from 'drizzle-orm';

import { bags, plants, rows, type Row } from '../schema';
import { isInList, isLivingPlant, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { listTunnelOptions } from './pickerOptions';
import { findRecord } from './records';

/** `positions` holds the first and last bag number, which apply to each of `rowIds`. */
export type BagSelection =
  | { tunnelId: string }
  | { rowIds: readonly string[]; positions?: [first: number, last: number] }
  | { bagIds: readonly string[] };

export interface BagCounts {
  bagCount: number;
  emptyCount: number;
}

export interface RowVacancy extends Pick<Row, 'id' | 'index'> {
  emptyCount: number;
}

export interface PlantingDefaults {
  tunnelId: string | null;
  batchId: string | null;
}

function buildSelectionCondition(selection: BagSelection): SQL | undefined {
  if ('tunnelId' in selection) return eq(bags.tunnelId, selection.tunnelId);
  if ('bagIds' in selection) return isInList(bags.id, selection.bagIds);
  return and(
    isInList(bags.rowId, selection.rowIds),
    selection.positions && between(bags.position, ...selection.positions),
  );
}

function buildEmptyCondition(db: Db): SQL {
  return notExists(
    db
      .select({ one: sql`1` })
      .from(plants)
      .where(and(eq(plants.tunnelId, bags.tunnelId), eq(plants.bagId, bags.id), isLivingPlant)),
  );
}

export async function countSelectedBags(db: Db, selection: BagSelection): Promise<BagCounts> {
  const [counts] = await db
    .select({ bagCount: count(), emptyCount: sumOrZero(buildEmptyCondition(db)) })
    .from(bags)
    .where(and(buildSelectionCondition(selection), isNotDeleted(bags)));
  return counts ?? { bagCount: 0, emptyCount: 0 };
}

/** Lists the empty bags of `selection` by row, then by position. */
export async function listEmptyBagIds(db: Db, selection: BagSelection): Promise<string[]> {
  const emptyBags = await db
    .select({ id: bags.id })
    .from(bags)
    .leftJoin(rows, eq(rows.id, bags.rowId))
    .where(and(buildSelectionCondition(selection), isNotDeleted(bags), buildEmptyCondition(db)))
    .orderBy(rows.index, bags.position);
  return emptyBags.map((bag) => bag.id);
}

export function listRowVacancies(db: Db, tunnelId: string): Promise<RowVacancy[]> {
  return db
    .select({ id: rows.id, index: rows.index, emptyCount: count(bags.id) })
    .from(rows)
    .leftJoin(bags, and(eq(bags.rowId, rows.id), isNotDeleted(bags), buildEmptyCondition(db)))
    .where(and(eq(rows.tunnelId, tunnelId), isNotDeleted(rows)))
    .groupBy(rows.index, rows.id)
    .orderBy(rows.index);
}

/** Returns the batch with the most living plants in the tunnel. */
async function findMainBatchId(db: Db, tunnelId: string): Promise<string | null> {
  const [largest] = await db
    .select({ batchId: plants.batchId })
    .from(plants)
    .where(and(eq(plants.tunnelId, tunnelId), isLivingPlant))
    .groupBy(plants.batchId)
    .orderBy(desc(count()))
    .limit(1);
  return largest?.batchId ?? null;
}

export async function findOnlyTunnelId(db: Db): Promise<string | null> {
  const [first, second] = await listTunnelOptions(db);
  return first && !second ? first.id : null;
}

/** Completes `given` with the tunnel of its bags or the only tunnel, and that tunnel's batch. */
export async function getPlantingDefaults(
  db: Db,
  given: { batchId?: string; tunnelId?: string; bagIds?: readonly string[] },
): Promise<PlantingDefaults> {
  const firstBag = await findRecord(db, 'bag', given.bagIds?.[0]);
  const tunnelId = given.tunnelId ?? firstBag?.tunnelId ?? (await findOnlyTunnelId(db));
  return {
    tunnelId,
    batchId: given.batchId ?? (tunnelId ? await findMainBatchId(db, tunnelId) : null),
  };
}
