import { screen, waitFor } from '@testing-library/react-native';

import { saveExpense } from '@/db/commands/expenses';
import { listCosts } from '@/db/queries/costs';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('the list', () => {
  beforeEach(async () => {
    await phone.write(saveExpense, {
      category: 'other',
      amountCents: 700_00,
      date: '2026-12-31',
      note: 'Crates',
    });
    await phone.write(saveExpense, {
      category: 'seeds',
      amountCents: 1200_00,
      date: '2027-01-01',
      note: 'Ruby Bell',
    });
    await phone.write(saveExpense, {
      category: 'utilities',
      amountCents: 300_50,
      date: '2027-01-09',
      note: 'Pump',
    });
    await renderApp(phone, { route: 'Expenses' });
  });

  test('totals the month and the year', async () => {
    expect(await screen.findAllByText('Rs 1,500.50')).toHaveLength(2);
  });

  test('steps to the month before', async () => {
    await pressButton('Previous');
    expect(await screen.findByText('Crates')).toBeOnTheScreen();
  });

  test('says when nothing matches a category', async () => {
    await pressButton('Transport', 'radio');
    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  test('drops a deleted expense from the totals', async () => {
    await pressButton('Ruby Bell');
    await pressButton('Delete');
    await screen.findByText('Delete this expense?');
    await pressButton('Delete');
    await screen.findByText('Deleted');
    await waitFor(() => expect(screen.getAllByText('Rs 300.50')).toHaveLength(3));
  });

  test('opens a form with the category that was used last', async () => {
    await pressButton('Add expense');
    expect(
      await screen.findByRole('radio', { name: 'Utilities', checked: true }),
    ).toBeOnTheScreen();
  });
});

test('the form links the batch that it was opened from', async () => {
  const { batchId } = await phone.write(buildPlantedTunnel);
  await renderApp(phone, { route: 'ExpenseForm', params: { batchId } });
  await fillField('Amount', '1,250.50');
  await pressButton('Seeds', 'radio');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(listCosts, { batchId }, 50)).toMatchObject([
    { category: 'seeds', amountCents: 1250_50 },
  ]);
});

test('the form saves a receipt photo with the expense', async () => {
  await renderApp(phone, { route: 'ExpenseForm', params: { category: 'seeds' } });
  await fillField('Amount', '500');
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: /Photo 1/i });
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(listCosts, {}, 50)).toMatchObject([{ hasReceipt: true }]);
});

test('worker mode has no quick log for expenses', async () => {
  await renderApp(phone, { session: { isWorkerMode: true } });
  await pressButton('Quick log');
  await screen.findByRole('button', { name: 'Harvest' });
  expect(screen.queryByRole('button', { name: 'Expense' })).toBeNull();
});
