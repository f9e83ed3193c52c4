import { createI18n } from '.';
import { createFormatters } from './formatters';

function buildFormatters({ language = 'en', unitSystem = 'metric' } = {}) {
  return createFormatters({
    t: createI18n(language).t,
    today: '2027-01-09',
    currency: 'LKR',
    unitSystem,
  });
}

test('Tamil dates use ASCII digits', () => {
  expect(buildFormatters({ language: 'ta' }).formatLongDate('2027-01-09')).toBe(
    'சனிக்கிழமை, 9 ஜனவரி',
  );
});

test.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-13', '13 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formatRelativeDate shows %s as %s', (date, expected) => {
  expect(buildFormatters().formatRelativeDate(date)).toBe(expected);
});

test.each([
  [78_050_000, 'Rs\u00A0780,500'],
  [3330, 'Rs\u00A033.30'],
  [-8_600_000, '−Rs\u00A086,000'],
])('formatMoney shows %d cents as %s', (cents, expected) => {
  expect(buildFormatters().formatMoney(cents)).toBe(expected);
});

test('lengths follow the unit system', () => {
  expect(buildFormatters({ unitSystem: 'imperial' }).formatLength(30_480, 'long')).toBe(
    '100\u00A0ft',
  );
});

test('counts in messages are grouped', () => {
  expect(createI18n('en').t('common.plantCount', { count: 1000 })).toBe('1,000 plants');
});
