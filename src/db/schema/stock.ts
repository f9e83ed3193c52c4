import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  ApplicationMethod,
  ProductType,
  ProductUnit,
  StockAdjustmentType,
  TargetType,
} from '@/types/records';

import { recordColumns } from './recordColumns';

export const products = sqliteTable('products', {
  ...recordColumns,
  name: text('name').notNull(),
  type: text('type').$type<ProductType>().notNull(),
  unit: text('unit').$type<ProductUnit>().notNull(),
  reorderLevelBaseUnits: integer('reorder_level_base_units').notNull(),
  supplier: text('supplier'),
  supplierContact: text('supplier_contact'),
  activeIngredient: text('active_ingredient'),
  registrationNumber: text('registration_number'),
});
export type Product = typeof products.$inferSelect;

export const stockLots = sqliteTable(
  'stock_lots',
  {
    ...recordColumns,
    productId: text('product_id').notNull(),
    lotNumber: text('lot_number'),
    receivedBaseUnits: integer('received_base_units').notNull(),
    receivedOn: text('received_on').notNull(),
    expiry: text('expiry'),
  },
  (table) => [index('stock_lots_by_product').on(table.productId)],
);
export type StockLot = typeof stockLots.$inferSelect;

export const stockAdjustments = sqliteTable(
  'stock_adjustments',
  {
    ...recordColumns,
    lotId: text('lot_id').notNull(),
    type: text('type').$type<StockAdjustmentType>().notNull(),
    deltaBaseUnits: integer('delta_base_units').notNull(),
    date: text('date').notNull(),
    note: text('note'),
  },
  (table) => [index('stock_adjustments_by_lot').on(table.lotId)],
);
export type StockAdjustment = typeof stockAdjustments.$inferSelect;

export const applications = sqliteTable(
  'applications',
  {
    ...recordColumns,
    productId: text('product_id').notNull(),
    lotId: text('lot_id').notNull(),
    /** Shared by the products applied from one tank. */
    tankId: text('tank_id').notNull(),
    targetType: text('target_type').$type<TargetType>().notNull(),
    targetId: text('target_id').notNull(),
    plannedDoseBaseUnits: integer('planned_dose_base_units'),
    actualDoseBaseUnits: integer('actual_dose_base_units').notNull(),
    unit: text('unit').$type<ProductUnit>().notNull(),
    method: text('method').$type<ApplicationMethod>().notNull(),
    tempC: real('temp_c'),
    humidityPct: real('humidity_pct'),
    windMs: real('wind_ms'),
    reiHours: integer('rei_hours').notNull(),
    phiDays: integer('phi_days').notNull(),
    appliedAt: text('applied_at').notNull(),
    operator: text('operator'),
    reason: text('reason'),
    waterMl: integer('water_ml'),
    irrigationLogId: text('irrigation_log_id'),
    deleteReason: text('delete_reason'),
  },
  (table) => [
    index('applications_by_lot')
      .on(table.lotId, table.appliedAt, table.actualDoseBaseUnits)
      .where(sql`deleted = 0`),
    index('applications_by_applied_at').on(table.appliedAt),
    index('applications_by_target').on(table.targetId, table.appliedAt),
    index('applications_by_product').on(
      table.productId,
      table.appliedAt,
      table.actualDoseBaseUnits,
      table.deleted,
    ),
    index('applications_by_tank').on(table.tankId),
    index('applications_by_irrigation_log').on(table.irrigationLogId, table.appliedAt),
    // Most rows are fertigation without intervals, which these indexes leave out.
    index('manual_applications_by_product')
      .on(table.productId, table.appliedAt)
      .where(sql`irrigation_log_id is null`),
    index('applications_by_rei_end')
      .on(sql`unixepoch(applied_at) + rei_hours * 3600`)
      .where(sql`deleted = 0 and rei_hours > 0`),
    index('applications_by_phi_end')
      .on(table.targetId, sql`unixepoch(applied_at) + phi_days * 86400`, table.appliedAt)
      .where(sql`deleted = 0 and phi_days > 0`),
    index('applications_with_plant_phi')
      .on(table.targetType, table.targetId)
      .where(sql`deleted = 0 and phi_days > 0 and target_type = 'plant'`),
  ],
);
export type Application = typeof applications.$inferSelect;
