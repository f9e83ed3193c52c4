import { sql, type SQL } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import type { ServerRecord } from '@/types/sync';

import { upsertRows } from '../bulkWrite';
import { recordTables } from '../recordTables';
import { syncQueue, syncState, type SyncState } from '../schema';
import type { Db } from '../types';

async function storeRecords(
  db: Db,
  records: readonly ServerRecord[],
  canReplace: SQL,
): Promise<void> {
  for (const [type, group] of groupBy(records, (record) => record.type)) {
    // A type from a newer app is pulled again after this app's next migration.
    if (!(type in recordTables)) continue;
    const rows = group.map(
      ({ data, id, createdAt, updatedAt, deleted, generated = false, revision }) => ({
        id,
        createdAt,
        updatedAt,
        deleted,
        generated,
        revision,
        ...data,
      }),
    );
    await upsertRows(db, type, rows, { where: canReplace });
  }
}

/** Writes server versions into their rows, except rows that wait to be pushed. */
export function storeServerRecords(db: Db, records: readonly ServerRecord[]): Promise<void> {
  return storeRecords(
    db,
    records,
    sql`not exists (select 1 from ${syncQueue} where ${syncQueue.recordId} = excluded.id)`,
  );
}

/** Writes only the records that the phone lacks. */
export function storeMissingRecords(db: Db, records: readonly ServerRecord[]): Promise<void> {
  return storeRecords(db, records, sql`false`);
}

export async function updateSyncState(db: Db, changes: Partial<SyncState>): Promise<void> {
  await db.update(syncState).set(changes);
}
