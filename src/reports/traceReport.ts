import type { ApplicationLine } from '@/db/queries/applicationLines';
import {
  getTrace,
  listTraceApplications,
  TRACE_GROUPS,
  type TraceGroup,
} from '@/db/queries/traces';
import { joinParts } from '@/i18n/formatters';

import type { ExportContext, ExportedDocument, Locale } from './context';
import { html, type HtmlContent } from './html';
import { createRecordPdf, renderFacts } from './recordReport';
import { createApplicationColumns } from './registers/applicationColumns';
import type { RegisterDefinition } from './registers/columns';
import { describeOverride } from './registers/harvest';
import { definePesticideRegister } from './registers/pesticide';
import { REGISTER_STYLES, renderRegisterLine, renderRegisterTable } from './registers/table';
import { listTraceSteps } from './traceSteps';

/** Daily fertigation makes hundreds of lines, so each fertilizer takes one line of text. */
function defineTable(locale: Locale, group: TraceGroup): RegisterDefinition<ApplicationLine> {
  const definition = definePesticideRegister(locale);
  if (group === 'pesticide') return definition;
  const column = createApplicationColumns(locale);
  const stacks = [
    { widthPercent: 16, columns: [column.date] },
    { widthPercent: 11, columns: [column.tunnel] },
    { widthPercent: 25, columns: [column.product] },
    { widthPercent: 14, columns: [column.lot] },
    { widthPercent: 13, columns: [column.dose] },
    { widthPercent: 21, columns: [column.method] },
  ];
  return { ...definition, stacks };
}

async function renderGroup(
  context: ExportContext,
  group: TraceGroup,
  ids: string[],
): Promise<HtmlContent> {
  const { t, database } = context;
  const heading = html`<h2>${t(`traceability.groups.${group}`, { total: ids.length })}</h2>`;
  if (ids.length === 0) return [heading, html`<p>${t('traceability.noApplications')}</p>`];
  const definition = defineTable(context, group);
  const lines = await database.read((db) => listTraceApplications(db, ids));
  const renderedLines = lines.reverse().map((line) => renderRegisterLine(definition, line));
  return html`<section class="${group}">
    ${heading}${renderRegisterTable(definition, renderedLines)}
  </section>`;
}

export async function buildTracePdf(
  context: ExportContext,
  pickingId: string,
): Promise<ExportedDocument> {
  const { t, database, reportProgress } = context;
  const trace = await database.read((db) => getTrace(db, pickingId));
  const { picking, violation, applicationIds } = trace;
  const facts = listTraceSteps(context, trace).map(({ name, title, details }) => ({
    label: t(`traceability.steps.${name}`),
    value: html`<b>${title}</b>
      <p>${joinParts(...details)}</p>`,
  }));
  const body: HtmlContent[] = [
    renderFacts(facts),
    violation &&
      html`<p class="alert">${describeOverride(context, violation, violation.reasons)}</p>`,
  ];
  for (const [index, group] of TRACE_GROUPS.entries()) {
    await reportProgress(index / TRACE_GROUPS.length);
    body.push(await renderGroup(context, group, applicationIds[group]));
  }
  return createRecordPdf(context, {
    title: t('harvests.traceCode', { code: picking.traceCode }),
    subtitle: t('harvests.traceHint'),
    fileName: `trace-${picking.traceCode}.pdf`,
    body,
    styles: `${REGISTER_STYLES} .fertilizer .register td p { font-weight: 400; }`,
  });
}
