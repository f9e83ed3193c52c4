import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecipeItems } from '@/types/records';

import { recordColumns } from './recordColumns';

export const irrigationLogs = sqliteTable(
  'irrigation_logs',
  {
    ...recordColumns,
    tunnelId: text('tunnel_id').notNull(),
    date: text('date').notNull(),
    volumeMl: integer('volume_ml').notNull(),
    minutes: integer('minutes'),
    recipeId: text('recipe_id'),
    measuredEc: real('measured_ec'),
    measuredPh: real('measured_ph'),
  },
  (table) => [
    index('irrigation_logs_by_date').on(table.date),
    index('irrigation_logs_by_tunnel').on(table.tunnelId, table.date),
  ],
);
export type IrrigationLog = typeof irrigationLogs.$inferSelect;

export const fertigationRecipes = sqliteTable('fertigation_recipes', {
  ...recordColumns,
  name: text('name').notNull(),
  ecTarget: real('ec_target'),
  phTarget: real('ph_target'),
  items: text('items', { mode: 'json' }).$type<RecipeItems>().notNull(),
});
export type FertigationRecipe = typeof fertigationRecipes.$inferSelect;
