import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { listAudits, type AuditSummary } from '@/db/queries/audits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

export function AuditsTile(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { data: audits } = useDatabaseQuery(listAudits, 1);

  function describeLatest(audit: AuditSummary | undefined): string {
    if (!audit) return t('applications.noneYet');
    if (audit.status === 'draft') return t('audits.answeredCount', { ...audit.score });
    return t('applications.latest', { date: formatDate(audit.date) });
  }

  return (
    <Tile
      icon="clipboard-check"
      iconColor="tileGreen"
      title={t('audits.title')}
      figure={audits && describeLatest(audits[0])}
      onPress={() => navigation.navigate('Audits')}
    />
  );
}
