import { screen } from '@testing-library/react-native';

import { getBatchDetail } from '@/db/queries/batches';
import { buildActiveBatch, buildTunnel } from '@dev/testing/builders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let bagIds;
let batchId;

async function selectRange(firstBag, lastBag) {
  await pressButton('Range', 'radio');
  await pressButton('R2 (4)', 'checkbox');
  await fillField('From bag', firstBag);
  await fillField('To bag', lastBag);
}

beforeEach(async () => {
  phone = await createTestPhone();
  ({ bagIds } = await phone.write(buildTunnel, { rowCount: 2 }));
  ({ batchId } = await phone.write(buildActiveBatch, { bagIds: bagIds.slice(0, 1) }));
});

test('the summary follows the plants per bag', async () => {
  await renderApp(phone, { route: 'AssignBags', params: { batchId } });
  await fillField('Plants per bag', '2');
  expect(await screen.findByText('14 plants in 7 bags')).toBeOnTheScreen();
});

test('a range counts only its own bags', async () => {
  await renderApp(phone, { route: 'AssignBags', params: { batchId } });
  await selectRange('2', '3');
  expect(await screen.findByText('2 empty bags')).toBeOnTheScreen();
});

test('a reversed range gets a message', async () => {
  await renderApp(phone, { route: 'AssignBags', params: { batchId } });
  await selectRange('3', '2');
  await pressButton('Plant bags');
  expect(await screen.findByText('This cannot be before the first bag.')).toBeOnTheScreen();
});

test('planting by row needs a row', async () => {
  await renderApp(phone, { route: 'AssignBags', params: { batchId } });
  await pressButton('Rows', 'radio');
  await pressButton('Plant bags');
  expect(await screen.findByText('Choose at least one row.')).toBeOnTheScreen();
});

test('given bags join the batch that is already in their tunnel', async () => {
  await renderApp(phone, { route: 'AssignBags', params: { bagIds: bagIds.slice(6) } });
  await pressButton('Plant bags');
  await screen.findByText('2 planted');
  expect(await phone.read(getBatchDetail, batchId)).toMatchObject({ plantCount: 3 });
});

test('Undo removes the new plants', async () => {
  await renderApp(phone, { route: 'AssignBags', params: { batchId } });
  await pressButton('Plant bags');
  await pressButton('Undo');
  await screen.findByText('Change undone');
  expect(await phone.read(getBatchDetail, batchId)).toMatchObject({ plantCount: 1 });
});

test('plants without a bag can be placed later', async () => {
  await renderApp(phone, { route: 'Batch', params: { batchId } });
  await pressButton('More actions');
  await pressButton('Add plants without a bag');
  await fillField('Number of plants', '3');
  await pressButton('Save');
  await pressButton(/3 plants have no bag/);
  await screen.findByText('3 plants in 3 bags');
  await pressButton('Save');
  expect(await screen.findByText('4 planted')).toBeOnTheScreen();
});
