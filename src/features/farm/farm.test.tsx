import { screen } from '@testing-library/react-native';

import { changePlants } from '@/db/commands/plants';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

async function openFarmTab() {
  await renderApp(phone);
  await pressButton('Farm', 'tab');
}

beforeEach(async () => {
  phone = await createTestPhone();
});

test('a farm without tunnels shows the empty state', async () => {
  await openFarmTab();
  expect(await screen.findByText('No tunnels yet')).toBeOnTheScreen();
});

test('a tunnel card counts the days since planting', async () => {
  const { bagIds } = await phone.write(buildTunnel);
  await phone.write(buildActiveBatch, { bagIds, plantedOn: '2026-11-16' });
  await openFarmTab();
  expect(await screen.findByText('Red pepper · Day 54 of 75')).toBeOnTheScreen();
});

test('a tunnel card counts the plants that need care', async () => {
  const { plantIds } = await phone.write(buildPlantedTunnel);
  await phone.write(changePlants, plantIds.slice(0, 2), { type: 'setHealth', health: 'stressed' });
  await openFarmTab();
  expect(await screen.findByText('2 need care')).toBeOnTheScreen();
});

test('a sprayed tunnel shows No entry on its card', async () => {
  const { tunnelId } = await phone.write(buildPlantedTunnel);
  await phone.write(buildSpray, { targetType: 'tunnel', targetId: tunnelId, reiHours: 24 });
  await openFarmTab();
  expect(await screen.findByText('No entry')).toBeOnTheScreen();
});

test('a row shows its fill and its bag codes', async () => {
  const { tunnelId, bagIds } = await phone.write(buildTunnel);
  await phone.write(buildActiveBatch, { bagIds: bagIds.slice(1) });
  await renderApp(phone, { route: 'Tunnel', params: { tunnelId } });
  expect(await screen.findByText('3 of 4 bags · T1-R1-B01 – B04')).toBeOnTheScreen();
});

test('a row opens selected in the grid', async () => {
  const { tunnelId } = await phone.write(buildPlantedTunnel, { rowCount: 2 });
  await renderApp(phone, { route: 'Tunnel', params: { tunnelId } });
  await pressButton('Row 2');
  expect(await screen.findByText('4 plants in row 2')).toBeOnTheScreen();
});

test('a tunnel marks a planted batch that is not active yet', async () => {
  const { tunnelId, batchId } = await phone.write(buildPlantedTunnel, { name: 'T9' });
  await phone.write((transaction) => transaction.update('batch', batchId, { status: 'planning' }));
  await renderApp(phone, { route: 'Tunnel', params: { tunnelId } });
  expect(await screen.findByText('Not active yet')).toBeOnTheScreen();
});
