import { screen } from '@testing-library/react-native';

import { saveBuyer, saveBuyerPayment, saveMarketPrice } from '@/db/commands/sales';
import { listMarketPrices } from '@/db/queries/marketPrices';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { fillField, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone, batchId, cropId, buyerId;

beforeEach(async () => {
  phone = await createTestPhone();
  ({ batchId, cropId } = await phone.write(buildPlantedTunnel));
  buyerId = await phone.write(saveBuyer, { name: 'Green Basket' });
  await phone.write(buildPicking, { batchId, buyerId, lines: [{ kg: 92, price: 700 }] });
});

test('the tile shows what buyers owe', async () => {
  await renderApp(phone);
  await pressButton('More', 'tab');
  expect(await screen.findByText('Rs 64,400 owed')).toBeOnTheScreen();
});

test("a payment reduces the buyer's balance", async () => {
  await renderApp(phone, { route: 'Buyer', params: { buyerId } });
  await pressButton('Record payment');
  await fillField('Amount', '40000');
  await pressButton('Save');
  expect(await screen.findByText('Rs 24,400')).toBeOnTheScreen();
});

test('a new payment is prefilled with the balance', async () => {
  await renderApp(phone, { route: 'BuyerPaymentForm', params: { buyerId } });
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('64400');
});

test('an overpayment shows as an advance', async () => {
  await phone.write(saveBuyerPayment, { buyerId, date: '2027-01-09', amountCents: 70_000_00 });
  await renderApp(phone, { route: 'Buyers' });
  expect(await screen.findByText('Rs 5,600 paid in advance')).toBeOnTheScreen();
});

test("a deleted payment leaves the buyer's history", async () => {
  await phone.write(saveBuyerPayment, { buyerId, date: '2027-01-08', amountCents: 500_00 });
  await renderApp(phone, { route: 'Buyer', params: { buyerId } });
  await pressButton('Payments', 'radio');
  await pressButton('Yesterday');
  await pressButton('Delete');
  await screen.findByText('Delete the payment of Rs 500?');
  await pressButton('Delete');
  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

test('a deleted buyer leaves the list', async () => {
  await renderApp(phone, { route: 'Buyers' });
  await pressButton('Green Basket');
  await pressButton('Edit');
  await pressButton('Delete');
  await screen.findByText('Delete Green Basket?');
  await pressButton('Delete');
  expect(await screen.findByText('No buyers yet')).toBeOnTheScreen();
});

test('a buyer search without a match says so', async () => {
  await renderApp(phone, { route: 'Buyers' });
  await fillField('Search', 'hotel');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('a sale opens into its pickings', async () => {
  await renderApp(phone, { route: 'SalesHistory' });
  await pressButton('Green Basket');
  expect(await screen.findByText('Red pepper')).toBeOnTheScreen();
});

test('adding the price clears a harvest from those awaiting one', async () => {
  await phone.write(buildPicking, { batchId, lines: [{ kg: 50 }] });
  await renderApp(phone, { route: 'Sales' });
  await pressButton('50 kg awaiting price');
  await pressButton('Red pepper');
  await fillField('Grade A: Rs per kg', '650');
  await pressButton('Save harvest');
  expect(await screen.findByText('Every harvest has a price')).toBeOnTheScreen();
});

test('the price trend compares own sales with the market', async () => {
  await phone.write(saveMarketPrice, {
    cropId,
    date: '2027-01-09',
    market: 'Dambulla',
    pricePerKgCents: 400_00,
  });
  await renderApp(phone, { route: 'Sales' });
  expect(
    await screen.findByLabelText('9 Jan, My sales: Rs 700, Dambulla: Rs 400'),
  ).toBeOnTheScreen();
});

test('a market price is saved with a suggested market', async () => {
  await renderApp(phone, { route: 'MarketPriceForm' });
  await pickOption('Crop', 'Bell pepper');
  await fillField('Price per kg', '460.50');
  await pressButton('Keppetipola', 'radio');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(listMarketPrices, 10)).toMatchObject([
    { cropId, market: 'Keppetipola', pricePerKgCents: 460_50 },
  ]);
});
