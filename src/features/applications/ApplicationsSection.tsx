import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '@/components/common';
import { listRecentApplications } from '@/db/queries/applications';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Target } from '@/types/records';

import { ApplicationRow } from './ApplicationRow';

const RECENT_COUNT = 3;

function ApplicationsSection({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: applications } = useDatabaseQuery(listRecentApplications, RECENT_COUNT, target);
  return (
    <Section
      title={t('applications.title')}
      action={{
        label: t('applications.log'),
        onPress: () => navigation.navigate('ApplicationForm', { target }),
      }}
    >
      {applications?.length === 0 && <Text color="muted">{t('applications.empty.title')}</Text>}
      {applications?.map((application) => (
        <ApplicationRow key={application.id} application={application} />
      ))}
    </Section>
  );
}

export function TunnelApplications({ tunnelId }: { tunnelId: string }): ReactNode {
  return <ApplicationsSection target={{ targetType: 'tunnel', targetId: tunnelId }} />;
}

export function BatchApplications({ batchId }: { batchId: string }): ReactNode {
  return <ApplicationsSection target={{ targetType: 'batch', targetId: batchId }} />;
}
