import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, QueryScreen, Screen, ScreenContent } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { PhotoGallery } from '@/components/records';
import { deletePicking } from '@/db/commands/harvests';
import { getPicking, type Picking } from '@/db/queries/harvests';
import { sumHarvestLines } from '@/domain/harvests';
import { PhiViolationNotice } from '@/features/safety';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDeleteCommand } from '@/hooks/useDeleteCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';
import { formatTunnelName } from '@/i18n/formatters';

import { GradeLinesCard } from './GradeLinesCard';
import { RevenueCard } from './RevenueCard';

function PickingDetail({ picking }: { picking: Picking }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteCommand();
  const { formatFullDate, formatFullInstant } = useFormatters();
  const { pickingId, date, pickedAt, lines } = picking;
  const batch = useRecord('batch', picking.batchId);
  const crop = useRecord('crop', batch?.cropId);
  const tunnel = useRecord('tunnel', picking.tunnelId);
  const buyer = useRecord('buyer', picking.buyerId);

  const requestDeletion = (): Promise<void> =>
    deleteRecord({
      name: t('harvests.deleteName'),
      consequence: t('harvests.deleteConsequence'),
      command: (transaction) => deletePicking(transaction, pickingId),
      onDeleted: navigation.goBack,
    });

  return (
    <ScreenContent>
      <RevenueCard
        label={pickedAt ? formatFullInstant(pickedAt) : formatFullDate(date)}
        totals={sumHarvestLines(lines)}
      />
      <PhiViolationNotice pickingId={pickingId} />
      {batch && (
        <ListRow
          leading={<CropPicture illustration={crop?.illustration} />}
          title={batch.name}
          subtitle={tunnel && formatTunnelName(tunnel)}
          onPress={
            batch.deleted ? undefined : () => navigation.navigate('Batch', { batchId: batch.id })
          }
        />
      )}
      <GradeLinesCard lines={lines} />
      {buyer && (
        <ListRow
          icon="storefront"
          title={buyer.name}
          subtitle={t('sales.buyer')}
          onPress={() => navigation.navigate('Buyer', { buyerId: buyer.id })}
        />
      )}
      <ListRow
        icon="source-branch"
        tone="accent"
        title={t('harvests.traceCode', { code: picking.traceCode })}
        subtitle={t('harvests.traceHint')}
        onPress={() => navigation.navigate('Trace', { pickingId })}
      />
      <PhotoGallery ownerType="harvest" ownerId={pickingId} />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={requestDeletion}
      />
    </ScreenContent>
  );
}

export function HarvestScreen({ route, navigation }: ScreenProps<'Harvest'>): ReactNode {
  const { t } = useTranslation();
  const { pickingId } = route.params;
  const pickingQuery = useDatabaseQuery(getPicking, pickingId);
  return (
    <QueryScreen title={t('harvests.harvest')} query={pickingQuery}>
      {(picking) => (
        <Screen
          title={t('harvests.harvest')}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('HarvestForm', { pickingId }),
            },
          ]}
        >
          <PickingDetail picking={picking} />
        </Screen>
      )}
    </QueryScreen>
  );
}
