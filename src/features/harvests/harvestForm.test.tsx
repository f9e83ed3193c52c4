import { screen } from '@testing-library/react-native';

import { harvests } from '@/db/schema';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { fillField, pickDate, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

const WEIGHT_LABEL = 'Grade A: Marketable kg';
const PRICE_LABEL = 'Grade A: Rs per kg';

let phone, batchId, tunnelId;

const listLines = () => phone.read((db) => db.select().from(harvests).orderBy(harvests.pickingId));
const openForm = (options) => renderApp(phone, { route: 'HarvestForm', ...options });

/** Returns the line of the newest picking. */
async function saveHarvest() {
  await pressButton('Save harvest');
  await screen.findByText(/^Harvest saved/);
  return (await listLines()).at(-1);
}

beforeEach(async () => {
  phone = await createTestPhone();
  ({ batchId, tunnelId } = await phone.write(buildPlantedTunnel));
});

test('a weight alone saves a harvest of the prefilled batch, without a picking time', async () => {
  await openForm();
  await fillField(WEIGHT_LABEL, '18.5');
  expect(await saveHarvest()).toMatchObject({
    batchId,
    tunnelId,
    date: '2027-01-09',
    pickedAt: null,
    marketableGrams: 18_500,
  });
});

test('the revenue follows what is typed', async () => {
  await openForm();
  await fillField('Premium: Marketable kg', '42');
  await fillField('Premium: Rs per kg', '950');
  await fillField(WEIGHT_LABEL, '18.5');
  await fillField(PRICE_LABEL, '720');
  expect(screen.getByText('60.5 kg · Revenue Rs 53,220')).toBeOnTheScreen();
});

test('saving without a weight explains what is missing', async () => {
  await openForm();
  await pressButton('Save harvest');
  expect(await screen.findByText('Type the weight of at least one grade.')).toBeOnTheScreen();
});

test('an unreadable weight gets a message under its field', async () => {
  await openForm();
  await fillField(WEIGHT_LABEL, '12kg3');
  await pressButton('Save harvest');
  expect(await screen.findByText('Type only a number, such as 12 or 2.5.')).toBeOnTheScreen();
});

test('a picking time in the future gets a message under its field', async () => {
  await openForm();
  await fillField(WEIGHT_LABEL, '5');
  await pressButton('Photo and picking time');
  await pickDate('Picking time', '2027-01-09T16:30');
  await pressButton('Save harvest');
  expect(await screen.findByText('This time has not come yet.')).toBeOnTheScreen();
});

test('0.125 kg is unchanged by reopening and saving', async () => {
  const pickingId = await phone.write(buildPicking, { batchId, lines: [{ kg: 0.125 }] });
  await openForm({ params: { pickingId } });
  expect((await saveHarvest()).marketableGrams).toBe(125);
});

test('a buyer created from the picker is selected on return', async () => {
  await openForm();
  await pressButton('Buyer: None');
  await pressButton('Add buyer');
  await fillField('Name', 'Green Basket');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Buyer: Green Basket' })).toBeOnTheScreen();
});

describe('with a second batch in T2 and T3, last sold at 280', () => {
  let secondTunnel, thirdTunnel;

  beforeEach(async () => {
    secondTunnel = await phone.write(buildTunnel, { name: 'T2' });
    thirdTunnel = await phone.write(buildTunnel, { name: 'T3' });
    const bagIds = [...secondTunnel.bagIds, ...thirdTunnel.bagIds];
    const tomato = await phone.write(buildActiveBatch, { name: 'Tomato', bagIds });
    await phone.write(buildPicking, { batchId: tomato.batchId, lines: [{ price: 280 }] });
    await openForm({ params: { batchId } });
    await fillField(WEIGHT_LABEL, '5');
  });

  test('choosing it prefills its tunnel and price', async () => {
    await pickOption('Batch', 'Tomato');
    await screen.findByDisplayValue('280');
    expect(await saveHarvest()).toMatchObject({
      tunnelId: secondTunnel.tunnelId,
      pricePerKgCents: 280_00,
    });
  });

  test('choosing it keeps a typed price', async () => {
    await fillField(PRICE_LABEL, '300');
    await pickOption('Batch', 'Tomato');
    await screen.findByRole('button', { name: 'Tunnel: T2' });
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('300');
  });

  test('choosing the first batch again clears its price', async () => {
    await pickOption('Batch', 'Tomato');
    await screen.findByDisplayValue('280');
    await pickOption('Batch', 'Red pepper');
    await screen.findByText('T1');
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('');
  });

  test('its other tunnel can be chosen', async () => {
    await pickOption('Batch', 'Tomato');
    await pickOption('Tunnel', 'T3');
    expect((await saveHarvest()).tunnelId).toBe(thirdTunnel.tunnelId);
  });
});

describe('inside a PHI', () => {
  beforeEach(async () => {
    await phone.write(buildSpray, { targetType: 'batch', targetId: batchId, phiDays: 7 });
    await openForm();
    await fillField(WEIGHT_LABEL, '80');
    await pressButton('Save harvest');
    await screen.findByText('Too soon to harvest');
  });

  test('declining saves nothing', async () => {
    await pressButton('Do not harvest yet');
    expect(await listLines()).toEqual([]);
  });

  test('a reason saves the harvest', async () => {
    await fillField('Reason to harvest anyway', 'For seed only');
    await pressButton('Save with this reason');
    expect(await screen.findByText(/^Harvest saved/)).toBeOnTheScreen();
  });
});

describe('in worker mode', () => {
  beforeEach(async () => {
    await phone.write(buildPicking, { batchId, lines: [{ kg: 10, price: 700 }] });
    await openForm({ session: { isWorkerMode: true } });
    await screen.findByText('Picked today');
  });

  test("today's pickings show no money", () => {
    expect(screen.queryByText(/Rs/)).toBeNull();
  });

  test('the form of a priced picking shows no money', async () => {
    await pressButton(/Today · 10 kg/);
    await screen.findByDisplayValue('10');
    expect(screen.queryByText(/Rs/)).toBeNull();
  });

  test('a new picking has no price', async () => {
    await fillField(WEIGHT_LABEL, '5');
    expect((await saveHarvest()).pricePerKgCents).toBeNull();
  });

  test('an edit keeps the stored price', async () => {
    await pressButton(/Today · 10 kg/);
    await screen.findByDisplayValue('10');
    await fillField(WEIGHT_LABEL, '12');
    expect(await saveHarvest()).toMatchObject({ marketableGrams: 12_000, pricePerKgCents: 700_00 });
  });
});
