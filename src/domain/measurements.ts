import type { CalendarDate } from '@/types/records';

import { countDaysBetween } from './dates';

export const GROWTH_METRICS = ['heightMm', 'leafCount', 'fruitCount'] as const;

export const MAX_HEIGHT_MM = 30_000;
export const MAX_LEAF_OR_FRUIT_COUNT = 10_000;

export type GrowthMetric = (typeof GROWTH_METRICS)[number];

export interface GrowthReading extends Record<GrowthMetric, number | null> {
  date: CalendarDate;
}

export interface GrowthPoint {
  date: CalendarDate;
  value: number;
}

export interface GrowthTrend {
  metric: GrowthMetric;
  points: GrowthPoint[];
  latest: GrowthPoint;
  /** From the point before `latest`. Null when there is only one point. */
  change: { difference: number; dayCount: number } | null;
}

function listGrowthPoints(readings: readonly GrowthReading[], metric: GrowthMetric): GrowthPoint[] {
  const pointsByDate = new Map<CalendarDate, GrowthPoint>();
  for (const { date, [metric]: value } of readings) {
    if (value !== null) pointsByDate.set(date, { date, value });
  }
  return [...pointsByDate.values()];
}

/** Returns a trend per measured metric. `readings` are oldest first; a day's last value counts. */
export function listGrowthTrends(readings: readonly GrowthReading[]): GrowthTrend[] {
  return GROWTH_METRICS.flatMap((metric) => {
    const points = listGrowthPoints(readings, metric);
    const latest = points.at(-1);
    const previous = points.at(-2);
    if (!latest) return [];
    const change = previous
      ? {
          difference: latest.value - previous.value,
          dayCount: countDaysBetween(previous.date, latest.date),
        }
      : null;
    return { metric, points, latest, change };
  });
}
