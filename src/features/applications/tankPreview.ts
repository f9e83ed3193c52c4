import { readTypedNumber } from '@/components/forms';
import type { LotStock, ProductStock } from '@/db/queries/stock';
import type { Application } from '@/db/schema';
import { sumBy } from '@/domain/collections';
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
import { formatIntervalEnd } from '@/features/safety';
import type { Translate } from '@/i18n';
import type { Formatters } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { CalendarDate, Instant, ProductUnit } from '@/types/records';

import type { LineValues, TankForm } from './tankValues';

/** What a line would save as it is typed now. */
export interface LinePreview extends Doses, Intervals {
  productId: string | null;
  /** Undefined also for a deleted product. */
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
  const actualDoseBaseUnits = readTypedNumber(t, line.actualDoseBaseUnits, doseOptions);
  const lotId = line.lotId ?? suggestLot(lots, date, actualDoseBaseUnits ?? 0)?.id ?? null;
  const reiHours = readTypedNumber(t, line.reiHours, { max: MAX_REI_HOURS }) ?? 0;
  const phiDays = readTypedNumber(t, line.phiDays, { max: MAX_PHI_DAYS }) ?? 0;
  return {
    productId: line.productId,
    product,
    unit: line.unit,
    lotId,
    lot: lots.find(({ id }) => id === lotId),
    plannedDoseBaseUnits: readTypedNumber(t, line.plannedDoseBaseUnits, doseOptions),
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

/** Describes the lot of `line` after saving. The doses of `savedApplications` return first. */
export function describeStockLeft(
  t: Translate,
  line: LinePreview,
  previews: LinePreview[],
  savedApplications: Application[],
): string | undefined {
  const { product, lot, lotId, actualDoseBaseUnits } = line;
  if (!product || actualDoseBaseUnits === null) return undefined;
  const remainder =
    (lot?.balanceBaseUnits ?? 0) +
    sumDoses(savedApplications.filter((saved) => saved.lotId === lotId)) -
    sumDoses(previews.filter((other) => other.product === product && other.lotId === lotId));
  const quantity = formatQuantity(Math.abs(remainder), product.unit);
  return t(remainder < 0 ? 'applications.summary.short' : 'applications.summary.leaves', {
    quantity,
  });
}

/** Describes when entry and harvest reopen after the tank's longest intervals. */
export function describeReopening(
  t: Translate,
  formatters: Formatters,
  previews: LinePreview[],
  appliedAt: Instant,
): string[] {
  return INTERVAL_TYPES.flatMap((type) => {
    const endsAt = getIntervalEnd(type, { ...getLongestIntervals(previews), appliedAt });
    return endsAt > appliedAt
      ? t(`applications.summary.${type}`, { time: formatIntervalEnd(formatters, endsAt) })
      : [];
  });
}
