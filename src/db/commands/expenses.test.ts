import { createTestPhone } from '@dev/testing/testPhone';

import { saveExpense } from './expenses';

test.each([
  [{ amountCents: -1 }, 'expenses.errors.invalidAmount'],
  [{ amountCents: 0.5 }, 'expenses.errors.invalidAmount'],
  [{ date: '2027-01-10' }, 'common.errors.futureDate'],
])('an expense with %j is refused', async (fields, expectedCode) => {
  const phone = await createTestPhone('2027-01-09T23:30');
  const expense = { category: 'seeds', amountCents: 100, date: '2027-01-09', ...fields };
  await expect(phone.write(saveExpense, expense)).rejects.toThrow(expectedCode);
});
