import { lightColors } from '@/theme/colors';

import type { CsvCell } from '../csv';
import { html, type Html, type HtmlContent } from '../html';
import type { ColumnStack, RegisterDefinition } from './columns';

/** Each line of a stack has its own style, which ties a value to its header. */
export const REGISTER_STYLES = `
.register { table-layout: fixed; font-size: 8pt; line-height: 1.4; }
.register tbody { break-inside: avoid; border-bottom: 0.2mm solid ${lightColors.border}; }
.register th { font-weight: 400; }
.register th, .register td { padding: 1mm 1.2mm; border: 0; }
.register p:first-child { font-weight: 700; }
.register p:nth-child(3) { color: ${lightColors.muted}; }
.register .deleted p { text-decoration: line-through; }
.register .alert { padding-top: 0; }
.register th:lang(ta) { font-size: 7pt; }`;

const BLANK_TEXT = '–';

function getClassName({ isNumeric }: { isNumeric?: boolean }): string {
  return isNumeric ? 'numeric' : '';
}

function renderCell<Line>(stack: ColumnStack<Line>, line: Line): Html {
  const texts = stack.columns.flatMap(({ getText }) => (getText ? [getText(line)] : []));
  // A dash keeps the later values of the stack in position, so trailing blanks need none.
  while (texts.at(-1) === null) texts.pop();
  const paragraphs = texts.map((text) => html`<p>${text ?? BLANK_TEXT}</p>`);
  return html`<td class="${getClassName(stack)}">${paragraphs}</td>`;
}

export function renderRegisterLine<Line>(
  { stacks, getRemark, isDeleted }: RegisterDefinition<Line>,
  line: Line,
): Html {
  const remark = getRemark?.(line);
  const cells = stacks.map((stack) => renderCell(stack, line));
  return html`<tbody>
    <tr class="${isDeleted?.(line) && 'deleted'}">
      ${cells}
    </tr>
    ${
      remark &&
      html`<tr>
        <td class="alert" colspan="${stacks.length}">${remark}</td>
      </tr>`
    }
  </tbody>`;
}

/** `renderedLines` come from `renderRegisterLine`. */
export function renderRegisterTable<Line>(
  { stacks }: RegisterDefinition<Line>,
  renderedLines: HtmlContent,
): Html {
  const headerCells = stacks.map((stack) => {
    const headers = stack.columns.map(({ header, getText }) => getText && html`<p>${header}</p>`);
    return html`<th class="${getClassName(stack)}" style="width: ${stack.widthPercent}%">
      ${headers}
    </th>`;
  });
  return html`<table class="register">
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    ${renderedLines}
  </table>`;
}

export function getCsvHeaders<Line>(
  { stacks, getRemark }: RegisterDefinition<Line>,
  remarkHeader: string,
): string[] {
  const headers = stacks
    .flatMap((stack) => stack.columns)
    .map(({ header, unit }) => (unit ? `${header} (${unit})` : header));
  return getRemark ? [...headers, remarkHeader] : headers;
}

export function getCsvRow<Line>(
  { stacks, getRemark }: RegisterDefinition<Line>,
  line: Line,
): CsvCell[] {
  const cells = stacks.flatMap((stack) => stack.columns).map((column) => column.getValue(line));
  return getRemark ? [...cells, getRemark(line)] : cells;
}
