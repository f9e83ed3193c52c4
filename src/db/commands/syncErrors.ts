import { eq, isNotNull } from 'drizzle-orm';

import { photoUploads, syncQueue } from '../schema';
import type { Transaction } from '../types';
import { completeUpload } from './photos';

const NO_ERROR = { errorCode: null, errorDetail: null };

/** Lets the next sync send the refused record or photo `id` again, or all of them without `id`. */
export async function clearSyncErrors({ db }: Transaction, id?: string): Promise<void> {
  await db
    .update(syncQueue)
    .set(NO_ERROR)
    .where(id ? eq(syncQueue.recordId, id) : isNotNull(syncQueue.errorCode));
  await db
    .update(photoUploads)
    .set(NO_ERROR)
    .where(id ? eq(photoUploads.photoId, id) : isNotNull(photoUploads.errorCode));
}

export async function deleteRefusedPhoto(transaction: Transaction, photoId: string): Promise<void> {
  await completeUpload(transaction, photoId, null);
  await transaction.delete('photo', [photoId]);
}
