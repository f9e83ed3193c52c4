import { act, screen, waitFor } from '@testing-library/react-native';

import { listPhiViolations } from '@/db/queries/safetyViolations';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { fillField, pickDate, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone, farm;

beforeEach(async () => {
  phone = await createTestPhone();
  farm = await phone.write(buildPlantedTunnel);
  await phone.write(buildSpray, {
    targetType: 'tunnel',
    targetId: farm.tunnelId,
    reiHours: 4,
    phiDays: 7,
  });
});

test('Today shows No entry before Do not harvest', async () => {
  await renderApp(phone);
  await screen.findByText('Do not harvest: Red pepper');
  const titles = screen
    .getAllByText(/^(No entry|Do not harvest):/)
    .map((title) => title.props.children);
  expect(titles).toEqual(['No entry: T1', 'Do not harvest: Red pepper']);
});

test('four closed tunnels share one banner that names each', async () => {
  for (const name of ['T2', 'T3', 'T4']) {
    const { tunnelId } = await phone.write(buildPlantedTunnel, { name });
    await phone.write(buildSpray, {
      targetType: 'tunnel',
      targetId: tunnelId,
      reiHours: 4,
      phiDays: 0,
    });
  }
  await renderApp(phone);
  expect(await screen.findByText(/^No entry: (T\d, ){3}T\d$/)).toBeOnTheScreen();
});

test('No entry clears by itself', async () => {
  const device = await renderApp(phone);
  await screen.findByText('Until today, 11:20 AM');
  phone.clock.setTime('2027-01-09T11:20');
  await act(async () => device.emitEvent('foreground'));
  await waitFor(() => expect(screen.queryByText('No entry: T1')).toBeNull());
});

test('a worker can print the door sign', async () => {
  const device = await renderApp(phone, { session: { isWorkerMode: true } });
  await pressButton('No entry: T1');
  await pressButton('Print door sign');
  await waitFor(() =>
    expect(device.documents[0]?.html).toContain('Until 9 Jan 2027, 11:20\u00A0AM'),
  );
});

test('a failed print says so', async () => {
  const device = await renderApp(phone);
  device.documentError = new Error('No print service');
  await pressButton('No entry: T1');
  await pressButton('Print door sign');
  expect(await screen.findByText('The sign was not printed. Try again.')).toBeOnTheScreen();
});

describe('a harvest that turns out to be inside a PHI', () => {
  beforeEach(async () => {
    await phone.write(async (transaction) =>
      transaction.create('harvest', {
        pickingId: transaction.createId(),
        traceCode: 'K7M2',
        batchId: farm.batchId,
        buyerId: await transaction.create('buyer', { name: 'Green Basket' }),
        date: transaction.today,
        grade: 'gradeA',
        marketableGrams: 80_000,
        wasteGrams: 0,
      }),
    );
    await renderApp(phone);
  });

  test('shows on Today with its buyer', async () => {
    expect(
      await screen.findByText('Red pepper · 80 kg · 9 Jan · Sold to Green Basket'),
    ).toBeOnTheScreen();
  });

  test('leaves Today once its picking time is before the spray', async () => {
    await pressButton('Harvested inside a waiting period');
    await pressButton('Edit harvest');
    await pickDate('Picking time', '2027-01-09T06:00');
    await pressButton('Save harvest');
    await screen.findByText('No entry: T1');
    await waitFor(() => expect(screen.queryByText('Harvested inside a waiting period')).toBeNull());
    expect(await phone.read(listPhiViolations)).toEqual([]);
  });

  test('leaves Today once it has a reason', async () => {
    await pressButton('Harvested inside a waiting period');
    await fillField('Reason to harvest anyway', 'Buyer told, crates recalled');
    await pressButton('Save with this reason');
    await waitFor(() => expect(screen.queryByText('Harvested inside a waiting period')).toBeNull());
  });
});

test('an override reason can be corrected', async () => {
  const pickingId = await phone.write(buildPicking, {
    batchId: farm.batchId,
    overrideReason: 'For sed',
  });
  await renderApp(phone, { route: 'Harvest', params: { pickingId } });
  await pressButton('Reason: For sed');
  await fillField('Reason to harvest anyway', 'For seed');
  await pressButton('Save');
  expect(await screen.findByText('Reason: For seed')).toBeOnTheScreen();
});
