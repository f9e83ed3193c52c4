import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { countOpenIssues } from '@/db/queries/healthIssues';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function HealthIssuesTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: counts } = useDatabaseQuery(countOpenIssues);
  return (
    <Tile
      icon="bug"
      iconColor="tileOrange"
      title={t('healthIssues.title')}
      figure={counts && t('healthIssues.openCount', { count: counts.reportCount })}
      onPress={() => navigation.navigate('HealthIssues')}
    />
  );
}
