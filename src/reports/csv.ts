import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's own pattern misses leading whitespace, multi-line text and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

function formatRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns the first bytes of a CSV file. */
export function encodeCsvHeader(headers: string[]): Uint8Array {
  return strToU8(BYTE_ORDER_MARK + formatRows([headers]));
}

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Numbers are not changed. */
export function encodeCsvRows(rows: CsvCell[][]): Uint8Array {
  return strToU8(formatRows(rows));
}
