import { getMonthRange } from '@/domain/calendarMonths';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { getCashFlow } from './cashFlow';
import { getProfitCents } from './periodTotals';
import { saveExpense } from '../commands/expenses';
import { deleteLoan, saveLoan, saveRepayment } from '../commands/loans';
import { saveBuyer, saveBuyerPayment } from '../commands/sales';
import { saveSubsidy } from '../commands/subsidies';

const date = '2027-01-09';
const LOAN = {
  lender: 'Bank',
  principalCents: 1000_00,
  rateBasisPoints: 0,
  interestMethod: 'flat',
  startDate: date,
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const readCashFlow = () => phone.read(getCashFlow, '2027-01', 3);

test('loans, repayments and subsidies move cash but not profit', async () => {
  const loanId = await phone.write(saveLoan, LOAN);
  await phone.write(saveRepayment, { loanId, date, amountCents: 100_00 });
  await phone.write(saveSubsidy, { source: 'Grant', date, amountCents: 50_00 });
  expect(await readCashFlow()).toMatchObject({
    inflowCents: 1050_00,
    outflowCents: 100_00,
    netCents: 950_00,
  });
  expect(await phone.read(getProfitCents, getMonthRange('2027-01'))).toBe(0);
});

test('a sale to a buyer counts only as far as it is paid', async () => {
  const { batchId } = await phone.write(buildPlantedTunnel);
  const buyerId = await phone.write(saveBuyer, { name: 'Green Basket' });
  await phone.write(buildPicking, { batchId, buyerId, lines: [{ kg: 92, price: 700 }] });
  await phone.write(saveBuyerPayment, { buyerId, date, amountCents: 40_000_00 });
  expect((await readCashFlow()).inflowCents).toBe(40_000_00);
});

test('a sale without a buyer is cash on its date', async () => {
  const { batchId } = await phone.write(buildPlantedTunnel);
  await phone.write(buildPicking, { batchId, lines: [{ kg: 10, price: 200 }] });
  expect((await readCashFlow()).inflowCents).toBe(2000_00);
});

test('the trend has one entry for each month', async () => {
  await phone.write(saveExpense, { category: 'seeds', date: '2026-12-31', amountCents: 100_00 });
  expect((await readCashFlow()).trend.map((month) => month.outflowCents)).toEqual([0, 100_00, 0]);
});

test('a repayment of a loan that another phone deleted does not count', async () => {
  const loanId = await phone.write(saveLoan, LOAN);
  const secondPhone = await phone.addPhone();
  await secondPhone.write(deleteLoan, loanId);
  await phone.write(saveRepayment, { loanId, date, amountCents: 100_00 });
  await synchronizeAll(phone, secondPhone);
  expect((await readCashFlow()).lines).toEqual([]);
});
