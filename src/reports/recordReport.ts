import { joinParts } from '@/i18n/formatters';
import { lightColors } from '@/theme/colors';

import type { ExportContext, ExportedDocument } from './context';
import { html, type Html, type HtmlContent } from './html';
import { renderHeader } from './layout';

interface RecordReport {
  title: string;
  subtitle?: string;
  fileName: string;
  body: HtmlContent;
  styles?: string;
}

const STYLES = `
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt Inter; color: ${lightColors.muted}; } }
td, th { overflow-wrap: anywhere; }
td p, th p { margin: 0; }
.facts th { width: 28%; }
.alert { color: ${lightColors.error}; font-weight: 700; }`;

/** A two-column table of labels and values. */
export function renderFacts(facts: readonly { label: string; value: HtmlContent }[]): Html {
  const rows = facts.map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** A PDF for an auditor: the shared header, the date of the export and page numbers. */
export function createRecordPdf(
  { t, formatters, language, farmName, today }: ExportContext,
  { title, subtitle, fileName, body, styles = '' }: RecordReport,
): ExportedDocument {
  const exportDate = t('dataExport.document.exportedOn', {
    date: formatters.formatFullDate(today),
  });
  const header = renderHeader({ farmName, title, subtitle: joinParts(subtitle, exportDate) });
  return {
    type: 'pdf',
    fileName,
    report: { title, language, body: [header, body], styles: STYLES + styles },
  };
}
