import {
  and,
  between,
  desc,
  eq,
  exists,
  inArray,
  isNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { QueryBuilder, unionAll } from 'drizzle-orm/sqlite-core';

import type { CalendarMonth, DateRange } from '@/domain/dates';
import type { CalendarDate, ExpenseCategory, WorkerPaymentType } from '@/types/records';

import { batches, expenses, photos, tunnels, workerPayments, workers } from '../schema';
import { isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';

export interface CostFilter {
  range?: DateRange;
  category?: ExpenseCategory;
  batchId?: string;
  ids?: string[];
}

export interface Cost {
  id: string;
  category: ExpenseCategory;
  date: CalendarDate;
  amountCents: number;
  note: string | null;
  /** Set, like `paymentType`, when the cost is a worker payment. */
  workerId: string | null;
  paymentType: WorkerPaymentType | null;
  workerName: string | null;
  batchName: string | null;
  tunnelCode: string | null;
  hasReceipt: boolean;
}

export interface CategorySpending {
  category: ExpenseCategory;
  amountCents: number;
}

const queryBuilder = new QueryBuilder();

/**
 * All spending: the expenses, and the worker payments as labor. Filter it with `inArray`, not
 * `isInList`: SQLite does not push a subquery down to the indexes of a union's tables.
 */
export const costs = unionAll(
  queryBuilder
    .select({
      id: expenses.id,
      date: expenses.date,
      amountCents: expenses.amountCents,
      note: expenses.note,
      batchId: expenses.batchId,
      tunnelId: expenses.tunnelId,
      category: sql<ExpenseCategory>`${expenses.category}`.as('category'),
      workerId: sql<string | null>`null`.as('worker_id'),
      paymentType: sql<WorkerPaymentType | null>`null`.as('payment_type'),
    })
    .from(expenses)
    .where(isNotDeleted(expenses)),
  queryBuilder
    .select({
      id: workerPayments.id,
      date: workerPayments.date,
      amountCents: workerPayments.amountCents,
      note: workerPayments.note,
      batchId: workerPayments.batchId,
      tunnelId: workerPayments.tunnelId,
      category: sql<ExpenseCategory>`'labor'`.as('category'),
      workerId: sql<string | null>`${workerPayments.workerId}`.as('worker_id'),
      paymentType: sql<WorkerPaymentType | null>`${workerPayments.type}`.as('payment_type'),
    })
    .from(workerPayments)
    .where(isNotDeleted(workerPayments)),
).as('costs');

export function extractMonth(dateColumn: SQLWrapper): SQL<CalendarMonth> {
  return sql<CalendarMonth>`substr(${dateColumn}, 1, 7)`;
}

export function matchesCostFilter({ range, category, batchId, ids }: CostFilter): SQL | undefined {
  return and(
    range && between(costs.date, range.startDate, range.endDate),
    category && eq(costs.category, category),
    batchId === undefined ? undefined : eq(costs.batchId, batchId),
    ids && inArray(costs.id, ids),
  );
}

/** Lists the newest first. */
export function listCosts(db: Db, filter: CostFilter, limit: number): Promise<Cost[]> {
  const receipts = db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.ownerId, costs.id), isNotDeleted(photos)));
  return db
    .select({
      id: costs.id,
      category: costs.category,
      date: costs.date,
      amountCents: costs.amountCents,
      note: costs.note,
      workerId: costs.workerId,
      paymentType: costs.paymentType,
      workerName: workers.name,
      batchName: batches.name,
      tunnelCode: tunnels.code,
      hasReceipt: exists(receipts).mapWith(Boolean),
    })
    .from(costs)
    .leftJoin(workers, eq(workers.id, costs.workerId))
    .leftJoin(batches, eq(batches.id, costs.batchId))
    .leftJoin(tunnels, eq(tunnels.id, costs.tunnelId))
    .where(matchesCostFilter(filter))
    .orderBy(desc(costs.date), desc(costs.id))
    .limit(limit);
}

/** Lists the categories that have costs in `range`, largest first. */
export function listCategorySpending(db: Db, range: DateRange): Promise<CategorySpending[]> {
  const amountCents = sumOrZero(costs.amountCents);
  return db
    .select({ category: costs.category, amountCents })
    .from(costs)
    .where(matchesCostFilter({ range }))
    .groupBy(({ category }) => category)
    .orderBy(desc(amountCents));
}

export async function getSpendingCents(db: Db, filter: CostFilter): Promise<number> {
  const [total] = await db
    .select({ amountCents: sumOrZero(costs.amountCents) })
    .from(costs)
    .where(matchesCostFilter(filter));
  return total?.amountCents ?? 0;
}

/** Returns the category of the latest expense that was entered on the expense form. */
export async function findLastExpenseCategory(db: Db): Promise<ExpenseCategory | null> {
  const [latest] = await db
    .select({ category: expenses.category })
    .from(expenses)
    .where(and(isNotDeleted(expenses), isNull(expenses.stockLotId)))
    .orderBy(desc(expenses.date), desc(expenses.id))
    .limit(1);
  return latest?.category ?? null;
}
