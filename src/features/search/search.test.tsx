import { screen } from '@testing-library/react-native';

import { buildPlantedTunnel } from '@dev/testing/builders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.write(buildPlantedTunnel);
});

test('a found bag opens selected in the grid', async () => {
  await renderApp(phone, { route: 'Search' });
  await fillField('Search', 't1 r1 b3');
  await pressButton('T1-R1-B03');
  expect(await screen.findByRole('checkbox', { name: /^T1-R1-B03/ })).toBeChecked();
});

test('a search without matches says so', async () => {
  await renderApp(phone, { route: 'Search' });
  await fillField('Search', 'okra');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('worker mode finds plants but not their tunnel', async () => {
  await renderApp(phone, { route: 'Search', session: { isWorkerMode: true } });
  await fillField('Search', 't1');
  await screen.findByText('T1-R1-B01-1');
  expect(screen.queryByText('Tunnel')).toBeNull();
});
