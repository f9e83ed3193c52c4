import { multiplyAndDivide, parseNumber, toInputText, toScaledInteger } from './numbers';
import { MM_PER_LENGTH_UNIT } from './units';

describe('parseNumber', () => {
  test.each([
    ['1,250.50', 1250.5],
    ['1,25,000', 125000],
    ['1,250,000', 1250000],
    ['2,5', 2.5],
    ['0,250', 0.25],
    ['0.125', 0.125],
    [' 42 ', 42],
    ['.5', 0.5],
    ['5.', 5],
    ['1 250', 1250],
    ['1.250,50', 1250.5],
    ['௧௨', 12],
    ['１２', 12],
    ['0', 0],
  ])('reads %j as %d', (input, value) => {
    expect(parseNumber(input)).toEqual({ status: 'valid', value });
  });

  test('reports both readings of an ambiguous comma', () => {
    expect(parseNumber('1,250')).toEqual({
      status: 'ambiguous',
      groupedValue: 1250,
      decimalValue: 1.25,
    });
  });

  test.each([
    ['', 'blank'],
    ['-1', 'negative'],
    ['1e3', 'invalid'],
    ['12kg3', 'invalid'],
    ['1.2.3', 'invalid'],
    ['1 2', 'invalid'],
    ['.', 'invalid'],
  ])('reports %j as %s', (input, status) => {
    expect(parseNumber(input)).toEqual({ status });
  });
});

test('toScaledInteger rounds half up without binary error', () => {
  expect(toScaledInteger(1.005, 100)).toBe(101);
});

test('100 ft is stored as 30,480 mm', () => {
  expect(toScaledInteger(100, MM_PER_LENGTH_UNIT.ft)).toBe(30_480);
});

test.each([
  [125, 1000, '0.125'],
  [406, MM_PER_LENGTH_UNIT.in, '16'],
  [30_000, MM_PER_LENGTH_UNIT.ft, '98.425'],
])('toInputText shows %d at scale %d as %s', (storedValue, scale, expected) => {
  expect(toInputText(storedValue, scale)).toBe(expected);
});

test('multiplyAndDivide is exact when the product exceeds 2^53', () => {
  expect(multiplyAndDivide(999_999_999_500, 1_000_001, 1000)).toBe(1_000_000_999_500_000);
});
