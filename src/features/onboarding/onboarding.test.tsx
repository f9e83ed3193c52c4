import { screen } from '@testing-library/react-native';

import { listTunnelOptions } from '@/db/queries/pickerOptions';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

async function skipSteps(...stepNumbers) {
  for (const stepNumber of stepNumbers) {
    await screen.findByText(`Step ${stepNumber} of 4`);
    await pressButton('Skip');
  }
}

beforeEach(async () => {
  phone = await createTestPhone();
  await renderApp(phone, { session: { needsOnboarding: true } });
});

test('skipping every step leads to the set-up card', async () => {
  await skipSteps(1, 2, 3, 4);
  expect(await screen.findByText('Set up your farm')).toBeOnTheScreen();
});

test('the tunnel step needs only a name', async () => {
  await skipSteps(1, 2);
  await fillField('Tunnel name', 'T1');
  await pressButton('Continue');
  await screen.findByText('Step 4 of 4');
  expect(await phone.read(listTunnelOptions)).toMatchObject([{ code: 'T1', lengthMm: null }]);
});

test('returning to the tunnel step corrects the name and the code', async () => {
  await skipSteps(1, 2);
  await fillField('Tunnel name', 'T11');
  await pressButton('Continue');
  await screen.findByText('Step 4 of 4');
  await pressButton('Back');
  await fillField('Tunnel name', 'T1');
  await pressButton('Continue');
  await screen.findByText('Step 4 of 4');
  expect(await phone.read(listTunnelOptions)).toMatchObject([{ name: 'T1', code: 'T1' }]);
});

test('choosing a language translates the step at once', async () => {
  await pressButton('தமிழ்', 'radio');
  expect(await screen.findByText('உங்கள் மொழி எது?')).toBeOnTheScreen();
});
