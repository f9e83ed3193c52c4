import { eq } from 'drizzle-orm';

import { batches, expenses, loans, workers } from '@/db/schema';
import type { Db } from '@/db/types';
import { toCalendarDate, toCalendarMonth } from '@/domain/dates';

import type { Phone } from '../support/phone';
import { findId, type ScreenCase } from '../support/screenCase';

const getWorkerParams = async (db: Db) => ({
  workerId: await findId(db, 'worker', eq(workers.name, 'Kamala Herath')),
});
const getLoanParams = async (db: Db) => ({
  loanId: await findId(db, 'loan', eq(loans.interestMethod, 'reducing')),
});
const createBatchParams = (name: string) => async (db: Db) => ({
  batchId: await findId(db, 'batch', eq(batches.name, name)),
});

function scrollToHeading({ page }: Phone, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .last()
    .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
}

export const moneyScreens: ScreenCase[] = [
  { name: 'analytics', route: 'Analytics' },
  ...(['profitPerBatch', 'gradeMix', 'yieldPerPlant'] as const).map((card): ScreenCase => ({
    name: `analytics-${card}`,
    route: 'Analytics',
    prepare: (phone, t) => scrollToHeading(phone, t(`analytics.${card}`)),
  })),
  { name: 'batch-profit', route: 'BatchProfit', params: createBatchParams('Red pepper') },
  {
    name: 'batch-loss',
    route: 'BatchProfit',
    params: createBatchParams('Tomato, first crop'),
    prepare: (phone, t) => phone.tapButton(t('analytics.parts.tunnelShare'), 'radio'),
  },
  {
    name: 'batch-section',
    route: 'Batch',
    params: createBatchParams('Red pepper'),
    prepare: (phone, t) => phone.getText(t('analytics.profit')).scrollIntoViewIfNeeded(),
  },
  { name: 'expenses', route: 'Expenses' },
  { name: 'expense-form', route: 'ExpenseForm' },
  {
    name: 'expense-edit',
    route: 'ExpenseForm',
    params: async (db: Db) => ({
      expenseId: await findId(db, 'expense', eq(expenses.note, 'Insect net')),
    }),
    prepare: (phone, t) => phone.getText(t('expenses.linkEffects.tunnel')).scrollIntoViewIfNeeded(),
  },
  { name: 'workers', route: 'Workers' },
  { name: 'worker', route: 'Worker', params: getWorkerParams },
  { name: 'worker-form', route: 'WorkerForm', params: getWorkerParams },
  {
    name: 'wage-form',
    route: 'WorkerPaymentForm',
    params: getWorkerParams,
    prepare: (phone, t) => phone.fillField(t('labor.daysWorked'), '24'),
  },
  { name: 'cash-flow', route: 'Finance' },
  { name: 'budgets', route: 'Finance', params: { section: 'budgets' } },
  {
    name: 'budget-form',
    route: 'BudgetForm',
    params: { month: toCalendarMonth(toCalendarDate(Date.now())) },
  },
  { name: 'loans', route: 'Finance', params: { section: 'loans' } },
  { name: 'loan', route: 'Loan', params: getLoanParams },
  { name: 'loan-form', route: 'LoanForm', params: getLoanParams },
  { name: 'repayment-form', route: 'RepaymentForm', params: getLoanParams },
  { name: 'subsidies', route: 'Finance', params: { section: 'subsidies' } },
  { name: 'subsidy-form', route: 'SubsidyForm' },
  { name: 'analytics-empty', farm: 'empty', route: 'Analytics' },
  { name: 'expenses-empty', farm: 'empty', route: 'Expenses' },
  { name: 'workers-empty', farm: 'empty', route: 'Workers' },
  { name: 'cash-flow-empty', farm: 'empty', route: 'Finance' },
  { name: 'budgets-empty', farm: 'empty', route: 'Finance', params: { section: 'budgets' } },
  { name: 'loans-empty', farm: 'empty', route: 'Finance', params: { section: 'loans' } },
  { name: 'subsidies-empty', farm: 'empty', route: 'Finance', params: { section: 'subsidies' } },
];
