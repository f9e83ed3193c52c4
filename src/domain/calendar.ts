import type { CalendarDate } from '@/types/records';

import { createRange } from './collections';
import { addDays, addMonths, countDaysBetween, getPeriodRange, type DateRange } from './dates';

export const CALENDAR_VIEWS = ['month', 'week'] as const;

export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return createRange(0, dayCount).map((offset) => addDays(startDate, offset));
}

/** Returns the whole weeks that cover the month or the week of `date`. */
export function getVisibleRange(date: CalendarDate, view: CalendarView): DateRange {
  if (view === 'week') return getPeriodRange(date, 'isoWeek');
  const month = getPeriodRange(date, 'month');
  return {
    startDate: getPeriodRange(month.startDate, 'isoWeek').startDate,
    endDate: getPeriodRange(month.endDate, 'isoWeek').endDate,
  };
}

/** Splits a range of whole weeks into the dates of each week. */
export function listWeeks(range: DateRange): CalendarDate[][] {
  const dates = listDates(range);
  return createRange(0, dates.length / 7).map((index) => dates.slice(index * 7, index * 7 + 7));
}

export function shiftDate(date: CalendarDate, view: CalendarView, direction: -1 | 1): CalendarDate {
  return view === 'week' ? addDays(date, 7 * direction) : addMonths(date, direction);
}
