import { eq } from 'drizzle-orm';

import type { PhotoChanges } from '@/domain/photos';
import type { RecordType } from '@/types/records';

import { findRecord } from '../queries/records';
import { photoUploads } from '../schema';
import type { Transaction } from '../types';
import type { SyncRejection } from './syncQueue';

export interface PhotoOwner {
  ownerType: RecordType;
  ownerId: string;
}

/** Attaches and removes the photos of `owner`, and queues the new files for upload. */
export async function savePhotoChanges(
  transaction: Transaction,
  owner: PhotoOwner,
  { addedIds, removedIds }: PhotoChanges,
): Promise<void> {
  await transaction.createMany(
    'photo',
    addedIds.map((id) => ({ ...owner, id, takenAt: transaction.now })),
  );
  for (const photoId of addedIds) {
    await transaction.db.insert(photoUploads).values({ photoId }).onConflictDoNothing();
  }
  await transaction.delete('photo', removedIds);
}

/** Removes the photo from the upload queue. `remotePath` is null when there was no file to send. */
export async function completeUpload(
  transaction: Transaction,
  photoId: string,
  remotePath: string | null,
): Promise<void> {
  await transaction.db.delete(photoUploads).where(eq(photoUploads.photoId, photoId));
  const photo = await findRecord(transaction.db, 'photo', photoId);
  if (remotePath !== null && photo?.remotePath !== remotePath) {
    await transaction.update('photo', photoId, { remotePath });
  }
}

/** Moves the photo to the end of the queue, so that it cannot hold up the others. */
export async function postponeUpload({ db }: Transaction, photoId: string): Promise<void> {
  await db.delete(photoUploads).where(eq(photoUploads.photoId, photoId));
  await db.insert(photoUploads).values({ photoId });
}

export async function rejectUpload(
  { db }: Transaction,
  photoId: string,
  { code, detail }: SyncRejection,
): Promise<void> {
  await db
    .update(photoUploads)
    .set({ errorCode: code, errorDetail: detail })
    .where(eq(photoUploads.photoId, photoId));
}
