import { act, render, screen } from '@testing-library/react-native';

import { deleteAccount } from '@/api/account';
import { registerAccount } from '@/api/auth';
import { createHttpClient } from '@/api/http';
import { App } from '@/app/App';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone, TEST_CREDENTIALS } from '@dev/testing/testPhone';

let phone;
let device;

async function typePin(pin) {
  await screen.findByLabelText('0 of 4 digits typed');
  for (const digit of pin) await pressButton(digit);
}

async function restartApp() {
  screen.unmount();
  render(<App services={device.createServices(phone.services)} />);
  await screen.findAllByRole('tab');
}

async function submitPassword(password) {
  await act(async () => device.setOnline(true));
  await pressButton('Forgot the PIN?');
  await fillField('Password', password);
  await pressButton('Leave worker mode');
}

beforeEach(async () => {
  phone = await createTestPhone();
  device = await renderApp(phone, { route: 'WorkerMode' });
  await pressButton('Choose a PIN');
  await typePin('2580');
  await screen.findByText('Repeat the PIN');
});

test('two different PINs do not start worker mode', async () => {
  await typePin('2581');
  expect(await screen.findByText('The two PINs were different. Start again.')).toBeOnTheScreen();
});

describe('in worker mode', () => {
  beforeEach(async () => {
    await typePin('2580');
    await pressButton('Owner', 'tab');
  });

  test("a restart does not bring back the owner's tabs", async () => {
    await restartApp();
    expect(screen.queryByRole('tab', { name: /^(Farm|More)$/ })).toBeNull();
  });

  test('the PIN ends it', async () => {
    await typePin('2580');
    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  test('failed attempts survive a restart', async () => {
    await typePin('1111');
    await screen.findByText('Wrong PIN. 9 tries left.');
    await restartApp();
    await pressButton('Owner', 'tab');
    await typePin('1111');
    expect(await screen.findByText('Wrong PIN. 8 tries left.')).toBeOnTheScreen();
  });

  test('five wrong PINs replace the pad with the time of the next attempt', async () => {
    for (const digit of '12345') await typePin(digit.repeat(4));
    expect(await screen.findByText(/^Try again after 7:25 AM/)).toBeOnTheScreen();
  });

  test("the account's password ends it", async () => {
    await submitPassword(TEST_CREDENTIALS.password);
    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  test('a wrong password does not end it', async () => {
    await submitPassword('wrong-password');
    expect(await screen.findByText('The password is not right.')).toBeOnTheScreen();
  });

  test('the password of a new account with the same email does not end it', async () => {
    await deleteAccount(phone.client, TEST_CREDENTIALS);
    const credentials = { ...TEST_CREDENTIALS, password: 'other-password' };
    await registerAccount(createHttpClient(phone.services.server), credentials);
    await submitPassword(credentials.password);
    expect(await screen.findByText('The password is not right.')).toBeOnTheScreen();
  });
});
