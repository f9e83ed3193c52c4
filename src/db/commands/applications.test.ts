import { combineDateAndTime } from '@/domain/dates';
import { listStockAlerts } from '@/domain/stock';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildStock } from '@dev/testing/inputBuilders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { deleteApplications, saveTank, StockShortageError } from './applications';
import { completeBatch, endCrop } from './batches';
import { findRecord } from '../queries/records';
import { getLotBalance, getProductStock } from '../queries/stock';

let phone, farm, stock;

const buildLine = (millilitres, fields) => ({
  ...stock,
  actualDoseBaseUnits: millilitres * 1000,
  unit: 'mL',
  reiHours: 0,
  phiDays: 0,
  ...fields,
});
const saveLines = (lines, fields, writer = phone) =>
  writer.write(saveTank, {
    targetType: 'tunnel',
    targetId: farm.tunnelId,
    method: 'spray',
    lines,
    ...fields,
  });
const getMillilitres = async (reader = phone) =>
  (await reader.read(getLotBalance, stock.lotId)) / 1000;

beforeEach(async () => {
  phone = await createTestPhone();
  farm = await phone.write(buildPlantedTunnel);
  stock = await phone.write(buildStock);
});

test('250 mL from 2 L leaves 1.75 L', async () => {
  await saveLines([buildLine(250)]);
  expect(await getMillilitres()).toBe(1750);
});

test('three doses of 0.1 L from 0.3 L leave exactly 0', async () => {
  stock = await phone.write(buildStock, { receivedBaseUnits: 300_000 });
  await saveLines([buildLine(100), buildLine(100), buildLine(100)]);
  expect(await getMillilitres()).toBe(0);
});

test('a dose above the balance is refused with both quantities', async () => {
  await expect(saveLines([buildLine(3000)])).rejects.toMatchObject({
    shortage: { availableBaseUnits: 2_000_000, requiredBaseUnits: 3_000_000 },
  });
});

test('a product that has run out offers its last lot for a recount', async () => {
  await saveLines([buildLine(2000)]);
  await expect(saveLines([buildLine(1, { lotId: null })])).rejects.toMatchObject({
    shortage: { lotId: stock.lotId },
  });
});

test('a tank whose lines together exceed the lot saves nothing', async () => {
  await expect(saveLines([buildLine(1500), buildLine(1500)])).rejects.toThrow(StockShortageError);
  expect(await getMillilitres()).toBe(2000);
});

test('a correction may reuse its own dose', async () => {
  const [applicationId] = await saveLines([buildLine(1500)]);
  await saveLines([buildLine(1800, { applicationId })]);
  expect(await getMillilitres()).toBe(200);
});

test('a dose by mass of a product stocked by volume is refused', async () => {
  await expect(saveLines([buildLine(10, { unit: 'g' })])).rejects.toThrow(
    'inventory.errors.unitMismatch',
  );
});

test('an expired lot can be used', async () => {
  stock = await phone.write(buildStock, { expiry: '2026-12-31' });
  await saveLines([buildLine(100)]);
  expect(await getMillilitres()).toBe(1900);
});

test.each([
  ['pesticide', 'reiHours'],
  ['pesticide', 'phiDays'],
  ['growthRegulator', 'phiDays'],
])('a %s needs %s', async (type, fieldName) => {
  stock = await phone.write(buildStock, { type });
  await expect(saveLines([buildLine(10, { [fieldName]: null })])).rejects.toThrow(
    'applications.errors.intervalRequired',
  );
});

test('the intervals of a fertilizer default to 0', async () => {
  const { productId } = await phone.write(buildStock, { type: 'fertilizer' });
  const [id] = await saveLines([{ productId, actualDoseBaseUnits: 1000 }]);
  expect(await phone.read(findRecord, 'application', id)).toMatchObject({
    reiHours: 0,
    phiDays: 0,
  });
});

test('a time later today is refused', async () => {
  const appliedAt = combineDateAndTime('2027-01-09', '09:00');
  await expect(saveLines([buildLine(10)], { appliedAt })).rejects.toThrow(
    'common.errors.futureDate',
  );
});

test('a forgotten application may link to a completed batch', async () => {
  await phone.write(endCrop, farm.batchId);
  await phone.write(completeBatch, farm.batchId);
  expect(
    await saveLines([buildLine(10)], { targetType: 'batch', targetId: farm.batchId }),
  ).toHaveLength(1);
});

describe('deleting an application', () => {
  let applicationIds;

  beforeEach(async () => {
    applicationIds = await saveLines([buildLine(500)]);
  });

  test('needs a reason', async () => {
    await expect(phone.write(deleteApplications, applicationIds, ' ')).rejects.toThrow(
      'applications.errors.deleteReasonRequired',
    );
  });

  test('returns its stock', async () => {
    await phone.write(deleteApplications, applicationIds, 'Entered twice');
    expect(await getMillilitres()).toBe(2000);
  });

  test('keeps the record with its reason', async () => {
    await phone.write(deleteApplications, applicationIds, 'Entered twice');
    expect(await phone.read(findRecord, 'application', applicationIds[0])).toMatchObject({
      deleted: true,
      deleteReason: 'Entered twice',
    });
  });
});

describe('two offline phones that use one lot of 1,000 mL', () => {
  async function applyOnBoth(firstMillilitres, secondMillilitres) {
    stock = await phone.write(buildStock, { receivedBaseUnits: 1_000_000 });
    const secondPhone = await phone.addPhone();
    const [applicationId] = await saveLines([buildLine(firstMillilitres)]);
    await saveLines([buildLine(secondMillilitres)], {}, secondPhone);
    await synchronizeAll(phone, secondPhone);
    return { secondPhone, applicationId };
  }

  test('both deduct both doses', async () => {
    const { secondPhone } = await applyOnBoth(300, 200);
    expect([await getMillilitres(), await getMillilitres(secondPhone)]).toEqual([500, 500]);
  });

  test('keep both doses below zero and ask for a recount', async () => {
    await applyOnBoth(700, 600);
    const product = await phone.read(getProductStock, stock.productId);
    expect(product.balanceBaseUnits).toBe(-300_000);
    expect(listStockAlerts(product, '2027-01-09')).toContain('recount');
  });

  test('can still correct a PHI while the lot is below zero', async () => {
    const { applicationId } = await applyOnBoth(700, 600);
    await saveLines([buildLine(700, { applicationId, phiDays: 14 })]);
    expect(await phone.read(findRecord, 'application', applicationId)).toMatchObject({
      phiDays: 14,
    });
  });
});
