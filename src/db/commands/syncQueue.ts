import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { RecordType } from '@/types/records';

import { RECORD_TYPES, recordTables } from '../recordTables';
import { photos, photoUploads, syncQueue } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';

/** Other phones need these first, to warn about re-entry and pre-harvest intervals. */
const SAFETY_TYPES: readonly RecordType[] = ['application', 'harvest', 'phiOverride'];

export interface SyncRejection {
  code: string;
  detail: string;
}

async function enqueueWhere(db: Db, type: RecordType, condition: SQL): Promise<void> {
  const priority = SAFETY_TYPES.includes(type) ? 0 : 1;
  await db.run(sql`
    insert or replace into ${syncQueue} (record_id, record_type, priority)
    select id, ${type}, ${priority} from ${recordTables[type]} where ${condition} order by rowid`);
}

export function enqueueRecords(db: Db, type: RecordType, ids: readonly string[]): Promise<void> {
  return enqueueWhere(db, type, isInList(recordTables[type].id, ids));
}

/** Queues every record and photo, for a server that was restored from a backup. */
export async function enqueueAllRecords(db: Db): Promise<void> {
  for (const type of RECORD_TYPES) await enqueueWhere(db, type, sql`true`);
  await db.run(sql`
    insert or ignore into ${photoUploads} (photo_id)
    select id from ${photos} where ${isNotDeleted(photos)}`);
}

/** Marks the entries `sequences` as refused, or only that of `recordId` among them. */
export async function rejectQueueEntries(
  db: Db,
  sequences: readonly number[],
  rejection: SyncRejection,
  recordId?: string,
): Promise<void> {
  await db
    .update(syncQueue)
    .set({ errorCode: rejection.code, errorDetail: rejection.detail })
    .where(
      and(
        isInList(syncQueue.sequence, sequences),
        recordId ? eq(syncQueue.recordId, recordId) : undefined,
      ),
    );
}

/** Removes the entries `sequences`, except those marked as refused. */
export async function deleteQueueEntries(db: Db, sequences: readonly number[]): Promise<void> {
  // The unary plus keeps SQLite from scanning the whole queue through the error index.
  await db
    .delete(syncQueue)
    .where(and(isInList(syncQueue.sequence, sequences), sql`+${syncQueue.errorCode} is null`));
}
