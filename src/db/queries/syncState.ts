import { and, eq, isNotNull } from 'drizzle-orm';

import { photoUploads, recordVersions, syncQueue, syncState, type SyncState } from '../schema';
import type { Db } from '../types';
import { countRows } from './records';

export type RecordSyncState = 'synced' | 'pending' | 'conflict' | 'error';

export interface UnsyncedCounts {
  recordCount: number;
  photoCount: number;
  /** Records and photos together. */
  totalCount: number;
  /** The part of `totalCount` that the server refused. */
  errorCount: number;
}

export async function getSyncState(db: Db): Promise<SyncState> {
  const [state] = await db.select().from(syncState);
  if (!state) throw new Error('The sync_state table has no row');
  return state;
}

export async function getUnsyncedCounts(db: Db): Promise<UnsyncedCounts> {
  const recordCount = await countRows(db, syncQueue);
  const photoCount = await countRows(db, photoUploads);
  const errorCount =
    (await countRows(db, syncQueue, isNotNull(syncQueue.errorCode))) +
    (await countRows(db, photoUploads, isNotNull(photoUploads.errorCode)));
  return { recordCount, photoCount, totalCount: recordCount + photoCount, errorCount };
}

export async function getRecordSyncState(db: Db, recordId: string): Promise<RecordSyncState> {
  const [entry] = await db.select().from(syncQueue).where(eq(syncQueue.recordId, recordId));
  if (entry?.errorCode) return 'error';
  const isUnreviewed = and(
    eq(recordVersions.recordId, recordId),
    eq(recordVersions.reviewed, false),
  );
  if ((await countRows(db, recordVersions, isUnreviewed)) > 0) return 'conflict';
  return entry ? 'pending' : 'synced';
}
