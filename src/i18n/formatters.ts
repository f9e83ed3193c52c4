import { toInputText } from '@/domain/numbers';
import {
  CENTS_PER_UNIT,
  GRAMS_PER_KG,
  LENGTH_UNITS,
  ML_PER_LITRE,
  MM_PER_LENGTH_UNIT,
  type LengthUnits,
  type UnitSystem,
} from '@/domain/units';
import type { CalendarDate } from '@/types/records';

import type { Translate } from '.';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { preventLineBreaks } from './lineBreaks';
import { formatCompactNumber, formatNumber } from './numberFormat';

export const CURRENCY_SYMBOLS: Record<string, string> = {
  LKR: 'Rs',
  INR: '₹',
  USD: '$',
  EUR: '€',
  GBP: '£',
  AUD: 'A$',
  CAD: 'C$',
  SGD: 'S$',
  MYR: 'RM',
  MVR: 'Rf',
};

export interface FormatOptions {
  t: Translate;
  today: CalendarDate;
  currency: string;
  unitSystem: UnitSystem;
}

export interface Formatters extends DateFormatters {
  currencySymbol: string;
  lengthUnits: LengthUnits;
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** "72%" for 0.72 */
  formatPercent(ratio: number): string;
  /** "Rs 1,250" or "Rs 1,250.50" */
  formatMoney(cents: number): string;
  /** "Rs 4.36M" */
  formatCompactMoney(cents: number): string;
  formatKilograms(grams: number): string;
  formatLitres(millilitres: number): string;
  formatLength(millimetres: number, size: keyof LengthUnits): string;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "T1 · Upper terrace", or only the name when it equals the code. */
export function formatTunnelName({ code, name }: { code: string; name: string }): string {
  return name.toUpperCase() === code ? name : joinParts(code, name);
}

export function formatWithUnit(value: number, unit: string, maxFractionDigits = 3): string {
  return preventLineBreaks(`${formatNumber(value, maxFractionDigits)} ${unit}`);
}

export function createFormatters({ t, today, currency, unitSystem }: FormatOptions): Formatters {
  const currencySymbol = CURRENCY_SYMBOLS[currency] ?? currency;
  const lengthUnits = LENGTH_UNITS[unitSystem];
  const addSymbol = (cents: number, formatAmount: (amount: number) => string): string =>
    preventLineBreaks(
      `${cents < 0 ? '−' : ''}${currencySymbol} ${formatAmount(Math.abs(cents) / CENTS_PER_UNIT)}`,
    );

  return {
    ...createDateFormatters(t, today),
    currencySymbol,
    lengthUnits,
    formatNumber,
    formatPercent: (ratio) => `${formatNumber(ratio * 100, 0)}%`,
    formatMoney: (cents) =>
      addSymbol(cents, (amount) => formatNumber(amount, 2, !Number.isInteger(amount))),
    formatCompactMoney: (cents) => addSymbol(cents, formatCompactNumber),
    formatKilograms: (grams) => formatWithUnit(grams / GRAMS_PER_KG, 'kg'),
    formatLitres: (millilitres) => formatWithUnit(millilitres / ML_PER_LITRE, 'L'),
    formatLength(millimetres, size) {
      const unit = lengthUnits[size];
      return formatWithUnit(Number(toInputText(millimetres, MM_PER_LENGTH_UNIT[unit])), unit, 2);
    },
  };
}
