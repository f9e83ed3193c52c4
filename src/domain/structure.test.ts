import { calculateRowCapacity } from './structure';

test('30 m at 40 cm fits 75 bags', () => {
  expect(calculateRowCapacity(30_000, 400)).toBe(75);
});

test('the capacity is unknown without a spacing', () => {
  expect(calculateRowCapacity(30_000, null)).toBeNull();
});
