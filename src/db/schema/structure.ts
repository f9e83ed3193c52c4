import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Language } from '@/types/records';

import { recordColumns } from './recordColumns';

export const farms = sqliteTable('farms', {
  ...recordColumns,
  name: text('name'),
  currency: text('currency').notNull(),
  language: text('language').$type<Language>().notNull(),
  lat: real('lat'),
  lon: real('lon'),
});
export type Farm = typeof farms.$inferSelect;

export const tunnels = sqliteTable('tunnels', {
  ...recordColumns,
  name: text('name').notNull(),
  code: text('code').notNull(),
  lengthMm: integer('length_mm'),
  widthMm: integer('width_mm'),
});
export type Tunnel = typeof tunnels.$inferSelect;

export const rows = sqliteTable(
  'rows',
  {
    ...recordColumns,
    tunnelId: text('tunnel_id').notNull(),
    index: integer('index').notNull(),
    bagSpacingMm: integer('bag_spacing_mm'),
  },
  (table) => [index('rows_by_tunnel').on(table.tunnelId, table.index)],
);
export type Row = typeof rows.$inferSelect;

export const bags = sqliteTable(
  'bags',
  {
    ...recordColumns,
    tunnelId: text('tunnel_id').notNull(),
    rowId: text('row_id').notNull(),
    position: integer('position').notNull(),
    volumeMl: integer('volume_ml'),
    code: text('code').notNull(),
  },
  (table) => [
    index('bags_by_tunnel').on(table.tunnelId, table.deleted),
    index('bags_by_row').on(table.rowId, table.position),
  ],
);
export type Bag = typeof bags.$inferSelect;
