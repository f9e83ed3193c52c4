import { combineDateAndTime } from '@/domain/dates';
import { buildTunnel } from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';
import { buildRecipe } from '@dev/testing/waterBuilders';

import { StockShortageError } from './applications';
import {
  createIrrigationLog,
  createIrrigationRound,
  deleteIrrigationLog,
  updateIrrigationLog,
} from './irrigation';
import { deleteProduct } from './products';
import { deleteRecipe, saveRecipe } from './recipes';
import { saveLot } from './stock';
import { listIrrigationLogs } from '../queries/irrigation';
import { listLinkedApplications } from '../queries/recipes';
import { findRecord } from '../queries/records';
import { getLotBalance } from '../queries/stock';

let phone, tunnelId, recipe;

const buildInput = (litres, fields) => ({
  tunnelId,
  date: '2027-01-09',
  volumeMl: litres * 1000,
  recipeId: recipe.recipeId,
  ...fields,
});
const createLog = (litres, fields) => phone.write(createIrrigationLog, buildInput(litres, fields));
const listLogs = () => phone.read(listIrrigationLogs, { range: null, tunnelId: null }, 10);
const getStockKg = async () => (await phone.read(getLotBalance, recipe.lotId)) / 1_000_000;
const receiveLot = (kilograms) =>
  phone.write(saveLot, {
    productId: recipe.productId,
    receivedBaseUnits: kilograms * 1_000_000,
    receivedOn: '2027-01-09',
  });
const changeProductType = (type) =>
  phone.write((transaction) => transaction.update('product', recipe.productId, { type }));

beforeEach(async () => {
  phone = await createTestPhone();
  ({ tunnelId } = await phone.write(buildTunnel));
  recipe = await phone.write(buildRecipe);
});

describe('a new log', () => {
  test('applies 2.5 kg for 1,250 L at 2 kg per 1,000 L', async () => {
    const logId = await createLog(1250);
    expect(await phone.read(listLinkedApplications, logId)).toMatchObject([
      {
        method: 'fertigation',
        targetId: tunnelId,
        lotId: recipe.lotId,
        actualDoseBaseUnits: 2_500_000,
      },
    ]);
  });

  test('writes one application per ingredient', async () => {
    const other = await phone.write(buildRecipe, { name: 'Seaweed extract', unit: 'L' });
    const productIds = [recipe.productId, other.productId];
    const items = productIds.map((productId) => ({ productId, baseUnitsPer1000L: 1000 }));
    const recipeId = await phone.write(saveRecipe, { name: 'Both', items });
    const applications = await phone.read(
      listLinkedApplications,
      await createLog(500, { recipeId }),
    );
    expect(applications.map(({ productId }) => productId)).toEqual(productIds);
  });

  test('uses no stock without a recipe', async () => {
    await createLog(1250, { recipeId: null });
    expect(await getStockKg()).toBe(10);
  });

  test('writes no application for 0 L', async () => {
    expect(await phone.read(listLinkedApplications, await createLog(0))).toEqual([]);
  });

  test('is not saved when stock is short', async () => {
    await expect(createLog(5001)).rejects.toThrow(StockShortageError);
    expect(await listLogs()).toEqual([]);
  });

  test('refuses a future date', async () => {
    await expect(createLog(100, { date: '2027-01-10' })).rejects.toThrow(
      'common.errors.futureDate',
    );
  });

  test('refuses an ingredient that has become a pesticide', async () => {
    await changeProductType('pesticide');
    await expect(createLog(100)).rejects.toThrow('water.errors.ingredientNeedsIntervals');
  });

  test('refuses an ingredient that was deleted', async () => {
    await phone.write(deleteProduct, recipe.productId);
    await expect(createLog(100)).rejects.toThrow('water.errors.ingredientMissing');
  });
});

