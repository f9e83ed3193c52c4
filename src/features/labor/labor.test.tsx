import { screen } from '@testing-library/react-native';

import { saveWorker, saveWorkerPayment } from '@/db/commands/workers';
import { getWorkerTotals } from '@/db/queries/workers';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

const date = '2027-01-02';

let phone;
let workerId;

beforeEach(async () => {
  phone = await createTestPhone();
  workerId = await phone.write(saveWorker, { name: 'Kamala', dailyRateCents: 2000_00 });
});

const openWageForm = (params) =>
  renderApp(phone, { route: 'WorkerPaymentForm', params: { workerId, ...params } });

test('a new worker appears in the list', async () => {
  await renderApp(phone, { route: 'Workers' });
  await pressButton('Add worker');
  await fillField('Name', 'Selvi');
  await fillField('Daily wage', '1900');
  await pressButton('Save');
  expect(await screen.findByText('Rs 1,900 a day')).toBeOnTheScreen();
});

test('an advance shows as a balance to recover', async () => {
  await renderApp(phone, { route: 'Worker', params: { workerId } });
  await pressButton('Give advance');
  await fillField('Amount paid', '5000');
  await pressButton('Save');
  expect(await screen.findByText('Advances to recover')).toBeOnTheScreen();
});

test.each([
  ['24', '43000'],
  ['1.5', '0'],
])('after an advance of 5,000, a wage for %s days prefills %s', async (days, expectedAmount) => {
  await phone.write(saveWorkerPayment, { workerId, date, type: 'advance', amountCents: 5000_00 });
  await openWageForm();
  await fillField('Days worked', days);
  expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue(expectedAmount);
});

test('a typed amount stays when the days change', async () => {
  await openWageForm();
  await fillField('Amount paid', '3000');
  await fillField('Days worked', '2');
  expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('3000');
});

test('a quarter day gets a message', async () => {
  await openWageForm();
  await fillField('Days worked', '2.25');
  await pressButton('Save');
  expect(await screen.findByText('Use whole or half days, such as 5 or 5.5.')).toBeOnTheScreen();
});

test('a corrected wage keeps the rate of its day', async () => {
  const wage = {
    workerId,
    date,
    type: 'wage',
    halfDayCount: 2,
    dailyRateCents: 1500_00,
    amountCents: 1500_00,
  };
  await openWageForm({ paymentId: await phone.write(saveWorkerPayment, wage) });
  await fillField('Days worked', '2');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(getWorkerTotals, workerId)).toMatchObject({
    earnedCents: 3000_00,
    paidCents: 1500_00,
  });
});
