import { and, eq, exists, max, or } from 'drizzle-orm';

import { formatRowCode } from '@/domain/codes';
import { createRange } from '@/domain/collections';
import { deriveId } from '@/domain/ids';
import { assertStepSize } from '@/domain/structure';

import { getRecord } from '../queries/records';
import { bags, plants, rows } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db, Transaction } from '../types';
import { buildBags, deleteEmptyBags } from './bags';

export interface NewRowsInput {
  tunnelId: string;
  rowCount: number;
  bagsPerRow: number;
  bagSpacingMm?: number | null;
  volumeMl?: number | null;
}

/** A deleted row keeps its index if it ever held a plant. */
async function getNextRowIndex(db: Db, tunnelId: string): Promise<number> {
  const heldPlants = exists(
    db
      .select({ id: plants.id })
      .from(bags)
      .innerJoin(plants, eq(plants.bagId, bags.id))
      .where(eq(bags.rowId, rows.id)),
  );
  const [highest] = await db
    .select({ index: max(rows.index) })
    .from(rows)
    .where(and(eq(rows.tunnelId, tunnelId), or(isNotDeleted(rows), heldPlants)));
  return (highest?.index ?? 0) + 1;
}

/** Adds rows with their bags after the tunnel's last row, and returns the row ids. */
export async function createRows(transaction: Transaction, input: NewRowsInput): Promise<string[]> {
  const { tunnelId, rowCount, bagsPerRow, bagSpacingMm, volumeMl } = input;
  assertStepSize(rowCount, bagsPerRow);
  const tunnel = await getRecord(transaction.db, 'tunnel', tunnelId);
  const indexes = createRange(await getNextRowIndex(transaction.db, tunnelId), rowCount);
  const newRows = indexes.map((index) => ({
    id: deriveId('row', tunnelId, index),
    tunnelId,
    index,
    bagSpacingMm,
  }));

  const rowIds = await transaction.createMany('row', newRows);
  await transaction.createMany(
    'bag',
    newRows.flatMap((row) => buildBags(tunnel, row, createRange(1, bagsPerRow), volumeMl)),
  );
  return rowIds;
}

export async function setRowSpacing(
  transaction: Transaction,
  rowId: string,
  bagSpacingMm: number | null,
): Promise<void> {
  const row = await getRecord(transaction.db, 'row', rowId);
  await transaction.update('row', row.id, { bagSpacingMm });
}

export async function deleteRow(transaction: Transaction, rowId: string): Promise<void> {
  const row = await getRecord(transaction.db, 'row', rowId);
  await deleteEmptyBags(transaction, eq(bags.rowId, rowId), formatRowCode(row.index));
  await transaction.delete('row', [rowId]);
}
