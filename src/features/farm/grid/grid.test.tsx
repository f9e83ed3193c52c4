import { fireEvent, screen } from '@testing-library/react-native';

import { plantBags } from '@/db/commands/planting';
import { changePlants } from '@/db/commands/plants';
import { listRecordsByIds } from '@/db/queries/records';
import { buildActiveBatch, buildTunnel } from '@dev/testing/builders';
import { pickDate, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let tunnel;
let batch;

const openGrid = (params = {}) =>
  renderApp(phone, { route: 'BagGrid', params: { tunnelId: tunnel.tunnelId, ...params } });
const pressBag = (code) => pressButton(new RegExp(`^${code}`), 'checkbox');

// Rows 1 and 2 are planted, and row 3 is empty.
beforeEach(async () => {
  phone = await createTestPhone();
  tunnel = await phone.write(buildTunnel, { rowCount: 3 });
  batch = await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds.slice(0, 8) });
});

test('Next stage advances the selected row', async () => {
  await openGrid();
  await pressButton('Row 2', 'checkbox');
  await pressButton('Next stage');
  expect(await screen.findAllByLabelText(/^T1-R2-.* Vegetative$/)).toHaveLength(4);
});

test('a bulk action can be undone', async () => {
  await openGrid({ rowId: tunnel.rowIds[0] });
  await pressButton('Next stage');
  await screen.findByText('Vegetative 4');
  await pressButton('Undo');
  expect(await screen.findByText('Seedling 8')).toBeOnTheScreen();
});

test('going back a stage takes effect after a confirmation', async () => {
  await openGrid({ rowId: tunnel.rowIds[0] });
  await pressButton('More actions');
  await pressButton('Go back a stage');
  await screen.findByText(/4 plants.*\?$/);
  await pressButton('Move back');
  expect(await screen.findByText('Seed 4')).toBeOnTheScreen();
});

test('a diseased bag is marked in the stage colouring', async () => {
  await openGrid({ bagId: tunnel.bagIds[0] });
  await pressButton('Set health');
  await pressButton('Diseased');
  expect(await screen.findByLabelText('T1-R1-B01 · Seedling · Need care')).toBeOnTheScreen();
});

test('the health colouring shows where a plant died', async () => {
  await phone.write(changePlants, [batch.plantIds[0]], { type: 'setHealth', health: 'dead' });
  await openGrid();
  await pressButton('Health', 'radio');
  expect(await screen.findByLabelText('T1-R1-B01 · Dead')).toBeOnTheScreen();
});

test('the batch colouring counts each batch in the legend', async () => {
  await openGrid();
  await pressButton('Batch', 'radio');
  expect(await screen.findByText('Red pepper 8')).toBeOnTheScreen();
});

test('two selected bags offer the range between them', async () => {
  await openGrid();
  await pressBag('T1-R1-B01');
  await pressBag('T1-R2-B03');
  await pressButton('Select the range of 6 bags');
  expect(await screen.findByText('6 plants')).toBeOnTheScreen();
});

test('a long press extends the selection from the last selected bag', async () => {
  await openGrid();
  await pressBag('T1-R1-B02');
  fireEvent(screen.getByLabelText(/^T1-R1-B04/), 'longPress');
  expect(await screen.findByText('3 plants in row 1')).toBeOnTheScreen();
});

test('a second tap deselects a bag', async () => {
  await openGrid({ rowId: tunnel.rowIds[0] });
  await pressBag('T1-R1-B02');
  expect(await screen.findByText('3 plants in row 1')).toBeOnTheScreen();
});

test('selecting a batch leaves the other batches out', async () => {
  await phone.write(buildActiveBatch, { name: 'Late pepper', bagIds: tunnel.bagIds.slice(10) });
  await openGrid();
  await pressButton('Select bags');
  await pressButton('Late pepper');
  expect(await screen.findByText('2 plants in row 3')).toBeOnTheScreen();
});

test('a selection of empty bags offers to plant them', async () => {
  await openGrid({ rowId: tunnel.rowIds[2] });
  expect(await screen.findByRole('button', { name: 'Plant 4 empty bags' })).toBeOnTheScreen();
});

test('Replant fills the gaps of a row with the same batch', async () => {
  await phone.write(changePlants, [batch.plantIds[0]], { type: 'setHealth', health: 'dead' });
  await openGrid({ rowId: tunnel.rowIds[0] });
  await pressButton('More actions');
  await pressButton('Replant 1 gap');
  await pressButton('Plant bags');
  await pressButton('Batch', 'radio');
  expect(await screen.findByLabelText('T1-R1-B01 · Red pepper')).toBeOnTheScreen();
});

test('a selected bag opens its plant', async () => {
  await openGrid();
  await pressBag('T1-R2-B03');
  await pressButton('Open T1-R2-B03-1');
  expect(await screen.findByRole('heading', { name: 'T1-R2-B03-1' })).toBeOnTheScreen();
});

test('a bag with two plants links to both', async () => {
  const bagId = tunnel.bagIds[8];
  await phone.write(plantBags, {
    batchId: batch.batchId,
    bagIds: [bagId],
    plantsPerBag: 2,
    method: 'transplant',
    plantedOn: '2027-01-09',
  });
  await openGrid({ bagId });
  expect(await screen.findAllByText(/^Open T1-R3-B01-[12]$/)).toHaveLength(2);
});

test('a tunnel of 5,100 bags mounts only the cells near the screen', async () => {
  const { tunnelId } = await phone.write(buildTunnel, {
    name: 'T2',
    rowCount: 30,
    bagsPerRow: 170,
  });
  await openGrid({ tunnelId });
  expect((await screen.findAllByLabelText(/^T2-R/)).length).toBeLessThan(1000);
});

test('the plants of a row are deleted after a confirmation', async () => {
  await openGrid({ rowId: tunnel.rowIds[0] });
  await pressButton('More actions');
  await pressButton('Delete 4 plants');
  await screen.findByText('Delete 4 plants?');
  await pressButton('Delete');
  expect(await screen.findByText('Seedling 4')).toBeOnTheScreen();
});

test('the planting date is corrected for the selected row only', async () => {
  await openGrid({ rowId: tunnel.rowIds[0] });
  await pressButton('More actions');
  await pressButton('Correct planting date');
  await pickDate('Planted on', '2027-01-02T12:00');
  await pressButton('Save');
  await screen.findByText('Saved');
  const plants = await phone.read(listRecordsByIds, 'plant', batch.plantIds);
  expect(plants.filter((plant) => plant.plantedOn === '2027-01-02')).toHaveLength(4);
});
