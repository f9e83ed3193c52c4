import { createRange } from './collections';
import { addMonths } from './dates';
import { calculateInstalment, estimateLoan } from './loans';

const REDUCING_LOAN = {
  principalCents: 1_200_000_00,
  rateBasisPoints: 1200,
  interestMethod: 'reducing',
  termMonths: 24,
  startDate: '2026-01-31',
};
const FLAT_LOAN = { ...REDUCING_LOAN, interestMethod: 'flat' };

function listInstalments(loan, count) {
  return createRange(1, count).map((ordinal) => ({
    date: addMonths(loan.startDate, ordinal),
    amountCents: calculateInstalment(loan),
  }));
}

test.each([
  ['on the reducing balance', REDUCING_LOAN, 56_488_17],
  ['at a flat rate', FLAT_LOAN, 62_000_00],
  ['without interest', { ...REDUCING_LOAN, rateBasisPoints: 0 }, 50_000_00],
  ['without a term', { ...REDUCING_LOAN, termMonths: null }, null],
])('the instalment of a loan %s', (_, loan, expectedCents) => {
  expect(calculateInstalment(loan)).toBe(expectedCents);
});

test('a reducing balance grows by a month of interest and falls by the repayment', () => {
  const { balanceCents } = estimateLoan(
    REDUCING_LOAN,
    listInstalments(REDUCING_LOAN, 1),
    '2026-03-05',
  );
  expect(balanceCents).toBe(1_200_000_00 + 12_000_00 - 56_488_17);
});

test('a flat loan with a term owes all of its interest from the start', () => {
  expect(estimateLoan(FLAT_LOAN, [], '2026-01-31').balanceCents).toBe(1_488_000_00);
});

test('a flat loan without a term gains interest on the principal each month', () => {
  const repayments = [{ date: '2026-02-01', amountCents: 200_000_00 }];
  const { balanceCents } = estimateLoan(
    { ...FLAT_LOAN, termMonths: null },
    repayments,
    '2026-04-30',
  );
  expect(balanceCents).toBe(1_036_000_00);
});

test.each([REDUCING_LOAN, FLAT_LOAN])('all instalments repay a $interestMethod loan', (loan) => {
  expect(estimateLoan(loan, listInstalments(loan, 24), '2030-01-01')).toMatchObject({
    balanceCents: 0,
    nextInstalment: null,
  });
});

test('a loan that was repaid early gains no more interest', () => {
  const repayments = [{ date: '2026-02-10', amountCents: 1_200_000_00 }];
  expect(estimateLoan(REDUCING_LOAN, repayments, '2027-01-01').balanceCents).toBe(0);
});

test('instalments keep the day of the month on which the loan began', () => {
  const { nextInstalment } = estimateLoan(FLAT_LOAN, listInstalments(FLAT_LOAN, 1), '2026-03-01');
  expect(nextInstalment).toEqual({
    dueDate: '2026-03-31',
    amountCents: 62_000_00,
    isOverdue: false,
  });
});

test('the unpaid part of a past instalment is overdue', () => {
  const repayments = [{ date: '2026-02-28', amountCents: 20_000_00 }];
  expect(estimateLoan(FLAT_LOAN, repayments, '2026-03-01').nextInstalment).toEqual({
    dueDate: '2026-02-28',
    amountCents: 42_000_00,
    isOverdue: true,
  });
});
