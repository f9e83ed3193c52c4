import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow } from '@/components/common';
import { getRecordSyncState } from '@/db/queries/syncState';
import type { Application } from '@/db/schema';
import { getIntervalEnd, INTERVAL_TYPES, type IntervalType } from '@/domain/safety';
import { INTERVAL_APPEARANCE } from '@/features/safety';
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
  const { formatInstant } = useFormatters();
  const now = useNow();
  const { icon, tone } = INTERVAL_APPEARANCE[type];
  const endsAt = getIntervalEnd(type, application);
  const hasWindow = !application.deleted && endsAt > application.appliedAt;
  const isRunning = hasWindow && endsAt > now;
  return (
    <ListRow
      icon={icon}
      tone={isRunning ? tone : 'neutral'}
      title={t(`applications.intervals.${type}`, {
        count: type === 'rei' ? application.reiHours : application.phiDays,
      })}
      subtitle={
        hasWindow &&
        t(isRunning ? 'safety.until' : 'applications.ended', { time: formatInstant(endsAt) })
      }
    />
  );
}

export function IntervalRows({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { data: syncState } = useDatabaseQuery(getRecordSyncState, application.id);
  return (
    <>
      {syncState === 'conflict' && (
        <Banner
          icon="call-split"
          tone="warning"
          title={t('common.syncMarks.conflict')}
          message={t('applications.conflictMessage')}
        />
      )}
      {INTERVAL_TYPES.map((type) => (
        <IntervalRow key={type} type={type} application={application} />
      ))}
    </>
  );
}
