import { screen, waitFor } from '@testing-library/react-native';

import { createIrrigationLog } from '@/db/commands/irrigation';
import { listIrrigationLogs } from '@/db/queries/irrigation';
import { getLotBalance } from '@/db/queries/stock';
import { buildTunnel } from '@dev/testing/builders';
import { fillField, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';
import { buildRecipe } from '@dev/testing/waterBuilders';

const TODAY = '2027-01-09';

let phone, recipe, tunnelId, secondTunnelId, irrigationLogId;

const createLog = (fields) =>
  phone.write(createIrrigationLog, { tunnelId, date: '2027-01-08', recipeId: null, ...fields });
const openForm = (params) => renderApp(phone, { route: 'IrrigationForm', params });

/** Returns today's logs, newest first, once the form has closed. */
async function submitForm(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByText('Water given')).toHaveLength(0));
  const range = { startDate: TODAY, endDate: TODAY };
  return phone.read(listIrrigationLogs, { range, tunnelId: null }, 10);
}

beforeEach(async () => {
  phone = await createTestPhone();
  recipe = await phone.write(buildRecipe);
  ({ tunnelId } = await phone.write(buildTunnel));
  ({ tunnelId: secondTunnelId } = await phone.write(buildTunnel, { name: 'T2' }));
  irrigationLogId = await createLog({ volumeMl: 1_250_000, recipeId: recipe.recipeId });
  await createLog({ tunnelId: secondTunnelId, volumeMl: 400_000 });
});

describe('the irrigation form', () => {
  test('lets a worker repeat the last log of a tunnel', async () => {
    await renderApp(phone, {
      route: 'IrrigationForm',
      params: { tunnelId },
      session: { isWorkerMode: true },
    });
    expect(await submitForm('Save')).toMatchObject([
      { tunnelId, volumeMl: 1_250_000, recipeId: recipe.recipeId },
    ]);
  });

  test('replaces the prefill when another tunnel is picked', async () => {
    await openForm();
    await pickOption('Tunnel', 'T1');
    await pickOption('Tunnel', 'T2');
    expect(await submitForm('Save')).toMatchObject([{ volumeMl: 400_000, recipeId: null }]);
  });

  test('keeps typed litres when a tunnel is picked', async () => {
    await openForm();
    await fillField('Water given', '75');
    await pickOption('Tunnel', 'T2');
    expect(screen.getByLabelText('Water given')).toHaveDisplayValue('75');
  });

  test('shows the doses before saving', async () => {
    await openForm({ tunnelId });
    expect(await screen.findByText('2.5 kg')).toBeOnTheScreen();
  });

  test('warns of an expired lot', async () => {
    await phone.write(buildRecipe, { recipeName: 'Old mix', expiry: '2027-01-08' });
    await openForm({ tunnelId });
    await pickOption('Recipe', 'Old mix');
    expect(await screen.findByText('Expired lot')).toBeOnTheScreen();
  });

  test('saves the duration and the readings', async () => {
    await openForm({ tunnelId });
    await pressButton(/^More details/);
    await fillField('Duration', '20');
    await fillField('Measured EC', '2,2');
    await fillField('Measured pH', '5.8');
    expect(await submitForm('Save')).toMatchObject([
      { minutes: 20, measuredEc: 2.2, measuredPh: 5.8 },
    ]);
  });

  test('saves the water alone when stock is short', async () => {
    await openForm({ tunnelId });
    await fillField('Water given', '9000');
    await pressButton('Save');
    expect(await submitForm('Save the water alone')).toMatchObject([
      { volumeMl: 9_000_000, recipeId: null },
    ]);
  });

  test('keeps its values while stock is received', async () => {
    await openForm({ tunnelId });
    await fillField('Water given', '9000');
    await pressButton('Save');
    await pressButton('Receive stock');
    await fillField(/^Quantity/, '25');
    await pressButton('Save');
    await screen.findByText('32.5 kg in stock');
    expect(await submitForm('Save')).toMatchObject([
      { volumeMl: 9_000_000, recipeId: recipe.recipeId },
    ]);
  });

  test('corrects the stock with the litres of a saved log', async () => {
    await openForm({ irrigationLogId });
    await fillField('Water given', '500');
    await submitForm('Save');
    expect(await phone.read(getLotBalance, recipe.lotId)).toBe(9_000_000);
  });

  test('returns the stock of a deleted log', async () => {
    await openForm({ irrigationLogId });
    await pressButton('Delete');
    await screen.findByText('Delete this log?');
    await submitForm('Delete');
    expect(await phone.read(getLotBalance, recipe.lotId)).toBe(10_000_000);
  });
});

describe('the daily round', () => {
  const openRound = () => renderApp(phone, { route: 'IrrigationRound' });

  test('lets a worker log every tunnel from the quick log', async () => {
    await renderApp(phone, { session: { isWorkerMode: true } });
    await pressButton('Quick log');
    await pressButton('Daily round');
    expect(await submitForm('Save round')).toMatchObject([
      { tunnelId: secondTunnelId, volumeMl: 400_000, recipeId: null },
      { tunnelId, volumeMl: 1_250_000, recipeId: recipe.recipeId },
    ]);
  });

  test('leaves out a tunnel that is already logged today', async () => {
    await createLog({ date: TODAY, volumeMl: 300_000 });
    await openRound();
    await screen.findByText('300 L logged today');
    expect(screen.getByRole('checkbox', { name: 'T1' })).not.toBeChecked();
  });

  test('ignores invalid litres of a deselected tunnel', async () => {
    await openRound();
    await fillField('Water given, T1', 'abc');
    await pressButton('T1', 'checkbox');
    expect(await submitForm('Save round')).toMatchObject([{ tunnelId: secondTunnelId }]);
  });

  test('drops only the recipes that contain the short product', async () => {
    const { recipeId } = await phone.write(buildRecipe, { name: 'Soluble NPK' });
    await createLog({ tunnelId: secondTunnelId, volumeMl: 400_000, recipeId });
    await openRound();
    await fillField('Water given, T1', '9000');
    await pressButton('Save round');
    expect(await submitForm('Save the water alone')).toMatchObject([
      { tunnelId: secondTunnelId, recipeId },
      { tunnelId, recipeId: null },
    ]);
  });
});

describe('the dashboard', () => {
  test('opens from a tile with the litres of this week', async () => {
    await renderApp(phone);
    await pressButton('More', 'tab');
    await pressButton(/1,650 L this week/);
    expect(await screen.findByText('Water used this week')).toBeOnTheScreen();
  });

  test('shows the litres per tunnel of an earlier week', async () => {
    await createLog({ date: '2027-01-02', volumeMl: 30_000 });
    await createLog({ date: '2027-01-03', volumeMl: 40_000 });
    await renderApp(phone, { route: 'Water' });
    await pressButton('Previous');
    expect(await screen.findByRole('button', { name: '70 L' })).toHaveTextContent(/^T1/);
  });
});
