import type { CalendarDate, RepeatFrequency, Weekdays } from '@/types/records';

import { createRange } from './collections';
import { addDays, addMonths, countDaysBetween, getIsoWeekday, type DateRange } from './dates';
import { RuleError } from './ruleError';

export const ISO_WEEKDAYS: readonly number[] = createRange(1, 7);

export interface Recurrence {
  repeat: RepeatFrequency;
  /** The days, weeks or months from one date to the next. */
  repeatInterval: number;
  /** When set, a weekly series falls on these ISO weekdays of every week. */
  repeatWeekdays: Weekdays | null;
}

export interface Occurrence extends Recurrence {
  dueDate: CalendarDate;
  /** Later dates count from here, so a monthly series returns to its original day. */
  seriesStartDate: CalendarDate | null;
}

export const NO_RECURRENCE: Recurrence = {
  repeat: 'none',
  repeatInterval: 1,
  repeatWeekdays: null,
};

export function assertValidRecurrence({ repeatInterval, repeatWeekdays }: Recurrence): void {
  const hasValidWeekdays =
    repeatWeekdays === null ||
    (repeatWeekdays.length > 0 && repeatWeekdays.every((day) => ISO_WEEKDAYS.includes(day)));
  if (!Number.isInteger(repeatInterval) || repeatInterval < 1 || !hasValidWeekdays)
    throw new RuleError('tasks.errors.invalidRepeat');
}

function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

function getNextByDays(
  startDate: CalendarDate,
  afterDate: CalendarDate,
  interval: number,
): CalendarDate {
  const intervalCount = Math.floor(countDaysBetween(startDate, afterDate) / interval) + 1;
  return addDays(startDate, intervalCount * interval);
}

function getNextByWeekdays(afterDate: CalendarDate, weekdays: Weekdays): CalendarDate {
  const dayCounts = weekdays.map((weekday) => (weekday - getIsoWeekday(afterDate) + 7) % 7 || 7);
  return addDays(afterDate, Math.min(...dayCounts));
}

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

function getNextByMonths(
  startDate: CalendarDate,
  afterDate: CalendarDate,
  interval: number,
): CalendarDate {
  const elapsedMonths = getMonthIndex(afterDate) - getMonthIndex(startDate);
  const monthCount = Math.floor(elapsedMonths / interval) * interval;
  const candidate = addMonths(startDate, monthCount);
  return candidate > afterDate ? candidate : addMonths(startDate, monthCount + interval);
}

/** Returns the first date of the series after both `dueDate` and `today`. */
export function findNextDueDate(occurrence: Occurrence, today: CalendarDate): CalendarDate | null {
  const { repeat, repeatInterval, repeatWeekdays, dueDate } = occurrence;
  const startDate = occurrence.seriesStartDate ?? dueDate;
  const afterDate = getLaterDate(dueDate, today);
  switch (repeat) {
    case 'none':
      return null;
    case 'daily':
      return getNextByDays(startDate, afterDate, repeatInterval);
    case 'weekly':
      return repeatWeekdays?.length
        ? getNextByWeekdays(afterDate, repeatWeekdays)
        : getNextByDays(startDate, afterDate, 7 * repeatInterval);
    case 'monthly':
      return getNextByMonths(startDate, afterDate, repeatInterval);
  }
}

/** Lists the dates in `range` that follow an open task, if each task is finished on time. */
export function listProjectedDates(
  occurrence: Occurrence,
  today: CalendarDate,
  { startDate, endDate }: DateRange,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  let date = findNextDueDate(occurrence, getLaterDate(today, addDays(startDate, -1)));
  while (date !== null && date <= endDate) {
    dates.push(date);
    date = findNextDueDate(occurrence, date);
  }
  return dates;
}
