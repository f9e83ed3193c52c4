import fc from 'fast-check';

import {
  calculateIngredientDoses,
  deriveRecipeItems,
  isWateringDue,
  listWeekStarts,
} from './water';

test('scales a rate per 1,000 L to the volume', () => {
  const items = [{ productId: 'nitrate', baseUnitsPer1000L: 2_000_000 }];
  expect(calculateIngredientDoses(items, 1_250_000)).toEqual([
    { productId: 'nitrate', doseBaseUnits: 2_500_000 },
  ]);
});

test('rates derived from a saved dose give the same dose for the same volume', () => {
  const quantity = fc.integer({ min: 1, max: 1_000_000_000 });
  fc.assert(
    fc.property(quantity, quantity, (baseUnitsPer1000L, waterMl) => {
      const productId = 'nitrate';
      const doses = calculateIngredientDoses([{ productId, baseUnitsPer1000L }], waterMl);
      const actualDoseBaseUnits = doses[0].doseBaseUnits;
      const items = deriveRecipeItems([{ productId, actualDoseBaseUnits, waterMl }]);
      expect(calculateIngredientDoses(items, waterMl)).toEqual(doses);
    }),
  );
});

test.each([
  ['a planted tunnel without logs', null, true, true],
  ['a planted tunnel logged today', '2027-01-09', true, false],
  ['an empty tunnel without logs', null, false, false],
  ['an empty tunnel logged 7 days ago', '2027-01-02', false, true],
  ['an empty tunnel logged 8 days ago', '2027-01-01', false, false],
])('decides whether %s is due', (_name, lastDate, hasLivingPlants, expected) => {
  expect(isWateringDue({ lastDate, hasLivingPlants }, '2027-01-09')).toBe(expected);
});

test('lists Mondays across the new year', () => {
  expect(listWeekStarts('2027-01-10', 3)).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
});
