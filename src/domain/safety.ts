import type { CalendarDate, Instant, ProductType } from '@/types/records';

import { addDays, combineDateAndTime, DAY_MS, HOUR_MS, toInstant } from './dates';

export const MAX_REI_HOURS = 2000;
export const MAX_PHI_DAYS = 365;

/** The re-entry interval (REI) or the pre-harvest interval (PHI). */
export type IntervalType = 'rei' | 'phi';

export const INTERVAL_TYPES: readonly IntervalType[] = ['rei', 'phi'];

export interface Intervals {
  reiHours: number;
  phiDays: number;
}

/** Includes `appliedAt` and excludes `endsAt`. */
export interface IntervalWindow {
  appliedAt: Instant;
  endsAt: Instant;
}

export interface HarvestTime {
  date: CalendarDate;
  pickedAt: Instant | null;
}

export function requiresIntervals(productType: ProductType): boolean {
  return productType === 'pesticide' || productType === 'growthRegulator';
}

export function getIntervalEnd(
  type: IntervalType,
  { appliedAt, reiHours, phiDays }: Intervals & { appliedAt: Instant },
): Instant {
  const durationMs = type === 'rei' ? reiHours * HOUR_MS : phiDays * DAY_MS;
  return toInstant(Date.parse(appliedAt) + durationMs);
}

export function getLongestIntervals(intervals: readonly Intervals[]): Intervals {
  return {
    reiHours: Math.max(0, ...intervals.map(({ reiHours }) => reiHours)),
    phiDays: Math.max(0, ...intervals.map(({ phiDays }) => phiDays)),
  };
}

/** `windows` must not be empty. */
export function getLatestEnd(windows: readonly Pick<IntervalWindow, 'endsAt'>[]): Instant {
  return toInstant(Math.max(...windows.map(({ endsAt }) => Date.parse(endsAt))));
}

/** Without a picking time, a harvest is inside when any part of its day is. */
export function isHarvestInWindow(
  { date, pickedAt }: HarvestTime,
  { appliedAt, endsAt }: IntervalWindow,
): boolean {
  if (endsAt <= appliedAt) return false;
  if (pickedAt !== null) return appliedAt <= pickedAt && pickedAt < endsAt;
  return appliedAt < combineDateAndTime(addDays(date, 1)) && combineDateAndTime(date) < endsAt;
}

/** True when `date` begins or ends outside all of `windows`, so that its picking time decides. */
export function hasTimeOutsideWindows(
  date: CalendarDate,
  windows: readonly IntervalWindow[],
): boolean {
  return ['00:00', '23:59'].some((time) => {
    const harvest = { date, pickedAt: combineDateAndTime(date, time) };
    return !windows.some((window) => isHarvestInWindow(harvest, window));
  });
}
