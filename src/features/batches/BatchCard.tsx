import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, ProgressRing, Text } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { CareBadge, StageBar, StageLegend, SyncMark } from '@/components/records';
import type { BatchSummary } from '@/db/queries/batches';
import { NoEntryBadge } from '@/features/safety';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { useBatchProgress } from './useBatchProgress';

export function BatchCard({ batch }: { batch: BatchSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPercent } = useFormatters();
  const { headline, caption, ratio } = useBatchProgress(batch);
  const size =
    batch.plantCount === 0 && batch.plannedBags !== null
      ? t('batches.bagsPlanned', { count: batch.plannedBags })
      : t('common.plantCount', { count: batch.livingCount || batch.plantCount });

  return (
    <Card onPress={() => navigation.navigate('Batch', { batchId: batch.id })}>
      <View className="flex-row items-center gap-3">
        <CropPicture illustration={batch.crop?.illustration} size={52} />
        <View className="flex-1">
          <Text variant="strong">{batch.name}</Text>
          <Text variant="caption" color="muted">
            {joinParts(batch.tunnels.map((tunnel) => tunnel.code).join(', '), headline)}
          </Text>
        </View>
        <SyncMark recordId={batch.id} />
        {ratio === null ? (
          <Icon name="chevron-right" color="muted" />
        ) : (
          <ProgressRing ratio={ratio} label={formatPercent(ratio)} />
        )}
      </View>
      {batch.livingCount > 0 && (
        <>
          <StageBar stageCounts={batch.stageCounts} />
          <StageLegend stageCounts={batch.stageCounts} />
        </>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" color="muted" className="shrink">
          {joinParts(size, caption)}
        </Text>
        <NoEntryBadge target={{ targetType: 'batch', targetId: batch.id }} />
        {batch.needCareCount > 0 && <CareBadge count={batch.needCareCount} />}
      </View>
    </Card>
  );
}
