import { and, eq } from 'drizzle-orm';

import { assertBatchDateOrder } from '@/domain/batches';
import type { PhotoChanges } from '@/domain/photos';
import { RuleError } from '@/domain/ruleError';

import { countRows, getRecord } from '../queries/records';
import { plants, type Batch } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db, RecordFields, Transaction } from '../types';
import { savePhotoChanges } from './photos';
import { changePlants, deletePlants, type BulkResult } from './plants';

export type BatchInput = Omit<RecordFields<'batch'>, 'status' | 'completedOn'>;

/** Returns the batch, and refuses a completed one, which is read-only. */
export async function getEditableBatch(db: Db, batchId: string): Promise<Batch> {
  const batch = await getRecord(db, 'batch', batchId);
  if (batch.status === 'completed') throw new RuleError('batches.errors.readOnly');
  return batch;
}

async function listBatchPlantIds(db: Db, batchId: string): Promise<string[]> {
  const batchPlants = await db
    .select({ id: plants.id })
    .from(plants)
    .where(and(eq(plants.batchId, batchId), isNotDeleted(plants)));
  return batchPlants.map((plant) => plant.id);
}

export async function createBatch(transaction: Transaction, input: BatchInput): Promise<string> {
  assertBatchDateOrder(input);
  return transaction.create('batch', { ...input, status: 'planning' });
}

export async function updateBatch(
  transaction: Transaction,
  batchId: string,
  changes: Partial<BatchInput>,
): Promise<void> {
  const batch = await getEditableBatch(transaction.db, batchId);
  if (batch.status === 'active' && changes.sowDate === null)
    throw new RuleError('batches.errors.needsSowDate');
  assertBatchDateOrder({ ...batch, ...changes });
  await transaction.update('batch', batchId, changes);
}

/** Updates the batch `batchId` or creates one, together with its photos. */
export async function saveBatch(
  transaction: Transaction,
  { photos, ...input }: BatchInput & { photos: PhotoChanges },
  batchId?: string,
): Promise<string> {
  if (batchId) await updateBatch(transaction, batchId, input);
  const ownerId = batchId ?? (await createBatch(transaction, input));
  await savePhotoChanges(transaction, { ownerType: 'batch', ownerId }, photos);
  return ownerId;
}

export async function activateBatch(transaction: Transaction, batchId: string): Promise<void> {
  const batch = await getEditableBatch(transaction.db, batchId);
  if (!batch.sowDate) throw new RuleError('batches.errors.needsSowDate');
  const plantCount = await countRows(
    transaction.db,
    plants,
    and(eq(plants.batchId, batchId), isNotDeleted(plants)),
  );
  if (plantCount === 0) throw new RuleError('batches.errors.needsPlant');
  await transaction.update('batch', batchId, { status: 'active' });
}

/** Completes every living plant of the batch. */
export async function endCrop(transaction: Transaction, batchId: string): Promise<BulkResult> {
  await getEditableBatch(transaction.db, batchId);
  return changePlants(transaction, await listBatchPlantIds(transaction.db, batchId), {
    type: 'complete',
  });
}

export async function completeBatch(transaction: Transaction, batchId: string): Promise<void> {
  const batch = await getEditableBatch(transaction.db, batchId);
  if (batch.status !== 'active') throw new RuleError('batches.errors.notActive');
  const count = await countRows(
    transaction.db,
    plants,
    and(eq(plants.batchId, batchId), isLivingPlant),
  );
  if (count > 0) throw new RuleError('batches.errors.hasLivingPlants', { count });
  await transaction.update('batch', batchId, {
    status: 'completed',
    completedOn: transaction.today,
  });
}

/** Deletes the batch together with its plants. */
export async function deleteBatch(transaction: Transaction, batchId: string): Promise<void> {
  await getEditableBatch(transaction.db, batchId);
  await deletePlants(transaction, await listBatchPlantIds(transaction.db, batchId));
  await transaction.delete('batch', [batchId]);
}
