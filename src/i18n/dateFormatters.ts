import {
  countDaysBetween,
  getIsoWeekday,
  toCalendarDate,
  toTimeOfDay,
  type CalendarMonth,
  type DateRange,
  type TimeOfDay,
} from '@/domain/dates';
import type { CalendarDate, Instant } from '@/types/records';

import type { Translate } from '.';
import { preventLineBreaks } from './lineBreaks';

export interface DateFormatters {
  /** "9 Jan", with the year when it is not the current one. */
  formatDate(date: CalendarDate): string;
  /** "9 Jan", in any year. */
  formatDayAndMonth(date: CalendarDate): string;
  /** "9 Jan 2027" */
  formatFullDate(date: CalendarDate): string;
  /** "Saturday, 9 January" */
  formatLongDate(date: CalendarDate): string;
  /** "Yesterday", "Today", "Tomorrow", or else `formatDate`. */
  formatRelativeDate(date: CalendarDate): string;
  formatDateRange(range: DateRange): string;
  /** "January 2027" */
  formatMonth(month: CalendarMonth): string;
  /** "Jan" */
  formatShortMonth(month: CalendarMonth): string;
  /** "Mon" for 1 */
  formatShortWeekday(isoWeekday: number): string;
  /** "4:30 PM" */
  formatTime(time: TimeOfDay): string;
  /** "Today, 4:30 PM" or "13 Jan, 4:30 PM" */
  formatInstant(instant: Instant): string;
  /** "13 Jan 2027, 4:30 PM" */
  formatFullInstant(instant: Instant): string;
}

type NameList = 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays';

/** Names come from the translations, because moment's Tamil locale prints Tamil numerals. */
export function createDateFormatters(t: Translate, today: CalendarDate): DateFormatters {
  const getName = (list: NameList, ordinal: number): string =>
    t(`dates.${list}`).split(',')[ordinal - 1] ?? '';
  const getParts = (
    date: string,
    monthList: NameList,
  ): { year: string; month: string; day: number } => ({
    year: date.slice(0, 4),
    month: getName(monthList, Number(date.slice(5, 7))),
    day: Number(date.slice(8)),
  });
  const appendTime = (dateText: string, instant: Instant): string =>
    `${dateText}, ${formatters.formatTime(toTimeOfDay(instant))}`;

  const formatters: DateFormatters = {
    formatDate(date) {
      const parts = getParts(date, 'shortMonths');
      return t(today.startsWith(parts.year) ? 'dates.dayMonth' : 'dates.dayMonthYear', parts);
    },
    formatDayAndMonth: (date) => t('dates.dayMonth', getParts(date, 'shortMonths')),
    formatFullDate: (date) => t('dates.dayMonthYear', getParts(date, 'shortMonths')),
    formatLongDate: (date) =>
      `${getName('weekdays', getIsoWeekday(date))}, ${t('dates.dayMonth', getParts(date, 'months'))}`,
    formatRelativeDate(date) {
      const key = (['yesterday', 'today', 'tomorrow'] as const)[countDaysBetween(today, date) + 1];
      return key ? t(`dates.${key}`) : formatters.formatDate(date);
    },
    formatDateRange: ({ startDate, endDate }) =>
      `${formatters.formatDate(startDate)} – ${formatters.formatDate(endDate)}`,
    formatMonth: (month) => t('dates.monthYear', getParts(month, 'months')),
    formatShortMonth: (month) => getParts(month, 'shortMonths').month,
    formatShortWeekday: (isoWeekday) => getName('shortWeekdays', isoWeekday),
    formatTime(time) {
      const hour = Number(time.slice(0, 2));
      const key = hour < 12 ? 'dates.beforeNoon' : 'dates.afterNoon';
      return preventLineBreaks(t(key, { time: `${hour % 12 || 12}${time.slice(2)}` }));
    },
    formatInstant: (instant) =>
      appendTime(formatters.formatRelativeDate(toCalendarDate(instant)), instant),
    formatFullInstant: (instant) =>
      appendTime(formatters.formatFullDate(toCalendarDate(instant)), instant),
  };
  return formatters;
}
