import { screen } from '@testing-library/react-native';

import { saveBudgets } from '@/db/commands/budgets';
import { saveExpense } from '@/db/commands/expenses';
import { saveLoan } from '@/db/commands/loans';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const openSection = (section) => renderApp(phone, { route: 'Finance', params: { section } });

describe('with 60,000 spent on seeds', () => {
  beforeEach(() =>
    phone.write(saveExpense, { category: 'seeds', amountCents: 60_000_00, date: '2027-01-02' }),
  );

  test.each([
    ['50000', '120%'],
    ['0', 'No budget'],
  ])('a budget of %s shows "%s"', async (amount, expectedText) => {
    await openSection('budgets');
    await pressButton('Set budgets');
    await fillField('Seeds', amount);
    await pressButton('Save');
    await screen.findByText('Saved');
    expect(await screen.findByRole('button', { name: expectedText })).toBeOnTheScreen();
  });

  test('last month’s budgets can be copied', async () => {
    await phone.write(saveBudgets, '2026-12', [{ category: 'seeds', amountCents: 80_000_00 }]);
    await openSection('budgets');
    await pressButton('Copy last month');
    expect(await screen.findByRole('button', { name: 'Rs 60,000 of Rs 80,000' })).toBeOnTheScreen();
  });
});

describe('the loan form', () => {
  beforeEach(async () => {
    await openSection('loans');
    await pressButton('Add loan');
    await fillField('Lender', 'Rural Bank');
    await fillField('Amount borrowed', '1200000');
    await fillField('Yearly interest', '12');
    await fillField('Term in months', '24');
  });

  test('shows the instalment before saving', () => {
    expect(screen.getByText('Rs 56,488.17 a month')).toBeOnTheScreen();
  });

  test('adds a loan that is first due in a month', async () => {
    await pressButton('Save');
    expect(await screen.findByText('Due 9 Feb')).toBeOnTheScreen();
  });
});

test('a repayment is prefilled with the instalment and lowers the balance', async () => {
  const loanId = await phone.write(saveLoan, {
    lender: 'Rural Bank',
    principalCents: 1_200_000_00,
    rateBasisPoints: 1200,
    interestMethod: 'flat',
    termMonths: 24,
    startDate: '2026-12-05',
  });
  await renderApp(phone, { route: 'Loan', params: { loanId } });
  await screen.findByText('Overdue since 5 Jan');
  await pressButton('Add repayment');
  await pressButton('Save');
  expect(await screen.findByText('Rs 1,426,000')).toBeOnTheScreen();
});

test('a subsidy appears in the cash flow', async () => {
  await openSection('subsidies');
  await pressButton('Add subsidy');
  await fillField('Given by', 'Drip scheme');
  await fillField('Amount', '45000');
  await pressButton('Save');
  await pressButton('Cash flow', 'radio');
  expect(await screen.findByText('Money in: Rs 45,000')).toBeOnTheScreen();
});