describe('a saved log', () => {
  let logId, application;

  const updateLog = (litres, fields, writer = phone) =>
    writer.write(updateIrrigationLog, logId, buildInput(litres, fields), 'Log corrected');
  const readApplication = () => phone.read(findRecord, 'application', application.id);

  beforeEach(async () => {
    logId = await createLog(1250);
    [application] = await phone.read(listLinkedApplications, logId);
  });

  test('may reuse its own dose', async () => {
    await updateLog(5000);
    expect(await getStockKg()).toBe(0);
  });

  test('moves its application to the corrected tunnel and date', async () => {
    const otherTunnel = await phone.write(buildTunnel, { name: 'T2' });
    await updateLog(1250, { tunnelId: otherTunnel.tunnelId, date: '2027-01-07' });
    expect(await readApplication()).toMatchObject({
      targetId: otherTunnel.tunnelId,
      appliedAt: combineDateAndTime('2027-01-07', '12:00'),
    });
  });

  test('keeps the application time while its date is unchanged', async () => {
    phone.clock.setTime('2027-01-12T09:00');
    await updateLog(1000);
    expect((await readApplication()).appliedAt).toBe(application.appliedAt);
  });

  test('keeps its rates after the recipe is edited', async () => {
    const items = [{ productId: recipe.productId, baseUnitsPer1000L: 5_000_000 }];
    await phone.write(saveRecipe, { name: 'Growth mix', items }, recipe.recipeId);
    await updateLog(1000);
    expect(await getStockKg()).toBe(8);
  });

  test('can be corrected after its recipe and product are deleted', async () => {
    await phone.write(deleteRecipe, recipe.recipeId);
    await phone.write(deleteProduct, recipe.productId);
    await updateLog(1000);
    expect((await readApplication()).actualDoseBaseUnits).toBe(2_000_000);
  });

  test('moves to another lot when its own is too small', async () => {
    const lotId = await receiveLot(25);
    await updateLog(6000);
    expect(await readApplication()).toMatchObject({ lotId, actualDoseBaseUnits: 12_000_000 });
  });

  test('refuses more of an ingredient that has become a pesticide', async () => {
    await changeProductType('pesticide');
    await expect(updateLog(2000)).rejects.toThrow('water.errors.ingredientNeedsIntervals');
  });

  test('replaces its applications when the recipe changes', async () => {
    const { recipeId, productId } = await phone.write(buildRecipe, { name: 'Soluble NPK' });
    await updateLog(1250, { recipeId });
    expect(await phone.read(listLinkedApplications, logId)).toMatchObject([{ productId }]);
  });

  test('returns its stock when the recipe is cleared', async () => {
    await updateLog(1250, { recipeId: null });
    expect(await getStockKg()).toBe(10);
  });

  test('deletes its application with a reason when it is deleted', async () => {
    await phone.write(deleteIrrigationLog, logId, 'Log deleted');
    expect(await readApplication()).toMatchObject({ deleted: true, deleteReason: 'Log deleted' });
  });

  test('deducts once after corrections on two phones', async () => {
    const secondPhone = await phone.addPhone();
    await updateLog(1000);
    phone.clock.setTime('2027-01-09T08:00');
    await updateLog(2000, {}, secondPhone);
    await synchronizeAll(phone, secondPhone);
    expect(await getStockKg()).toBe(6);
  });
});

describe('a round', () => {
  const createRound = (...volumes) =>
    phone.write(
      createIrrigationRound,
      volumes.map((litres) => buildInput(litres)),
    );

  test('deducts the doses of all its logs', async () => {
    await createRound(1000, 500);
    expect(await getStockKg()).toBe(7);
  });

  test('reports a shortage for the whole round', async () => {
    await expect(createRound(4000, 2000)).rejects.toMatchObject({
      shortage: { requiredBaseUnits: 12_000_000, availableBaseUnits: 10_000_000 },
    });
  });

  test('rolls back when no single lot can supply its last log', async () => {
    await receiveLot(10);
    await expect(createRound(500, 6000)).rejects.toThrow(StockShortageError);
    expect(await listLogs()).toEqual([]);
  });

  test('needs at least one tunnel', async () => {
    await expect(createRound()).rejects.toThrow('water.errors.emptyRound');
  });
});
