import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './recordColumns';

export const nurseryBeds = sqliteTable('nursery_beds', {
  ...recordColumns,
  name: text('name').notNull(),
  capacity: integer('capacity').notNull(),
});
export type NurseryBed = typeof nurseryBeds.$inferSelect;

export const seedlings = sqliteTable(
  'seedlings',
  {
    ...recordColumns,
    bedId: text('bed_id').notNull(),
    cropId: text('crop_id').notNull(),
    batchId: text('batch_id'),
    sownCount: integer('sown_count').notNull(),
    lostCount: integer('lost_count').notNull(),
    sownDate: text('sown_date').notNull(),
  },
  (table) => [index('seedlings_by_bed').on(table.bedId)],
);
export type Seedling = typeof seedlings.$inferSelect;

export const seasonPlans = sqliteTable('season_plans', {
  ...recordColumns,
  season: text('season').notNull(),
  cropId: text('crop_id').notNull(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date').notNull(),
  targetBags: integer('target_bags').notNull(),
});
export type SeasonPlan = typeof seasonPlans.$inferSelect;
