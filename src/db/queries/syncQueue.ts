import { isNull } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import type { PushedRecord } from '@/types/sync';

import { syncQueue } from '../schema';
import type { Db } from '../types';
import { listRecordsByIds } from './records';

export interface QueuePage {
  /** The queue entries of `records`. */
  sequences: number[];
  records: PushedRecord[];
}

/** Returns the next records to push, without those that the server refused. */
export async function getQueuePage(db: Db, pageSize: number): Promise<QueuePage> {
  const entries = await db
    .select({
      sequence: syncQueue.sequence,
      recordId: syncQueue.recordId,
      type: syncQueue.recordType,
    })
    .from(syncQueue)
    .where(isNull(syncQueue.errorCode))
    .orderBy(syncQueue.priority, syncQueue.sequence)
    .limit(pageSize);

  const records: PushedRecord[] = [];
  for (const [type, group] of groupBy(entries, (entry) => entry.type)) {
    const rows = await listRecordsByIds(
      db,
      type,
      group.map((entry) => entry.recordId),
    );
    for (const { id, createdAt, updatedAt, deleted, generated, revision, ...data } of rows) {
      records.push({
        type,
        id,
        createdAt,
        updatedAt,
        deleted,
        generated,
        baseRevision: revision,
        data,
      });
    }
  }
  return { sequences: entries.map((entry) => entry.sequence), records };
}
