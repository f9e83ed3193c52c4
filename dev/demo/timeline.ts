import type { Command } from '@/db/types';
import { addDays, combineDateAndTime, toCalendarDate, type TimeOfDay } from '@/domain/dates';
import type { Clock } from '@/services/clock';
import type { LocalFarm } from '@/sync/localFarm';
import type { CalendarDate } from '@/types/records';

import { createRandom } from './random';

/** The real time, unless a demo command is being run in the past. */
export class DemoClock implements Clock {
  pastMs: number | null = null;

  now(): number {
    return Math.min(this.pastMs ?? Infinity, Date.now());
  }
}

/** Runs the app's own commands on past days, so that the demo farm has a history. */
export interface DemoTimeline extends Pick<LocalFarm, 'database' | 'photoStore'> {
  /** A negative `daysAgo` is in the future. */
  getDate(daysAgo: number): CalendarDate;
  writeOn<Result>(daysAgo: number, command: Command<Result>, time?: TimeOfDay): Promise<Result>;
  /** Returns a repeatable integer from `min` through `max`. */
  pickInteger(min: number, max: number): number;
}

export function createTimeline(
  { database, photoStore }: LocalFarm,
  clock: DemoClock,
): DemoTimeline {
  const today = toCalendarDate(Date.now());
  const getDate = (daysAgo: number): CalendarDate => addDays(today, -daysAgo);
  const random = createRandom(1);
  return {
    database,
    photoStore,
    getDate,
    pickInteger: (min, max) => min + Math.floor(random() * (max - min + 1)),
    async writeOn(daysAgo, command, time = '07:30') {
      clock.pastMs = Date.parse(combineDateAndTime(getDate(daysAgo), time));
      try {
        return await database.write(command);
      } finally {
        clock.pastMs = null;
      }
    },
  };
}
