import { formatRowCode } from '@/domain/codes';
import { BASIS_POINTS_PER_PERCENT } from '@/domain/loans';
import type { ValueFormat } from '@/domain/recordFields';
import { HALF_DAYS_PER_DAY } from '@/domain/wages';
import { LANGUAGE_OPTIONS } from '@/i18n';
import type { Formatters } from '@/i18n/formatters';

/** The formats that need no other record. */
type PlainFormat = Exclude<ValueFormat, 'productQuantity' | 'recipeItems'>;

export function formatPlainValue(
  formatters: Formatters,
  format: PlainFormat,
  value: unknown,
): string {
  switch (format) {
    case 'text':
      return String(value);
    case 'number':
      return formatters.formatNumber(Number(value));
    case 'money':
      return formatters.formatMoney(Number(value));
    case 'date':
      return formatters.formatDate(String(value));
    case 'month':
      return formatters.formatMonth(String(value));
    case 'instant':
      return formatters.formatInstant(String(value));
    case 'grams':
      return formatters.formatKilograms(Number(value));
    case 'millilitres':
      return formatters.formatLitres(Number(value));
    case 'longLength':
      return formatters.formatLength(Number(value), 'long');
    case 'shortLength':
      return formatters.formatLength(Number(value), 'short');
    case 'rowIndex':
      return formatRowCode(Number(value));
    case 'halfDays':
      return formatters.formatNumber(Number(value) / HALF_DAYS_PER_DAY);
    case 'basisPoints':
      return `${formatters.formatNumber(Number(value) / BASIS_POINTS_PER_PERCENT)}%`;
    case 'weekdays':
      return (value as number[]).map(formatters.formatShortWeekday).join(', ');
    case 'language':
      return LANGUAGE_OPTIONS.find((option) => option.value === value)?.label ?? String(value);
  }
}
