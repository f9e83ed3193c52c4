import { buildActiveBatch, buildBatch, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getBatchProfit } from './batchProfits';
import { listProfitEntries } from './profitEntries';
import { completeBatch, endCrop } from '../commands/batches';
import { deleteExpense, saveExpense } from '../commands/expenses';
import { plantBags } from '../commands/planting';
import { saveWorker, saveWorkerPayment } from '../commands/workers';

let phone;
let tunnelId;
let bagIds;

beforeEach(async () => {
  phone = await createTestPhone('2026-07-20T09:00');
  ({ tunnelId, bagIds } = await phone.write(buildTunnel));
});

async function plantBatch(bagIndex, plantedOn = '2026-07-01') {
  return (await phone.write(buildActiveBatch, { bagIds: [bagIds[bagIndex]], plantedOn })).batchId;
}

async function finishBatch(batchId) {
  await phone.write(endCrop, batchId);
  await phone.write(completeBatch, batchId);
}

function addExpense(amountCents, fields) {
  return phone.write(saveExpense, {
    category: 'other',
    date: '2026-07-10',
    amountCents,
    ...fields,
  });
}

async function listShareCents(...batchIds) {
  const profits = await Promise.all(batchIds.map((batchId) => phone.read(getBatchProfit, batchId)));
  return profits.map((profit) => profit.tunnelShareCents);
}

describe('a tunnel expense', () => {
  test('is split equally, also after one of the batches completes', async () => {
    const batchIds = [await plantBatch(0), await plantBatch(1)];
    await addExpense(9000_00, { tunnelId });
    await finishBatch(batchIds[0]);
    expect(await listShareCents(...batchIds)).toEqual([4500_00, 4500_00]);
  });

  test('gives its spare cents to the oldest batch', async () => {
    const batchIds = [await plantBatch(0), await plantBatch(1, '2026-06-01'), await plantBatch(2)];
    await addExpense(100_00, { tunnelId });
    expect(await listShareCents(...batchIds)).toEqual([33_33, 33_34, 33_33]);
  });

  test.each([
    ['2026-06-30', 0],
    ['2026-07-01', 100_00],
    ['2026-07-20', 100_00],
    ['2026-07-21', 0],
  ])('on %s costs a batch that grew from 1 to 20 July %d cents', async (date, expectedCents) => {
    const batchId = await plantBatch(0);
    await finishBatch(batchId);
    phone.clock.setTime('2026-08-01T09:00');
    await addExpense(100_00, { tunnelId, date });
    expect(await listShareCents(batchId)).toEqual([expectedCents]);
  });

  test('is not shared with a batch in planning', async () => {
    const activeBatchId = await plantBatch(0);
    const { batchId } = await phone.write(buildBatch);
    await phone.write(plantBags, {
      batchId,
      bagIds: [bagIds[1]],
      plantedOn: '2026-07-01',
      method: 'transplant',
    });
    await addExpense(100_00, { tunnelId });
    expect(await listShareCents(activeBatchId, batchId)).toEqual([100_00, 0]);
  });

  test('is listed with its whole amount and the share of the batch', async () => {
    const [batchId] = [await plantBatch(0), await plantBatch(1)];
    await addExpense(9000_00, { tunnelId });
    expect(await phone.read(listProfitEntries, batchId, 'tunnelShare', 50)).toMatchObject([
      {
        cost: { amountCents: 9000_00, tunnelCode: 'T1' },
        share: { shareCents: 4500_00, batchCount: 2 },
      },
    ]);
  });
});

test('an expense linked to a batch and its tunnel counts once', async () => {
  const batchId = await plantBatch(0);
  await phone.write(buildPicking, { batchId, lines: [{ kg: 10, price: 200 }] });
  await addExpense(500_00, { batchId, tunnelId });
  expect((await phone.read(getBatchProfit, batchId)).profitCents).toBe(1500_00);
});

test('a deleted expense no longer counts', async () => {
  const batchId = await plantBatch(0);
  await phone.write(deleteExpense, await addExpense(500_00, { batchId }));
  expect((await phone.read(getBatchProfit, batchId)).profitCents).toBe(0);
});

test('a worker payment linked to a tunnel is shared like an expense', async () => {
  const batchIds = [await plantBatch(0), await plantBatch(1)];
  const workerId = await phone.write(saveWorker, { name: 'Kamala', dailyRateCents: 2000_00 });
  await phone.write(saveWorkerPayment, {
    workerId,
    tunnelId,
    type: 'advance',
    date: '2026-07-10',
    amountCents: 5000_00,
  });
  expect(await listShareCents(...batchIds)).toEqual([2500_00, 2500_00]);
});

describe('a season of 1,250 pepper plants', () => {
  let batchId;

  beforeEach(async () => {
    const tunnel = await phone.write(buildTunnel, { name: 'T2', rowCount: 10, bagsPerRow: 125 });
    ({ batchId } = await phone.write(buildActiveBatch, {
      bagIds: tunnel.bagIds,
      plantedOn: '2026-01-01',
    }));
    await phone.write(buildPicking, {
      batchId,
      lines: [
        { grade: 'premium', kg: 600, price: 900 },
        { grade: 'gradeA', kg: 1350, price: 700 },
        { grade: 'gradeB', kg: 750, price: 450 },
        { grade: 'reject', kg: 120, price: 150, wasteKg: 180 },
      ],
    });
    for (const amount of [60_000, 150_000, 380_000, 70_000, 300_000, 70_000])
      await addExpense(amount * 100, { batchId });
    await addExpense(30_000_00, { tunnelId: tunnel.tunnelId });
  });

  test('makes a profit of 780,500', async () => {
    expect(await phone.read(getBatchProfit, batchId)).toMatchObject({
      revenueCents: 1_840_500_00,
      profitCents: 780_500_00,
    });
  });

  test('divides its cost and yield by marketable weight and plant count', async () => {
    expect(await phone.read(getBatchProfit, batchId)).toMatchObject({
      costPerKgCents: 375_89,
      gramsPerPlant: 2260,
    });
  });

  test('takes a late bill after it is completed', async () => {
    await finishBatch(batchId);
    await addExpense(6000_00, { batchId, category: 'transportation' });
    expect((await phone.read(getBatchProfit, batchId)).profitCents).toBe(774_500_00);
  });
});
