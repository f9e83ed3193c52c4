import { addDays, toCalendarDate, toTimeOfDay, type DateRange, type TimeOfDay } from './dates';

export const REMINDER_TIME: TimeOfDay = '07:00';

/** One reminder a day stays well within the 64 pending notifications that iOS keeps. */
const REMINDER_DAY_COUNT = 30;

/** Returns the days of the next reminders, starting with the first that is still ahead. */
export function getReminderRange(nowMs: number): DateRange {
  const startDate = addDays(toCalendarDate(nowMs), toTimeOfDay(nowMs) < REMINDER_TIME ? 0 : 1);
  return { startDate, endDate: addDays(startDate, REMINDER_DAY_COUNT - 1) };
}
