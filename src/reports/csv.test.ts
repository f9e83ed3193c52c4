import { parseCsv } from '@dev/testing/exports';

import { concatBytes } from './bytes';
import { encodeCsvHeader, encodeCsvRows } from './csv';

function roundTripCell(cell) {
  const bytes = concatBytes([encodeCsvHeader(['id', 'cell']), encodeCsvRows([[1, cell]])]);
  return parseCsv(bytes)[0].cell;
}

test('a file starts with the UTF-8 byte order mark', () => {
  expect([...encodeCsvHeader(['name']).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '  =1+1',
  '\n=1+1',
  '\u00A0=1',
  '=1+1\nsecond line',
  '\tcell',
  '＝1+1',
])('the text %j cannot run as a formula', (text) => {
  expect(roundTripCell(text)).toBe(`'${text}`);
});

test.each(['ශ්‍රී', 'தக்காளி', 'a, "b"\nc', 'T1-R1', '<b>'])(
  'the text %j is kept as typed',
  (text) => {
    expect(roundTripCell(text)).toBe(text);
  },
);

test('numbers are written without quotes or an apostrophe', () => {
  expect(Buffer.from(encodeCsvRows([[-2.5, 0, null]])).toString()).toBe('-2.5,0,\r\n');
});
