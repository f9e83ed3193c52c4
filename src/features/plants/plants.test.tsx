import { screen } from '@testing-library/react-native';

import { completeBatch, endCrop } from '@/db/commands/batches';
import { changePlants } from '@/db/commands/plants';
import { buildActiveBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { pickDate, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let farm;
let plantId;

const openPlant = (session) => renderApp(phone, { route: 'Plant', params: { plantId }, session });

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  farm = await phone.write(buildPlantedTunnel, { bagsPerRow: 1 });
  [plantId] = farm.plantIds;
});

test('a plant shows its age and expected harvest', async () => {
  await openPlant();
  expect(await screen.findByText('Day 0 · First harvest about 25 Mar')).toBeOnTheScreen();
});

test('moving to the next stage adds to the timeline', async () => {
  await openPlant();
  await pressButton('Move to Vegetative');
  expect(await screen.findByText('Moved to Vegetative')).toBeOnTheScreen();
});

test('Undo takes back a change of stage', async () => {
  await openPlant();
  await pressButton('Move to Vegetative');
  await screen.findByText('Stage 3 of 8');
  await pressButton('Undo');
  expect(await screen.findByText('Stage 2 of 8')).toBeOnTheScreen();
});

test('a plant moves back a stage after a confirmation', async () => {
  await openPlant();
  await pressButton('Move back to Seed');
  await screen.findByText('Move 1 plant back a stage?');
  await pressButton('Move back');
  expect(await screen.findByText('Stage 1 of 8')).toBeOnTheScreen();
});

test('a plant marked Dead offers no next stage', async () => {
  await openPlant();
  await pressButton('Health');
  await pressButton('Dead');
  await screen.findByText('Marked Dead');
  expect(screen.queryByRole('button', { name: 'Move to Vegetative' })).toBeNull();
});

test('a skipped change gives its reason', async () => {
  await phone.write(changePlants, [plantId], { type: 'setHealth', health: 'dead' });
  await phone.write(buildActiveBatch, { bagIds: farm.bagIds });
  await openPlant();
  await pressButton('Health');
  await pressButton('Healthy');
  expect(
    await screen.findByText('Nothing changed · 1 skipped: the bag was replanted or deleted'),
  ).toBeOnTheScreen();
});

test('a plant in a sprayed tunnel shows No entry', async () => {
  await phone.write(buildSpray, { targetType: 'tunnel', targetId: farm.tunnelId, reiHours: 24 });
  await openPlant();
  await screen.findByText('Spray · Whole tunnel');
  expect(await screen.findByText(/^No entry/)).toBeOnTheScreen();
});

test('a plant of a completed batch offers no changes', async () => {
  await phone.write(endCrop, farm.batchId);
  await phone.write(completeBatch, farm.batchId);
  await openPlant();
  await screen.findByText('This batch is completed');
  expect(
    screen.queryAllByRole('button', { name: /^(Measure|Issue|Add photo|Move |Delete)/ }),
  ).toHaveLength(0);
});

test('a worker gets no delete and no link to the batch', async () => {
  await openPlant({ isWorkerMode: true });
  await screen.findByText('Log application');
  expect(screen.queryAllByRole('button', { name: /^(Delete plant|Red pepper)/ })).toHaveLength(0);
});

test('a plant opens before its batch has synced', async () => {
  await phone.write((transaction) =>
    transaction.update('plant', plantId, { batchId: transaction.createId() }),
  );
  await openPlant();
  expect(await screen.findByText('Day 0')).toBeOnTheScreen();
});

test('a plant is deleted after a confirmation', async () => {
  await openPlant();
  await pressButton('Delete plant');
  await screen.findByText('Delete T1-R1-B01-1?');
  await pressButton('Delete');
  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

test("the QR code leads to printing the bag's label", async () => {
  await openPlant();
  await pressButton('QR code');
  await pressButton("Print the bag's label");
  expect(await screen.findByLabelText('QR code of T1-R1-B01')).toBeOnTheScreen();
});

test('the quick log attaches a photo to the chosen plant', async () => {
  await renderApp(phone);
  await pressButton('Quick log');
  await pressButton('Photograph a plant');
  await pressButton('T1-R1-B01-1');
  await pressButton('Take photo');
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('a timeline filter without entries says so', async () => {
  await openPlant();
  await pressButton('See all');
  await pressButton('Issues', 'radio');
  expect(await screen.findByText('Nothing of this kind yet')).toBeOnTheScreen();
});

test('a corrected planting date changes the age', async () => {
  await openPlant();
  await pressButton('Correct planting date');
  await pickDate('Planted on', '2027-01-02T12:00');
  await pressButton('Save');
  expect(await screen.findByText('Day 7 · First harvest about 18 Mar')).toBeOnTheScreen();
});
