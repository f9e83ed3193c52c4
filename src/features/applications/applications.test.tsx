import { screen } from '@testing-library/react-native';

import { saveTank } from '@/db/commands/applications';
import { listRecentApplications } from '@/db/queries/applications';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildSpray, buildStock } from '@dev/testing/inputBuilders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

let phone;

async function applyFertilizers(...names) {
  const { tunnelId } = await phone.write(buildPlantedTunnel);
  const lines = [];
  for (const name of names) {
    const stock = await phone.write(buildStock, {
      name,
      type: 'fertilizer',
      unit: 'kg',
      receivedBaseUnits: 125_000,
    });
    lines.push({ ...stock, actualDoseBaseUnits: 125_000 });
  }
  const [applicationId] = await phone.write(saveTank, {
    targetType: 'tunnel',
    targetId: tunnelId,
    method: 'drench',
    tempC: 24.5,
    lines,
  });
  return { applicationId };
}

beforeEach(async () => {
  phone = await createTestPhone();
});

test('an application that is reopened and saved keeps its values', async () => {
  const params = await applyFertilizers('Calcium nitrate');
  const [{ updatedAt, ...expected }] = await phone.read(listRecentApplications, 10);
  await renderApp(phone, { route: 'ApplicationForm', params });
  await screen.findByDisplayValue('0.125');
  await pressButton('Save application');
  await screen.findByText('Saved');
  expect(await phone.read(listRecentApplications, 10)).toMatchObject([expected]);
});

test('blank conditions show as not recorded', async () => {
  await renderApp(phone, {
    route: 'Application',
    params: await applyFertilizers('Calcium nitrate'),
  });
  expect(await screen.findAllByText('Not recorded')).toHaveLength(2);
});

test('a product without an interval shows that of its tank', async () => {
  const params = await applyFertilizers('Calcium nitrate', 'Iron chelate');
  const [, second] = await phone.read(listRecentApplications, 10);
  await phone.write((transaction) =>
    transaction.update('application', second.id, { reiHours: 24 }),
  );
  await renderApp(phone, { route: 'Application', params });
  expect(await screen.findByText('No entry for 24 hours')).toBeOnTheScreen();
});

test('an application in conflict shows the longer interval', async () => {
  const { applicationId } = await applyFertilizers('Calcium nitrate');
  const otherPhone = await phone.addPhone();
  const setPhi = (transaction, phiDays) =>
    transaction.update('application', applicationId, { phiDays });
  await otherPhone.write(setPhi, 14);
  phone.clock.setTime('2027-01-09T08:00');
  await phone.write(setPhi, 7);
  await synchronizeAll(otherPhone, phone);
  await renderApp(phone, { route: 'Application', params: { applicationId } });
  expect(await screen.findByText('No harvest for 14 days')).toBeOnTheScreen();
});

test('a batch shows its older applications on request', async () => {
  const { batchId } = await phone.write(buildPlantedTunnel);
  for (const day of [1, 2, 3, 4]) {
    const appliedAt = `2027-01-0${day}T03:00:00.000Z`;
    await phone.write(buildSpray, { targetType: 'batch', targetId: batchId, appliedAt });
  }
  await renderApp(phone, { route: 'Batch', params: { batchId } });
  await pressButton('Show older');
  expect(await screen.findByText('Spray · Red pepper · 1 Jan')).toBeOnTheScreen();
});

test('a filter that matches nothing says so', async () => {
  await applyFertilizers('Calcium nitrate');
  await renderApp(phone, { route: 'Applications' });
  await pressButton('Pesticide', 'radio');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('deleting without a reason is refused', async () => {
  await renderApp(phone, {
    route: 'Application',
    params: await applyFertilizers('Calcium nitrate'),
  });
  await pressButton('Delete');
  await screen.findByText('Delete this application?');
  await pressButton('Delete');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a whole tank is deleted with one reason', async () => {
  await renderApp(phone, {
    route: 'Application',
    params: await applyFertilizers('Calcium nitrate', 'Iron chelate'),
  });
  await pressButton('Delete');
  await fillField('Reason for deleting', 'Entered twice');
  await pressButton('Also delete the other products in this tank', 'checkbox');
  await pressButton('Delete');
  await screen.findAllByText('Deleted');
  expect(await phone.read(listRecentApplications, 10)).toEqual([]);
});
