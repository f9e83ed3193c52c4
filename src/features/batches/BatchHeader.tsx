import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ProgressRing, SummaryCard, Text, type BadgeProps } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { SyncMark } from '@/components/records';
import type { BatchSummary } from '@/db/queries/batches';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import type { BatchStatus } from '@/types/records';

import { useBatchProgress } from './useBatchProgress';

const STATUS_APPEARANCE: Record<BatchStatus, Omit<BadgeProps, 'label'>> = {
  planning: { tone: 'info', icon: 'calendar-edit' },
  active: { tone: 'primary', icon: 'sprout' },
  completed: { tone: 'neutral', icon: 'flag-checkered' },
};

export function BatchHeader({ batch }: { batch: BatchSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { headline, caption, ratio } = useBatchProgress(batch);
  const ringRatio = ratio ?? (batch.firstPlantedOn && batch.livingCount === 0 ? 1 : 0);
  return (
    <>
      <View className="flex-row items-center gap-3.5">
        <CropPicture illustration={batch.crop?.illustration} size={76} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{batch.name}</Text>
          <Text variant="caption" color="muted">
            {joinParts(batch.crop?.name, batch.variety)}
          </Text>
          <View className="flex-row items-center gap-2">
            <Badge
              {...STATUS_APPEARANCE[batch.status]}
              label={t(`common.batchStatuses.${batch.status}`)}
            />
            <SyncMark recordId={batch.id} />
          </View>
        </View>
      </View>
      <SummaryCard
        label={t('batches.progress.title')}
        value={headline}
        caption={caption ?? undefined}
        trailing={
          <ProgressRing isOnGradient size={68} ratio={ringRatio} label={formatPercent(ringRatio)} />
        }
      />
    </>
  );
}
