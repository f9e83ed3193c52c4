import { listGrowthTrends } from './measurements';

const buildReading = (date, values) => ({
  date,
  heightMm: null,
  leafCount: null,
  fruitCount: null,
  ...values,
});

test('a change spans the readings that left the metric blank', () => {
  const [height] = listGrowthTrends([
    buildReading('2027-01-02', { heightMm: 730 }),
    buildReading('2027-01-05', { leafCount: 30 }),
    buildReading('2027-01-09', { heightMm: 820 }),
  ]);
  expect(height.change).toEqual({ difference: 90, dayCount: 7 });
});

test('the last value of a day counts', () => {
  const [height] = listGrowthTrends([
    buildReading('2027-01-09', { heightMm: 280 }),
    buildReading('2027-01-09', { heightMm: 820 }),
  ]);
  expect(height.points).toEqual([{ date: '2027-01-09', value: 820 }]);
});

test('a count of 0 has a trend and a blank has none', () => {
  expect(listGrowthTrends([buildReading('2027-01-09', { fruitCount: 0 })])).toMatchObject([
    { metric: 'fruitCount', change: null },
  ]);
});
