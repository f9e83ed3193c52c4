import { getMonthRange } from '@/domain/calendarMonths';
import { calculateWasteRatio } from '@/domain/harvests';
import { buildActiveBatch, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getAnalytics } from './analytics';
import { getBatchProfit } from './batchProfits';
import { saveTank } from '../commands/applications';
import { saveExpense } from '../commands/expenses';
import { saveProduct } from '../commands/products';
import { saveLot } from '../commands/stock';

let phone;
let firstTunnel;
let secondTunnel;
let batchId;
let plantIds;

/** One batch, with three plants in T1 and one in T2. */
beforeEach(async () => {
  phone = await createTestPhone('2026-07-20T09:00');
  firstTunnel = await phone.write(buildTunnel, { bagsPerRow: 3 });
  secondTunnel = await phone.write(buildTunnel, { name: 'T2', bagsPerRow: 1 });
  const bagIds = [...firstTunnel.bagIds, ...secondTunnel.bagIds];
  ({ batchId, plantIds } = await phone.write(buildActiveBatch, {
    bagIds,
    plantedOn: '2026-04-01',
  }));
});

function addExpense(amountCents, fields) {
  return phone.write(saveExpense, {
    category: 'other',
    date: '2026-07-10',
    amountCents,
    ...fields,
  });
}

function addHarvest(lines) {
  return phone.write(buildPicking, { batchId, tunnelId: firstTunnel.tunnelId, lines });
}

function readAnalytics(filter) {
  return phone.read(getAnalytics, { range: getMonthRange('2026-07'), tunnelId: null, ...filter });
}

test('the totals cover the period, while a batch profit covers the whole batch', async () => {
  await addExpense(300_000_00, { batchId, date: '2026-04-10' });
  await addHarvest([{ kg: 1000, price: 500 }]);
  expect(await readAnalytics()).toMatchObject({
    profitCents: 500_000_00,
    batches: [{ profitCents: 200_000_00 }],
  });
});

test('a batch without a harvest or cost in the period is left out', async () => {
  await addExpense(100_00, { batchId, date: '2026-04-10' });
  expect((await readAnalytics()).batches).toEqual([]);
});

test('the expense of an empty tunnel is not allocated', async () => {
  const { tunnelId } = await phone.write(buildTunnel, { name: 'T3' });
  await addExpense(100_00, { tunnelId });
  expect(await readAnalytics()).toMatchObject({ notAllocatedCents: 100_00, overheadCents: 0 });
});

test('an expense without a link is overhead', async () => {
  await addExpense(100_00);
  expect(await readAnalytics()).toMatchObject({ notAllocatedCents: 0, overheadCents: 100_00 });
});

test('an expense counts before its batch has reached the phone', async () => {
  await addExpense(100_00, { batchId: 'missing' });
  expect((await readAnalytics()).batches).toMatchObject([{ batch: null, profitCents: -100_00 }]);
});

test('the yield includes the Reject grade and leaves out waste', async () => {
  await addHarvest([{ kg: 80 }, { grade: 'reject', kg: 10, wasteKg: 10 }]);
  const analytics = await readAnalytics();
  expect(analytics.crops).toMatchObject([{ cropName: 'Bell pepper', marketableGrams: 90_000 }]);
  expect(calculateWasteRatio(analytics)).toBe(0.1);
});

test('the months run from the first record and have no gaps', async () => {
  await addExpense(100_00, { date: '2026-05-31' });
  const { months } = await readAnalytics({
    range: { startDate: '2000-01-01', endDate: '2026-07-20' },
  });
  expect(months.map((month) => month.spendingCents)).toEqual([100_00, 0, 0]);
});

describe('the tunnel filter', () => {
  test('leaves out overhead and the harvests of other tunnels', async () => {
    await addHarvest([{ price: 200 }]);
    await addExpense(100_00);
    expect(await readAnalytics({ tunnelId: secondTunnel.tunnelId })).toMatchObject({
      revenueCents: 0,
      spendingCents: 0,
    });
  });

  test('divides the cost of a batch by plant count', async () => {
    await addExpense(400_00, { batchId });
    expect((await readAnalytics({ tunnelId: firstTunnel.tunnelId })).spendingCents).toBe(300_00);
  });

  test('counts a dose on a plant for the tunnel of that plant', async () => {
    await phone.write(buildSpray, { targetType: 'plant', targetId: plantIds[0] });
    expect((await readAnalytics({ tunnelId: firstTunnel.tunnelId })).products).toHaveLength(1);
    expect((await readAnalytics({ tunnelId: secondTunnel.tunnelId })).products).toEqual([]);
  });
});

describe('5 kg from a 25 kg lot that cost 30,000', () => {
  async function applyFertilizer(targetType) {
    const productId = await phone.write(saveProduct, {
      name: 'Urea',
      type: 'fertilizer',
      unit: 'kg',
      reorderLevelBaseUnits: 0,
    });
    const lotId = await phone.write(saveLot, {
      productId,
      receivedBaseUnits: 25_000_000,
      receivedOn: '2026-07-01',
      costCents: 30_000_00,
    });
    await phone.write(saveTank, {
      targetType,
      targetId: { batch: batchId, tunnel: firstTunnel.tunnelId, plant: plantIds[0] }[targetType],
      method: 'granular',
      lines: [
        { productId, lotId, actualDoseBaseUnits: 5_000_000, unit: 'kg', reiHours: 0, phiDays: 0 },
      ],
    });
  }

  test('leaves the spending at 30,000', async () => {
    await applyFertilizer('batch');
    expect((await readAnalytics()).spendingCents).toBe(30_000_00);
  });

  test.each(['batch', 'tunnel', 'plant'])(
    'on a %s is 6,000 of inputs used, outside the profit',
    async (targetType) => {
      await applyFertilizer(targetType);
      expect(await phone.read(getBatchProfit, batchId)).toMatchObject({
        inputsUsedCents: 6000_00,
        profitCents: 0,
      });
    },
  );

  test('is not added to a liquid in product use', async () => {
    await applyFertilizer('batch');
    await phone.write(buildSpray, { targetType: 'batch', targetId: batchId });
    expect((await readAnalytics()).products).toMatchObject([
      { unit: 'kg', usedBaseUnits: 5_000_000 },
      { unit: 'L', usedBaseUnits: 100_000 },
    ]);
  });
});
