import { buildTunnel } from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { getLotBalance } from '../queries/stock';
import { listStockMovements } from '../queries/stockLedger';
import { expenses } from '../schema';
import { isNotDeleted } from '../sql';
import { saveTank } from './applications';
import { saveProduct } from './products';
import { deleteAdjustment, deleteLot, recountLot, saveAdjustment, saveLot } from './stock';

const KG = 1_000_000;
const PRODUCT = {
  name: 'Calcium nitrate',
  type: 'fertilizer',
  unit: 'kg',
  reorderLevelBaseUnits: 0,
};

let phone, productId, lot, lotId;

const listExpenses = () =>
  phone.read((db) => db.select().from(expenses).where(isNotDeleted(expenses)));
const writeOffStock = (kilograms, adjustmentId) =>
  phone.write(
    saveAdjustment,
    { lotId, type: 'writeOff', deltaBaseUnits: -kilograms * KG, date: '2027-01-09' },
    adjustmentId,
  );

beforeEach(async () => {
  phone = await createTestPhone();
  const { tunnelId } = await phone.write(buildTunnel);
  productId = await phone.write(saveProduct, PRODUCT);
  lot = { productId, receivedBaseUnits: 25 * KG, receivedOn: '2027-01-05' };
  lotId = await phone.write(saveLot, { ...lot, costCents: 3_000_000 });
  await phone.write(saveTank, {
    targetType: 'tunnel',
    targetId: tunnelId,
    method: 'drench',
    lines: [{ productId, actualDoseBaseUnits: 5 * KG }],
  });
});

test('a cost makes one expense, and using the stock makes none', async () => {
  expect(await listExpenses()).toMatchObject([
    { category: 'inputs', amountCents: 3_000_000, stockLotId: lotId, date: '2027-01-05' },
  ]);
});

test('correcting the cost changes that expense', async () => {
  await phone.write(saveLot, { ...lot, costCents: 2_800_000 }, lotId);
  expect(await listExpenses()).toMatchObject([{ amountCents: 2_800_000 }]);
});

test('clearing the cost deletes the expense', async () => {
  await phone.write(saveLot, { ...lot, costCents: null }, lotId);
  expect(await listExpenses()).toEqual([]);
});

test('deleting the lot deletes the expense', async () => {
  await phone.write(deleteLot, lotId);
  expect(await listExpenses()).toEqual([]);
});

test('a cost that two phones add to one lot counts once', async () => {
  const secondLotId = await phone.write(saveLot, lot);
  const secondPhone = await phone.addPhone();
  for (const writer of [phone, secondPhone]) {
    await writer.write(saveLot, { ...lot, costCents: 100 }, secondLotId);
  }
  await synchronizeAll(phone, secondPhone);
  expect(
    (await listExpenses()).filter(({ stockLotId }) => stockLotId === secondLotId),
  ).toHaveLength(1);
});

test('a lot cannot be corrected to less than was used', async () => {
  await expect(phone.write(saveLot, { ...lot, receivedBaseUnits: 4 * KG }, lotId)).rejects.toThrow(
    'inventory.errors.belowZero',
  );
});

test('a recount sets the balance', async () => {
  await phone.write(recountLot, { lotId, countedBaseUnits: 18 * KG });
  expect(await phone.read(getLotBalance, lotId)).toBe(18 * KG);
});

test('a write-off above the balance is refused', async () => {
  await expect(writeOffStock(21)).rejects.toThrow('inventory.errors.belowZero');
});

test('a corrected write-off may reuse its own quantity', async () => {
  await writeOffStock(20, await writeOffStock(15));
  expect(await phone.read(getLotBalance, lotId)).toBe(0);
});

test('deleting a write-off returns its stock', async () => {
  await phone.write(deleteAdjustment, await writeOffStock(15));
  expect(await phone.read(getLotBalance, lotId)).toBe(20 * KG);
});

test('an adjustment whose added stock was used cannot be deleted', async () => {
  const recount = { lotId, type: 'recount', deltaBaseUnits: 5 * KG, date: '2027-01-09' };
  const adjustmentId = await phone.write(saveAdjustment, recount);
  await writeOffStock(22);
  await expect(phone.write(deleteAdjustment, adjustmentId)).rejects.toThrow(
    'inventory.errors.belowZero',
  );
});

test('the ledger lists every movement, newest first', async () => {
  await writeOffStock(2);
  expect(await phone.read(listStockMovements, { productId }, 50)).toMatchObject([
    { type: 'writeOff', deltaBaseUnits: -2 * KG },
    { type: 'application', deltaBaseUnits: -5 * KG, description: 'T1' },
    { type: 'receipt', deltaBaseUnits: 25 * KG },
  ]);
});

test('a product with stock cannot change from mass to volume', async () => {
  await expect(phone.write(saveProduct, { ...PRODUCT, unit: 'L' }, productId)).rejects.toThrow(
    'inventory.errors.unitMismatch',
  );
});
