import { calculateDose, getDoseDeviation } from './doses';

test('10 mL per 10 L in 80 L is 80 mL', () => {
  expect(calculateDose({ rateBaseUnits: 10_000, perWaterMl: 10_000, waterMl: 80_000 })).toBe(
    80_000,
  );
});

test.each([
  [1_100_000, null],
  [900_000, null],
  [1_110_000, 0.11],
  [890_000, -0.11],
])('a dose of %i against a plan of 1,000,000 deviates by %s', (actualDoseBaseUnits, expected) => {
  expect(getDoseDeviation({ plannedDoseBaseUnits: 1_000_000, actualDoseBaseUnits })).toBe(expected);
});

test.each([null, 0])('a planned dose of %s has no deviation', (plannedDoseBaseUnits) => {
  expect(getDoseDeviation({ plannedDoseBaseUnits, actualDoseBaseUnits: 1000 })).toBeNull();
});
