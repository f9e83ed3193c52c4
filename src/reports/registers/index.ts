import { findRecord } from '@/db/queries/records';
import { listRegisterLineIds, listRegisterLines, type RegisterLines } from '@/db/queries/registers';
import type { RegisterFilter } from '@/domain/registers';
import { formatTunnelName, joinParts } from '@/i18n/formatters';
import type { RegisterType } from '@/types/features/registers';

import { concatBytes } from '../bytes';
import type { ExportContext, ExportedDocument, Locale } from '../context';
import { encodeCsvHeader, encodeCsvRows } from '../csv';
import { html } from '../html';
import { createRecordPdf } from '../recordReport';
import type { RegisterDefinition } from './columns';
import { defineFertilizerRegister } from './fertilizer';
import { defineHarvestRegister } from './harvest';
import { definePesticideRegister } from './pesticide';
import { defineStockRegister } from './stock';
import {
  getCsvHeaders,
  getCsvRow,
  REGISTER_STYLES,
  renderRegisterLine,
  renderRegisterTable,
} from './table';

/** The system's renderer lays out the whole PDF in memory. A CSV has no limit. */
export const MAX_PDF_LINE_COUNT = 10_000;

const PAGE_SIZE = 200;

const DEFINITIONS: {
  [Type in RegisterType]: (locale: Locale) => RegisterDefinition<RegisterLines[Type]>;
} = {
  pesticide: definePesticideRegister,
  fertilizer: defineFertilizerRegister,
  harvest: defineHarvestRegister,
  stock: defineStockRegister,
};

export function defineRegister<Type extends RegisterType>(
  type: Type,
  locale: Locale,
): RegisterDefinition<RegisterLines[Type]> {
  return DEFINITIONS[type](locale);
}

/** Reads the register page by page, oldest line first, and returns each converted page. */
async function mapPages<Type extends RegisterType, Page>(
  { database, reportProgress }: ExportContext,
  type: Type,
  filter: RegisterFilter,
  convertPage: (lines: RegisterLines[Type][]) => Page,
): Promise<Page[]> {
  const ids = (await database.read((db) => listRegisterLineIds(db, type, filter))).reverse();
  const pages: Page[] = [];
  for (let offset = 0; offset < ids.length; offset += PAGE_SIZE) {
    const pageIds = ids.slice(offset, offset + PAGE_SIZE);
    pages.push(
      convertPage(await database.read((db) => listRegisterLines(db, type, filter, pageIds))),
    );
    await reportProgress((offset + pageIds.length) / ids.length);
  }
  return pages;
}

function getBaseName(type: RegisterType, { range }: RegisterFilter): string {
  return `${type}-register-${range.startDate}-to-${range.endDate}`;
}

export async function buildRegisterPdf(
  context: ExportContext,
  type: RegisterType,
  filter: RegisterFilter,
): Promise<ExportedDocument> {
  const { t, formatters, database } = context;
  const definition = defineRegister(type, context);
  const tunnel = await database.read((db) => findRecord(db, 'tunnel', filter.tunnelId));
  const pages = await mapPages(context, type, filter, (lines) =>
    lines.map((line) => renderRegisterLine(definition, line)),
  );
  const renderedLines = pages.flat();
  return createRecordPdf(context, {
    title: t(`registers.types.${type}.title`),
    subtitle: joinParts(
      [filter.range.startDate, filter.range.endDate].map(formatters.formatFullDate).join(' – '),
      tunnel ? formatTunnelName(tunnel) : t('common.allTunnels'),
      t('registers.lineCount', { count: renderedLines.length }),
    ),
    fileName: `${getBaseName(type, filter)}.pdf`,
    body: [
      type === 'stock' && tunnel && html`<p class="muted">${t('registers.stock.tunnelNote')}</p>`,
      renderRegisterTable(definition, renderedLines),
    ],
    styles: REGISTER_STYLES,
  });
}

export async function buildRegisterCsv(
  context: ExportContext,
  type: RegisterType,
  filter: RegisterFilter,
): Promise<ExportedDocument> {
  const definition = defineRegister(type, context);
  const header = encodeCsvHeader(getCsvHeaders(definition, context.t('registers.columns.remarks')));
  const pages = await mapPages(context, type, filter, (lines) =>
    encodeCsvRows(lines.map((line) => getCsvRow(definition, line))),
  );
  return {
    type: 'file',
    fileName: `${getBaseName(type, filter)}.csv`,
    mimeType: 'text/csv',
    bytes: concatBytes([header, ...pages]),
  };
}
