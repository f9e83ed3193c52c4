import { screen } from '@testing-library/react-native';

import { recountLot } from '@/db/commands/stock';
import { expenses } from '@/db/schema';
import { buildTunnel } from '@dev/testing/builders';
import { buildStock } from '@dev/testing/inputBuilders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.write(buildTunnel);
});

test('a new product opens, ready to receive stock', async () => {
  await renderApp(phone, { route: 'Inventory' });
  await pressButton('Add product');
  await fillField('Name', 'Calcium nitrate');
  await pressButton('Fertilizer', 'radio');
  await pressButton('Save');
  expect(await screen.findByText('No stock yet')).toBeOnTheScreen();
});

test('Today warns of a lot that expires within 30 days', async () => {
  await phone.write(buildStock, { expiry: '2027-02-08' });
  await renderApp(phone);
  expect(await screen.findByText('2 L left Expiry 8 Feb')).toBeOnTheScreen();
});

describe('a product with 2 L in stock', () => {
  let productId, lotId;

  beforeEach(async () => {
    ({ productId, lotId } = await phone.write(buildStock));
  });

  test('is not found by another name', async () => {
    await renderApp(phone, { route: 'Inventory' });
    await fillField('Search', 'calcium');
    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  test('gains the stock that is received', async () => {
    await renderApp(phone, { route: 'Product', params: { productId } });
    await pressButton('Receive stock');
    await fillField('Quantity received', '1.5');
    await pressButton('Save');
    expect(await screen.findByText('3.5 L')).toBeOnTheScreen();
  });

  test('records the cost of a delivery as an expense', async () => {
    await renderApp(phone, { route: 'ReceiveStock', params: { productId } });
    await fillField('Quantity received', '1');
    await fillField('Total cost', '7800');
    await pressButton('Save');
    await screen.findByText('Saved');
    expect(await phone.read((db) => db.select().from(expenses))).toMatchObject([
      { amountCents: 780_000 },
    ]);
  });

  test('is received without a cost in worker mode', async () => {
    await renderApp(phone, {
      route: 'ReceiveStock',
      params: { productId },
      session: { isWorkerMode: true },
    });
    await screen.findByLabelText('Quantity received');
    expect(screen.queryByLabelText('Total cost')).toBeNull();
  });

  test('loses what is written off', async () => {
    await renderApp(phone, { route: 'StockLot', params: { lotId } });
    await pressButton('Write off');
    await fillField('Quantity', '0.5');
    await pressButton('Save');
    expect(await screen.findByText('1.5 L left')).toBeOnTheScreen();
  });

  test('refuses a write-off of 3 L', async () => {
    await renderApp(phone, { route: 'StockAdjustmentForm', params: { lotId, type: 'writeOff' } });
    await fillField('Quantity', '3');
    await pressButton('Save');
    expect(await screen.findByText('This would take the lot below zero.')).toBeOnTheScreen();
  });

  test('has its recount corrected from the ledger', async () => {
    await phone.write(recountLot, { lotId, countedBaseUnits: 1_800_000 });
    await renderApp(phone, { route: 'StockLot', params: { lotId } });
    await pressButton('Recounted');
    await pressButton('More', 'radio');
    await pressButton('Save');
    expect(await screen.findByText('2.2 L left')).toBeOnTheScreen();
  });

  test('has no stock once its lot is deleted', async () => {
    await renderApp(phone, { route: 'Product', params: { productId } });
    await pressButton('Lot CF-2209');
    await screen.findByText('Trace this lot');
    await pressButton('Edit');
    await pressButton('Delete');
    await screen.findByText('Delete Lot CF-2209?');
    await pressButton('Delete');
    expect(await screen.findByText('No stock yet')).toBeOnTheScreen();
  });
});
