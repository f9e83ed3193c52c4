import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, ProgressRing, Text } from '@/components/common';
import { CropPicture, SceneDrawing } from '@/components/drawings';
import { CareBadge, SyncMark } from '@/components/records';
import type { TunnelSummary } from '@/db/queries/tunnels';
import { NoEntryBadge } from '@/features/safety';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTunnelName, joinParts } from '@/i18n/formatters';

import { describeDimensions, describeGrowth, describeOccupancy } from './descriptions';
import { OccupancyBar } from './OccupancyBar';

interface TunnelCardProps {
  tunnel: TunnelSummary;
  /** True while a re-entry interval runs. */
  isClosed: boolean;
  onPress: () => void;
}

/** Shows the most urgent fact about the tunnel. */
function StatusBadge({ tunnel, isClosed }: Omit<TunnelCardProps, 'onPress'>): ReactNode {
  const { t } = useTranslation();
  if (isClosed) return <NoEntryBadge target={{ targetType: 'tunnel', targetId: tunnel.id }} />;
  if (tunnel.deleted) return <Badge tone="warning" icon="call-split" label={t('common.deleted')} />;
  if (tunnel.needCareCount > 0) return <CareBadge count={tunnel.needCareCount} />;
  if (tunnel.plantCount === 0) return null;
  return <Badge tone="primary" icon="check-circle" label={t('common.health.healthy')} />;
}

export function TunnelCard({ tunnel, isClosed, onPress }: TunnelCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const [mainBatch, ...otherBatches] = tunnel.batches;
  const growth = mainBatch && describeGrowth(t, mainBatch, today);
  const batchText = joinParts(
    mainBatch?.name,
    growth?.text,
    otherBatches.length > 0 && t('farm.otherBatches', { count: otherBatches.length }),
  );
  return (
    <Card onPress={onPress} className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-3">
        {mainBatch ? (
          <CropPicture illustration={mainBatch.illustration} size={52} />
        ) : (
          <SceneDrawing name="tunnel" size={52} />
        )}
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="strong" className="shrink">
              {formatTunnelName(tunnel)}
            </Text>
            <SyncMark recordId={tunnel.id} />
          </View>
          <Text variant="caption" color="muted">
            {mainBatch ? batchText : t('farm.notPlanted')}
          </Text>
        </View>
        {growth && (
          <ProgressRing ratio={growth.ratio} label={formatters.formatPercent(growth.ratio)} />
        )}
      </View>
      <OccupancyBar occupancy={tunnel} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="caption" color="muted" className="shrink">
          {joinParts(describeDimensions(formatters, tunnel), describeOccupancy(t, tunnel))}
        </Text>
        <StatusBadge tunnel={tunnel} isClosed={isClosed} />
      </View>
    </Card>
  );
}
