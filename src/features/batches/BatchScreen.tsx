import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Banner,
  QueryScreen,
  Screen,
  ScreenContent,
  ScreenFooter,
  type SheetAction,
} from '@/components/common';
import { Slot } from '@/components/extensions';
import { PhotoGallery } from '@/components/records';
import { deleteBatch } from '@/db/commands/batches';
import { getBatchDetail, type BatchDetail } from '@/db/queries/batches';
import { SafetyBanners } from '@/features/safety';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDeleteCommand } from '@/hooks/useDeleteCommand';
import { useDisclosure } from '@/hooks/useDisclosure';

import { BatchFacts } from './BatchFacts';
import { BatchHeader } from './BatchHeader';
import { BatchLifecycleButtons } from './BatchLifecycleButtons';
import { BatchPlantsSection } from './BatchPlantsSection';
import { useBatchLinks } from './useBatchLinks';

function BatchView({ batch }: { batch: BatchDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteCommand();
  const menu = useDisclosure();
  const links = useBatchLinks(batch.id);
  const isEditable = batch.status !== 'completed';
  const deleteAction: SheetAction = {
    icon: 'trash-can-outline',
    tone: 'error',
    label: t('common.delete'),
    onPress: () =>
      deleteRecord({
        name: batch.name,
        consequence:
          batch.plantCount > 0
            ? t('batches.deleteConsequence', { count: batch.plantCount })
            : undefined,
        command: (transaction) => deleteBatch(transaction, batch.id),
        onDeleted: navigation.goBack,
      }),
  };

  return (
    <Screen
      title={t('batches.title')}
      actions={[
        isEditable && links.edit,
        isEditable && {
          icon: 'dots-horizontal',
          label: t('common.moreActions'),
          onPress: menu.onOpen,
        },
      ]}
    >
      <ScreenContent>
        <BatchHeader batch={batch} />
        <SafetyBanners target={{ targetType: 'batch', targetId: batch.id }} />
        {!isEditable && (
          <Banner
            tone="neutral"
            icon="lock-outline"
            title={t('batches.readOnly.title')}
            message={t('batches.readOnly.message')}
          />
        )}
        <BatchPlantsSection batch={batch} />
        <Slot name="batchSections" batchId={batch.id} />
        <PhotoGallery ownerType="batch" ownerId={batch.id} isReadOnly={!isEditable} />
        <BatchFacts batch={batch} />
      </ScreenContent>
      {isEditable && (
        <ScreenFooter>
          <BatchLifecycleButtons batch={batch} />
        </ScreenFooter>
      )}
      <ActionSheet
        {...menu}
        title={batch.name}
        actions={[
          links.logApplication,
          links.addTask,
          links.assignBags,
          links.addUnplacedPlants,
          deleteAction,
        ]}
      />
    </Screen>
  );
}

export function BatchScreen({ route }: ScreenProps<'Batch'>): ReactNode {
  const { t } = useTranslation();
  const detailQuery = useDatabaseQuery(getBatchDetail, route.params.batchId);
  return (
    <QueryScreen title={t('batches.title')} query={detailQuery}>
      {(batch) => <BatchView batch={batch} />}
    </QueryScreen>
  );
}
