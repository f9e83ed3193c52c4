import Papa from 'papaparse';

import { createI18n } from '@/i18n';
import { createFormatters } from '@/i18n/formatters';
import type { ExportContext, ExportedDocument } from '@/reports/context';
import { html } from '@/reports/html';
import type { Language } from '@/types/records';

const TODAY = '2027-01-09';

export function createExportContext(
  { database }: Pick<ExportContext, 'database'>,
  language: Language = 'en',
): ExportContext {
  const { t } = createI18n(language);
  return {
    t,
    language,
    database,
    today: TODAY,
    farmName: 'Hill View Farm',
    formatters: createFormatters({ t, today: TODAY, currency: 'LKR', unitSystem: 'metric' }),
    reportProgress: async () => undefined,
  };
}

/** Returns the report's body without its tags. Entities stay escaped. */
export function getReportText(document: ExportedDocument): string {
  if (document.type === 'file') throw new Error(`${document.fileName} is not a report`);
  const { markup } = html`${document.report.body}`;
  return markup.replace(/(?:<[^>]+>|\s)+/g, ' ');
}

/** Returns a record per row, keyed by header. */
export function parseCsv(bytes: Uint8Array): Record<string, string>[] {
  const text = Buffer.from(bytes).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
