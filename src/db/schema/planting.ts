import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BatchStatus, Health, PlantHistory, Stage } from '@/types/records';

import { recordColumns } from './recordColumns';

export const crops = sqliteTable('crops', {
  ...recordColumns,
  name: text('name').notNull(),
  scientificName: text('scientific_name'),
  daysToHarvest: integer('days_to_harvest').notNull(),
  nurseryDays: integer('nursery_days'),
  /** Key of a starter crop drawing. */
  illustration: text('illustration'),
});
export type Crop = typeof crops.$inferSelect;

export const batches = sqliteTable('batches', {
  ...recordColumns,
  cropId: text('crop_id').notNull(),
  name: text('name').notNull(),
  status: text('status').$type<BatchStatus>().notNull(),
  sowDate: text('sow_date'),
  transplantDate: text('transplant_date'),
  plannedBags: integer('planned_bags'),
  variety: text('variety'),
  seedLot: text('seed_lot'),
  seasonPlanId: text('season_plan_id'),
  completedOn: text('completed_on'),
});
export type Batch = typeof batches.$inferSelect;

export const plants = sqliteTable(
  'plants',
  {
    ...recordColumns,
    batchId: text('batch_id').notNull(),
    bagId: text('bag_id'),
    /** The bag's tunnel, repeated so that tunnel totals need no join. */
    tunnelId: text('tunnel_id'),
    seedlingId: text('seedling_id'),
    /** Ordinal among all plants of the bag, or of the batch while bagId is null. */
    seq: integer('seq').notNull(),
    code: text('code').notNull(),
    stage: text('stage').$type<Stage>().notNull(),
    health: text('health').$type<Health>().notNull(),
    stageChangedAt: text('stage_changed_at').notNull(),
    plantedOn: text('planted_on').notNull(),
    endedOn: text('ended_on'),
    history: text('history', { mode: 'json' }).$type<PlantHistory>().notNull(),
  },
  (table) => [
    index('plants_by_bag').on(table.bagId, table.seq),
    index('plants_by_batch').on(
      table.batchId,
      table.deleted,
      table.tunnelId,
      table.plantedOn,
      table.endedOn,
      table.stage,
      table.health,
    ),
    index('plants_by_tunnel').on(
      table.tunnelId,
      table.deleted,
      table.endedOn,
      table.batchId,
      table.stage,
      table.health,
    ),
    index('living_plants_by_tunnel_and_bag')
      .on(table.tunnelId, table.deleted, table.endedOn, table.bagId)
      .where(sql`ended_on is null`),
    index('plants_by_seedling')
      .on(table.seedlingId, table.deleted)
      .where(sql`seedling_id is not null`),
  ],
);
export type Plant = typeof plants.$inferSelect;
