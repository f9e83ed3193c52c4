import type { CalendarDate } from '@/types/records';

import { sumBy } from './collections';
import { addDays, addMonths, countDaysBetween, getPeriodRange, type DateRange } from './dates';
import { RuleError } from './ruleError';

const MAX_PLAN_MONTH_COUNT = 36;
const SEASON_MONTH_COUNT = 6;
const YALA_START = '03-01';
const MAHA_START = '09-01';

export interface Season extends DateRange {
  /** A preset has the same stored name in every language, so that phones group plans alike. */
  name: string;
}

export interface Timeline extends DateRange {
  monthStarts: CalendarDate[];
}

export interface BagDemand extends DateRange {
  targetBags: number;
}

function buildPreset(name: string, startDate: CalendarDate): Season {
  return { name, startDate, endDate: addDays(addMonths(startDate, SEASON_MONTH_COUNT), -1) };
}

/** Returns the Yala (March to August) or Maha (September to February) that contains `date`. */
export function getSeasonPreset(date: CalendarDate): Season {
  const monthAndDay = date.slice(5);
  const year = Number(date.slice(0, 4)) - (monthAndDay < YALA_START ? 1 : 0);
  return monthAndDay >= YALA_START && monthAndDay < MAHA_START
    ? buildPreset(`Yala ${year}`, `${year}-${YALA_START}`)
    : buildPreset(`Maha ${year}/${String(year + 1).slice(2)}`, `${year}-${MAHA_START}`);
}

/** Returns the next three presets, then other planned seasons that are open or `selectedName`. */
export function listSeasonChoices(
  plannedSeasons: readonly Season[],
  today: CalendarDate,
  selectedName?: string,
): Season[] {
  const presets = [0, 1, 2].map((index) =>
    getSeasonPreset(addMonths(today, index * SEASON_MONTH_COUNT)),
  );
  const others = plannedSeasons
    .filter(({ name }) => !presets.some((preset) => preset.name === name))
    .filter(({ name, endDate }) => endDate >= today || name === selectedName);
  return [...presets, ...others];
}

/** Returns the latest running season, else the next, else the last. `seasons` is in date order. */
export function findCurrentSeason(
  seasons: readonly Season[],
  today: CalendarDate,
): Season | undefined {
  return (
    seasons.filter((season) => containsDate(season, today)).at(-1) ??
    seasons.find((season) => season.startDate > today) ??
    seasons.at(-1)
  );
}

/** Returns `null` for a season that the grower named. */
export function parsePresetName(name: string): { key: 'yala' | 'maha'; years: string } | null {
  const [, season, years] = /^(Yala|Maha) (\d{4}(?:\/\d{2})?)$/.exec(name) ?? [];
  return years ? { key: season === 'Yala' ? 'yala' : 'maha', years } : null;
}

export function assertPlanDates({ startDate, endDate }: DateRange): void {
  if (endDate < startDate) throw new RuleError('seasons.errors.endBeforeStart');
  if (endDate > addMonths(startDate, MAX_PLAN_MONTH_COUNT))
    throw new RuleError('seasons.errors.tooLong', { limit: MAX_PLAN_MONTH_COUNT });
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

/** Returns the whole months that cover `range`. */
export function createTimeline(range: DateRange): Timeline {
  const { startDate } = getPeriodRange(range.startDate, 'month');
  const { endDate } = getPeriodRange(range.endDate, 'month');
  const monthStarts: CalendarDate[] = [];
  for (let date = startDate; date <= endDate; date = addMonths(date, 1)) monthStarts.push(date);
  return { startDate, endDate, monthStarts };
}

/** Returns the offset of the start of `date`: 0 on the first day, and 1 after the last. */
export function calculateTimelineOffset(timeline: DateRange, date: CalendarDate): number {
  const dayCount = countDaysBetween(timeline.startDate, timeline.endDate) + 1;
  return countDaysBetween(timeline.startDate, date) / dayCount;
}
