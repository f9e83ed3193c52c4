import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { IrrigationSummary } from '@/db/queries/irrigation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { formatWithUnit, joinParts } from '@/i18n/formatters';

import { describeTunnel, formatReadings } from './waterText';

export function IrrigationRow({ log }: { log: IrrigationSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLitres, formatRelativeDate } = useFormatters();
  const { id, minutes, recipeId } = log;
  return (
    <ListRow
      icon={recipeId ? 'flask' : 'water'}
      tone={recipeId ? 'accent' : 'info'}
      title={describeTunnel(t, log.tunnel)}
      subtitle={joinParts(
        formatRelativeDate(log.date),
        minutes !== null && formatWithUnit(minutes, t('water.minutesUnit')),
        log.recipeName,
        formatReadings(log.measuredEc, log.measuredPh),
      )}
      value={formatLitres(log.volumeMl)}
      trailing={<SyncMark recordId={id} />}
      onPress={() => navigation.navigate('IrrigationForm', { irrigationLogId: id })}
    />
  );
}
