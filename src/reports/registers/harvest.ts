import type { HarvestRegisterLine } from '@/db/queries/harvestLines';
import type { PhiViolation } from '@/db/queries/safetyViolations';
import { toTimeOfDay } from '@/domain/dates';
import { GRAMS_PER_KG } from '@/domain/units';
import { joinParts } from '@/i18n/formatters';

import type { Locale } from '../context';
import { formatCropVariety } from './applicationColumns';
import {
  createDateColumn,
  createNumberColumn,
  createTextColumn,
  type RegisterDefinition,
} from './columns';

/** Names each waiting period that a picking was inside, and the reasons given. Empty for none. */
export function describeOverride(
  { t, formatters }: Locale,
  violation: PhiViolation | null,
  reasons: readonly string[],
): string {
  const windows = (violation?.windows ?? []).map(({ productName, endsAt }) =>
    t('registers.remarks.window', {
      product: productName ?? t('safety.notSynced'),
      time: formatters.formatFullInstant(endsAt),
    }),
  );
  return joinParts(
    violation && t('safety.violation.title'),
    ...windows,
    ...reasons.map((reason) => t('registers.remarks.override', { reason })),
    violation?.needsReason && t('registers.remarks.noReason'),
  );
}

export function defineHarvestRegister(locale: Locale): RegisterDefinition<HarvestRegisterLine> {
  const { t, formatters } = locale;
  return {
    stacks: [
      {
        widthPercent: 15,
        columns: [
          createDateColumn(locale, t('common.date'), (line) => line.date),
          {
            header: t('common.time'),
            getValue: ({ pickedAt }) => pickedAt && toTimeOfDay(pickedAt),
            getText: ({ pickedAt }) => pickedAt && formatters.formatTime(toTimeOfDay(pickedAt)),
          },
        ],
      },
      {
        widthPercent: 16,
        columns: [
          createTextColumn(t('traceability.code'), (line) => line.traceCode),
          createTextColumn(t('common.tunnel'), (line) => line.tunnelCode),
        ],
      },
      {
        widthPercent: 28,
        columns: [
          createTextColumn(t('common.batch'), (line) => line.batchName),
          createTextColumn(t('registers.columns.crop'), formatCropVariety),
        ],
      },
      {
        widthPercent: 25,
        columns: [
          createTextColumn(t('registers.columns.grade'), (line) =>
            t(`common.grades.${line.grade}`),
          ),
          createTextColumn(t('sales.buyer'), (line) => line.buyerName),
        ],
      },
      {
        widthPercent: 16,
        isNumeric: true,
        columns: [
          createNumberColumn(t('harvests.yield'), (line) => line.marketableGrams / GRAMS_PER_KG, {
            unit: 'kg',
          }),
          createNumberColumn(t('harvests.waste'), (line) => line.wasteGrams / GRAMS_PER_KG, {
            unit: 'kg',
          }),
        ],
      },
    ],
    getRemark: (line) => describeOverride(locale, line.violation, line.overrideReasons),
    summarizeLine: (line) => ({
      title: line.batchName ?? t('safety.notSynced'),
      details: [
        joinParts(formatters.formatRelativeDate(line.date), t(`common.grades.${line.grade}`)),
        line.buyerName,
        line.traceCode,
      ],
      value: formatters.formatKilograms(line.marketableGrams),
    }),
  };
}
