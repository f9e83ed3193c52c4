import { screen } from '@testing-library/react-native';

import { createTunnel } from '@/db/commands/tunnels';
import { FakeDevice } from '@dev/testing/fakeDevice';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

test('a farm without bags is led to its first tunnel', async () => {
  const phone = await createTestPhone();
  await phone.write(createTunnel, { name: 'T1' });
  await renderApp(phone);
  await pressButton('Next: add rows and bags');
  expect(await screen.findByRole('button', { name: 'Add rows' })).toBeOnTheScreen();
});

test('the first download replaces the set-up card', async () => {
  const phone = await createTestPhone();
  const device = new FakeDevice();
  device.isOnline = true;
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  phone.interceptRequests((_request, forward) => release.then(forward));
  await renderApp(phone, { device });
  expect(await screen.findByText('Downloading your farm…')).toBeOnTheScreen();
  releaseRequests();
  expect(await screen.findByText('Set up your farm')).toBeOnTheScreen();
});
