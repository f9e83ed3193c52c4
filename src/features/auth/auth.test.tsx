import { act, screen } from '@testing-library/react-native';

import { createProblem } from '@dev/memoryServer';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone, TEST_CREDENTIALS } from '@dev/testing/testPhone';

const { email, password } = TEST_CREDENTIALS;

let phone;
let device;

async function submitCredentials(buttonName, credentials) {
  await fillField('Email', credentials.email);
  await fillField('Password', credentials.password);
  await pressButton(buttonName);
}

beforeEach(async () => {
  phone = await createTestPhone();
  device = await renderApp(phone, { session: { account: null } });
  await act(async () => device.setOnline(true));
});

describe('signing in', () => {
  test('leads to Today, whatever the case of the email', async () => {
    await submitCredentials('Sign in', { email: ` ${email.toUpperCase()} `, password });
    expect(await screen.findByText('Set up your farm')).toBeOnTheScreen();
  });

  test('a wrong password gets a message', async () => {
    await submitCredentials('Sign in', { email, password: 'wrong-password' });
    expect(await screen.findByText('The email or password is not right.')).toBeOnTheScreen();
  });

  test('a rate limit asks to wait', async () => {
    phone.interceptRequests(async () => createProblem(429, 'rate_limited'));
    await submitCredentials('Sign in', TEST_CREDENTIALS);
    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  test('offline it makes no request', async () => {
    const interceptor = jest.fn();
    phone.interceptRequests(interceptor);
    await act(async () => device.setOnline(false));
    await submitCredentials('Sign in', TEST_CREDENTIALS);
    await screen.findByText('This needs an internet connection.');
    expect(interceptor).not.toHaveBeenCalled();
  });
});

describe('registering', () => {
  beforeEach(() => pressButton('Create an account'));

  test('leads to onboarding', async () => {
    await submitCredentials('Create account', { email: 'new@example.com', password });
    expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
  });

  test.each([
    ['Email already used. Sign in instead.', TEST_CREDENTIALS],
    ['Type an email address, such as name@example.com.', { email: 'grower', password }],
    ['Use at least 8 characters.', { email, password: '1234567' }],
    [
      'Use at most 72 English, or 24 Sinhala or Tamil characters.',
      { email, password: 'අ'.repeat(25) },
    ],
  ])('shows "%s" inline', async (expected, credentials) => {
    await submitCredentials('Create account', credentials);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('a forgotten password', () => {
  async function submitCode(code) {
    await fillField('8-digit code', code);
    await fillField('New password', 'new-password');
    await pressButton('Set new password');
  }

  beforeEach(async () => {
    await fillField('Email', email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await screen.findByText('Check your email');
  });

  test('the mailed code sets a new one and signs in', async () => {
    await submitCode(phone.server.findResetCode(email));
    expect(await screen.findByText('Set up your farm')).toBeOnTheScreen();
  });

  test('an expired code gets a message', async () => {
    phone.clock.setTime('2027-01-09T07:36');
    await submitCode(phone.server.findResetCode(email));
    expect(await screen.findByText(/^This code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('a new code can be sent', async () => {
    phone.clock.setTime('2027-01-09T07:36');
    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way');
    await submitCode(phone.server.findResetCode(email));
    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});
