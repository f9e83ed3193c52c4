import type { CalendarDate } from '@/types/records';

import { addDays } from './dates';
import { RuleError } from './ruleError';

export interface SowingCounts {
  sownCount: number;
  /** Seeds that did not come up, and seedlings that died or were discarded. */
  lostCount: number;
  transplantedCount: number;
}

export interface SowingSchedule {
  sownDate: CalendarDate;
  crop: { nurseryDays: number | null } | null;
}

export interface BedOccupancy {
  capacity: number;
  seedlingCount: number;
}

/** The result is never negative, although two offline phones can use the same seedlings. */
export function countRemainingSeedlings(counts: SowingCounts): number {
  return Math.max(0, counts.sownCount - counts.lostCount - counts.transplantedCount);
}

/** Returns the share of the sown seeds that was not lost, from 0 to 1. */
export function calculateGerminationRate({ sownCount, lostCount }: SowingCounts): number {
  return sownCount === 0 ? 0 : Math.max(0, sownCount - lostCount) / sownCount;
}

export function assertSeedlingsAvailable(counts: SowingCounts, requestedCount: number): void {
  const count = countRemainingSeedlings(counts);
  if (requestedCount > count) throw new RuleError('nursery.errors.notEnoughSeedlings', { count });
}

/** Returns the day on which the seedlings can be transplanted, if the crop has `nurseryDays`. */
export function getReadyDate({ sownDate, crop }: SowingSchedule): CalendarDate | null {
  return crop?.nurseryDays ? addDays(sownDate, crop.nurseryDays) : null;
}

export function isReadyToTransplant(
  sowing: SowingCounts & SowingSchedule,
  today: CalendarDate,
): boolean {
  const readyDate = getReadyDate(sowing);
  return readyDate !== null && readyDate <= today && countRemainingSeedlings(sowing) > 0;
}

export function countFreeCapacity({ capacity, seedlingCount }: BedOccupancy): number {
  return Math.max(0, capacity - seedlingCount);
}

export function countExcessSeedlings({ capacity, seedlingCount }: BedOccupancy): number {
  return Math.max(0, seedlingCount - capacity);
}
