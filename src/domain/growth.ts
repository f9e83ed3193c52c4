import type { CalendarDate } from '@/types/records';

import { addDays, countDaysBetween } from './dates';

export interface GrowthProgress {
  /** Days since planting; the planting day is day 0. */
  dayNumber: number;
  expectedHarvestDate: CalendarDate;
  /** From 0 at planting to 1 on and after `expectedHarvestDate`. */
  ratio: number;
}

export function calculateGrowthProgress(
  plantedOn: CalendarDate,
  daysToHarvest: number,
  today: CalendarDate,
): GrowthProgress {
  const dayNumber = Math.max(0, countDaysBetween(plantedOn, today));
  return {
    dayNumber,
    expectedHarvestDate: addDays(plantedOn, daysToHarvest),
    ratio: dayNumber >= daysToHarvest ? 1 : dayNumber / daysToHarvest,
  };
}
