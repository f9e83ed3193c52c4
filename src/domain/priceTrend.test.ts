import { createRange } from './collections';
import { addDays } from './dates';
import { buildPriceTrend } from './priceTrend';

const buildSample = (fields) => ({
  date: '2027-01-04',
  market: 'Dambulla',
  amountCents: 400_00,
  grams: 1000,
  ...fields,
});

const buildDailySamples = (dayCount) =>
  createRange(0, dayCount).map((offset) => buildSample({ date: addDays('2027-01-06', offset) }));

test('a series has a gap on a date that only another series has', () => {
  const { series } = buildPriceTrend([
    buildSample({}),
    buildSample({ market: 'Pettah', date: '2027-01-05' }),
  ]);
  expect(series.map(({ prices }) => prices)).toEqual([
    [400_00, null],
    [null, 400_00],
  ]);
});

test('market names that differ only in case share a series', () => {
  const { series } = buildPriceTrend([
    buildSample({}),
    buildSample({ market: 'dambulla', amountCents: 500_00 }),
  ]);
  expect(series).toEqual([{ market: 'Dambulla', prices: [450_00] }]);
});

test('a starter market that was saved in two languages has one series', () => {
  const { series } = buildPriceTrend([buildSample({}), buildSample({ market: 'தம்புள்ளை' })]);
  expect(series).toHaveLength(1);
});

test.each([
  [45, 'day'],
  [46, 'isoWeek'],
  [365, 'month'],
])('%i days of samples are averaged by %s', (dayCount, expectedInterval) => {
  expect(buildPriceTrend(buildDailySamples(dayCount)).interval).toBe(expectedInterval);
});

test('a weekly point is dated on its Monday', () => {
  expect(buildPriceTrend(buildDailySamples(60)).dates[0]).toBe('2027-01-04');
});
