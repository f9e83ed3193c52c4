import { act, screen } from '@testing-library/react-native';

import { saveCrop } from '@/db/commands/crops';
import { updateFarm } from '@/db/commands/farm';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone, synchronizeAll, TEST_CREDENTIALS } from '@dev/testing/testPhone';

let phone;

async function confirmSignOut(expectedMessage) {
  await pressButton('Sign out');
  await screen.findByText(expectedMessage);
  await pressButton('Sign out');
  await screen.findByText('Create an account');
}

beforeEach(async () => {
  phone = await createTestPhone();
});

test('one phone switches to Tamil and the other stays in Sinhala', async () => {
  await phone.write(updateFarm, { language: 'si' });
  const otherPhone = await phone.addPhone();
  await renderApp(phone, { route: 'Settings' });
  await screen.findByText('සැකසුම්');
  await pressButton('தமிழ்', 'radio');
  await screen.findByText('அமைப்புகள்');
  screen.unmount();

  await synchronizeAll(phone, otherPhone);
  await renderApp(otherPhone, { route: 'Settings' });
  expect(await screen.findByText('සැකසුම්')).toBeOnTheScreen();
});

test.each(['Dark', 'Feet, inches', 'தமிழ்'])('the choice %s survives a restart', async (name) => {
  const device = await renderApp(phone, { route: 'Settings' });
  await pressButton(name, 'radio');
  screen.unmount();
  await renderApp(phone, { route: 'Settings', device });
  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test('the farm can be renamed', async () => {
  await renderApp(phone, { route: 'Settings' });
  await pressButton('My farm');
  await fillField('Farm name', 'Hill View');
  await pressButton('Save');
  expect(await screen.findByText('Hill View')).toBeOnTheScreen();
});

test('signing out removes a farm that is fully synced', async () => {
  const deleteDatabase = jest.spyOn(phone.services.sqlite, 'deleteDatabase');
  await renderApp(phone, { route: 'Settings' });
  await confirmSignOut(/^Everything is synced/);
  expect(deleteDatabase).toHaveBeenCalled();
});

test('signing out of an expired session keeps the farm on the phone', async () => {
  const deleteDatabase = jest.spyOn(phone.services.sqlite, 'deleteDatabase');
  await renderApp(phone, { route: 'Settings', session: { isExpired: true } });
  await confirmSignOut(/^Sync has stopped, so/);
  expect(deleteDatabase).not.toHaveBeenCalled();
});

test('signing out keeps unsynced changes for the next sign-in', async () => {
  await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
  const device = await renderApp(phone, { route: 'Settings' });
  await confirmSignOut(/^1 change has not synced/);

  await act(async () => device.setOnline(true));
  await fillField('Email', TEST_CREDENTIALS.email);
  await fillField('Password', TEST_CREDENTIALS.password);
  await pressButton('Sign in');
  await screen.findByText('Synced');
  expect(phone.server.getFarm(TEST_CREDENTIALS.email).listRecords()).toHaveLength(1);
});
