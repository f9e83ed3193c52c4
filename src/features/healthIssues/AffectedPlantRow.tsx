import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components/common';
import { HEALTH_APPEARANCE } from '@/components/records';
import type { AffectedPlant, IssueReport } from '@/db/queries/healthIssues';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { useIssueResolution } from './useIssueResolution';

interface AffectedPlantRowProps {
  report: IssueReport;
  plant: AffectedPlant;
}

export function AffectedPlantRow({ report, plant }: AffectedPlantRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const setResolved = useIssueResolution();
  const { id: plantId, code, health, resolvedOn } = plant;
  const isResolved = resolvedOn !== null;
  const hasOwnButton = report.plantCount > 1 && plant.endedOn === null;
  return (
    <ListRow
      {...HEALTH_APPEARANCE[health]}
      title={code}
      subtitle={joinParts(
        t(`common.health.${health}`),
        isResolved && t('healthIssues.resolvedOn', { date: formatDate(resolvedOn) }),
      )}
      onPress={() => navigation.navigate('Plant', { plantId })}
      control={
        hasOwnButton && (
          <IconButton
            variant={isResolved ? 'plain' : 'outlined'}
            icon={isResolved ? 'restore' : 'check'}
            label={t(isResolved ? 'healthIssues.reopenFor' : 'healthIssues.resolveFor', { code })}
            onPress={() => setResolved({ reportId: report.reportId, plantId }, !isResolved)}
          />
        )
      }
    />
  );
}
