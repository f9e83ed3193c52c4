import { and, eq, exists, inArray, max, or, type SQL } from 'drizzle-orm';

import { formatBagCode } from '@/domain/codes';
import { createRange } from '@/domain/collections';
import { deriveId } from '@/domain/ids';
import { RuleError } from '@/domain/ruleError';
import { assertStepSize } from '@/domain/structure';

import { countRows, getRecord } from '../queries/records';
import { bags, plants, type Row, type Tunnel } from '../schema';
import { isInList, isLivingPlant, isNotDeleted } from '../sql';
import type { Db, NewRecord, Transaction } from '../types';

export interface NewBagsInput {
  rowId: string;
  bagCount: number;
  volumeMl?: number | null;
}

export function buildBags(
  tunnel: Tunnel,
  row: Pick<Row, 'id' | 'index'>,
  positions: number[],
  volumeMl?: number | null,
): NewRecord<'bag'>[] {
  return positions.map((position) => ({
    id: deriveId('bag', row.id, position),
    tunnelId: tunnel.id,
    rowId: row.id,
    position,
    volumeMl,
    code: formatBagCode(tunnel.code, row.index, position),
  }));
}

/** A deleted bag keeps its position if it ever held a plant. */
async function getNextBagPosition(db: Db, rowId: string): Promise<number> {
  const heldPlants = exists(db.select().from(plants).where(eq(plants.bagId, bags.id)));
  const [highest] = await db
    .select({ position: max(bags.position) })
    .from(bags)
    .where(and(eq(bags.rowId, rowId), or(isNotDeleted(bags), heldPlants)));
  return (highest?.position ?? 0) + 1;
}

/** Adds bags after the row's last bag, and returns their ids. */
export async function createBags(
  transaction: Transaction,
  { rowId, bagCount, volumeMl }: NewBagsInput,
): Promise<string[]> {
  assertStepSize(1, bagCount);
  const row = await getRecord(transaction.db, 'row', rowId);
  const tunnel = await getRecord(transaction.db, 'tunnel', row.tunnelId);
  const positions = createRange(await getNextBagPosition(transaction.db, rowId), bagCount);
  return transaction.createMany('bag', buildBags(tunnel, row, positions, volumeMl));
}

/** Deletes the bags that match `condition`. If any holds a living plant, the error names `code`. */
export async function deleteEmptyBags(
  transaction: Transaction,
  condition: SQL,
  code?: string,
): Promise<void> {
  const { db } = transaction;
  const matchingBags = db
    .select({ id: bags.id })
    .from(bags)
    .where(and(condition, isNotDeleted(bags)));
  const count = await countRows(
    db,
    plants,
    and(inArray(plants.bagId, matchingBags), isLivingPlant),
  );
  if (count > 0) {
    throw code === undefined
      ? new RuleError('farm.errors.bagsHoldPlants', { count })
      : new RuleError('farm.errors.holdsPlants', { code, count });
  }
  await transaction.delete(
    'bag',
    (await matchingBags).map((bag) => bag.id),
  );
}

export async function deleteBag(transaction: Transaction, bagId: string): Promise<void> {
  const bag = await getRecord(transaction.db, 'bag', bagId);
  await deleteEmptyBags(transaction, eq(bags.id, bagId), bag.code);
}

/** Deletes all of `bagIds`, or none if one holds a living plant. */
export function deleteBags(transaction: Transaction, bagIds: readonly string[]): Promise<void> {
  const onlyBagId = bagIds.length === 1 ? bagIds[0] : undefined;
  return onlyBagId
    ? deleteBag(transaction, onlyBagId)
    : deleteEmptyBags(transaction, isInList(bags.id, bagIds));
}

export function setBagVolume(
  transaction: Transaction,
  bagIds: readonly string[],
  volumeMl: number | null,
): Promise<void> {
  return transaction.updateMany(
    'bag',
    bagIds.map((id) => ({ id, volumeMl })),
  );
}
