import type { Analytics } from '@/db/queries/analytics';
import type { BatchProfit } from '@/db/queries/batchProfits';
import { PROFIT_PARTS } from '@/db/queries/profitEntries';
import type { DateRange } from '@/domain/dates';
import type { Translate } from '@/i18n';
import { joinParts, type Formatters } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import { lightColors } from '@/theme/colors';
import type { Language } from '@/types/records';

import { html, type HtmlContent } from './html';
import { renderHeader, renderTable, type Report, type TableColumn } from './layout';
import { describeBatch, describeUnpricedWeight, getProfitLabel } from './profitLabels';

export interface SummaryContext {
  t: Translate;
  formatters: Formatters;
  language: Language;
  farmName: string;
  tunnelName: string;
  range: DateRange;
}

type Figure = [label: string, value: string];

const STYLES = `
.figures { display: flex; gap: 3mm; }
.figures p { flex: auto; margin: 0; padding: 3mm; border-radius: 3mm; background: ${lightColors.primaryContainer}; }
.figures b { display: block; font-size: 13pt; }
.lists { display: grid; grid-template-columns: 1fr 1fr; column-gap: 8mm; }
.lists section { break-inside: avoid; }
h2 + p { margin: -2mm 0 2mm; break-after: avoid; }
table { font-size: 8.5pt; }
td.numeric { white-space: nowrap; }`;

function createNumericColumn<Row>(
  header: string,
  getValue: (row: Row) => number | null,
  formatValue: (value: number) => string,
): TableColumn<Row> {
  function getCell(row: Row): string {
    const value = getValue(row);
    return value === null ? '–' : formatValue(value);
  }
  return { header, getCell, isNumeric: true };
}

function renderTotals(analytics: Analytics, { t, formatters }: SummaryContext): HtmlContent {
  const { formatMoney } = formatters;
  const { profitCents, costPerKgCents } = analytics;
  const figures: Figure[] = [
    [getProfitLabel(t, profitCents), formatMoney(profitCents)],
    [t('analytics.parts.revenue'), formatMoney(analytics.revenueCents)],
    [t('analytics.spending'), formatMoney(analytics.spendingCents)],
    [t('analytics.costPerKg'), costPerKgCents === null ? '–' : formatMoney(costPerKgCents)],
  ];
  return html`<div class="figures">
      ${figures.map(([label, value]) => html`<p>${label} <b>${value}</b></p>`)}
    </div>
    <p class="muted">${describeUnpricedWeight(t, formatters, analytics.unpricedGrams)}</p>`;
}

function renderMonths({ months }: Analytics, { t, formatters }: SummaryContext): HtmlContent {
  const { formatMoney, formatMonth } = formatters;
  if (months.length === 0) return html`<p>${t('common.noChartData')}</p>`;
  const columns: TableColumn<(typeof months)[number]>[] = [
    { header: t('analytics.month'), getCell: (row) => formatMonth(row.month) },
    createNumericColumn(t('analytics.parts.revenue'), (row) => row.revenueCents, formatMoney),
    createNumericColumn(t('analytics.spending'), (row) => row.spendingCents, formatMoney),
    createNumericColumn(
      t('analytics.profit'),
      (row) => row.revenueCents - row.spendingCents,
      formatMoney,
    ),
  ];
  return html`<h2>${t('analytics.byMonth')}</h2>
    ${renderTable(columns, months)}`;
}

function renderBatches({ batches }: Analytics, { t, formatters }: SummaryContext): HtmlContent {
  const { formatKilograms, formatMoney } = formatters;
  if (batches.length === 0) return null;
  const columns: TableColumn<BatchProfit>[] = [
    { header: t('common.batch'), getCell: (row) => describeBatch(t, row.batch) },
    ...PROFIT_PARTS.map((part) =>
      createNumericColumn<BatchProfit>(
        t(`analytics.parts.${part}`),
        (row) => row[`${part}Cents`],
        formatMoney,
      ),
    ),
    createNumericColumn(t('analytics.profit'), (row) => row.profitCents, formatMoney),
    createNumericColumn(t('analytics.costPerKg'), (row) => row.costPerKgCents, formatMoney),
    createNumericColumn(t('analytics.yieldPerPlant'), (row) => row.gramsPerPlant, formatKilograms),
  ];
  return html`<h2>${t('analytics.profitPerBatch')}</h2>
    <p class="muted">${t('analytics.wholeBatch')}</p>
    ${renderTable(columns, batches)}`;
}

function renderList(title: string, figures: readonly Figure[]): HtmlContent {
  if (figures.length === 0) return null;
  const rows = figures.map(
    ([label, value]) =>
      html`<tr>
        <td>${label}</td>
        <td class="numeric">${value}</td>
      </tr>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}

function renderLists(analytics: Analytics, { t, formatters }: SummaryContext): HtmlContent {
  const { formatKilograms, formatMoney } = formatters;
  const { categories, crops, grades, products } = analytics;
  const lists = [
    renderList(
      t('analytics.byCategory'),
      categories.map((row) => [
        t(`expenses.categories.${row.category}`),
        formatMoney(row.amountCents),
      ]),
    ),
    renderList(t('analytics.outsideBatches'), [
      [t('analytics.overhead'), formatMoney(analytics.overheadCents)],
      [t('analytics.notAllocated'), formatMoney(analytics.notAllocatedCents)],
    ]),
    renderList(
      t('analytics.yieldPerCrop'),
      crops.map((row) => [
        row.cropName ?? t('analytics.notSynced'),
        formatKilograms(row.marketableGrams),
      ]),
    ),
    renderList(t('analytics.gradeMix'), [
      ...grades.map((row): Figure => [
        t(`common.grades.${row.grade}`),
        formatKilograms(row.marketableGrams),
      ]),
      [t('harvests.waste'), formatKilograms(analytics.wasteGrams)],
    ]),
    renderList(
      t('analytics.productUse'),
      products.map((row) => [row.name, formatQuantity(row.usedBaseUnits, row.unit)]),
    ),
  ];
  return html`<div class="lists">${lists}</div>`;
}

export function buildAnalyticsSummary(analytics: Analytics, context: SummaryContext): Report {
  const { t, formatters, language, farmName, tunnelName, range } = context;
  const title = t('analytics.summaryTitle');
  const period = [range.startDate, range.endDate].map(formatters.formatFullDate).join(' – ');
  const body = [
    renderHeader({ farmName, title, subtitle: joinParts(period, tunnelName) }),
    renderTotals(analytics, context),
    renderMonths(analytics, context),
    renderBatches(analytics, context),
    renderLists(analytics, context),
  ];
  return { title, language, body, styles: STYLES };
}
