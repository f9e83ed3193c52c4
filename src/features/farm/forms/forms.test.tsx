import { screen } from '@testing-library/react-native';

import { createRows } from '@/db/commands/rows';
import { createTunnel } from '@/db/commands/tunnels';
import { getRecord } from '@/db/queries/records';
import { getRowDetail, listBagVolumes } from '@/db/queries/rows';
import { listTunnelSummaries } from '@/db/queries/tunnels';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { FakeDevice } from '@dev/testing/fakeDevice';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

async function confirmDeletion() {
  await pressButton('Delete');
  await screen.findByText(/^Delete .*\?$/);
  await pressButton('Delete');
}

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('the tunnel form', () => {
  test('needs only a name, and opens the new tunnel', async () => {
    await renderApp(phone, { route: 'TunnelForm' });
    await fillField('Name', 'Upper terrace');
    await pressButton('Save');
    expect(await screen.findByText('UT · Upper terrace')).toBeOnTheScreen();
  });

  test('stores 100 ft as 30,480 mm', async () => {
    const device = new FakeDevice();
    const { settingsStorage } = device.createServices(phone.services);
    await settingsStorage.setItem('settings', JSON.stringify({ unitSystem: 'imperial' }));
    await renderApp(phone, { route: 'TunnelForm', device });
    await fillField('Name', 'T1');
    await fillField('Length', '100');
    await pressButton('Save');
    await screen.findByText('Saved');
    expect(await phone.read(listTunnelSummaries)).toMatchObject([{ lengthMm: 30_480 }]);
  });

  test('shows a duplicate code under the code field', async () => {
    await phone.write(buildTunnel);
    await renderApp(phone, { route: 'TunnelForm' });
    await fillField('Name', 't1 ');
    await pressButton('Save');
    expect(await screen.findByText('Another tunnel already has the code T1.')).toBeOnTheScreen();
  });

  test('recodes the plants after a confirmation', async () => {
    const { tunnelId, plantIds } = await phone.write(buildPlantedTunnel);
    await renderApp(phone, { route: 'TunnelForm', params: { tunnelId } });
    await fillField('Code', 'north');
    await pressButton('Save');
    await screen.findByText('Change T1 to NORTH?');
    await pressButton('Change the code');
    await screen.findByText('Saved');
    expect(await phone.read(getRecord, 'plant', plantIds[0])).toMatchObject({
      code: 'NORTH-R1-B01-1',
    });
  });

  test('says why a planted tunnel cannot be deleted', async () => {
    const { tunnelId } = await phone.write(buildPlantedTunnel);
    await renderApp(phone, { route: 'TunnelForm', params: { tunnelId } });
    await confirmDeletion();
    expect(await screen.findByText('T1 still holds 4 plants.')).toBeOnTheScreen();
  });

  test('returns to the Farm tab after a deletion', async () => {
    await phone.write(buildTunnel);
    await renderApp(phone);
    await pressButton('Farm', 'tab');
    await pressButton('T1');
    await pressButton('Edit tunnel');
    await confirmDeletion();
    expect(await screen.findByText('No tunnels yet')).toBeOnTheScreen();
  });
});

describe('in a 30 m tunnel with a row of 70 bags at 40 cm', () => {
  let tunnelId;
  let rowId;

  beforeEach(async () => {
    tunnelId = await phone.write(createTunnel, { name: 'T1', lengthMm: 30_000 });
    [rowId] = await phone.write(createRows, {
      tunnelId,
      rowCount: 1,
      bagsPerRow: 70,
      bagSpacingMm: 400,
    });
  });

  test('new rows default to the bag count of the last row', async () => {
    await renderApp(phone, { route: 'AddRows', params: { tunnelId } });
    await fillField('Number of rows', '2');
    await pressButton('Save');
    await screen.findByText('2 rows added');
    expect(await phone.read(listTunnelSummaries)).toMatchObject([{ bagCount: 210 }]);
  });

  test('the rows form shows how many bags fit', async () => {
    await renderApp(phone, { route: 'AddRows', params: { tunnelId } });
    expect(await screen.findByText('30 m at 40 cm fits 75 bags')).toBeOnTheScreen();
  });

  test('adding more bags than fit warns', async () => {
    await renderApp(phone, { route: 'AddBags', params: { rowId } });
    await fillField('Number of bags', '6');
    expect(await screen.findByText('1 bag more than the row fits')).toBeOnTheScreen();
  });

  test('more bags than fit can still be saved', async () => {
    await renderApp(phone, { route: 'AddBags', params: { rowId } });
    await fillField('Number of bags', '6');
    await pressButton('Save');
    await screen.findByText('6 bags added');
    expect(await phone.read(getRowDetail, rowId)).toMatchObject({ bagCount: 76 });
  });

  test('the row form changes the spacing', async () => {
    await renderApp(phone, { route: 'RowForm', params: { rowId } });
    await fillField('Bag spacing', '42.5');
    await pressButton('Save');
    await screen.findByText('Saved');
    expect(await phone.read(getRowDetail, rowId)).toMatchObject({ bagSpacingMm: 425 });
  });

  test('a deleted row leaves the tunnel', async () => {
    await renderApp(phone, { route: 'Tunnel', params: { tunnelId } });
    await pressButton('Actions for row 1');
    await pressButton('Edit row');
    await confirmDeletion();
    expect(await screen.findByText('No rows yet')).toBeOnTheScreen();
  });
});

describe('the bag form', () => {
  test('sets the volume of every selected bag', async () => {
    const { bagIds } = await phone.write(buildTunnel);
    await renderApp(phone, { route: 'BagForm', params: { bagIds } });
    await fillField('Bag volume', '12.5');
    await pressButton('Save');
    await screen.findByText('Saved');
    expect(await phone.read(listBagVolumes, bagIds)).toMatchObject([{ volumeMl: 12_500 }]);
  });

  test('deletes the selected bags', async () => {
    const { bagIds } = await phone.write(buildTunnel);
    await renderApp(phone, { route: 'BagForm', params: { bagIds: bagIds.slice(1) } });
    await confirmDeletion();
    await screen.findByText('Deleted');
    expect(await phone.read(listTunnelSummaries)).toMatchObject([{ bagCount: 1 }]);
  });

  test('says why planted bags cannot be deleted', async () => {
    const { bagIds } = await phone.write(buildPlantedTunnel);
    await renderApp(phone, { route: 'BagForm', params: { bagIds } });
    await confirmDeletion();
    expect(await screen.findByText('These bags still hold 4 plants.')).toBeOnTheScreen();
  });
});
