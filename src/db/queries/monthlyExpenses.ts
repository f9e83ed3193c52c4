import { getMonthRange, shiftMonth } from '@/domain/calendarMonths';
import { getPeriodRange, type CalendarMonth } from '@/domain/dates';
import type { ExpenseCategory } from '@/types/records';

import type { Db } from '../types';
import { getSpendingCents, listCosts, type Cost } from './costs';

export interface MonthlyExpenses {
  costs: Cost[];
  totalCents: number;
  previousMonthCents: number;
  /** From January through the month. */
  yearToDateCents: number;
}

export async function getMonthlyExpenses(
  db: Db,
  { month, category }: { month: CalendarMonth; category?: ExpenseCategory },
  limit: number,
): Promise<MonthlyExpenses> {
  const range = getMonthRange(month);
  const previousRange = getMonthRange(shiftMonth(month, -1));
  const yearRange = { ...range, startDate: getPeriodRange(range.startDate, 'year').startDate };
  return {
    costs: await listCosts(db, { range, category }, limit),
    totalCents: await getSpendingCents(db, { range, category }),
    previousMonthCents: await getSpendingCents(db, { range: previousRange, category }),
    yearToDateCents: await getSpendingCents(db, { range: yearRange, category }),
  };
}
