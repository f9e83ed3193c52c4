import type { CalendarDate } from '@/types/records';

import type { BatchDates } from './batches';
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

/** Estimates the first harvest of a batch that is not in bags yet, from its planned dates. */
export function estimateHarvestDate(
  { sowDate, transplantDate }: BatchDates,
  crop: { daysToHarvest: number; nurseryDays: number | null },
): CalendarDate | null {
  const plantingDate = transplantDate ?? (sowDate && addDays(sowDate, crop.nurseryDays ?? 0));
  return plantingDate ? addDays(plantingDate, crop.daysToHarvest) : null;
}

/** Sows early enough for seedlings to be ready on `plannedStartDate`, but not before `today`. */
export function suggestBatchDates(
  plannedStartDate: CalendarDate | undefined,
  nurseryDays: number,
  today: CalendarDate,
): Required<BatchDates> {
  if (!plannedStartDate) return { sowDate: today, transplantDate: null };
  const idealSowDate = addDays(plannedStartDate, -nurseryDays);
  const sowDate = idealSowDate > today ? idealSowDate : today;
  return { sowDate, transplantDate: nurseryDays > 0 ? addDays(sowDate, nurseryDays) : null };
}
