import { createI18n } from '@/i18n';

import { createFieldRules } from './fieldRules';

const rules = createFieldRules(createI18n('en').t, '2027-01-09');

test('a blank number is null, not 0', () => {
  expect(rules.optionalNumber().validate(' ').value).toBeNull();
});

test('an ambiguous amount asks which reading is meant', () => {
  expect(rules.requiredNumber({ scale: 100 }).validate('1,250').error.message).toContain(
    '1250 or 1.25',
  );
});

test('a comma in a count is a group separator', () => {
  expect(rules.requiredNumber().validate('1,250').value).toBe(1250);
});

test('a count refuses a fraction', () => {
  expect(rules.requiredNumber().validate('2.5').error.message).toBe('Type a whole number.');
});

test('a number past its limit names the limit', () => {
  expect(rules.requiredNumber({ max: 1000 }).validate('1001').error.message).toContain('1,000');
});

test('text is trimmed and otherwise kept as typed', () => {
  expect(rules.requiredText().validate(' ශ්\u200dරී 🌱 {#text} ').value).toBe('ශ්\u200dරී 🌱 {#text}');
});

test('a log date cannot be in the future', () => {
  expect(rules.logDate().validate('2027-01-10').error.message).toBe(
    'This cannot be in the future.',
  );
});
