import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType, VersionSnapshot } from '@/types/records';

import { recordColumns } from './recordColumns';

export const recordVersions = sqliteTable(
  'record_versions',
  {
    ...recordColumns,
    recordType: text('record_type').$type<RecordType>().notNull(),
    recordId: text('record_id').notNull(),
    version: text('version', { mode: 'json' }).$type<VersionSnapshot>().notNull(),
    reviewed: integer('reviewed', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('record_versions_by_record').on(table.recordId, table.reviewed),
    index('record_versions_by_reviewed').on(
      table.reviewed,
      table.updatedAt,
      table.recordType,
      table.deleted,
    ),
  ],
);
export type RecordVersion = typeof recordVersions.$inferSelect;
