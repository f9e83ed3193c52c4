import type { CalendarDate } from '@/types/records';

import { addDays, addMonths, getPeriodRange, type DateRange } from './dates';

export const DATE_RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'threeMonths',
  'sixMonths',
  'twelveMonths',
  'allTime',
] as const;

export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

const EARLIEST_DATE = '2000-01-01';
const MONTH_COUNTS = { thisMonth: 1, threeMonths: 3, sixMonths: 6, twelveMonths: 12 };

/** A range of months starts on the first of a month and includes the current one. */
export function getPresetRange(preset: DateRangePreset, today: CalendarDate): DateRange {
  const monthStart = getPeriodRange(today, 'month').startDate;
  if (preset === 'allTime') return { startDate: EARLIEST_DATE, endDate: today };
  if (preset === 'lastMonth') return getPeriodRange(addDays(monthStart, -1), 'month');
  return { startDate: addMonths(monthStart, 1 - MONTH_COUNTS[preset]), endDate: today };
}
