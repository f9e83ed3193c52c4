import { expect, test } from './support/fixtures';

test('acceptance 1: registering and onboarding with T1 shows the empty task card and T1', async ({
  launchPhone,
  credentials,
}) => {
  const phone = await launchPhone();
  await phone.register(credentials, 'T1');

  await expect(phone.getText('No tasks for today')).toBeVisible();
  await phone.tapButton('Farm', 'tab');
  await expect(phone.getText('T1')).toBeVisible();
});

test('acceptance 11: switching to Tamil changes the labels without a restart', async ({
  signInPhone,
}) => {
  const phone = await signInPhone();
  await phone.tapButton('More', 'tab');
  await phone.tapButton('Settings');
  await phone.tapButton('தமிழ்', 'radio');

  await expect(phone.getText('அமைப்புகள்')).toBeVisible();
  await phone.tapButton('பின்செல்');
  await phone.tapButton('இன்று', 'tab');
  await expect(phone.getText('உங்கள் பண்ணையை அமையுங்கள்')).toBeVisible();
  expect(await phone.page.locator('body').innerText()).not.toMatch(/[A-Z][a-z]{3}/);
});

test('a first launch without a connection makes no request', async ({
  launchPhone,
  credentials,
}) => {
  const phone = await launchPhone();
  await phone.setOffline(true);
  const requestedUrls: string[] = [];
  phone.page.on('request', (request) => requestedUrls.push(request.url()));

  await expect(phone.getText('Connect once to create your account')).toBeVisible();
  await phone.fillField('Email', credentials.email);
  await phone.fillField('Password', credentials.password);
  await phone.tapButton('Sign in');

  await expect(phone.getText('This needs an internet connection.')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});
