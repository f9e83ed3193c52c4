import { screen, waitFor } from '@testing-library/react-native';

import { deleteApplications } from '@/db/commands/applications';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone, applicationId;

beforeEach(async () => {
  phone = await createTestPhone();
  const { tunnelId } = await phone.write(buildPlantedTunnel);
  ({ applicationId } = await phone.write(buildSpray, { targetType: 'tunnel', targetId: tunnelId }));
});

async function openPesticideRegister() {
  const device = await renderApp(phone, { route: 'Registers' });
  await pressButton(/Pesticide register/);
  return device;
}

test('a deleted application shows with its reason', async () => {
  await phone.write(deleteApplications, [applicationId], 'Logged twice');
  await openPesticideRegister();
  expect(await screen.findByText('Deleted: Logged twice')).toBeOnTheScreen();
});

test('a tunnel without lines says so', async () => {
  await phone.write(buildTunnel, { name: 'T2' });
  await openPesticideRegister();
  await pressButton('All tunnels');
  await pressButton('T2');
  expect(await screen.findByText('Nothing recorded in this period')).toBeOnTheScreen();
});

test('the PDF is in the language chosen at export', async () => {
  const device = await openPesticideRegister();
  await pressButton('Export PDF');
  await pressButton('தமிழ்');
  await waitFor(() => expect(device.documents[0]?.html).toMatch(/பீடைக்கொல்லிப் பதிவேடு.*ஜன/s));
});

test('the CSV is named after its register and period', async () => {
  const device = await openPesticideRegister();
  await pressButton('Export CSV');
  await pressButton('English');
  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      { fileName: 'pesticide-register-2026-11-01-to-2027-01-09.csv' },
    ]),
  );
});
