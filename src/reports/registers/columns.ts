import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { formatWithUnit } from '@/i18n/formatters';
import { formatNumber } from '@/i18n/numberFormat';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { CalendarDate, ProductUnit } from '@/types/records';

import type { Locale } from '../context';

/** One field of a register, for both the CSV and the PDF. Null is a blank cell. */
export interface RegisterColumn<Line> {
  header: string;
  /** Follows `header` in the CSV, whose numbers carry no unit. */
  unit?: string;
  getValue: (line: Line) => string | number | null;
  /** Without it, the column is only in the CSV. */
  getText?: (line: Line) => string | null;
}

/** Columns that the PDF stacks in one table column, so that a wide register fits A4 portrait. */
export interface ColumnStack<Line> {
  widthPercent: number;
  columns: RegisterColumn<Line>[];
  isNumeric?: boolean;
}

export interface RegisterDefinition<Line> {
  stacks: ColumnStack<Line>[];
  /** A full-width row below the line in the PDF, and the last CSV column. Empty for none. */
  getRemark?: (line: Line) => string;
  isDeleted?: (line: Line) => boolean;
  /** The line as a row of a list on screen. */
  summarizeLine: (line: Line) => { title: string; details: (string | null)[]; value: string };
}

export function createTextColumn<Line>(
  header: string,
  selectText: (line: Line) => string | null | undefined,
): RegisterColumn<Line> {
  const getText = (line: Line): string | null => selectText(line) || null;
  return { header, getValue: getText, getText };
}

export function createDateColumn<Line>(
  { formatters }: Locale,
  header: string,
  getValue: (line: Line) => CalendarDate | null,
): RegisterColumn<Line> {
  function getText(line: Line): string | null {
    const date = getValue(line);
    return date && formatters.formatFullDate(date);
  }
  return { header, getValue, getText };
}

/** `blankText` stands for a missing number. */
export function createNumberColumn<Line>(
  header: string,
  selectNumber: (line: Line) => number | null | undefined,
  { unit, blankText = null }: { unit?: string; blankText?: string | null } = {},
): RegisterColumn<Line> {
  const getValue = (line: Line): number | string | null => selectNumber(line) ?? blankText;
  function getText(line: Line): string | null {
    const value = getValue(line);
    if (typeof value !== 'number') return value;
    return unit ? formatWithUnit(value, unit) : formatNumber(value, 3);
  }
  return { header, unit, getValue, getText };
}

/** A product quantity. Its unit differs by line, so the CSV needs a unit column beside it. */
export function createQuantityColumn<Line extends { unit: ProductUnit }>(
  header: string,
  getBaseUnits: (line: Line) => number,
): RegisterColumn<Line> {
  return {
    header,
    getValue: (line) => getBaseUnits(line) / BASE_UNITS_PER_UNIT[line.unit],
    getText: (line) => formatQuantity(getBaseUnits(line), line.unit),
  };
}
