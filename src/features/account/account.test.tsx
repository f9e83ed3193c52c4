import { act, screen } from '@testing-library/react-native';

import { saveCrop } from '@/db/commands/crops';
import { listCrops } from '@/db/queries/crops';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone, TEST_CREDENTIALS } from '@dev/testing/testPhone';

const { email, password } = TEST_CREDENTIALS;

let phone;

async function renderOnline(route) {
  const device = await renderApp(phone, { route });
  await act(async () => device.setOnline(true));
}

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
});

describe('after the session has expired', () => {
  beforeEach(async () => {
    phone.server.endSessions();
    await renderOnline();
    await pressButton('Sync has stopped');
  });

  test('signing in again syncs the local work', async () => {
    await fillField('Password', password);
    await pressButton('Sign in');
    await screen.findByText('Synced');
    expect(phone.server.getFarm(email).listRecords()).toMatchObject([{ data: { name: 'Okra' } }]);
  });

  test('a password reset resumes sync without signing out', async () => {
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await fillField('New password', 'new-password');
    await fillField('8-digit code', phone.server.findResetCode(email));
    await pressButton('Set new password');
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  async function submitChange(currentPassword) {
    await renderOnline('ChangePassword');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'new-password');
    await pressButton('Change password');
  }

  test('signs out only the other phones', async () => {
    const otherPhone = await phone.addPhone();
    await submitChange(password);
    await screen.findByText('Password changed');
    await expect(otherPhone.synchronize()).rejects.toMatchObject({ code: 'session_expired' });
    await expect(phone.client.request({ url: '/sync/pull' })).resolves.toBeDefined();
  });

  test('needs the current one', async () => {
    await submitChange('wrong-password');
    expect(await screen.findByText('The password is not right.')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function submitDeletion(typedPassword, answer) {
    await renderOnline('DeleteAccount');
    await fillField('Password', typedPassword);
    await pressButton('Delete account');
    await pressButton(answer);
  }

  test('removes it from the server and the phone', async () => {
    const deleteDatabase = jest.spyOn(phone.services.sqlite, 'deleteDatabase');
    await submitDeletion(password, 'Delete everything');
    await screen.findByText('Account deleted');
    expect(() => phone.server.getFarm(email)).toThrow('No account');
    expect(deleteDatabase).toHaveBeenCalled();
  });

  test('a wrong password removes nothing', async () => {
    await submitDeletion('wrong-password', 'Delete everything');
    await screen.findByText('The password is not right.');
    expect(await phone.read(listCrops)).toHaveLength(1);
  });

  test('cancelling the confirmation removes nothing', async () => {
    await submitDeletion(password, 'Cancel');
    await screen.findByRole('button', { name: 'Delete account', disabled: false });
    expect(phone.server.getFarm(email).listRecords()).toHaveLength(1);
  });
});
