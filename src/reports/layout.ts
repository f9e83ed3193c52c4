import { lightColors } from '@/theme/colors';
import type { Language } from '@/types/records';

import { Html, html, type HtmlContent } from './html';

/** A printable A4 document, before its fonts are embedded. */
export interface Report {
  title: string;
  language: Language;
  body: HtmlContent;
  /** Trusted CSS that is added after the shared rules. */
  styles?: string;
}

export interface ReportHeader {
  farmName: string;
  title: string;
  subtitle?: string;
}

export interface TableColumn<Row> {
  header: string;
  getCell: (row: Row) => HtmlContent;
  isNumeric?: boolean;
}

const { text, muted, primary, primaryContainer, border } = lightColors;

const SHARED_STYLES = `
  @page { size: A4; margin: 12mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${text}; font: 9.5pt/1.5 Inter, NotoSansSinhala, NotoSansTamil, sans-serif;
    font-variant-ligatures: no-contextual; overflow-wrap: break-word; }
  header { margin-bottom: 5mm; padding-bottom: 3mm; border-bottom: 0.6mm solid ${primary}; }
  header p { margin: 0; }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 6mm 0 2mm; font-size: 12pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr, img { break-inside: avoid; }
  th, td { padding: 1.2mm 1.6mm; border-bottom: 0.2mm solid ${border}; text-align: left; vertical-align: top; }
  th { background: ${primaryContainer}; }
  .farm-name { color: ${primary}; font-weight: 700; }
  .muted { color: ${muted}; }
  .numeric { text-align: right; }`;

export function renderHeader({ farmName, title, subtitle }: ReportHeader): Html {
  return html`<header>
    <p class="farm-name">${farmName}</p>
    <h1>${title}</h1>
    <p class="muted">${subtitle}</p>
  </header>`;
}

/** The header row repeats on every printed page. */
export function renderTable<Row>(columns: readonly TableColumn<Row>[], rows: readonly Row[]): Html {
  const getClass = (column: TableColumn<Row>): string => (column.isNumeric ? 'numeric' : '');
  const headerCells = columns.map(
    (column) => html`<th class="${getClass(column)}">${column.header}</th>`,
  );
  const renderCells = (row: Row): Html[] =>
    columns.map((column) => html`<td class="${getClass(column)}">${column.getCell(row)}</td>`);
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

export function renderDocument(
  { title, language, body, styles = '' }: Report,
  fontFaces: string,
): string {
  const styleElement = new Html(`<style>${fontFaces}${SHARED_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
