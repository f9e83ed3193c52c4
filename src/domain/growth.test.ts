import { calculateGrowthProgress, estimateHarvestDate, suggestBatchDates } from './growth';

const CROP = { daysToHarvest: 75, nurseryDays: 35 };

test('progress counts days from planting', () => {
  expect(calculateGrowthProgress('2026-11-16', 75, '2027-01-09')).toEqual({
    dayNumber: 54,
    expectedHarvestDate: '2027-01-30',
    ratio: 0.72,
  });
});

test('progress stops at the expected harvest', () => {
  expect(calculateGrowthProgress('2026-01-01', 75, '2027-01-09').ratio).toBe(1);
});

test('the harvest estimate counts from the planned transplant', () => {
  const dates = { sowDate: '2027-01-01', transplantDate: '2027-03-01' };
  expect(estimateHarvestDate(dates, CROP)).toBe('2027-05-15');
});

test('without a transplant date the estimate adds the nursery days', () => {
  expect(estimateHarvestDate({ sowDate: '2027-01-25' }, CROP)).toBe('2027-05-15');
});

test('a planned start is preceded by the nursery days', () => {
  expect(suggestBatchDates('2027-03-01', 35, '2027-01-09')).toEqual({
    sowDate: '2027-01-25',
    transplantDate: '2027-03-01',
  });
});

test('a suggested sowing is never in the past', () => {
  expect(suggestBatchDates('2027-01-20', 35, '2027-01-09').sowDate).toBe('2027-01-09');
});
