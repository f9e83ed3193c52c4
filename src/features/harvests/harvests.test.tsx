import { screen } from '@testing-library/react-native';

import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone, batchId;

const createPicking = (fields) => phone.write(buildPicking, { batchId, ...fields });

beforeEach(async () => {
  phone = await createTestPhone();
  ({ batchId } = await phone.write(buildPlantedTunnel));
});

test('the list shows the total revenue', async () => {
  await createPicking({ lines: [{ kg: 90, price: 700 }] });
  await createPicking({ lines: [{ kg: 10, price: 300 }] });
  await renderApp(phone, { route: 'Harvests' });
  expect(await screen.findByText('Rs 66,000')).toBeOnTheScreen();
});

test('a period without harvests shows the no-match state', async () => {
  await createPicking();
  await renderApp(phone, { route: 'Harvests' });
  await pressButton('Last 3 months');
  await pressButton('Last month', 'radio');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('a deleted harvest leaves the list', async () => {
  await createPicking();
  await renderApp(phone, { route: 'Harvests' });
  await pressButton('Red pepper');
  await pressButton('Delete');
  await screen.findByText('Delete this harvest?');
  await pressButton('Delete');
  expect(await screen.findByText('No harvests yet')).toBeOnTheScreen();
});

test('the detail shows the override reason', async () => {
  await phone.write(buildSpray, { targetType: 'batch', targetId: batchId, phiDays: 7 });
  const pickingId = await createPicking({ overrideReason: 'For seed only' });
  await renderApp(phone, { route: 'Harvest', params: { pickingId } });
  expect(await screen.findByText(/For seed only/)).toBeOnTheScreen();
});

test('a harvest opens before its batch has synced', async () => {
  const pickingId = await createPicking({ batchId: '01a2b3c4-d5e6-7000-8000-00a1b2c3d4e5' });
  await renderApp(phone, { route: 'Harvest', params: { pickingId } });
  expect(await screen.findByText('10 kg awaiting price')).toBeOnTheScreen();
});

test('the weekly yield counts from Monday', async () => {
  await createPicking({ date: '2027-01-03', lines: [{ kg: 100 }] });
  await createPicking({ date: '2027-01-04', lines: [{ kg: 412 }] });
  await renderApp(phone);
  await pressButton('More', 'tab');
  expect(await screen.findByText('412 kg this week')).toBeOnTheScreen();
});

test('Today shows the weekly yield', async () => {
  await createPicking({ lines: [{ kg: 412 }] });
  await renderApp(phone);
  expect(await screen.findByText('412 kg picked this week')).toBeOnTheScreen();
});

test('a batch shows its grade mix', async () => {
  await createPicking({ lines: [{ grade: 'premium', kg: 25 }, { kg: 75 }] });
  await renderApp(phone, { route: 'Batch', params: { batchId } });
  expect(await screen.findByText('Premium 25%')).toBeOnTheScreen();
});
