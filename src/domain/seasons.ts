import type { CalendarDate } from '@/types/records';

import { sumBy } from './collections';
import { addDays, addMonths, countDaysBetween, getPeriodRange, type DateRange } from './dates';

const SEASON_MONTH_COUNT = 6;
const YALA_START = '03-01';
const MAHA_START = '09-01';

export interface SeasonPreset extends DateRange {
  /** The stored name. It is the same in every language, so that phones group plans alike. */
  name: string;
}

export interface BagDemand extends DateRange {
  targetBags: number;
}

function buildPreset(name: string, startDate: CalendarDate): SeasonPreset {
  return { name, startDate, endDate: addDays(addMonths(startDate, SEASON_MONTH_COUNT), -1) };
}

/** Returns the Yala (March to August) or Maha (September to February) that contains `date`. */
export function getSeasonPreset(date: CalendarDate): SeasonPreset {
  const monthAndDay = date.slice(5);
  const year = Number(date.slice(0, 4)) - (monthAndDay < YALA_START ? 1 : 0);
  return monthAndDay >= YALA_START && monthAndDay < MAHA_START
    ? buildPreset(`Yala ${year}`, `${year}-${YALA_START}`)
    : buildPreset(`Maha ${year}/${String(year + 1).slice(2)}`, `${year}-${MAHA_START}`);
}

/** Returns the current season and the next two. */
export function listSeasonPresets(today: CalendarDate): SeasonPreset[] {
  return [0, 1, 2].map((index) => getSeasonPreset(addMonths(today, index * SEASON_MONTH_COUNT)));
}

/** Returns `null` for a season that the grower named. */
export function parsePresetName(name: string): { key: 'yala' | 'maha'; years: string } | null {
  const [, season, years] = /^(Yala|Maha) (\d{4}(?:\/\d{2})?)$/.exec(name) ?? [];
  return years ? { key: season === 'Yala' ? 'yala' : 'maha', years } : null;
}

export function countUnbatchedBags(plan: { targetBags: number; batchedBags: number }): number {
  return Math.max(0, plan.targetBags - plan.batchedBags);
}

function containsDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns the most bags that `plans` need on any one day of `range`. */
export function calculatePeakBags(plans: readonly BagDemand[], range: DateRange): number {
  const startDates = plans.map((plan) => plan.startDate);
  const demands = [range.startDate, ...startDates]
    .filter((date) => containsDate(range, date))
    .map((date) => sumBy(plans, (plan) => (containsDate(plan, date) ? plan.targetBags : 0)));
  return Math.max(0, ...demands);
}

/** Returns the whole months that cover `ranges`. */
export function getTimelineRange(ranges: readonly [DateRange, ...DateRange[]]): DateRange {
  const { startDate, endDate } = ranges.reduce((total, range) => ({
    startDate: range.startDate < total.startDate ? range.startDate : total.startDate,
    endDate: range.endDate > total.endDate ? range.endDate : total.endDate,
  }));
  return {
    startDate: getPeriodRange(startDate, 'month').startDate,
    endDate: getPeriodRange(endDate, 'month').endDate,
  };
}

/** Returns the offset of the start of `date`: 0 on the first day, and 1 after the last. */
export function calculateTimelineOffset(timeline: DateRange, date: CalendarDate): number {
  const dayCount = countDaysBetween(timeline.startDate, timeline.endDate) + 1;
  return countDaysBetween(timeline.startDate, date) / dayCount;
}
