import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text, TextButton } from '@/components/common';
import { listRecentApplications } from '@/db/queries/applications';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Target } from '@/types/records';

import { ApplicationRow } from './ApplicationRow';

const INITIAL_COUNT = 3;
const COUNT_STEP = 10;

function ApplicationsSection({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  // One more than is shown tells whether there are older ones.
  const { data: applications } = useDatabaseQuery(listRecentApplications, shownCount + 1, target);
  return (
    <Section
      title={t('applications.title')}
      action={{
        label: t('applications.log'),
        onPress: () => navigation.navigate('ApplicationForm', { target }),
      }}
    >
      {applications?.length === 0 && <Text color="muted">{t('applications.empty.title')}</Text>}
      {applications?.slice(0, shownCount).map((application) => (
        <ApplicationRow key={application.id} application={application} />
      ))}
      {applications !== undefined && applications.length > shownCount && (
        <TextButton
          icon="chevron-down"
          className="justify-center"
          label={t('applications.showOlder')}
          onPress={() => setShownCount(shownCount + COUNT_STEP)}
        />
      )}
    </Section>
  );
}

export function TunnelApplications({ tunnelId }: { tunnelId: string }): ReactNode {
  return <ApplicationsSection target={{ targetType: 'tunnel', targetId: tunnelId }} />;
}

export function BatchApplications({ batchId }: { batchId: string }): ReactNode {
  return <ApplicationsSection target={{ targetType: 'batch', targetId: batchId }} />;
}
