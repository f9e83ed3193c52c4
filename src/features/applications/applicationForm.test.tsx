import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveCrop } from '@/db/commands/crops';
import { saveLot } from '@/db/commands/stock';
import { listRecentApplications } from '@/db/queries/applications';
import { combineDateAndTime } from '@/domain/dates';
import { buildBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { buildSpray, buildStock } from '@dev/testing/inputBuilders';
import { fillField, pickDate, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone, farm, target;

async function openForm(session) {
  const device = await renderApp(phone, { route: 'ApplicationForm', params: { target }, session });
  await pickOption('Product', 'Copper fungicide');
  return device;
}

async function fillSpray(dose) {
  await fillField('Actual dose', dose);
  await fillField('No entry for', '24');
  await fillField('No harvest for', '7');
}

async function saveForm() {
  await pressButton('Save application');
  await waitFor(() => expect(screen.queryByText('Save application')).toBeNull());
  return phone.read(listRecentApplications, 10);
}

beforeEach(async () => {
  phone = await createTestPhone();
  farm = await phone.write(buildPlantedTunnel);
  target = { targetType: 'tunnel', targetId: farm.tunnelId };
});

describe('the first use of a pesticide', () => {
  let stock;

  beforeEach(async () => {
    stock = await phone.write(buildStock);
  });

  test('shows the stock left and the reopening times before saving', async () => {
    await openForm();
    await fillSpray('0.24');
    expect(
      screen.getByText(
        'Leaves 1.76 L No entry until tomorrow, 7:20 AM No harvest until 16 Jan, 7:20 AM',
      ),
    ).toBeOnTheScreen();
  });

  test('saves a dose in the other unit', async () => {
    await openForm();
    await pressButton('L. Change to mL');
    await fillSpray('250');
    expect(await saveForm()).toMatchObject([
      { actualDoseBaseUnits: 250_000, unit: 'mL', reiHours: 24, phiDays: 7 },
    ]);
  });

  test('asks for both intervals', async () => {
    await openForm();
    await pressButton('Save application');
    expect(await screen.findAllByText(/Copy this from the product label/)).toHaveLength(2);
  });

  test('flags a dose that is far from the plan', async () => {
    await openForm();
    await fillField('Planned dose', '0.2');
    await fillField('Actual dose', '0.24');
    expect(screen.getByText('20% more than planned')).toBeOnTheScreen();
  });

  test('works the dose out from the rate and the water', async () => {
    await openForm();
    await fillSpray('');
    await pressButton('Rate × water');
    await fillField('Rate on the label', '10');
    await fillField('Water in the tank', '80');
    await pressButton('Use this dose');
    expect(await saveForm()).toMatchObject([{ actualDoseBaseUnits: 80_000, waterMl: 80_000 }]);
  });

  test('refuses a humidity of 120', async () => {
    await openForm();
    await pressButton('Photo and conditions');
    await fillField('Humidity', '120');
    await pressButton('Save application');
    expect(await screen.findByText('This cannot be more than 100.')).toBeOnTheScreen();
  });

  test('refuses a time in the future', async () => {
    await openForm();
    await fillSpray('1');
    await pressButton('Time, operator and reason');
    await pickDate('Time', '2027-01-09T18:00');
    await pressButton('Save application');
    expect(await screen.findByText('This cannot be in the future.')).toBeOnTheScreen();
  });

  test('is dated when it is saved, not when the form was opened', async () => {
    const device = await openForm();
    await fillSpray('1');
    phone.clock.setTime('2027-01-09T09:00');
    await act(async () => device.emitEvent('foreground'));
    expect(await saveForm()).toMatchObject([
      { appliedAt: combineDateAndTime('2027-01-09', '09:00') },
    ]);
  });

  test('takes the dose from the chosen lot', async () => {
    const lotId = await phone.write(saveLot, {
      productId: stock.productId,
      lotNumber: 'CF-3000',
      receivedBaseUnits: 1_000_000,
      receivedOn: '2027-01-09',
    });
    await openForm();
    await pressButton('Change lot');
    await pressButton('Lot CF-3000');
    await screen.findByText('Lot CF-3000 · 1 L in stock');
    await fillSpray('1');
    expect(await saveForm()).toMatchObject([{ lotId }]);
  });

  test('saves a second product in the same tank', async () => {
    await phone.write(buildStock, { name: 'Wetting agent', type: 'other' });
    await openForm();
    await fillSpray('1');
    await pressButton('Add another product to this tank');
    await pickOption('Product', 'Wetting agent');
    fireEvent.changeText(screen.getAllByLabelText('Actual dose')[1], '0.05');
    const [first, second] = await saveForm();
    expect(second).toMatchObject({
      productName: 'Wetting agent',
      actualDoseBaseUnits: 50_000,
      tankId: first.tankId,
    });
  });

  test.each([
    ['Receive stock', 'Quantity received'],
    ['Recount', 'Counted now'],
  ])('lets a blocked worker %s and return to the intact form', async (action, quantityLabel) => {
    await openForm({ isWorkerMode: true });
    await fillSpray('3');
    await pressButton('Save application');
    await pressButton(action);
    await fillField(quantityLabel, '5');
    await pressButton('Save');
    await screen.findByText(/5 L in stock/);
    expect(await saveForm()).toMatchObject([{ actualDoseBaseUnits: 3_000_000, phiDays: 7 }]);
  });
});

test('an expired lot shows a warning', async () => {
  await phone.write(buildStock, { expiry: '2027-01-08' });
  await openForm();
  expect(await screen.findByText('Expired lot · Expiry 8 Jan')).toBeOnTheScreen();
});

describe('intervals prefilled from the last use', () => {
  beforeEach(async () => {
    await phone.write(buildSpray, { ...target, reiHours: 12, phiDays: 7 });
    await phone.write(buildStock, { name: 'Mite spray' });
    const cropId = await phone.write(saveCrop, { name: 'Cucumber', daysToHarvest: 35 });
    await phone.write(buildBatch, { name: 'Salad cucumber', cropId });
    await openForm();
    await screen.findByDisplayValue('7');
  });

  test('are cleared when the target is another crop', async () => {
    await pickOption('Applied to', 'Salad cucumber');
    await waitFor(() => expect(screen.getByLabelText('No harvest for')).toHaveDisplayValue(''));
  });

  test('are cleared when the product changes', async () => {
    await pickOption('Product', 'Mite spray');
    expect(screen.getByLabelText('No harvest for')).toHaveDisplayValue('');
  });

  test('follow a change of the target within the crop', async () => {
    await pickOption('Applied to', 'Red pepper');
    expect(await screen.findByDisplayValue('7')).toBeOnTheScreen();
  });

  test('do not take the place of a typed value when the target changes', async () => {
    await fillField('No harvest for', '14');
    await pickOption('Applied to', 'Red pepper');
    await pressButton('Save application');
    expect(screen.getByLabelText('No harvest for')).toHaveDisplayValue('');
  });

  test('are cleared when the tunnel did not hold the crop on the chosen date', async () => {
    await pressButton('Time, operator and reason');
    await pickDate('Date', '2027-01-02T12:00');
    await waitFor(() => expect(screen.getByLabelText('No harvest for')).toHaveDisplayValue(''));
  });
});

test.each(['tunnel', 'batch', 'plant'])(
  'intervals prefill in a log opened from a %s',
  async (targetType) => {
    await phone.write(buildSpray, { ...target, reiHours: 12, phiDays: 7 });
    const targetIds = { tunnel: farm.tunnelId, batch: farm.batchId, plant: farm.plantIds[0] };
    target = { targetType, targetId: targetIds[targetType] };
    await openForm();
    await fillField('Actual dose', '100');
    expect((await saveForm()).find((saved) => saved.targetType === targetType)).toMatchObject({
      reiHours: 12,
      phiDays: 7,
    });
  },
);

describe('typed intervals', () => {
  beforeEach(async () => {
    await phone.write(buildStock, { type: 'other' });
    await phone.write(buildStock, { name: 'Mite spray', unit: 'mL' });
    await openForm();
    await fillSpray('1');
  });

  test('are required again after the target changes, whatever the product type', async () => {
    await pickOption('Applied to', 'Red pepper');
    await pressButton('Save application');
    expect(await screen.findAllByText(/Copy this from the product label/)).toHaveLength(2);
  });

  test('can be typed again after the target changes', async () => {
    await pickOption('Applied to', 'Red pepper');
    await fillSpray('1');
    expect(await saveForm()).toMatchObject([{ targetType: 'batch', reiHours: 24, phiDays: 7 }]);
  });

  test('stay when the same target is picked again', async () => {
    await pickOption('Applied to', 'T1');
    expect(screen.getByLabelText('No harvest for')).toHaveDisplayValue('7');
  });

  test('are cleared when the product changes', async () => {
    await pickOption('Product', 'Mite spray');
    expect(screen.getByLabelText('No harvest for')).toHaveDisplayValue('');
  });
});

test('a dose in L is cleared when the product changes to one in mL', async () => {
  await phone.write(buildStock);
  await phone.write(buildStock, { name: 'Mite spray', unit: 'mL' });
  await openForm();
  await fillField('Actual dose', '1');
  await pickOption('Product', 'Mite spray');
  await waitFor(() => expect(screen.getByLabelText('Actual dose')).toHaveDisplayValue(''));
});

test('a longer PHI that arrives while the form is open holds after saving', async () => {
  const { applicationId } = await phone.write(buildSpray, { ...target, phiDays: 7 });
  const otherPhone = await phone.addPhone();
  const device = await renderApp(phone, { route: 'ApplicationForm', params: { applicationId } });
  await screen.findByText(/1\.9 L in stock/);
  await otherPhone.write((transaction) =>
    transaction.update('application', applicationId, { phiDays: 14, actualDoseBaseUnits: 500_000 }),
  );
  await otherPhone.synchronize();
  await act(async () => device.setOnline(true));
  await screen.findByText(/1\.5 L in stock/);
  await saveForm();
  await screen.findByText('1 item to review');
  expect(await screen.findByText('Until 23 Jan, 7:20 AM')).toBeOnTheScreen();
});
