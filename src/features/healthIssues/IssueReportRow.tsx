import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { IssueReport } from '@/db/queries/healthIssues';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { getIssueTitle, getSeverityBadge, ISSUE_ICONS } from './issueAppearance';

export function IssueReportRow({ report }: { report: IssueReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormatters();
  const severityBadge = getSeverityBadge(t, report);
  const location =
    report.plantCount === 1
      ? report.plantCode
      : joinParts(report.tunnelCodes, t('common.plantCount', { count: report.plantCount }));
  return (
    <ListRow
      icon={ISSUE_ICONS[report.type]}
      tone={report.openCount > 0 ? severityBadge.tone : 'neutral'}
      title={getIssueTitle(t, report)}
      subtitle={joinParts(location, formatRelativeDate(report.date))}
      trailing={
        <>
          <SyncMark recordId={report.id} />
          <Badge {...severityBadge} />
        </>
      }
      onPress={() => navigation.navigate('HealthIssue', { reportId: report.reportId })}
    />
  );
}
