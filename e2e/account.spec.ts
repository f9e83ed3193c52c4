import { startSession } from '@/api/auth';
import { createHttpClient } from '@/api/http';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { typePin } from './support/workerPin';

async function openSettingsRow(phone: Phone, name: string) {
  await phone.tapButton('More', 'tab');
  await phone.tapButton('Settings');
  await phone.tapButton(name);
}

async function renameFarm(phone: Phone, name: string) {
  await phone.openScreen('FarmForm');
  await phone.fillField('Farm name', name);
  await phone.tapButton('Save');
}

test('a change shows on a second online phone without any action', async ({ signInPhone }) => {
  const secondPhone = await signInPhone();
  await renameFarm(await signInPhone(), 'Hill View');

  await expect(secondPhone.getText('Hill View')).toBeVisible();
});

test('worker mode survives a restart, until the PIN ends it', async ({ signInPhone }) => {
  const phone = await signInPhone();
  await openSettingsRow(phone, 'Worker mode');
  await phone.tapButton('Choose a PIN');
  await typePin(phone, 'Choose a PIN');
  await typePin(phone, 'Repeat the PIN');
  await expect(phone.getText('Worker mode is on')).toBeVisible();

  await phone.launchApp();
  await phone.tapButton('Owner', 'tab');
  await expect(phone.getButton('More', 'tab')).toBeHidden();
  await typePin(phone, "Owner's PIN");
  await expect(phone.getButton('More', 'tab')).toBeVisible();
});

test('a phone signed out by a password change keeps its offline work', async ({
  signInPhone,
  credentials,
}) => {
  const offlinePhone = await signInPhone();
  await offlinePhone.setOffline(true);
  await renameFarm(offlinePhone, 'Hill View');
  const phone = await signInPhone();
  await phone.openScreen('ChangePassword');
  await phone.fillField('Current password', credentials.password);
  await phone.fillField('New password', 'new-password');
  await phone.tapButton('Change password');
  await expect(phone.getText('Password changed')).toBeVisible();

  await offlinePhone.setOffline(false);
  await offlinePhone.tapButton('Sync has stopped');
  await offlinePhone.fillField('Password', 'new-password');
  await offlinePhone.tapButton('Sign in');

  await expect(phone.getText('Hill View')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ signInPhone, credentials }) => {
  const phone = await signInPhone();
  await openSettingsRow(phone, 'Delete account');
  await phone.fillField('Password', credentials.password);
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete everything');

  await expect(phone.getText('Account deleted')).toBeVisible();
  const http = createHttpClient({ baseUrl: process.env.E2E_SERVER_URL! });
  await expect(startSession(http, credentials)).rejects.toMatchObject({ status: 401 });
});
