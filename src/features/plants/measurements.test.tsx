import { screen } from '@testing-library/react-native';

import { saveMeasurement } from '@/db/commands/measurements';
import { listMeasurements } from '@/db/queries/plantDetail';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { fillField, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let plantIds;

const openScreen = (route) => renderApp(phone, { route, params: { plantId: plantIds[0] } });

beforeEach(async () => {
  phone = await createTestPhone('2027-01-02T07:20');
  ({ plantIds } = await phone.write(buildPlantedTunnel));
  await phone.write(saveMeasurement, {
    plantId: plantIds[0],
    date: '2027-01-02',
    heightMm: 730,
    leafCount: 30,
  });
  phone.clock.setTime('2027-01-09T07:20');
});

test('a new height shows with its change on the plant', async () => {
  await openScreen('Plant');
  await pressButton('Measure');
  await fillField('Height', '82');
  await pressButton('Save');
  expect(await screen.findByText('+9 cm in 7 days')).toBeOnTheScreen();
});

test('the form shows the latest value under its field', async () => {
  await openScreen('MeasurementForm');
  expect(await screen.findByText('2 Jan: 73 cm')).toBeOnTheScreen();
});

test('a form opened without a plant saves to the one that is picked', async () => {
  await renderApp(phone, { route: 'MeasurementForm' });
  await pickOption('Plant', 'T1-R1-B02-1');
  await fillField('Height', '12.5');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(listMeasurements, plantIds[1])).toMatchObject([{ heightMm: 125 }]);
});

test('a blank form asks for a value', async () => {
  await openScreen('MeasurementForm');
  await pressButton('Save');
  expect(
    await screen.findByText('Enter a height, a leaf count or a fruit count.'),
  ).toBeOnTheScreen();
});

test('the chart switches to the leaf count', async () => {
  await openScreen('PlantGrowth');
  await pressButton('Leaves', 'radio');
  expect(await screen.findByText('Leaves: 30')).toBeOnTheScreen();
});

test('a corrected measurement shows in the list', async () => {
  await openScreen('PlantGrowth');
  await pressButton('73 cm · 30 leaves');
  await fillField('Leaves', '32');
  await pressButton('Save');
  expect(await screen.findByText('73 cm · 32 leaves')).toBeOnTheScreen();
});

test('a deleted measurement leaves the list', async () => {
  await openScreen('PlantGrowth');
  await pressButton('73 cm · 30 leaves');
  await pressButton('Delete');
  await screen.findByText('Delete this measurement?');
  await pressButton('Delete');
  expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
});
