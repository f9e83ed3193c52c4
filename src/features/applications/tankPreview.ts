import type { LotStock, ProductStock } from '@/db/queries/stock';
import type { Application } from '@/db/schema';
import { groupBy, sumBy } from '@/domain/collections';
import type { Doses } from '@/domain/doses';
import {
  getIntervalEnd,
  getLongestIntervals,
  INTERVAL_TYPES,
  MAX_PHI_DAYS,
  MAX_REI_HOURS,
  type Intervals,
} from '@/domain/safety';
import { BASE_UNITS_PER_UNIT, suggestLot } from '@/domain/stock';
import type { Translate } from '@/i18n';
import type { Formatters } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { CalendarDate, Instant, ProductUnit } from '@/types/records';

import { parseDraftNumber } from './tankRules';
import type { LineValues, TankForm } from './tankValues';

/** What a line would save as it is typed now. */
export interface LinePreview extends Doses, Intervals {
  product: ProductStock | undefined;
  unit: ProductUnit;
  /** The chosen lot, or else the suggested one. */
  lotId: string | null;
  /** Undefined when that lot is empty. */
  lot: LotStock | undefined;
  hasPrefilledIntervals: boolean;
}

/** The props of the fields of one line. */
export interface LineProps {
  form: TankForm;
  index: number;
  preview: LinePreview;
}

export function previewLine(
  t: Translate,
  line: LineValues,
  products: ProductStock[],
  date: CalendarDate,
): LinePreview {
  const product = products.find(({ id }) => id === line.productId);
  const lots = product?.lots ?? [];
  const doseOptions = { scale: BASE_UNITS_PER_UNIT[line.unit] };
  const actualDoseBaseUnits = parseDraftNumber(t, line.actualDoseBaseUnits, doseOptions);
  const lotId = line.lotId ?? suggestLot(lots, date, actualDoseBaseUnits ?? 0)?.id ?? null;
  const reiHours = parseDraftNumber(t, line.reiHours, { max: MAX_REI_HOURS }) ?? 0;
  const phiDays = parseDraftNumber(t, line.phiDays, { max: MAX_PHI_DAYS }) ?? 0;
  return {
    product,
    unit: line.unit,
    lotId,
    lot: lots.find(({ id }) => id === lotId),
    plannedDoseBaseUnits: parseDraftNumber(t, line.plannedDoseBaseUnits, doseOptions),
    actualDoseBaseUnits,
    reiHours,
    phiDays,
    hasPrefilledIntervals:
      line.prefilledIntervals?.reiHours === reiHours && line.prefilledIntervals.phiDays === phiDays,
  };
}

function sumDoses(lines: readonly Doses[]): number {
  return sumBy(lines, (line) => line.actualDoseBaseUnits ?? 0);
}

/** Describes each product's stock after saving. The doses of `savedApplications` return first. */
export function describeStockLeft(
  t: Translate,
  previews: LinePreview[],
  savedApplications: Application[],
): string[] {
  const dosedLines = previews.filter((preview) => preview.actualDoseBaseUnits !== null);
  return [...groupBy(dosedLines, (line) => line.product)].flatMap(([product, lines]) => {
    if (!product) return [];
    const savedLines = savedApplications.filter(({ productId }) => productId === product.id);
    const remainder = product.balanceBaseUnits + sumDoses(savedLines) - sumDoses(lines);
    const quantity = formatQuantity(Math.abs(remainder), product.unit);
    const text = t(remainder < 0 ? 'applications.summary.short' : 'applications.summary.leaves', {
      quantity,
    });
    return previews.length > 1 ? `${text} (${product.name})` : text;
  });
}

/** Describes when entry and harvest reopen after the tank's longest intervals. */
export function describeReopening(
  t: Translate,
  { formatInstant }: Formatters,
  previews: LinePreview[],
  appliedAt: Instant,
): string[] {
  return INTERVAL_TYPES.flatMap((type) => {
    const endsAt = getIntervalEnd(type, { ...getLongestIntervals(previews), appliedAt });
    return endsAt > appliedAt
      ? t(`applications.summary.${type}`, { time: formatInstant(endsAt) })
      : [];
  });
}
