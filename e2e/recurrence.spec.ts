import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { combineDateAndTime, DAY_MS, toCalendarDate } from '@/domain/dates';
import { findNextDueDate, ISO_WEEKDAYS, type Recurrence } from '@/domain/recurrence';
import { getReminderRange, REMINDER_TIME } from '@/domain/reminders';

// These tests open no browser. They are here because Jest cannot change its time zone.

const PARAMETERS = { seed: 20270109, numRuns: 500 };

/** Minutes behind UTC on 1 January 2027. Santiago skips midnight, and Lord Howe half an hour. */
const TIME_ZONE_OFFSETS = {
  'Asia/Colombo': -330,
  'Europe/London': 0,
  'America/Santiago': 180,
  'America/Los_Angeles': 480,
  'Australia/Lord_Howe': -660,
  'Pacific/Kiritimati': -840,
  'Pacific/Pago_Pago': 660,
};

const instants = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2029, 0, 1) });
const recurrences: fc.Arbitrary<Recurrence> = fc.oneof(
  fc.record({
    repeat: fc.constantFrom('daily', 'weekly', 'monthly'),
    repeatInterval: fc.integer({ min: 1, max: 10 }),
    repeatWeekdays: fc.constant(null),
  }),
  fc.record({
    repeat: fc.constant('weekly'),
    repeatInterval: fc.constant(1),
    repeatWeekdays: fc.subarray([...ISO_WEEKDAYS], { minLength: 1 }),
  }),
);

function getLocalNoon(epochMs: number, dayOffset = 0) {
  const date = new Date(epochMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, 12);
}

/** The reference model, on local `Date` fields. Both dates are at local noon. */
function isSeriesDay(
  { repeat, repeatInterval, repeatWeekdays }: Recurrence,
  start: Date,
  day: Date,
) {
  if (repeatWeekdays) return repeatWeekdays.includes(day.getDay() || 7);
  if (repeat !== 'monthly') {
    const dayCount = Math.round((day.getTime() - start.getTime()) / DAY_MS);
    return dayCount % (repeatInterval * (repeat === 'weekly' ? 7 : 1)) === 0;
  }
  const monthCount =
    (day.getFullYear() - start.getFullYear()) * 12 + day.getMonth() - start.getMonth();
  const lastDay = new Date(day.getFullYear(), day.getMonth() + 1, 0, 12).getDate();
  return monthCount % repeatInterval === 0 && day.getDate() === Math.min(start.getDate(), lastDay);
}

function searchNextSeriesDate(recurrence: Recurrence, startMs: number, afterMs: number) {
  let day = getLocalNoon(afterMs, 1);
  while (!isSeriesDay(recurrence, getLocalNoon(startMs), day)) day = getLocalNoon(day.getTime(), 1);
  return toCalendarDate(day.getTime());
}

for (const [timeZone, offsetMinutes] of Object.entries(TIME_ZONE_OFFSETS)) {
  test.describe(`in ${timeZone}`, () => {
    const defaultTimeZone = process.env.TZ;
    test.beforeEach(() => {
      process.env.TZ = timeZone;
      expect(new Date('2027-01-01').getTimezoneOffset()).toBe(offsetMinutes);
    });
    test.afterEach(() => {
      process.env.TZ = defaultTimeZone;
    });

    test('the next task falls on the first series date after its due date and its completion', () => {
      const delays = fc.array(fc.integer({ min: -3 * DAY_MS, max: 40 * DAY_MS }), { minLength: 1 });
      const property = fc.property(
        recurrences,
        instants,
        delays,
        (recurrence, startMs, delaysMs) => {
          const seriesStartDate = toCalendarDate(startMs);
          let dueDate = seriesStartDate;
          return delaysMs.every((delayMs) => {
            const dueMs = Date.parse(`${dueDate}T12:00`);
            const doneMs = dueMs + delayMs;
            const actual = findNextDueDate(
              { ...recurrence, seriesStartDate, dueDate },
              toCalendarDate(doneMs),
            );
            dueDate = searchNextSeriesDate(recurrence, startMs, Math.max(dueMs, doneMs));
            return actual === dueDate;
          });
        },
      );
      fc.assert(property, PARAMETERS);
    });

    test('the first reminder is at the next local 07:00', () => {
      const property = fc.property(instants, (nowMs) => {
        const expectedMs = getLocalNoon(nowMs, new Date(nowMs).getHours() < 7 ? 0 : 1).setHours(7);
        const { startDate } = getReminderRange(nowMs);
        return Date.parse(combineDateAndTime(startDate, REMINDER_TIME)) === expectedMs;
      });
      fc.assert(property, PARAMETERS);
    });
  });
}
