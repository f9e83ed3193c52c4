import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow } from '@/components/common';
import { listApplicationLines } from '@/db/queries/applicationLines';
import type { ApplicationDetail } from '@/db/queries/applications';
import type { Application } from '@/db/schema';
import {
  getIntervalEnd,
  getLongestIntervals,
  INTERVAL_TYPES,
  type IntervalType,
} from '@/domain/safety';
import { formatIntervalEnd, INTERVAL_APPEARANCE } from '@/features/safety';
import { useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

function IntervalRow({
  type,
  application,
}: {
  type: IntervalType;
  application: Application;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const { icon, tone } = INTERVAL_APPEARANCE[type];
  const endsAt = getIntervalEnd(type, application);
  if (endsAt === application.appliedAt) return null;
  const isRunning = endsAt > now;
  return (
    <ListRow
      icon={icon}
      tone={isRunning ? tone : 'neutral'}
      title={t(`applications.intervals.${type}`, {
        count: type === 'rei' ? application.reiHours : application.phiDays,
      })}
      subtitle={t(isRunning ? 'safety.until' : 'applications.ended', {
        time: formatIntervalEnd(formatters, endsAt),
      })}
    />
  );
}

/** Shows the longest intervals of the tank and of its conflicting versions, because those apply. */
export function IntervalRows({ application, tankApplications }: ApplicationDetail): ReactNode {
  const { t } = useTranslation();
  const ids = [application, ...tankApplications].map(({ id }) => id);
  const { data: lines = [] } = useDatabaseQuery(listApplicationLines, ids);
  const conflictingLines = lines.filter((line) => line.hasConflict);
  const intervals = getLongestIntervals([...tankApplications, ...conflictingLines]);
  return (
    <>
      {conflictingLines.length > 0 && (
        <Banner
          icon="call-split"
          tone="warning"
          title={t('common.syncMarks.conflict')}
          message={t('applications.conflictMessage')}
        />
      )}
      {INTERVAL_TYPES.map((type) => (
        <IntervalRow key={type} type={type} application={{ ...application, ...intervals }} />
      ))}
    </>
  );
}
