import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { listRecentApplications } from '@/db/queries/applications';
import { toCalendarDate } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

export function ApplicationsTile(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const navigation = useAppNavigation();
  const { data: applications } = useDatabaseQuery(listRecentApplications, 1);
  const latest = applications?.[0];
  const figure = latest
    ? t('applications.latest', { date: formatRelativeDate(toCalendarDate(latest.appliedAt)) })
    : t('applications.noneYet');
  return (
    <Tile
      icon="spray"
      iconColor="tileOrange"
      title={t('applications.title')}
      figure={applications && figure}
      onPress={() => navigation.navigate('Applications')}
    />
  );
}
