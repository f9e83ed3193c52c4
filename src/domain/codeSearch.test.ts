import { parseCodeLocation } from './codeSearch';

const TUNNEL_CODES = ['T1', 'T3', 'T12', 'UT', 'GH-2'];

test.each([
  ['t3 r4 b17', { tunnelCode: 'T3', rowIndex: 4, position: 17 }],
  ['t3r4b7', { tunnelCode: 'T3', rowIndex: 4, position: 7 }],
  ['T3-R4-B07-2', { tunnelCode: 'T3', rowIndex: 4, position: 7, seq: 2 }],
  [' t 3 / 4.17 ', { tunnelCode: 'T3', rowIndex: 4, position: 17 }],
  ['t3 r4 b', { tunnelCode: 'T3', rowIndex: 4 }],
  ['t3 b5', { tunnelCode: 'T3', position: 5 }],
  ['r4 b17', { rowIndex: 4, position: 17 }],
  ['t12', { tunnelCode: 'T12' }],
  ['t1 2', { tunnelCode: 'T1', rowIndex: 2 }],
  ['utr2', { tunnelCode: 'UT', rowIndex: 2 }],
  ['gh2 r1', { tunnelCode: 'GH-2', rowIndex: 1 }],
])('%j is read as %j', (searchText, expected) => {
  expect(parseCodeLocation(searchText, TUNNEL_CODES)).toEqual(expected);
});

test.each(['t34', 't9 r1', 'pepper', 'r', '17', '%', ''])('%j names no location', (searchText) => {
  expect(parseCodeLocation(searchText, TUNNEL_CODES)).toBeNull();
});
