import { buildHarvestLine } from '@dev/testing/harvestBuilders';

import {
  calculateAveragePrice,
  calculateLineRevenue,
  calculateWasteRatio,
  sumHarvestLines,
} from './harvests';

const sumLines = (...lines) => sumHarvestLines(lines.map(buildHarvestLine));

test('line revenue is rounded half up to a cent', () => {
  expect(calculateLineRevenue(buildHarvestLine({ kg: 0.125, price: 1 }))).toBe(13);
});

test('revenue is rounded per line, not on the total', () => {
  expect(sumLines({ kg: 0.125, price: 1 }, { kg: 0.125, price: 1 }).revenueCents).toBe(26);
});

describe('90 kg at 700, 10 kg at 300 and 50 kg without a price', () => {
  const totals = sumLines({ kg: 90, price: 700 }, { kg: 10, price: 300 }, { kg: 50 });

  test('earn 66,000 with 50 kg awaiting a price', () => {
    expect(totals).toMatchObject({ revenueCents: 66_000_00, unpricedGrams: 50_000 });
  });

  test('average 660, weighted by the priced weight', () => {
    expect(calculateAveragePrice(totals)).toBe(660_00);
  });
});

test('there is no average price without a priced line', () => {
  expect(calculateAveragePrice(sumLines({ kg: 50 }))).toBeNull();
});

test('a price of 0 is not awaiting a price', () => {
  expect(sumLines({ kg: 5, price: 0 }).unpricedGrams).toBe(0);
});

describe('80 kg of Grade A, 10 kg of Reject and 10 kg of waste', () => {
  const totals = sumLines({ kg: 80 }, { grade: 'reject', kg: 10, wasteKg: 10 });

  test('yield 90 kg', () => {
    expect(totals.marketableGrams).toBe(90_000);
  });

  test('waste 10%', () => {
    expect(calculateWasteRatio(totals)).toBe(0.1);
  });
});

test('the waste ratio is 0 without any line', () => {
  expect(calculateWasteRatio(sumLines())).toBe(0);
});
