import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HealthIssueType, RecordType } from '@/types/records';

import { recordColumns } from './recordColumns';

export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    ownerType: text('owner_type').$type<RecordType>().notNull(),
    ownerId: text('owner_id').notNull(),
    remotePath: text('remote_path'),
    takenAt: text('taken_at').notNull(),
  },
  (table) => [index('photos_by_owner').on(table.ownerId)],
);
export type Photo = typeof photos.$inferSelect;

export const measurements = sqliteTable(
  'measurements',
  {
    ...recordColumns,
    plantId: text('plant_id').notNull(),
    date: text('date').notNull(),
    heightMm: integer('height_mm'),
    leafCount: integer('leaf_count'),
    fruitCount: integer('fruit_count'),
  },
  (table) => [index('measurements_by_plant').on(table.plantId, table.date)],
);
export type Measurement = typeof measurements.$inferSelect;

export const healthIssues = sqliteTable(
  'health_issues',
  {
    ...recordColumns,
    plantId: text('plant_id').notNull(),
    /** Shared by the issues reported together for a selection of plants. */
    reportId: text('report_id').notNull(),
    type: text('type').$type<HealthIssueType>().notNull(),
    severity: integer('severity').notNull(),
    name: text('name'),
    note: text('note'),
    date: text('date').notNull(),
    resolvedOn: text('resolved_on'),
  },
  (table) => [
    index('health_issues_by_plant').on(table.plantId),
    index('health_issues_by_report').on(table.reportId),
    index('health_issues_by_resolved_on').on(table.resolvedOn, table.date),
  ],
);
export type HealthIssue = typeof healthIssues.$inferSelect;
