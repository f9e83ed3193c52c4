import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryScreen, Screen, ScreenContent, Section } from '@/components/common';
import { PhotoGallery } from '@/components/records';
import { getApplicationDetail, type ApplicationDetail } from '@/db/queries/applications';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ApplicationFacts } from './ApplicationFacts';
import { ApplicationRow } from './ApplicationRow';
import { DeleteApplicationSheet } from './DeleteApplicationSheet';

function ApplicationView({ detail }: { detail: ApplicationDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteSheet = useDisclosure();
  const { id, productName, tankId, irrigationLogId, deleted } = detail.application;
  const isEditable = !deleted && irrigationLogId === null;
  const otherApplications = detail.tankApplications.filter((other) => other.id !== id);
  return (
    <Screen
      title={productName ?? t('applications.application')}
      actions={[
        isEditable && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('ApplicationForm', { applicationId: id }),
        },
        isEditable && {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          onPress: deleteSheet.onOpen,
        },
      ]}
    >
      <ScreenContent>
        {!deleted && irrigationLogId !== null && (
          <Banner
            icon="water"
            tone="info"
            title={t('applications.irrigation.title')}
            message={t('applications.irrigation.message')}
            onPress={() => navigation.navigate('IrrigationForm', { irrigationLogId })}
          />
        )}
        <ApplicationFacts {...detail} />
        {otherApplications.length > 0 && (
          <Section title={t('applications.sameTank')}>
            {otherApplications.map((other) => (
              <ApplicationRow key={other.id} application={other} />
            ))}
          </Section>
        )}
        <PhotoGallery ownerType="application" ownerId={tankId} isReadOnly={deleted} />
      </ScreenContent>
      <DeleteApplicationSheet {...deleteSheet} detail={detail} />
    </Screen>
  );
}

export function ApplicationScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const { t } = useTranslation();
  const detailQuery = useDatabaseQuery(getApplicationDetail, route.params.applicationId);
  return (
    <QueryScreen title={t('applications.application')} query={detailQuery}>
      {(detail) => <ApplicationView detail={detail} />}
    </QueryScreen>
  );
}
