import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/types/records';

/** Set when the server refused the item. It is not sent again until an edit or a retry. */
const errorColumns = {
  errorCode: text('error_code'),
  errorDetail: text('error_detail'),
};

/** One entry for each record that waits to be pushed. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    /** Every edit replaces the entry, so a missing `sequence` means that the row was edited. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    recordId: text('record_id').notNull().unique(),
    recordType: text('record_type').$type<RecordType>().notNull(),
    priority: integer('priority').notNull(),
    ...errorColumns,
  },
  (table) => [index('sync_queue_by_priority').on(table.errorCode, table.priority)],
);

/** One entry for each photo file that waits to be uploaded. */
export const photoUploads = sqliteTable('photo_uploads', {
  photoId: text('photo_id').primaryKey(),
  ...errorColumns,
});

/** A single row, created with the database file. */
export const syncState = sqliteTable('sync_state', {
  farmId: text('farm_id').primaryKey(),
  deviceId: text('device_id').notNull(),
  cursor: text('cursor'),
  epoch: text('epoch'),
  /** The server's clock minus the phone's, at the last reply. */
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
  /** When a pull last reached the end of the server's records. */
  lastSyncedAt: text('last_synced_at'),
});
export type SyncState = typeof syncState.$inferSelect;
