import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { getApplicationDetail } from '@/db/queries/applications';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { ApplicationForm } from './ApplicationForm';

function EditApplicationScreen({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation();
  const detailQuery = useDatabaseQuery(getApplicationDetail, applicationId);
  return (
    <QueryScreen title={t('applications.edit')} query={detailQuery}>
      {({ tankApplications }) => <ApplicationForm savedApplications={tankApplications} />}
    </QueryScreen>
  );
}

export function ApplicationFormScreen({ route }: ScreenProps<'ApplicationForm'>): ReactNode {
  const { applicationId, target, productType } = route.params ?? {};
  if (applicationId) return <EditApplicationScreen applicationId={applicationId} />;
  return <ApplicationForm savedApplications={[]} target={target} productType={productType} />;
}
