import { calculateBuyerBalance } from '@/domain/sales';
import { buildBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getBuyerSummary, listBuyers } from './buyers';
import { getPriceTrend, listPricedCrops } from './marketPrices';
import { getSalesDashboard, getTotalOwed, listSales } from './sales';
import { saveCrop } from '../commands/crops';
import {
  deleteBuyer,
  deleteBuyerPayment,
  deleteMarketPrice,
  saveBuyer,
  saveBuyerPayment,
  saveMarketPrice,
} from '../commands/sales';

const TODAY = '2027-01-09';
const RANGE = { startDate: '2027-01-01', endDate: TODAY };

let phone, batchId, cropId, buyerId;

const createSale = (line, fields = {}) =>
  phone.write(buildPicking, { batchId, buyerId, lines: [line], ...fields });
const createPayment = (amountCents, fields = {}) =>
  phone.write(saveBuyerPayment, { buyerId, date: TODAY, amountCents, ...fields });
const createMarketPrice = (market, pricePerKgCents, fields = {}) =>
  phone.write(saveMarketPrice, { cropId, date: TODAY, market, pricePerKgCents, ...fields });

beforeEach(async () => {
  phone = await createTestPhone();
  ({ batchId, cropId } = await phone.write(buildPlantedTunnel));
  buyerId = await phone.write(saveBuyer, { name: 'Green Basket' });
});

test('92 kg at 700 with 40,000 paid leaves 24,400 owed', async () => {
  await createSale({ kg: 92, price: 700 });
  await createPayment(40_000_00);
  expect(await phone.read(getSalesDashboard, RANGE)).toMatchObject({
    totals: { revenueCents: 64_400_00 },
    owedCents: 24_400_00,
  });
});

test("one buyer's advance does not reduce what another owes", async () => {
  await createSale({ kg: 10, price: 100 });
  await createPayment(400_00, { buyerId: await phone.write(saveBuyer, { name: 'Hotel' }) });
  expect(await phone.read(getTotalOwed)).toBe(1000_00);
});

test('a deleted payment is owed again', async () => {
  await createSale({ kg: 10, price: 100 });
  await phone.write(deleteBuyerPayment, await createPayment(400_00));
  expect(calculateBuyerBalance(await phone.read(getBuyerSummary, buyerId))).toBe(1000_00);
});

test('a payment in the future is refused', async () => {
  await expect(createPayment(100, { date: '2027-01-10' })).rejects.toThrow(
    'common.errors.futureDate',
  );
});

test('a payment of 0 is refused', async () => {
  await expect(createPayment(0)).rejects.toThrow('sales.errors.notPositive');
});

test('sales are grouped by buyer and date, newest first', async () => {
  await createSale({ kg: 1 }, { date: '2027-01-08' });
  await createSale({ kg: 2 });
  await createSale({ kg: 3 });
  await createSale({ kg: 4 }, { buyerId: null });
  expect(await phone.read(listSales, {}, 10)).toMatchObject([
    { date: TODAY, buyerId, marketableGrams: 5000 },
    { date: TODAY, buyerId: null, marketableGrams: 4000 },
    { date: '2027-01-08', buyerId, marketableGrams: 1000 },
  ]);
});

test('top buyers are ranked by revenue, without the sales that have no buyer', async () => {
  await createSale({ kg: 50, price: 10 });
  await createSale(
    { kg: 10, price: 100 },
    { buyerId: await phone.write(saveBuyer, { name: 'Hotel' }) },
  );
  await createSale({ kg: 90, price: 100 }, { buyerId: null });
  const { topBuyers } = await phone.read(getSalesDashboard, RANGE);
  expect(topBuyers.map((buyer) => buyer.buyerName)).toEqual(['Hotel', 'Green Basket']);
});

test('a deleted buyer leaves the buyer list', async () => {
  await phone.write(deleteBuyer, buyerId);
  expect(await phone.read(listBuyers)).toEqual([]);
});

test("a deleted buyer is still named on last month's sales", async () => {
  await createSale({}, { date: '2026-12-15' });
  await phone.write(deleteBuyer, buyerId);
  expect(await phone.read(listSales, {}, 10)).toMatchObject([{ buyerName: 'Green Basket' }]);
});

test('the price trend has one series for own sales and one per market', async () => {
  await createMarketPrice('Dambulla', 400_00);
  await createMarketPrice('Pettah', 460_00);
  await createSale({ price: 700 });
  expect((await phone.read(getPriceTrend, cropId, RANGE)).series).toEqual([
    { market: null, prices: [700_00] },
    { market: 'Dambulla', prices: [400_00] },
    { market: 'Pettah', prices: [460_00] },
  ]);
});

test('the own price in the trend is weighted by the priced weight', async () => {
  await createSale({ kg: 90, price: 700 });
  await createSale({ kg: 10, price: 300 });
  await createSale({ kg: 50 });
  expect((await phone.read(getPriceTrend, cropId, RANGE)).series).toEqual([
    { market: null, prices: [660_00] },
  ]);
});

test("the price trend leaves out another crop's prices", async () => {
  const okraId = await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
  await createMarketPrice('Dambulla', 400_00);
  await createSale({ price: 700 });
  expect((await phone.read(getPriceTrend, okraId, RANGE)).series).toEqual([]);
});

test('only crops with a price in the range have a trend', async () => {
  const okraId = await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
  const okraBatch = await phone.write(buildBatch, { cropId: okraId });
  await createSale({ price: 200 }, { batchId: okraBatch.batchId });
  await createSale({ price: 700 }, { date: '2026-12-31' });
  expect(await phone.read(listPricedCrops, RANGE)).toMatchObject([{ name: 'Okra' }]);
});

test('a deleted market price leaves the trend', async () => {
  await phone.write(deleteMarketPrice, await createMarketPrice('Dambulla', 400_00));
  expect((await phone.read(getPriceTrend, cropId, RANGE)).series).toEqual([]);
});
