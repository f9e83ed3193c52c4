import { act, fireEvent, screen } from '@testing-library/react-native';

import { plantBags } from '@/db/commands/planting';
import { encodeLabel } from '@/domain/labels';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { FakeDevice } from '@dev/testing/fakeDevice';
import { buildSpray } from '@dev/testing/inputBuilders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let farm;

async function scanCode(payload) {
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'codeScanned', payload));
}

const scanLabel = (type, id) => scanCode(encodeLabel({ type, id }));
const findHeading = (name) => screen.findByRole('heading', { name });

async function openFirstPlant() {
  await renderApp(phone, { route: 'Scan' });
  await scanLabel('bag', farm.bagIds[0]);
  await findHeading('T1-R1-B01-1');
}

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  farm = await phone.write(buildPlantedTunnel);
});

test('the camera is off while the scanned plant is open', async () => {
  await openFirstPlant();
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('going back does not reopen the label that is still in view', async () => {
  await openFirstPlant();
  phone.clock.setTime('2027-01-09T07:21');
  await pressButton('Back');
  await scanLabel('bag', farm.bagIds[0]);
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a label opens again after it has been out of view', async () => {
  await openFirstPlant();
  await pressButton('Back');
  phone.clock.setTime('2027-01-09T07:20:03');
  await scanLabel('bag', farm.bagIds[0]);
  expect(await findHeading('T1-R1-B01-1')).toBeOnTheScreen();
});

test('a bag with two plants asks which to open', async () => {
  const { bagIds } = await phone.write(buildTunnel, { name: 'T2' });
  await phone.write(plantBags, {
    batchId: farm.batchId,
    bagIds,
    plantsPerBag: 2,
    method: 'transplant',
    plantedOn: '2027-01-09',
  });
  await renderApp(phone, { route: 'Scan' });
  await scanLabel('bag', bagIds[0]);
  await pressButton('T2-R1-B01-2');
  expect(await findHeading('T2-R1-B01-2')).toBeOnTheScreen();
});

test('a tunnel label opens the tunnel', async () => {
  await renderApp(phone, { route: 'Scan' });
  await scanLabel('tunnel', farm.tunnelId);
  expect(await screen.findByText('Row 1')).toBeOnTheScreen();
});

test('a row label opens the bag grid with the row selected', async () => {
  await renderApp(phone, { route: 'Scan' });
  await scanLabel('row', farm.rowIds[0]);
  expect(await screen.findByRole('button', { name: 'Next stage' })).toBeOnTheScreen();
});

test('an empty bag gets a plain message', async () => {
  const { bagIds } = await phone.write(buildTunnel, { name: 'T2' });
  await renderApp(phone, { route: 'Scan' });
  await scanLabel('bag', bagIds[0]);
  expect(await screen.findByText('T2-R1-B01 is empty')).toBeOnTheScreen();
});

test('a foreign code gets a plain message', async () => {
  await renderApp(phone, { route: 'Scan' });
  await scanCode('https://example.com');
  expect(await screen.findByText('This is not an Ankura label')).toBeOnTheScreen();
});

test('a worker who scans a sprayed tunnel sees No entry', async () => {
  await phone.write(buildSpray, { targetType: 'tunnel', targetId: farm.tunnelId, reiHours: 24 });
  await renderApp(phone, { route: 'Scan', session: { isWorkerMode: true } });
  await scanLabel('tunnel', farm.tunnelId);
  expect(await screen.findByText(/^No entry/)).toBeOnTheScreen();
});

test('a worker without the camera finds a plant by its code', async () => {
  const device = new FakeDevice();
  device.permissions.camera = 'blocked';
  await renderApp(phone, { route: 'Scan', device, session: { isWorkerMode: true } });
  await pressButton('Search by code');
  await fillField('Search', 't1 r1 b3');
  await pressButton('T1-R1-B03-1');
  expect(await findHeading('T1-R1-B03-1')).toBeOnTheScreen();
});
