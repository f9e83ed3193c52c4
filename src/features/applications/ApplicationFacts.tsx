import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, DetailList, SummaryCard } from '@/components/common';
import type { ApplicationDetail } from '@/db/queries/applications';
import { toCalendarDate } from '@/domain/dates';
import { isExpired } from '@/domain/stock';
import { useFormatters } from '@/hooks/useFormatters';
import { formatQuantity } from '@/i18n/quantityFormat';

import { DoseBadge } from './DoseBadge';
import { IntervalRows } from './IntervalRows';

export function ApplicationFacts(detail: ApplicationDetail): ReactNode {
  const { application, lot } = detail;
  const { t } = useTranslation();
  const { formatInstant, formatLitres, formatNumber } = useFormatters();
  const { appliedAt, plannedDoseBaseUnits, unit, waterMl } = application;
  const formatReading = (reading: number | null, suffix: string): string =>
    reading === null ? t('applications.notRecorded') : formatNumber(reading) + suffix;
  return (
    <>
      {application.deleted && (
        <Banner
          icon="trash-can-outline"
          tone="error"
          title={t('common.deleted')}
          message={application.deleteReason ?? undefined}
        />
      )}
      <SummaryCard
        label={formatInstant(appliedAt)}
        value={formatQuantity(application.actualDoseBaseUnits, unit)}
        figures={[
          {
            label: t('applications.target'),
            value: application.targetName ?? t('safety.notSynced'),
          },
          { label: t('applications.method'), value: t(`common.methods.${application.method}`) },
          { label: t('inventory.lotNumber'), value: lot?.lotNumber ?? t('common.notSet') },
        ]}
      />
      <DoseBadge doses={application} />
      {lot && isExpired(lot, toCalendarDate(appliedAt)) && (
        <Badge tone="warning" icon="alert" label={t('applications.expiredLot')} />
      )}
      <IntervalRows {...detail} />
      <DetailList
        details={[
          {
            label: t('applications.plannedDose'),
            value: plannedDoseBaseUnits !== null && formatQuantity(plannedDoseBaseUnits, unit),
          },
          { label: t('applications.water'), value: waterMl !== null && formatLitres(waterMl) },
          { label: t('applications.reason'), value: application.reason },
          { label: t('applications.operator'), value: application.operator },
          { label: t('applications.temperature'), value: formatReading(application.tempC, ' °C') },
          { label: t('applications.humidity'), value: formatReading(application.humidityPct, '%') },
          { label: t('applications.wind'), value: formatReading(application.windMs, ' m/s') },
        ]}
      />
    </>
  );
}
