import {
  addMonths,
  getPeriodRange,
  toCalendarMonth,
  type CalendarMonth,
  type DateRange,
} from './dates';

export function getMonthRange(month: CalendarMonth): DateRange {
  return getPeriodRange(`${month}-01`, 'month');
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return toCalendarMonth(addMonths(`${month}-01`, monthCount));
}

/** Returns the months from `firstMonth` through `lastMonth`. */
export function listMonths(firstMonth: CalendarMonth, lastMonth: CalendarMonth): CalendarMonth[] {
  const months: CalendarMonth[] = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) months.push(month);
  return months;
}
