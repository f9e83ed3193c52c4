import { assertBatchDateOrder } from '@/domain/batches';
import { assertSeedlingsAvailable } from '@/domain/nursery';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { RuleError } from '@/domain/ruleError';

import { getBed, getSowing, type Sowing } from '../queries/nursery';
import { findRecord } from '../queries/records';
import type { RecordFields, Transaction } from '../types';
import { createBatch, getEditableBatch } from './batches';
import { assertNotInFuture } from './logDates';
import { savePhotoChanges } from './photos';
import { plantBags, type BagPlantingInput } from './planting';

export type SowingInput = RecordFields<'seedling'> & { photos?: PhotoChanges };

export interface TransplantInput extends Pick<
  BagPlantingInput,
  'bagIds' | 'plantsPerBag' | 'plantedOn'
> {
  seedlingId: string;
  seedlingCount: number;
  /** An existing batch, or the name of a new one. */
  batch: { id: string } | { name: string };
}

export interface TransplantResult {
  batchId: string;
  plantIds: string[];
}

export function saveBed(
  transaction: Transaction,
  fields: RecordFields<'nurseryBed'>,
  bedId?: string,
): Promise<string> {
  return transaction.save('nurseryBed', bedId, fields);
}

export async function deleteBed(transaction: Transaction, bedId: string): Promise<void> {
  const { name, seedlingCount: count } = await getBed(transaction.db, bedId);
  if (count > 0) throw new RuleError('nursery.errors.bedHoldsSeedlings', { name, count });
  await transaction.delete('nurseryBed', [bedId]);
}

/** Passing the bed's capacity is allowed. The form warns about it. */
export async function saveSowing(
  transaction: Transaction,
  { photos = NO_PHOTO_CHANGES, ...fields }: SowingInput,
  seedlingId?: string,
): Promise<string> {
  assertNotInFuture(transaction, fields.sownDate);
  const previous = seedlingId ? await getSowing(transaction.db, seedlingId) : null;
  const usedCount = fields.lostCount + (previous?.transplantedCount ?? 0);
  if (usedCount > fields.sownCount)
    throw new RuleError('nursery.errors.sownCountTooLow', { usedCount });
  const batch = await findRecord(transaction.db, 'batch', fields.batchId);
  if (batch && batch.cropId !== fields.cropId) throw new RuleError('nursery.errors.cropMismatch');

  const ownerId = await transaction.save('seedling', seedlingId, fields);
  await savePhotoChanges(transaction, { ownerType: 'seedling', ownerId }, photos);
  return ownerId;
}

/** Adds `lostCount` to the sowing's earlier losses. */
export async function recordSeedlingLoss(
  transaction: Transaction,
  seedlingId: string,
  lostCount: number,
): Promise<void> {
  const sowing = await getSowing(transaction.db, seedlingId);
  assertSeedlingsAvailable(sowing, lostCount);
  await transaction.update('seedling', seedlingId, { lostCount: sowing.lostCount + lostCount });
}

/** Plants that were transplanted from the sowing are kept. */
export function deleteSowing(transaction: Transaction, seedlingId: string): Promise<void> {
  return transaction.delete('seedling', [seedlingId]);
}

/** Returns the id of the batch that receives the seedlings, which gets a sow date if it has none. */
async function prepareBatch(
  transaction: Transaction,
  { cropId, sownDate: sowDate }: Sowing,
  target: TransplantInput['batch'],
): Promise<string> {
  if ('name' in target) return createBatch(transaction, { name: target.name, cropId, sowDate });
  const batch = await getEditableBatch(transaction.db, target.id);
  if (batch.cropId !== cropId) throw new RuleError('nursery.errors.cropMismatch');
  if (!batch.sowDate) await transaction.update('batch', batch.id, { sowDate });
  return batch.id;
}

/** Fills the empty bags in order, until either they or `seedlingCount` run out. */
export async function transplantSeedlings(
  transaction: Transaction,
  { seedlingCount, batch, ...planting }: TransplantInput,
): Promise<TransplantResult> {
  const sowing = await getSowing(transaction.db, planting.seedlingId);
  assertSeedlingsAvailable(sowing, seedlingCount);
  assertBatchDateOrder({ sowDate: sowing.sownDate, transplantDate: planting.plantedOn });
  const batchId = await prepareBatch(transaction, sowing, batch);
  const { plantIds } = await plantBags(transaction, {
    ...planting,
    batchId,
    method: 'transplant',
    maxPlantCount: seedlingCount,
  });
  if (!sowing.batchId || sowing.batch?.deleted)
    await transaction.update('seedling', sowing.id, { batchId });
  return { batchId, plantIds };
}
