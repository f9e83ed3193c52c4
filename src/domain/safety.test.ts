import { combineDateAndTime } from './dates';
import { getIntervalEnd, hasTimeOutsideWindows, isHarvestInWindow } from './safety';

function buildWindow(phiDays, time = '16:00') {
  const appliedAt = combineDateAndTime('2027-07-01', time);
  return { appliedAt, endsAt: getIntervalEnd('phi', { appliedAt, reiHours: 0, phiDays }) };
}

test.each([
  ['2027-06-30', null, false],
  ['2027-07-01', null, true],
  ['2027-07-01', '08:00', false],
  ['2027-07-01', '16:00', true],
  ['2027-07-08', null, true],
  ['2027-07-08', '15:59', true],
  ['2027-07-08', '16:30', false],
  ['2027-07-09', null, false],
])('a harvest on %s at %s is inside a 7 day PHI from 1 July 16:00: %s', (date, time, expected) => {
  const pickedAt = time && combineDateAndTime(date, time);
  expect(isHarvestInWindow({ date, pickedAt }, buildWindow(7))).toBe(expected);
});

test.each([
  ['2027-07-01', true],
  ['2027-07-04', false],
  ['2027-07-08', true],
])('%s has a time outside a 7 day PHI from 1 July 16:00: %s', (date, expected) => {
  expect(hasTimeOutsideWindows(date, [buildWindow(7)])).toBe(expected);
});

test('a PHI of 0 has no window', () => {
  expect(isHarvestInWindow({ date: '2027-07-01', pickedAt: null }, buildWindow(0))).toBe(false);
});

test('a window that ends at midnight does not touch the day that starts then', () => {
  expect(isHarvestInWindow({ date: '2027-07-08', pickedAt: null }, buildWindow(7, '00:00'))).toBe(
    false,
  );
});
