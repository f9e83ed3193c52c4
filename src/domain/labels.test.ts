import { countLabelPages, countPrintParts, decodeLabel, encodeLabel } from './labels';

const ID = '0194a7c2-3d94-7e58-a0c7-52e8d41f9b36';

test.each(['tunnel', 'row', 'bag', 'plant'])('a %s label decodes to its record', (type) => {
  expect(decodeLabel(encodeLabel({ type, id: ID }))).toEqual({ type, id: ID });
});

test('the payload keeps the format of the labels that are already printed', () => {
  expect(encodeLabel({ type: 'bag', id: ID })).toBe(
    'ANKURA:B:0194A7C2-3D94-7E58-A0C7-52E8D41F9B36',
  );
});

test.each(['', 'https://example.com', `ANKURA:X:${ID}`, 'ANKURA:B:1', `ANKURA:B:${ID}0`])(
  '"%s" is not a label',
  (payload) => {
    expect(decodeLabel(payload)).toBeNull();
  },
);

test('the 31st bag label starts a second page', () => {
  expect([30, 31].map((labelCount) => countLabelPages('bag', labelCount))).toEqual([1, 2]);
});

test('the 601st label starts a second print', () => {
  expect([600, 601].map(countPrintParts)).toEqual([1, 2]);
});
