import { getMonthRange } from '@/domain/calendarMonths';
import { createTestPhone } from '@dev/testing/testPhone';

import { listCategorySpending, listCosts } from '../queries/costs';
import { countRows } from '../queries/records';
import { getWorkerTotals, listWorkers } from '../queries/workers';
import { expenses } from '../schema';
import { deleteWorker, deleteWorkerPayment, saveWorker, saveWorkerPayment } from './workers';

const WORKER = { name: 'Kamala', dailyRateCents: 2000_00 };

let phone;
let workerId;

beforeEach(async () => {
  phone = await createTestPhone();
  workerId = await phone.write(saveWorker, WORKER);
});

function addPayment(type, amountCents, halfDayCount) {
  const { dailyRateCents } = WORKER;
  return phone.write(saveWorkerPayment, {
    workerId,
    type,
    amountCents,
    halfDayCount,
    dailyRateCents,
    date: '2027-01-05',
  });
}

test('an advance and the wage that recovers it count once as labor', async () => {
  await addPayment('advance', 5000_00);
  await addPayment('wage', 43_000_00, 48);
  expect(await phone.read(listCategorySpending, getMonthRange('2027-01'))).toEqual([
    { category: 'labor', amountCents: 48_000_00 },
  ]);
});

test('a payment makes no expense record', async () => {
  await addPayment('wage', 2000_00, 2);
  expect(await phone.read(countRows, expenses)).toBe(0);
});

test('a half day earns half the rate', async () => {
  await addPayment('wage', 0, 1);
  expect(await phone.read(listWorkers)).toMatchObject([{ balanceCents: 1000_00 }]);
});

test('a quarter day is refused', async () => {
  await expect(addPayment('wage', 0, 0.5)).rejects.toThrow('labor.errors.halfDays');
});

test('a new daily rate leaves earlier wages as they were', async () => {
  await addPayment('wage', 2000_00, 2);
  await phone.write(saveWorker, { ...WORKER, dailyRateCents: 2500_00 }, workerId);
  expect(await phone.read(getWorkerTotals, workerId)).toMatchObject({
    earnedCents: 2000_00,
    balanceCents: 0,
  });
});

test('a deleted payment leaves the balance', async () => {
  await phone.write(deleteWorkerPayment, await addPayment('advance', 5000_00));
  expect(await phone.read(listWorkers)).toMatchObject([{ balanceCents: 0 }]);
});

test('the payments of a deleted worker stay in spending under that name', async () => {
  await addPayment('advance', 5000_00);
  await phone.write(deleteWorker, workerId);
  expect(await phone.read(listCosts, {}, 50)).toMatchObject([
    { workerName: 'Kamala', amountCents: 5000_00 },
  ]);
});
