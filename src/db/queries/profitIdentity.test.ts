import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { getPresetRange } from '@/domain/dateRanges';
import { addDays } from '@/domain/dates';
import { EXPENSE_CATEGORIES } from '@/domain/expenses';
import { calculateLineRevenue } from '@/domain/harvests';
import { buildBatch, buildTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getAnalytics } from './analytics';
import { getBatchProfit } from './batchProfits';
import { saveExpense } from '../commands/expenses';
import { plantBags } from '../commands/planting';
import { saveWorker, saveWorkerPayment } from '../commands/workers';

const TODAY = '2027-01-09';
const TUNNEL_COUNT = 3;
const MAX_BATCH_COUNT = 5;
const OPTIONS = { seed: 20270109, numRuns: 40 };
const TIMEOUT_MS = 120_000;

const date = fc.nat(120).map((daysAgo) => addDays(TODAY, -daysAgo));
const tunnelIndex = fc.nat(TUNNEL_COUNT - 1);
const batchIndex = fc.nat(MAX_BATCH_COUNT - 1);
const farmArbitrary = fc.record({
  batches: fc.array(
    fc.record({
      status: fc.constantFrom('planning', 'active', 'active', 'completed'),
      deleted: fc.constantFrom(false, false, false, true),
      plantings: fc.array(fc.record({ tunnelIndex, plantedOn: date, endedOn: fc.option(date) }), {
        maxLength: 4,
      }),
    }),
    { minLength: MAX_BATCH_COUNT, maxLength: MAX_BATCH_COUNT },
  ),
  harvests: fc.array(
    fc.record({
      batchIndex,
      date,
      marketableGrams: fc.nat(500_000),
      pricePerKgCents: fc.option(fc.nat(2000_00)),
    }),
  ),
  costs: fc.array(
    fc.record({
      date,
      amountCents: fc.nat(100_000_00),
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      isWorkerPayment: fc.boolean(),
      batchIndex: fc.oneof(batchIndex, fc.constant(null)),
      tunnelIndex: fc.option(tunnelIndex),
    }),
    { maxLength: 30, size: 'max' },
  ),
});

/** Sets statuses and end dates directly, to reach the states that only a merge can produce. */
async function writeBatch(transaction, { plantings, ...state }, tunnels) {
  const { batchId } = await buildBatch(transaction);
  for (const { tunnelIndex, plantedOn, endedOn } of plantings) {
    const bagIds = [tunnels[tunnelIndex].bagIds.pop()];
    const { plantIds } = await plantBags(transaction, {
      batchId,
      bagIds,
      plantedOn,
      method: 'transplant',
    });
    if (endedOn >= plantedOn) await transaction.update('plant', plantIds[0], { endedOn });
  }
  await transaction.update('batch', batchId, state);
  return batchId;
}

async function writeFarm(transaction, farm) {
  const tunnels = [];
  for (let index = 1; index <= TUNNEL_COUNT; index += 1)
    tunnels.push(await buildTunnel(transaction, { name: `T${index}`, bagsPerRow: 20 }));
  const batchIds = [];
  for (const batch of farm.batches) batchIds.push(await writeBatch(transaction, batch, tunnels));
  for (const { batchIndex, ...line } of farm.harvests) {
    const picking = {
      pickingId: transaction.createId(),
      traceCode: 'CODE',
      batchId: batchIds[batchIndex],
    };
    await transaction.create('harvest', { ...picking, ...line, grade: 'gradeA', wasteGrams: 0 });
  }
  const workerId = await saveWorker(transaction, { name: 'Kamala', dailyRateCents: 2000_00 });
  for (const { isWorkerPayment, category, batchIndex, tunnelIndex, ...cost } of farm.costs) {
    const fields = {
      ...cost,
      batchId: batchIds[batchIndex],
      tunnelId: tunnels[tunnelIndex]?.tunnelId,
    };
    if (isWorkerPayment)
      await saveWorkerPayment(transaction, { ...fields, workerId, type: 'advance' });
    else await saveExpense(transaction, { ...fields, category });
  }
}

function assertOnRandomFarms(checkFarm) {
  const property = fc.asyncProperty(farmArbitrary, async (farm) => {
    const phone = await createTestPhone(`${TODAY}T09:00`);
    await phone.write(writeFarm, farm);
    const analytics = await phone.read(getAnalytics, {
      range: getPresetRange('allTime', TODAY),
      tunnelId: null,
    });
    await checkFarm({ farm, phone, analytics });
  });
  return fc.assert(property, OPTIONS);
}

jest.setTimeout(TIMEOUT_MS);

test('batch profits less unallocated costs and overhead equal revenue less spending', () =>
  assertOnRandomFarms(({ farm, analytics }) => {
    const expectedCents =
      sumBy(farm.harvests, calculateLineRevenue) - sumBy(farm.costs, (cost) => cost.amountCents);
    const batchProfitCents = sumBy(analytics.batches, (batch) => batch.profitCents);
    expect(batchProfitCents - analytics.notAllocatedCents - analytics.overheadCents).toBe(
      expectedCents,
    );
    expect(analytics.profitCents).toBe(expectedCents);
  }));

test('a batch has the same figures on its own screen as in analytics', () =>
  assertOnRandomFarms(async ({ phone, analytics }) => {
    for (const batch of analytics.batches)
      expect(await phone.read(getBatchProfit, batch.batchId)).toMatchObject(batch);
  }));
