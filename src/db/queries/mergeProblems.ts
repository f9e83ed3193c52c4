import { and, count, eq, gt, inArray, isNull, max, or, sql } from 'drizzle-orm';

import { bags, plants, rows, tunnels } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listProductStocks, type LotStock, type ProductStock } from './stock';

export interface DuplicateTunnelCode {
  type: 'duplicateTunnelCode';
  code: string;
  tunnelIds: string[];
}

export interface DuplicatePlantCodes {
  type: 'duplicatePlantCodes';
  firstCode: string;
  codeCount: number;
}

export interface SharedBags {
  type: 'sharedBags';
  tunnelId: string;
  batchIds: [string, string];
  bagCount: number;
}

export interface NegativeLot {
  type: 'negativeLot';
  product: ProductStock;
  lot: LotStock;
}

/** Living plants whose tunnel, row or bag is deleted. */
export interface DeletedLocation {
  type: 'deletedLocation';
  tunnelId: string;
  plantCount: number;
}

/** A state that no command allows, but that edits on two phones can reach together. */
export type MergeProblem =
  DuplicateTunnelCode | DuplicatePlantCodes | SharedBags | NegativeLot | DeletedLocation;

/** Holds for a bag that is deleted, or whose row or tunnel is. */
export const isDeletedLocation = sql`(${bags.deleted} = 1
  or ${bags.rowId} in (select id from ${rows} where deleted = 1)
  or ${bags.tunnelId} in (select id from ${tunnels} where deleted = 1))`;

export async function listDuplicateTunnelCodes(db: Db): Promise<DuplicateTunnelCode[]> {
  const duplicates = await db
    .select({ code: tunnels.code, ids: sql<string>`group_concat(${tunnels.id})` })
    .from(tunnels)
    .where(isNotDeleted(tunnels))
    .groupBy(tunnels.code)
    .having(gt(count(), 1));
  return duplicates.map(({ code, ids }) => ({
    type: 'duplicateTunnelCode',
    code,
    tunnelIds: ids.split(',').sort(),
  }));
}

/**
 * Returns one plant, the same on every phone, for each code that repeats within a bag or among
 * unplaced plants. Living plants of different batches are left to `listSharedBags`.
 */
export function listDuplicatePlants(db: Db): Promise<{ id: string; code: string }[]> {
  // `seq` counts the plants of a bag, so a bag with more plants than that repeats one.
  const affectedBags = db
    .select({ bagId: plants.bagId })
    .from(plants)
    .groupBy(plants.bagId)
    .having(gt(count(), max(plants.seq)));
  return db
    .select({ id: sql<string>`max(${plants.id})`, code: plants.code })
    .from(plants)
    .where(and(isNotDeleted(plants), or(isNull(plants.bagId), inArray(plants.bagId, affectedBags))))
    .groupBy(plants.code, plants.bagId)
    .having(
      sql`count(*) > 1 and count(distinct ${plants.batchId}) filter (where ${isLivingPlant}) < 2`,
    );
}

export async function listDuplicatePlantCodes(db: Db): Promise<DuplicatePlantCodes[]> {
  const duplicates = await listDuplicatePlants(db);
  const [first] = duplicates;
  if (!first) return [];
  return [{ type: 'duplicatePlantCodes', firstCode: first.code, codeCount: duplicates.length }];
}

/** A bag with three batches is listed again after two of them are settled. */
export async function listSharedBags(db: Db): Promise<SharedBags[]> {
  const bagsWithSeveralPlants = db
    .select({ bagId: plants.bagId })
    .from(plants)
    .where(isLivingPlant)
    .groupBy(plants.tunnelId, plants.bagId)
    .having(gt(count(), 1));
  const sharedBags = db
    .select({
      tunnelId: sql<string>`${plants.tunnelId}`.as('tunnel_id'),
      firstBatchId: sql<string>`min(${plants.batchId})`.as('first_batch_id'),
      lastBatchId: sql<string>`max(${plants.batchId})`.as('last_batch_id'),
    })
    .from(plants)
    .where(and(isLivingPlant, inArray(plants.bagId, bagsWithSeveralPlants)))
    .groupBy(plants.bagId)
    .having(sql`first_batch_id != last_batch_id`)
    .as('shared_bags');
  const { tunnelId, firstBatchId, lastBatchId } = sharedBags;
  const groups = await db
    .select({ tunnelId, firstBatchId, lastBatchId, bagCount: count() })
    .from(sharedBags)
    .groupBy(sql`${tunnelId}, ${firstBatchId}, ${lastBatchId}`);
  return groups.map((group) => ({
    type: 'sharedBags',
    tunnelId: group.tunnelId,
    batchIds: [group.firstBatchId, group.lastBatchId],
    bagCount: group.bagCount,
  }));
}

export async function listNegativeLots(db: Db): Promise<NegativeLot[]> {
  return (await listProductStocks(db)).flatMap((product) =>
    product.lots
      .filter((lot) => lot.balanceBaseUnits < 0)
      .map((lot) => ({ type: 'negativeLot', product, lot })),
  );
}

export async function listDeletedLocations(db: Db): Promise<DeletedLocation[]> {
  // The cross join makes SQLite start from the bags, so only deleted ones are looked up in plants.
  const groups = await db
    .select({ tunnelId: bags.tunnelId, plantCount: count() })
    .from(bags)
    .crossJoin(plants)
    .where(and(isDeletedLocation, eq(plants.bagId, bags.id), isLivingPlant))
    .groupBy(bags.tunnelId);
  return groups.map((group) => ({ ...group, type: 'deletedLocation' }));
}

export const MERGE_PROBLEM_QUERIES: readonly ((db: Db) => Promise<MergeProblem[]>)[] = [
  listDeletedLocations,
  listSharedBags,
  listDuplicateTunnelCodes,
  listDuplicatePlantCodes,
  listNegativeLots,
];
