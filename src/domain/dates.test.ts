import { getPresetRange } from './dateRanges';
import { addMonths, getPeriodRange, toCalendarDate } from './dates';

test('05:00 in Colombo belongs to the local day, not the UTC day', () => {
  expect(toCalendarDate('2027-03-11T23:30:00.000Z')).toBe('2027-03-12');
});

test('a week runs from Monday through Sunday', () => {
  expect(getPeriodRange('2027-01-10', 'isoWeek')).toEqual({
    startDate: '2027-01-04',
    endDate: '2027-01-10',
  });
});

test('addMonths falls back to the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('a preset range of months ends today', () => {
  expect(getPresetRange('threeMonths', '2027-01-09')).toEqual({
    startDate: '2026-11-01',
    endDate: '2027-01-09',
  });
});
