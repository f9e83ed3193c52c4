import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { FIELD_FORMATS, FIELD_NAMES } from '@/domain/recordFields';
import { createI18n } from '@/i18n';
import { createFormatters } from '@/i18n/formatters';

import { RecordDescriber } from './recordDescriber';

const { t } = createI18n('en');
const formatters = createFormatters({
  t,
  today: '2027-01-09',
  currency: 'LKR',
  unitSystem: 'metric',
});
const describer = new RecordDescriber(t, formatters, {
  tunnel: { type: 'tunnel', fields: { code: 'T1', name: 'Upper terrace' } },
  product: { type: 'product', fields: { name: 'Calcium nitrate', unit: 'kg' } },
  lot: { type: 'stockLot', fields: { productId: 'product', lotNumber: 'CN-7' } },
});

const compareFields = (type, current, other) =>
  describer.compareVersions({ type, fields: current }, { type, fields: other });
const describeFields = (type, fields) => compareFields(type, fields, fields).matches;

/** Returns each value of each enumerated record field in `openapi.yaml`. */
function listEnumValues() {
  const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components;
  const resolveSchema = (schema) =>
    schemas[(schema.allOf?.[0] ?? schema).$ref?.split('/').at(-1)] ?? schema;
  return Object.entries(schemas.RecordDataByType.properties).flatMap(([type, recordSchema]) =>
    Object.entries(resolveSchema(recordSchema).properties).flatMap(([name, fieldSchema]) =>
      (resolveSchema(fieldSchema).enum ?? []).map((value) => ({ type, name, value })),
    ),
  );
}

test.each([
  ['harvest', { marketableGrams: 92_500 }, '92.5\u00A0kg'],
  ['harvest', { pricePerKgCents: 70_000 }, 'Rs\u00A0700'],
  ['harvest', { date: '2026-07-08' }, '8 Jul 2026'],
  ['task', { targetType: 'tunnel', targetId: 'tunnel' }, 'T1 · Upper terrace'],
  ['task', { repeatWeekdays: [1, 4] }, 'Mon, Thu'],
  ['application', { lotId: 'lot' }, 'Calcium nitrate · CN-7'],
  ['stockAdjustment', { lotId: 'lot', deltaBaseUnits: -2_500_000 }, '−2.5\u00A0kg'],
  [
    'fertigationRecipe',
    { items: [{ productId: 'product', baseUnitsPer1000L: 2_000_000 }] },
    'Calcium nitrate · 2\u00A0kg',
  ],
  ['workerPayment', { halfDayCount: 11 }, '5.5'],
  ['loan', { rateBasisPoints: 1250 }, '12.5%'],
  ['plant', { batchId: 'not-pulled-yet' }, 'Unknown'],
])('%s %j reads as "%s"', (type, fields, expected) => {
  expect(describeFields(type, fields).at(-1).currentText).toBe(expected);
});

test('every shown field has a label', () => {
  const labels = FIELD_NAMES.flatMap((name) => {
    const value = ['weekdays', 'recipeItems'].includes(FIELD_FORMATS[name]) ? [] : '2027-01-09';
    return describeFields('farm', { [name]: value }).map((field) => field.label);
  });
  expect(labels.filter((label) => label.startsWith('syncReview.'))).toEqual([]);
});

test('every enumerated value has a translation', () => {
  const untranslated = listEnumValues().filter(({ type, name, value }) =>
    describeFields(type, { [name]: value }).some((field) => field.currentText === 'Unknown'),
  );
  expect(untranslated).toEqual([]);
});

test('a deletion is the first difference', () => {
  const { differences } = compareFields(
    'buyer',
    { name: 'A', deleted: true },
    { name: 'B', deleted: false },
  );
  expect(differences[0]).toEqual({ label: 'Record', currentText: 'Deleted', otherText: 'In use' });
});

test('a cleared field is a difference', () => {
  const { differences } = compareFields('buyer', { contact: '077' }, { contact: null });
  expect(differences).toEqual([{ label: 'Contact', currentText: '077', otherText: 'Not set' }]);
});

test('a field that an older app left out is no difference', () => {
  expect(compareFields('buyer', { contact: '077' }, {}).differences).toEqual([]);
});
