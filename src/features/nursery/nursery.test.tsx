import { screen } from '@testing-library/react-native';

import { listBeds } from '@/db/queries/nursery';
import { buildBatch, buildTunnel } from '@dev/testing/builders';
import { buildSowing } from '@dev/testing/nurseryBuilders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let seedlingId;
let bedId;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.write(buildTunnel);
  const sowing = await phone.write(buildSowing);
  seedlingId = sowing.seedlingId;
  bedId = sowing.input.bedId;
});

test('the bed form saves a bed', async () => {
  await renderApp(phone, { route: 'NurseryBedForm' });
  await fillField('Name', 'Bed B');
  await fillField('Capacity', '1,500');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect((await phone.read(listBeds))[1]).toMatchObject({ name: 'Bed B', capacity: 1500 });
});

test('sowing past the capacity of a bed warns', async () => {
  await renderApp(phone, { route: 'SowingForm', params: { bedId } });
  await fillField('Seeds sown', '95');
  expect(await screen.findByText('5 over capacity')).toBeOnTheScreen();
});

test('a sowing is prefilled from its batch', async () => {
  const { batchId } = await phone.write(buildBatch, { plannedBags: 120 });
  await renderApp(phone, { route: 'Batch', params: { batchId } });
  await pressButton('Add sowing');
  await pressButton('Save');
  expect(await screen.findByText('120 seedlings · 9 Jan')).toBeOnTheScreen();
});

test('a recorded loss lowers the germination rate', async () => {
  await renderApp(phone, { route: 'Sowing', params: { seedlingId } });
  await pressButton('Record loss');
  await fillField('Seedlings lost', '2');
  await pressButton('Save');
  expect(await screen.findByText('80%')).toBeOnTheScreen();
});

test('transplanting more than remain gets a message', async () => {
  await renderApp(phone, { route: 'Transplant', params: { seedlingId } });
  await fillField('Seedlings to transplant', '11');
  await pressButton('Plant bags');
  expect(await screen.findByText('Only 10 seedlings are left.')).toBeOnTheScreen();
});

test('a sowing without a batch gets a new one on transplant', async () => {
  await renderApp(phone, { route: 'Sowing', params: { seedlingId } });
  await pressButton('Transplant');
  await pressButton('Plant bags');
  expect(await screen.findByText('Bell pepper, January 2027')).toBeOnTheScreen();
});

test('a deleted sowing leaves its bed', async () => {
  await renderApp(phone, { route: 'NurseryBed', params: { bedId } });
  await pressButton(/Bell pepper/);
  await screen.findByText('Germination rate');
  await pressButton('Edit');
  await pressButton('Delete');
  await screen.findByText('Delete this sowing?');
  await pressButton('Delete');
  expect(await screen.findByText('This bed is empty')).toBeOnTheScreen();
});

test('a bed that another phone deleted does not open', async () => {
  await phone.write((transaction) => transaction.delete('nurseryBed', [bedId]));
  await renderApp(phone);
  await pressButton('Farm', 'tab');
  await pressButton('Nursery', 'radio');
  await screen.findByText('Deleted');
  expect(screen.queryByRole('button', { name: /Bed A/ })).toBeNull();
});
