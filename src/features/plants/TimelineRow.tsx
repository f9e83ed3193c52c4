import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/common';
import type { TimelineEntry } from '@/db/queries/plantTimeline';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWorkerMode } from '@/hooks/useStore';

import { describeTimelineEntry } from './timelineAppearance';
import { useGrowthFormatters } from './useGrowthFormatters';

interface TimelineRowProps {
  entry: TimelineEntry;
  isReadOnly: boolean;
}

/** Returns a function that opens the entry's record, or `undefined` when it has no screen. */
function useEntryLink({ entry, isReadOnly }: TimelineRowProps): (() => void) | undefined {
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  if (entry.kind === 'application' && !isWorkerMode)
    return () => navigation.navigate('Application', { applicationId: entry.application.id });
  if (entry.kind === 'issue' && !isWorkerMode)
    return () => navigation.navigate('HealthIssue', { reportId: entry.issue.reportId });
  if (entry.kind === 'issue' && !isReadOnly)
    return () => navigation.navigate('HealthIssueForm', { reportId: entry.issue.reportId });
  if (entry.kind === 'measurement' && !isReadOnly)
    return () => navigation.navigate('MeasurementForm', { measurementId: entry.measurement.id });
  return undefined;
}

export function TimelineRow(props: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { formatReading } = useGrowthFormatters();
  const openRecord = useEntryLink(props);
  return (
    <ListRow
      {...describeTimelineEntry(t, props.entry, formatReading)}
      variant="plain"
      onPress={openRecord}
      trailing={
        <Text variant="caption" color="muted">
          {formatRelativeDate(props.entry.date)}
        </Text>
      }
    />
  );
}
