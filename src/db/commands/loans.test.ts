import { createTestPhone } from '@dev/testing/testPhone';

import { deleteLoan, saveLoan, saveRepayment } from './loans';
import { findRecord } from '../queries/records';

const LOAN = {
  lender: 'Bank',
  principalCents: 1000_00,
  rateBasisPoints: 0,
  interestMethod: 'flat',
  startDate: '2027-01-02',
};

let phone;
let loanId;

beforeEach(async () => {
  phone = await createTestPhone();
  loanId = await phone.write(saveLoan, LOAN);
});

function addRepayment(date) {
  return phone.write(saveRepayment, { loanId, date, amountCents: 100_00 });
}

test('a repayment before the loan began is refused', async () => {
  await expect(addRepayment('2027-01-01')).rejects.toThrow('finance.errors.repaymentBeforeLoan');
});

test('a loan cannot be moved past one of its repayments', async () => {
  await addRepayment('2027-01-03');
  await expect(phone.write(saveLoan, { ...LOAN, startDate: '2027-01-04' }, loanId)).rejects.toThrow(
    'finance.errors.repaymentBeforeLoan',
  );
});

test('a term of 0 months is refused', async () => {
  await expect(phone.write(saveLoan, { ...LOAN, termMonths: 0 })).rejects.toThrow(
    'finance.errors.zeroTerm',
  );
});

test('deleting a loan deletes its repayments', async () => {
  const repaymentId = await addRepayment('2027-01-03');
  await phone.write(deleteLoan, loanId);
  expect(await phone.read(findRecord, 'loanRepayment', repaymentId)).toMatchObject({
    deleted: true,
  });
});
