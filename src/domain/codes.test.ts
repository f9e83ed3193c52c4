import { deriveTunnelCode, formatBagCode } from './codes';

test.each([
  ['t2 ', 'T2'],
  ['Tunnel 12', 'T12'],
  ['Upper terrace', 'UT'],
  ['Tunnel 1', 'T2'],
  ['உயர் கூடாரம்', 'T2'],
])('beside T1, the name %j gets the code %s', (name, expected) => {
  expect(deriveTunnelCode(name, new Set(['T1']))).toBe(expected);
});

test.each([
  [7, 'T1-R1-B07'],
  [100, 'T1-R1-B100'],
])('bag %d has the code %s', (position, expected) => {
  expect(formatBagCode('T1', 1, position)).toBe(expected);
});
