import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, IconCircle, ProgressBar, Text } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { IssueReport } from '@/db/queries/healthIssues';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { getIssueTitle, getSeverityBadge, ISSUE_ICONS } from './issueAppearance';

export function IssueReportCard({ report }: { report: IssueReport }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { type, name, note, openCount, plantCount } = report;
  const severityBadge = getSeverityBadge(t, report);
  const closedCount = plantCount - openCount;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle
          size={56}
          icon={ISSUE_ICONS[type]}
          tone={openCount > 0 ? severityBadge.tone : 'neutral'}
        />
        <View className="flex-1">
          <Text variant="figure">{getIssueTitle(t, report)}</Text>
          <Text variant="caption" color="muted">
            {joinParts(
              name !== null && t(`healthIssues.types.${type}`),
              report.tunnelCodes,
              formatRelativeDate(report.date),
            )}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge {...severityBadge} />
        {openCount > 0 ? (
          <Badge label={t('healthIssues.filters.open')} />
        ) : (
          <Badge tone="primary" icon="check-circle" label={t('healthIssues.filters.closed')} />
        )}
        <SyncMark recordId={report.id} />
      </View>
      {note !== null && <Text>{note}</Text>}
      {plantCount > 1 && (
        <View className="gap-1.5">
          <ProgressBar ratio={closedCount / plantCount} />
          <Text variant="caption" color="muted">
            {t('healthIssues.progress', { closedCount, plantCount })}
          </Text>
        </View>
      )}
    </Card>
  );
}
