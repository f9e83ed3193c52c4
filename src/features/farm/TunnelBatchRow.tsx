import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import type { TunnelBatch } from '@/db/queries/tunnels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import { joinParts } from '@/i18n/formatters';

import { describeGrowth } from './descriptions';

export function TunnelBatchRow({ batch }: { batch: TunnelBatch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const growth = describeGrowth(t, batch, useToday());
  const isPlanning = useRecord('batch', batch.id)?.status === 'planning';
  return (
    <ListRow
      leading={<CropPicture illustration={batch.illustration} />}
      title={batch.name ?? t('common.batch')}
      subtitle={joinParts(t('common.plantCount', { count: batch.plantCount }), growth?.text)}
      trailing={isPlanning && <Badge tone="warning" label={t('farm.batchNotActive')} />}
      hasChevron
      onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
    />
  );
}
