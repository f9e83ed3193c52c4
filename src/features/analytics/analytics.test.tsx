import { screen, waitFor } from '@testing-library/react-native';

import { saveExpense } from '@/db/commands/expenses';
import { createRange } from '@/domain/collections';
import { buildBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let batchId;
let tunnelId;

function addExpense(amountCents, fields) {
  return phone.write(saveExpense, {
    category: 'seeds',
    date: '2027-01-09',
    amountCents,
    ...fields,
  });
}

beforeEach(async () => {
  phone = await createTestPhone();
  ({ batchId, tunnelId } = await phone.write(buildPlantedTunnel));
  await phone.write(buildPicking, { batchId, tunnelId, lines: [{ kg: 10, price: 200 }] });
  await addExpense(500_00, { batchId });
});

test('the tile shows the profit', async () => {
  await renderApp(phone);
  await pressButton('More', 'tab');
  expect(await screen.findByText('Rs 1.5k profit in 6 months')).toBeOnTheScreen();
});

test('spending above revenue is called a loss', async () => {
  await addExpense(2000_00);
  await renderApp(phone, { route: 'Analytics' });
  await screen.findByText('−Rs 500');
  expect(screen.getByText('Loss')).toBeOnTheScreen();
});

test('a tunnel without records shows the empty state', async () => {
  await phone.write(buildTunnel, { name: 'T2' });
  await renderApp(phone, { route: 'Analytics' });
  await pressButton('All tunnels');
  await pressButton('T2');
  expect(await screen.findByText(/choose another period or tunnel/)).toBeOnTheScreen();
});

test('a batch profit opens down to the expense behind its tunnel share', async () => {
  await addExpense(100_00, { tunnelId, note: 'Net repair' });
  await renderApp(phone, { route: 'Analytics' });
  await pressButton('Rs 1,400');
  await pressButton('Tunnel share', 'radio');
  await pressButton('Net repair');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('100');
});

test('the batch screen shows its profit', async () => {
  await renderApp(phone, { route: 'Batch', params: { batchId } });
  expect(await screen.findByText('Rs 1,500')).toBeOnTheScreen();
});

test('a ranking of 50 batches unfolds to its last one', async () => {
  for (const ordinal of createRange(1, 49)) {
    const batch = await phone.write(buildBatch, { name: `Trial ${ordinal}` });
    await addExpense(ordinal * 100, { batchId: batch.batchId });
  }
  await renderApp(phone, { route: 'Analytics' });
  await pressButton('Show more (42)');
  await pressButton('Show more (17)');
  expect(screen.getByText('Trial 49 · Planning')).toBeOnTheScreen();
});

test('the shared summary prints a typed name as text', async () => {
  const batch = await phone.write(buildBatch, { name: '<b>Trial</b>' });
  await addExpense(100_00, { batchId: batch.batchId });
  const device = await renderApp(phone, { route: 'Analytics' });
  await pressButton('Share summary');
  await pressButton('English');
  await waitFor(() => expect(device.documents[0]?.html).toContain('&lt;b&gt;Trial&lt;/b&gt;'));
});

test('a failure to share is explained', async () => {
  const device = await renderApp(phone, { route: 'Analytics' });
  device.documentError = new Error('The disk is full');
  await pressButton('Share summary');
  await pressButton('English');
  expect(await screen.findByText(/The summary could not be shared/)).toBeOnTheScreen();
});
