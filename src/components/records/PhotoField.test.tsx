import { screen } from '@testing-library/react-native';

import { listPlantIssues } from '@/db/queries/healthIssues';
import { listPhotos } from '@/db/queries/photos';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { FakeDevice } from '@dev/testing/fakeDevice';
import { buildSowing } from '@dev/testing/nurseryBuilders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let device;
let farm;
let plantIds;

const openGallery = () =>
  renderApp(phone, { route: 'Plant', params: { plantId: plantIds[0] }, device });
const openForm = () => renderApp(phone, { route: 'HealthIssueForm', params: { plantIds }, device });
const findThumbnail = () => screen.findByRole('button', { name: 'Photo 1 of 1' });

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await findThumbnail();
}

async function removePhoto() {
  await pressButton('Photo 1 of 1');
  await pressButton('Remove photo');
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
  const [issue] = await phone.read(listPlantIssues, plantIds[0]);
  return issue;
}

beforeEach(async () => {
  phone = await createTestPhone();
  device = new FakeDevice();
  farm = await phone.write(buildPlantedTunnel, { bagsPerRow: 1 });
  plantIds = farm.plantIds;
});

test('a photo from the camera is saved with its form', async () => {
  await openForm();
  await takePhoto();
  expect(await saveForm()).toMatchObject({ photoCount: 1 });
});

test('a photo removed from a form is not saved', async () => {
  await openForm();
  await takePhoto();
  await removePhoto();
  expect(await saveForm()).toMatchObject({ photoCount: 0 });
});

test('the camera starts after its permission is explained and allowed', async () => {
  device.permissions.camera = 'undetermined';
  await openForm();
  await pressButton('Add photo');
  await screen.findByText('Use your camera');
  await pressButton('Allow camera');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test("the phone's gallery supplies the photo when the camera is denied", async () => {
  device.permissions.camera = 'blocked';
  await openForm();
  await pressButton('Add photo');
  await screen.findByText('The camera is not allowed');
  await pressButton('Choose from gallery');
  expect(await findThumbnail()).toBeOnTheScreen();
});

test('a photo that cannot be stored gets a message', async () => {
  jest.spyOn(phone.services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  await openForm();
  await pressButton('Add photo');
  await pressButton('Take photo');
  expect(await screen.findByText('The photo could not be saved. Try again.')).toBeOnTheScreen();
});

test('a photo removed from a saved record is deleted at once', async () => {
  await openGallery();
  await takePhoto();
  await removePhoto();
  await screen.findByText('Photo removed');
  expect(await phone.read(listPhotos, plantIds)).toEqual([]);
});

test.each([
  { route: 'TunnelForm', ownerType: 'tunnel', idParam: 'tunnelId' },
  { route: 'BatchForm', ownerType: 'batch', idParam: 'batchId' },
  { route: 'SowingForm', ownerType: 'seedling', idParam: 'seedlingId' },
])('$route saves a photo with its $ownerType', async ({ route, ownerType, idParam }) => {
  const ownerId = { ...farm, ...(await phone.write(buildSowing)) }[idParam];
  await renderApp(phone, { route, params: { [idParam]: ownerId }, device });
  await takePhoto();
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(listPhotos, [ownerId])).toMatchObject([{ ownerType }]);
});
