import moment from 'moment';

import type { CalendarDate, Instant } from '@/types/records';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = 'YYYY-MM-DD';

/** A local time of day, as `HH:mm`. */
export type TimeOfDay = string;

/** A calendar month, as `YYYY-MM`. */
export type CalendarMonth = string;

/** A range that includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function toCalendarDate(time: Instant | number): CalendarDate {
  return moment(new Date(time)).format(DATE_FORMAT);
}

export function toTimeOfDay(time: Instant | number): TimeOfDay {
  return moment(new Date(time)).format('HH:mm');
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

/** Returns the instant of a local date and time. Without `time`, it is the start of the day. */
export function combineDateAndTime(date: CalendarDate, time: TimeOfDay = '00:00'): Instant {
  return moment(`${date}T${time}`).toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, DATE_FORMAT.length);
}

/** A day that the target month lacks becomes its last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the period that contains `date`. A week starts on Monday. */
export function getPeriodRange(
  date: CalendarDate,
  period: 'isoWeek' | 'month' | 'year',
): DateRange {
  return {
    startDate: moment.utc(date).startOf(period).format(DATE_FORMAT),
    endDate: moment.utc(date).endOf(period).format(DATE_FORMAT),
  };
}
