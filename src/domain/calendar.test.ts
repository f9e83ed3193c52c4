import { getVisibleRange, listWeeks, shiftDate } from './calendar';

test('a month is shown in whole weeks from Monday', () => {
  expect(getVisibleRange('2027-01-09', 'month')).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-31',
  });
});

test.each([
  ['2027-02-10', 4],
  ['2027-01-10', 5],
  ['2027-05-10', 6],
])('the month of %s takes %i weeks', (date, weekCount) => {
  expect(listWeeks(getVisibleRange(date, 'month'))).toHaveLength(weekCount);
});

test('the month after 31 January is February', () => {
  expect(shiftDate('2027-01-31', 'month', 1)).toBe('2027-02-28');
});
