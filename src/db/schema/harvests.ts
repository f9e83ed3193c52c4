import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Grade, IdList } from '@/types/records';

import { recordColumns } from './recordColumns';

export const harvests = sqliteTable(
  'harvests',
  {
    ...recordColumns,
    /** Shared by the grade lines of one picking. */
    pickingId: text('picking_id').notNull(),
    traceCode: text('trace_code').notNull(),
    batchId: text('batch_id').notNull(),
    tunnelId: text('tunnel_id'),
    date: text('date').notNull(),
    pickedAt: text('picked_at'),
    grade: text('grade').$type<Grade>().notNull(),
    marketableGrams: integer('marketable_grams').notNull(),
    wasteGrams: integer('waste_grams').notNull(),
    pricePerKgCents: integer('price_per_kg_cents'),
    buyerId: text('buyer_id'),
  },
  (table) => [
    index('harvests_by_picking').on(table.pickingId),
    index('harvests_by_trace_code').on(table.traceCode),
    index('harvests_by_date').on(table.date, table.pickingId),
    index('harvests_by_batch').on(table.batchId, table.date),
    index('harvests_without_price')
      .on(table.date, table.pickingId)
      .where(sql`price_per_kg_cents is null`),
    // Covers the buyers' balances, which sum every line.
    index('harvests_by_buyer').on(
      table.buyerId,
      table.deleted,
      table.date,
      table.marketableGrams,
      table.pricePerKgCents,
    ),
  ],
);
export type Harvest = typeof harvests.$inferSelect;

export const phiOverrides = sqliteTable(
  'phi_overrides',
  {
    ...recordColumns,
    pickingId: text('picking_id').notNull(),
    reason: text('reason').notNull(),
    applicationIds: text('application_ids', { mode: 'json' }).$type<IdList>().notNull(),
  },
  (table) => [index('phi_overrides_by_picking').on(table.pickingId)],
);
export type PhiOverride = typeof phiOverrides.$inferSelect;

export const buyers = sqliteTable('buyers', {
  ...recordColumns,
  name: text('name').notNull(),
  contact: text('contact'),
});
export type Buyer = typeof buyers.$inferSelect;

export const buyerPayments = sqliteTable(
  'buyer_payments',
  {
    ...recordColumns,
    buyerId: text('buyer_id').notNull(),
    date: text('date').notNull(),
    amountCents: integer('amount_cents').notNull(),
    note: text('note'),
  },
  (table) => [index('buyer_payments_by_buyer').on(table.buyerId, table.date)],
);
export type BuyerPayment = typeof buyerPayments.$inferSelect;

export const marketPrices = sqliteTable(
  'market_prices',
  {
    ...recordColumns,
    cropId: text('crop_id').notNull(),
    date: text('date').notNull(),
    pricePerKgCents: integer('price_per_kg_cents').notNull(),
    market: text('market').notNull(),
  },
  (table) => [
    index('market_prices_by_crop').on(table.cropId, table.date),
    index('market_prices_by_date').on(table.date),
  ],
);
export type MarketPrice = typeof marketPrices.$inferSelect;
