import { screen } from '@testing-library/react-native';

import { saveCrop } from '@/db/commands/crops';
import { listCrops } from '@/db/queries/crops';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

test('a crop from the catalog appears in the list', async () => {
  await renderApp(phone, { route: 'Crops' });
  await pressButton('Add crop');
  await pressButton('Tomato', 'radio');
  expect(await screen.findByText('70 days to harvest')).toBeOnTheScreen();
});

test('the form saves a typed crop', async () => {
  await renderApp(phone, { route: 'CropForm' });
  await fillField('Name', ' Okra ');
  await fillField('Days to harvest', '50');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(listCrops)).toMatchObject([
    { name: 'Okra', daysToHarvest: 50, nurseryDays: null },
  ]);
});

test('an unreadable number gets a message under its field', async () => {
  await renderApp(phone, { route: 'CropForm' });
  await fillField('Days to harvest', '5o');
  await pressButton('Save');
  expect(await screen.findByText('Type only a number, such as 12 or 2.5.')).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await renderApp(phone, { route: 'CropForm' });
  await fillField('Name', 'Okra');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a deleted crop leaves the list', async () => {
  await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
  await renderApp(phone, { route: 'Crops' });
  await pressButton('Okra');
  await pressButton('Edit');
  await pressButton('Delete');
  await screen.findByText('Delete Okra?');
  await pressButton('Delete');
  expect(await screen.findByText('No crops yet')).toBeOnTheScreen();
});
