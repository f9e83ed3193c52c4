import { act, screen, waitFor } from '@testing-library/react-native';

import { saveTank } from '@/db/commands/applications';
import { saveCrop } from '@/db/commands/crops';
import { changePlants } from '@/db/commands/plants';
import { createTunnel, deleteTunnel } from '@/db/commands/tunnels';
import { findRecord } from '@/db/queries/records';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildStock } from '@dev/testing/inputBuilders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

let phone;

/** Runs each command on its own offline phone, the second an hour later, and then syncs. */
async function mergeEdits(olderCommand, newerCommand = olderCommand) {
  const otherPhone = await phone.addPhone();
  phone.clock.setTime('2027-01-09T08:00');
  await otherPhone.write(olderCommand);
  phone.clock.setTime('2027-01-09T09:00');
  await phone.write(newerCommand);
  await synchronizeAll(otherPhone, phone);
}

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('a conflict', () => {
  let cropId;

  beforeEach(async () => {
    cropId = await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
    const setDays = (daysToHarvest) => (transaction) =>
      saveCrop(transaction, { name: 'Okra', daysToHarvest }, cropId);
    await mergeEdits(setDays(55), setDays(60));
    await renderApp(phone);
    await pressButton('1 item to review');
    await pressButton('Okra');
  });

  test('shows both values before the fields that match', async () => {
    const texts = await screen.findAllByText(/^(60|55|Same in both)$/);
    expect(texts.map((text) => text.props.children)).toEqual(['60', '55', 'Same in both']);
  });

  test('takes the older value with "Use the other"', async () => {
    await pressButton('Use the other');
    await screen.findByText('Nothing to review');
    expect((await phone.read(findRecord, 'crop', cropId)).daysToHarvest).toBe(55);
  });

  test('stays readable in the history after "Keep current"', async () => {
    await pressButton('Keep current');
    await pressButton('History');
    await pressButton('Okra');
    expect(await screen.findByText('55')).toBeOnTheScreen();
  });
});

test('"Keep all" settles a bulk change', async () => {
  const { plantIds } = await phone.write(buildPlantedTunnel, { bagsPerRow: 12 });
  await mergeEdits((transaction) => changePlants(transaction, plantIds, { type: 'advanceStage' }));
  await renderApp(phone, { route: 'Review' });
  await pressButton('Keep all 12');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a merge problem shows on Today after the pull that caused it', async () => {
  const otherPhone = await phone.addPhone();
  await otherPhone.write(createTunnel, { name: 'T1' });
  await otherPhone.synchronize();
  await phone.write(createTunnel, { name: 'T1' });
  const device = await renderApp(phone);
  await act(async () => device.setOnline(true));
  expect(await screen.findByText('1 item to review')).toBeOnTheScreen();
});

test('a local edit does not scan for merge problems', async () => {
  const statements = [];
  const connection = await phone.services.sqlite.openDatabase(`farm-${phone.account.accountId}.db`);
  phone.services.sqlite.openDatabase = async () => ({
    ...connection,
    execute(statement, params) {
      statements.push(statement);
      return connection.execute(statement, params);
    },
  });
  const countScans = () =>
    statements.filter((statement) => statement.includes('shared_bags')).length;
  const { plantIds } = await phone.write(buildPlantedTunnel);
  await renderApp(phone, { route: 'Plant', params: { plantId: plantIds[0] } });
  await waitFor(() => expect(countScans()).toBe(1));
  await pressButton(/Vegetative/);
  await screen.findByText('Undo');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(countScans()).toBe(1);
});

test('a duplicate tunnel code is fixed in the tunnel form', async () => {
  await mergeEdits(
    (transaction) => createTunnel(transaction, { name: 'Roadside', code: 'T1' }),
    (transaction) => createTunnel(transaction, { name: 'By the well', code: 'T1' }),
  );
  await renderApp(phone, { route: 'Review' });
  await pressButton('Edit Roadside');
  await fillField(/^(Tunnel code|Code)$/, 'T2');
  await pressButton('Save');
  await pressButton('Change the code');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('two batches in a bag are fixed by keeping one', async () => {
  const { bagIds } = await phone.write(buildTunnel);
  const plantBatch = (name) => (transaction) => buildActiveBatch(transaction, { bagIds, name });
  await mergeEdits(plantBatch('Red pepper'), plantBatch('Yellow pepper'));
  await renderApp(phone, { route: 'Review' });
  await screen.findByText('4 bags in T1 hold two batches');
  await pressButton('Keep Red pepper');
  await pressButton('Continue');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a deleted tunnel with living plants is fixed by restoring it', async () => {
  const { tunnelId, bagIds } = await phone.write(buildTunnel);
  await mergeEdits(
    (transaction) => deleteTunnel(transaction, tunnelId),
    (transaction) => buildActiveBatch(transaction, { bagIds }),
  );
  await renderApp(phone, { route: 'Review' });
  await pressButton('Restore the tunnel');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a negative lot is fixed by a recount', async () => {
  const { tunnelId } = await phone.write(buildTunnel);
  const stock = await phone.write(buildStock);
  const line = { ...stock, actualDoseBaseUnits: 1_200_000, unit: 'L', reiHours: 0, phiDays: 0 };
  await mergeEdits((transaction) =>
    saveTank(transaction, {
      targetType: 'tunnel',
      targetId: tunnelId,
      method: 'spray',
      lines: [line],
    }),
  );
  await renderApp(phone, { route: 'Review' });
  await screen.findByText('Copper fungicide · CF-2209 is at −400 mL');
  await pressButton('Recount the lot');
  await fillField('Counted now', '0.5');
  await pressButton('Save');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
