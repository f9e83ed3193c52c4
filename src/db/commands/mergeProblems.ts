import { and, eq, inArray, isNull, max, or, sql } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';
import type { Instant } from '@/types/records';

import { isDeletedLocation, listDuplicatePlants } from '../queries/mergeProblems';
import { findRecord, listRecordsByIds } from '../queries/records';
import { bags, plants, rows } from '../schema';
import { isInList, isLivingPlant } from '../sql';
import type { Transaction } from '../types';
import { deletePlants } from './plants';

export interface BatchChoice {
  tunnelId: string;
  keptBatchId: string;
  removedBatchId: string;
}

interface DeletionState {
  deleted: boolean;
  updatedAt: Instant;
}

function wasDeletedWith(child: DeletionState, parent: DeletionState | undefined): boolean {
  return parent !== undefined && parent.deleted && child.updatedAt >= parent.updatedAt;
}

/** Restores the tunnel, its planted rows and bags, and whatever was deleted together with them. */
export async function restoreTunnelStructure(
  transaction: Transaction,
  tunnelId: string,
): Promise<void> {
  const { db } = transaction;
  const tunnel = await findRecord(db, 'tunnel', tunnelId);
  if (!tunnel) throw new RuleError('common.errors.recordMissing');
  const plantedBags = await db
    .select({ bagId: bags.id, rowId: bags.rowId })
    .from(bags)
    .innerJoin(plants, eq(plants.bagId, bags.id))
    .where(and(eq(plants.tunnelId, tunnelId), isLivingPlant));
  const plantedIds = new Set(plantedBags.flatMap(({ bagId, rowId }) => [bagId, rowId]));
  const deletedRows = await db
    .select()
    .from(rows)
    .where(and(eq(rows.tunnelId, tunnelId), eq(rows.deleted, true)));
  const deletedBags = await db
    .select()
    .from(bags)
    .where(and(eq(bags.tunnelId, tunnelId), eq(bags.deleted, true)));

  const restoredRows = deletedRows.filter(
    (row) => plantedIds.has(row.id) || wasDeletedWith(row, tunnel),
  );
  const restoredBags = deletedBags.filter((bag) => {
    const row = restoredRows.find(({ id }) => id === bag.rowId);
    return plantedIds.has(bag.id) || wasDeletedWith(bag, row);
  });
  if (tunnel.deleted) await transaction.update('tunnel', tunnelId, { deleted: false });
  await transaction.updateMany(
    'row',
    restoredRows.map(({ id }) => ({ id, deleted: false })),
  );
  await transaction.updateMany(
    'bag',
    restoredBags.map(({ id }) => ({ id, deleted: false })),
  );
}

export async function deletePlantsInDeletedLocations(
  transaction: Transaction,
  tunnelId: string,
): Promise<void> {
  const affectedPlants = await transaction.db
    .select({ id: plants.id })
    .from(plants)
    .innerJoin(bags, eq(bags.id, plants.bagId))
    .where(and(eq(plants.tunnelId, tunnelId), isLivingPlant, isDeletedLocation));
  await deletePlants(
    transaction,
    affectedPlants.map((plant) => plant.id),
  );
}

/** Deletes the plants of `removedBatchId` from the bags that they share with `keptBatchId`. */
export async function resolveSharedBags(
  transaction: Transaction,
  { tunnelId, keptBatchId, removedBatchId }: BatchChoice,
): Promise<void> {
  const { db } = transaction;
  const isInTunnel = and(eq(plants.tunnelId, tunnelId), isLivingPlant);
  const keptBags = db
    .select({ bagId: plants.bagId })
    .from(plants)
    .where(and(isInTunnel, eq(plants.batchId, keptBatchId)));
  const removedPlants = await db
    .select({ id: plants.id })
    .from(plants)
    .where(and(isInTunnel, eq(plants.batchId, removedBatchId), inArray(plants.bagId, keptBags)));
  await deletePlants(
    transaction,
    removedPlants.map((plant) => plant.id),
  );
}

/** Gives one plant of each duplicate code the next `seq` of its bag, or of its batch if unplaced. */
export async function renumberDuplicatePlants(transaction: Transaction): Promise<void> {
  const { db } = transaction;
  const duplicateIds = (await listDuplicatePlants(db)).map((plant) => plant.id);
  const duplicates = await listRecordsByIds(db, 'plant', duplicateIds);
  const bagIds = duplicates.flatMap((plant) => plant.bagId ?? []);
  const scopeId = sql<string>`coalesce(${plants.bagId}, ${plants.batchId})`;
  const scopes = await db
    .select({ id: scopeId, lastSeq: max(plants.seq) })
    .from(plants)
    .where(or(isNull(plants.bagId), isInList(plants.bagId, bagIds)))
    .groupBy(scopeId);
  const lastSeqByScope = new Map(scopes.map(({ id, lastSeq }) => [id, lastSeq]));

  const changes = duplicates.map(({ id, bagId, batchId, code }) => {
    const seq = (lastSeqByScope.get(bagId ?? batchId) ?? 0) + 1;
    lastSeqByScope.set(bagId ?? batchId, seq);
    return { id, seq, code: code.replace(/\d+$/, String(seq)) };
  });
  await transaction.updateMany('plant', changes);
}
