import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { copyPreviousBudgets, saveBudgets } from './budgets';
import { listBudgets } from '../queries/budgets';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

function setBudgets(device, amounts, month = '2027-01') {
  const lines = Object.entries(amounts).map(([category, amountCents]) => ({
    category,
    amountCents,
  }));
  return device.write(saveBudgets, month, lines);
}

async function readBudgets(device) {
  const budgets = await device.read(listBudgets, '2027-01');
  return budgets.map(({ category, amountCents }) => `${category} ${amountCents}`).sort();
}

test('two phones that set the same budget end with one', async () => {
  const secondPhone = await phone.addPhone();
  await setBudgets(phone, { seeds: 100 });
  phone.clock.setTime('2027-01-09T08:00');
  await setBudgets(secondPhone, { seeds: 200 });
  await synchronizeAll(phone, secondPhone);
  expect(await readBudgets(phone)).toEqual(['seeds 200']);
});

test('two phones that change different categories keep both changes', async () => {
  await setBudgets(phone, { labor: 100, seeds: 100 });
  const secondPhone = await phone.addPhone();
  await setBudgets(phone, { labor: 200, seeds: 100 });
  await setBudgets(secondPhone, { labor: 100, seeds: 300 });
  await synchronizeAll(phone, secondPhone);
  expect(await readBudgets(phone)).toEqual(['labor 200', 'seeds 300']);
});

test('an amount of 0 removes the budget', async () => {
  await setBudgets(phone, { seeds: 100 });
  await setBudgets(phone, { seeds: 0 });
  expect(await readBudgets(phone)).toEqual([]);
});

test('a removed budget can be set again', async () => {
  for (const seeds of [100, 0, 300]) await setBudgets(phone, { seeds });
  expect(await readBudgets(phone)).toEqual(['seeds 300']);
});

test('copying last month keeps the budgets that are already set', async () => {
  await setBudgets(phone, { labor: 100, seeds: 100 }, '2026-12');
  await setBudgets(phone, { seeds: 300 });
  await phone.write(copyPreviousBudgets, '2027-01');
  expect(await readBudgets(phone)).toEqual(['labor 100', 'seeds 300']);
});
