import { eq } from 'drizzle-orm';

import { activateBatch, createBatch, type BatchInput } from '@/db/commands/batches';
import { addStarterCrop } from '@/db/commands/crops';
import { plantBags } from '@/db/commands/planting';
import { createRows } from '@/db/commands/rows';
import { createTunnel } from '@/db/commands/tunnels';
import { bags, rows } from '@/db/schema';
import type { Db, Transaction } from '@/db/types';
import { STARTER_CROPS } from '@/domain/starterCrops';
import type { CalendarDate } from '@/types/records';

export interface TunnelOptions {
  name?: string;
  rowCount?: number;
  bagsPerRow?: number;
}

export interface BuiltTunnel {
  tunnelId: string;
  rowIds: string[];
  /** By row, then by position. */
  bagIds: string[];
}

export interface BuiltBatch {
  cropId: string;
  batchId: string;
}

export interface PlantedBatch extends BuiltBatch {
  plantIds: string[];
}

export async function listBagIds(db: Db, tunnelId: string): Promise<string[]> {
  const tunnelBags = await db
    .select({ id: bags.id })
    .from(bags)
    .innerJoin(rows, eq(rows.id, bags.rowId))
    .where(eq(bags.tunnelId, tunnelId))
    .orderBy(rows.index, bags.position);
  return tunnelBags.map((bag) => bag.id);
}

/** By default, "T1" with one row of four empty bags. */
export async function buildTunnel(
  transaction: Transaction,
  { name = 'T1', rowCount = 1, bagsPerRow = 4 }: TunnelOptions = {},
): Promise<BuiltTunnel> {
  const tunnelId = await createTunnel(transaction, { name });
  const rowIds = await createRows(transaction, { tunnelId, rowCount, bagsPerRow });
  return { tunnelId, rowIds, bagIds: await listBagIds(transaction.db, tunnelId) };
}

/** By default, the bell pepper batch "Red pepper" in Planning, sown today. */
export async function buildBatch(
  transaction: Transaction,
  fields: Partial<BatchInput> = {},
): Promise<BuiltBatch> {
  const cropId =
    fields.cropId ?? (await addStarterCrop(transaction, STARTER_CROPS[0], 'Bell pepper'));
  const batchId = await createBatch(transaction, {
    name: 'Red pepper',
    sowDate: transaction.today,
    ...fields,
    cropId,
  });
  return { cropId, batchId };
}

/** An active batch with one seedling in each of `bagIds`. */
export async function buildActiveBatch(
  transaction: Transaction,
  {
    bagIds,
    plantedOn = transaction.today,
    ...fields
  }: Partial<BatchInput> & { bagIds: string[]; plantedOn?: CalendarDate },
): Promise<PlantedBatch> {
  const { cropId, batchId } = await buildBatch(transaction, { sowDate: plantedOn, ...fields });
  const { plantIds } = await plantBags(transaction, {
    batchId,
    bagIds,
    plantedOn,
    method: 'transplant',
  });
  await activateBatch(transaction, batchId);
  return { cropId, batchId, plantIds };
}

/** A tunnel whose bags all hold one active batch. */
export async function buildPlantedTunnel(
  transaction: Transaction,
  options: TunnelOptions = {},
): Promise<BuiltTunnel & PlantedBatch> {
  const tunnel = await buildTunnel(transaction, options);
  return { ...tunnel, ...(await buildActiveBatch(transaction, { bagIds: tunnel.bagIds })) };
}
