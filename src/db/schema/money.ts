import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ExpenseCategory, InterestMethod, WorkerPaymentType } from '@/types/records';

import { recordColumns } from './recordColumns';

export const expenses = sqliteTable(
  'expenses',
  {
    ...recordColumns,
    category: text('category').$type<ExpenseCategory>().notNull(),
    amountCents: integer('amount_cents').notNull(),
    date: text('date').notNull(),
    note: text('note'),
    batchId: text('batch_id'),
    tunnelId: text('tunnel_id'),
    /** Set when the expense is the cost of a received lot. */
    stockLotId: text('stock_lot_id'),
  },
  (table) => [
    index('expenses_by_date').on(table.date),
    index('expenses_by_link').on(table.batchId, table.tunnelId, table.date),
    index('expenses_by_stock_lot').on(table.stockLotId),
  ],
);
export type Expense = typeof expenses.$inferSelect;

export const workers = sqliteTable('workers', {
  ...recordColumns,
  name: text('name').notNull(),
  dailyRateCents: integer('daily_rate_cents').notNull(),
  contact: text('contact'),
});
export type Worker = typeof workers.$inferSelect;

export const workerPayments = sqliteTable(
  'worker_payments',
  {
    ...recordColumns,
    workerId: text('worker_id').notNull(),
    type: text('type').$type<WorkerPaymentType>().notNull(),
    date: text('date').notNull(),
    halfDayCount: integer('half_day_count').notNull(),
    /** Wage earned at the rate of that day; 0 for an advance. */
    earnedCents: integer('earned_cents').notNull(),
    amountCents: integer('amount_cents').notNull(),
    note: text('note'),
    batchId: text('batch_id'),
    tunnelId: text('tunnel_id'),
  },
  (table) => [
    index('worker_payments_by_worker').on(
      table.workerId,
      table.deleted,
      table.date,
      table.earnedCents,
      table.amountCents,
    ),
    index('worker_payments_by_link').on(table.batchId, table.tunnelId, table.date),
    index('worker_payments_by_date').on(table.date),
  ],
);
export type WorkerPayment = typeof workerPayments.$inferSelect;

export const budgets = sqliteTable(
  'budgets',
  {
    ...recordColumns,
    category: text('category').$type<ExpenseCategory>().notNull(),
    month: text('month').notNull(),
    amountCents: integer('amount_cents').notNull(),
  },
  (table) => [index('budgets_by_month').on(table.month)],
);
export type Budget = typeof budgets.$inferSelect;

export const loans = sqliteTable('loans', {
  ...recordColumns,
  lender: text('lender').notNull(),
  principalCents: integer('principal_cents').notNull(),
  rateBasisPoints: integer('rate_basis_points').notNull(),
  interestMethod: text('interest_method').$type<InterestMethod>().notNull(),
  termMonths: integer('term_months'),
  startDate: text('start_date').notNull(),
});
export type Loan = typeof loans.$inferSelect;

export const loanRepayments = sqliteTable(
  'loan_repayments',
  {
    ...recordColumns,
    loanId: text('loan_id').notNull(),
    date: text('date').notNull(),
    amountCents: integer('amount_cents').notNull(),
  },
  (table) => [index('loan_repayments_by_loan').on(table.loanId, table.date)],
);
export type LoanRepayment = typeof loanRepayments.$inferSelect;

export const subsidies = sqliteTable('subsidies', {
  ...recordColumns,
  source: text('source').notNull(),
  amountCents: integer('amount_cents').notNull(),
  date: text('date').notNull(),
});
export type Subsidy = typeof subsidies.$inferSelect;
