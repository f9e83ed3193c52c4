import { getLotAlert, isConvertible, needsReorder, suggestLot } from './stock';

const buildLot = (expiry, balanceBaseUnits = 1000) => ({
  expiry,
  balanceBaseUnits,
  receivedOn: '2027-01-01',
});

test.each([
  ['g', 'kg', true],
  ['L', 'mL', true],
  ['kg', 'L', false],
])('%s converts to %s: %s', (unit, otherUnit, expected) => {
  expect(isConvertible(unit, otherUnit)).toBe(expected);
});

test.each([
  [5001, false],
  [5000, true],
])(
  'a balance of %i against a reorder level of 5000 needs a reorder: %s',
  (balanceBaseUnits, expected) => {
    expect(needsReorder({ balanceBaseUnits, reorderLevelBaseUnits: 5000 })).toBe(expected);
  },
);

test.each([
  ['2027-06-30', null],
  ['2027-07-01', 'expiring'],
  ['2027-07-31', 'expiring'],
  ['2027-08-01', 'expired'],
])('on %s a lot that expires on 31 July has the alert %s', (today, expected) => {
  expect(getLotAlert(buildLot('2027-07-31'), today)).toBe(expected);
});

test('an empty lot raises no expiry alert', () => {
  expect(getLotAlert(buildLot('2027-07-31', 0), '2027-08-01')).toBeNull();
});

describe('the suggested lot', () => {
  const today = '2027-07-01';

  test('is the unexpired one that expires first', () => {
    const lots = [null, '2027-06-30', '2027-12-01', '2027-08-01'].map((expiry) => buildLot(expiry));
    expect(suggestLot(lots, today).expiry).toBe('2027-08-01');
  });

  test('skips a lot that cannot supply the dose', () => {
    const lots = [buildLot('2027-08-01', 10), buildLot('2027-12-01')];
    expect(suggestLot(lots, today, 500).expiry).toBe('2027-12-01');
  });

  test('is the fullest when none can supply the dose', () => {
    const lots = [buildLot('2027-08-01', 10), buildLot('2027-12-01')];
    expect(suggestLot(lots, today, 5000).expiry).toBe('2027-12-01');
  });

  test('is an expired one when no other has stock', () => {
    const lots = [buildLot('2027-12-01', 0), buildLot('2027-06-30')];
    expect(suggestLot(lots, today).expiry).toBe('2027-06-30');
  });
});
