import type { ApplicationLine, CropVariety } from '@/db/queries/applicationLines';
import { toCalendarDate, toTimeOfDay } from '@/domain/dates';
import type { Translate } from '@/i18n';
import { joinParts } from '@/i18n/formatters';

import type { Locale } from '../context';
import {
  createDateColumn,
  createNumberColumn,
  createQuantityColumn,
  createTextColumn,
  type RegisterColumn,
} from './columns';

type ColumnName =
  | 'date'
  | 'time'
  | 'tunnel'
  | 'target'
  | 'crop'
  | 'product'
  | 'ingredient'
  | 'lot'
  | 'dose'
  | 'unit'
  | 'method'
  | 'reason'
  | 'operator'
  | 'temperature'
  | 'humidity'
  | 'wind'
  | 'rei'
  | 'phi';

/** "Bell pepper (Red Knight)" */
export function formatCropVariety({ cropName, variety }: CropVariety): string {
  return cropName && variety ? `${cropName} (${variety})` : (cropName ?? variety ?? '');
}

export function getApplicationRemark(t: Translate, line: ApplicationLine): string {
  const reason = line.deleteReason ?? t('applications.notRecorded');
  return joinParts(
    line.deleted && t('registers.remarks.deleted', { reason }),
    line.hasConflict && t('registers.remarks.conflict'),
  );
}

export function createApplicationColumns(
  locale: Locale,
): Record<ColumnName, RegisterColumn<ApplicationLine>> {
  const { t, formatters } = locale;
  const blankText = t('applications.notRecorded');
  return {
    date: createDateColumn(locale, t('common.date'), (line) => toCalendarDate(line.appliedAt)),
    time: {
      header: t('common.time'),
      getValue: (line) => toTimeOfDay(line.appliedAt),
      getText: (line) => formatters.formatTime(toTimeOfDay(line.appliedAt)),
    },
    tunnel: createTextColumn(t('common.tunnel'), (line) => line.tunnelCodes),
    target: createTextColumn(t('applications.target'), (line) =>
      line.targetType === 'tunnel' ? t('registers.wholeTunnel') : line.targetName,
    ),
    crop: createTextColumn(t('registers.columns.crop'), (line) =>
      line.crops.map(formatCropVariety).join(', '),
    ),
    product: createTextColumn(
      t('inventory.product'),
      (line) => line.productName ?? t('safety.notSynced'),
    ),
    ingredient: createTextColumn(t('inventory.activeIngredient'), (line) => line.activeIngredient),
    lot: createTextColumn(t('inventory.lotNumber'), (line) => line.lotNumber),
    dose: createQuantityColumn(t('registers.columns.dose'), (line) => line.actualDoseBaseUnits),
    unit: { header: t('inventory.unit'), getValue: (line) => line.unit },
    method: createTextColumn(t('applications.method'), (line) =>
      t(`common.methods.${line.method}`),
    ),
    reason: createTextColumn(t('applications.reason'), (line) => line.reason),
    operator: createTextColumn(t('applications.operator'), (line) => line.operator),
    temperature: createNumberColumn(t('applications.temperature'), (line) => line.tempC, {
      unit: '°C',
      blankText,
    }),
    humidity: createNumberColumn(t('applications.humidity'), (line) => line.humidityPct, {
      unit: '%',
      blankText,
    }),
    wind: createNumberColumn(t('applications.wind'), (line) => line.windMs, {
      unit: 'm/s',
      blankText,
    }),
    rei: {
      header: t('registers.columns.rei'),
      unit: t('applications.hours'),
      getValue: (line) => line.reiHours,
      getText: (line) => t('registers.hourCount', { count: line.reiHours }),
    },
    phi: {
      header: t('registers.columns.phi'),
      unit: t('applications.days'),
      getValue: (line) => line.phiDays,
      getText: (line) => t('common.dayCount', { count: line.phiDays }),
    },
  };
}
