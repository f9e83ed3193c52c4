import { isNotNull, sql } from 'drizzle-orm';

import { photoUploads, syncQueue } from '../schema';
import type { Db } from '../types';
import { getRelatedRecords, type RecordReference, type RelatedRecords } from './relatedRecords';

/** A record, or the file of a photo, that the server refused. */
export interface SyncError extends RecordReference {
  isUpload: boolean;
  errorCode: string;
}

export interface SyncErrorPage {
  errors: SyncError[];
  related: RelatedRecords;
}

export async function getSyncErrorPage(db: Db, limit: number): Promise<SyncErrorPage> {
  const records = await db
    .select({
      id: syncQueue.recordId,
      type: syncQueue.recordType,
      errorCode: sql<string>`${syncQueue.errorCode}`,
    })
    .from(syncQueue)
    .where(isNotNull(syncQueue.errorCode))
    .limit(limit);
  const uploads = await db
    .select({ id: photoUploads.photoId, errorCode: sql<string>`${photoUploads.errorCode}` })
    .from(photoUploads)
    .where(isNotNull(photoUploads.errorCode))
    .limit(limit - records.length);

  const errors: SyncError[] = [
    ...records.map((record) => ({ ...record, isUpload: false })),
    ...uploads.map((upload) => ({ ...upload, type: 'photo' as const, isUpload: true })),
  ];
  return { errors, related: await getRelatedRecords(db, errors) };
}
