import { and, between, eq, isNull, notInArray, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getMonthRange, listMonths, shiftMonth } from '@/domain/calendarMonths';
import { sumBy } from '@/domain/collections';
import type { CalendarMonth, DateRange } from '@/domain/dates';

import {
  buyerPayments,
  expenses,
  harvests,
  loanRepayments,
  loans,
  subsidies,
  workerPayments,
} from '../schema';
import { isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { extractMonth } from './costs';
import { lineRevenueCents } from './revenue';

export type CashDirection = 'inflow' | 'outflow';
export type CashSourceName =
  | 'buyerPayments'
  | 'cashSales'
  | 'loans'
  | 'subsidies'
  | 'expenses'
  | 'workerPayments'
  | 'repayments';

export interface CashLine {
  source: CashSourceName;
  direction: CashDirection;
  month: CalendarMonth;
  amountCents: number;
}

export interface MonthlyCashFlow {
  month: CalendarMonth;
  /** One line for each source that moved money. */
  lines: CashLine[];
  inflowCents: number;
  outflowCents: number;
  netCents: number;
}

export interface CashFlow extends MonthlyCashFlow {
  /** Consecutive months that end with `month`. */
  trend: MonthlyCashFlow[];
}

interface CashSource {
  name: CashSourceName;
  direction: CashDirection;
  table: SQLiteTable & { deleted: SQLiteColumn };
  columns: { date: SQLiteColumn; amountCents: SQLWrapper };
  condition?: SQL;
}

const deletedLoanIds = new QueryBuilder()
  .select({ id: loans.id })
  .from(loans)
  .where(eq(loans.deleted, true));

/** A sale to a buyer becomes cash when it is paid; a sale without a buyer is cash on its date. */
const CASH_SOURCES: readonly CashSource[] = [
  { name: 'buyerPayments', direction: 'inflow', table: buyerPayments, columns: buyerPayments },
  {
    name: 'cashSales',
    direction: 'inflow',
    table: harvests,
    columns: { date: harvests.date, amountCents: lineRevenueCents },
    condition: isNull(harvests.buyerId),
  },
  {
    name: 'loans',
    direction: 'inflow',
    table: loans,
    columns: { date: loans.startDate, amountCents: loans.principalCents },
  },
  { name: 'subsidies', direction: 'inflow', table: subsidies, columns: subsidies },
  { name: 'expenses', direction: 'outflow', table: expenses, columns: expenses },
  { name: 'workerPayments', direction: 'outflow', table: workerPayments, columns: workerPayments },
  {
    name: 'repayments',
    direction: 'outflow',
    table: loanRepayments,
    columns: loanRepayments,
    condition: notInArray(loanRepayments.loanId, deletedLoanIds),
  },
];

async function listCashLines(db: Db, source: CashSource, range: DateRange): Promise<CashLine[]> {
  const { name, direction, table, columns, condition } = source;
  const totals = await db
    .select({ month: extractMonth(columns.date), amountCents: sumOrZero(columns.amountCents) })
    .from(table)
    .where(
      and(isNotDeleted(table), between(columns.date, range.startDate, range.endDate), condition),
    )
    .groupBy(({ month }) => month);
  return totals.map((total) => ({ ...total, source: name, direction }));
}

function summarizeMonth(month: CalendarMonth, allLines: readonly CashLine[]): MonthlyCashFlow {
  const lines = allLines.filter((line) => line.month === month && line.amountCents > 0);
  const sumLines = (direction: CashDirection): number =>
    sumBy(lines, (line) => (line.direction === direction ? line.amountCents : 0));
  const inflowCents = sumLines('inflow');
  const outflowCents = sumLines('outflow');
  return { month, lines, inflowCents, outflowCents, netCents: inflowCents - outflowCents };
}

export async function getCashFlow(
  db: Db,
  month: CalendarMonth,
  trendMonthCount: number,
): Promise<CashFlow> {
  const firstMonth = shiftMonth(month, 1 - trendMonthCount);
  const range = { ...getMonthRange(month), startDate: getMonthRange(firstMonth).startDate };
  const lines: CashLine[] = [];
  for (const source of CASH_SOURCES) lines.push(...(await listCashLines(db, source, range)));
  const trend = listMonths(firstMonth, month).map((trendMonth) =>
    summarizeMonth(trendMonth, lines),
  );
  return { ...summarizeMonth(month, lines), trend };
}
