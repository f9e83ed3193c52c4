import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sparkline } from '@/components/charts';
import { Card, Icon, Text } from '@/components/common';
import type { Measurement } from '@/db/schema';
import { listGrowthTrends } from '@/domain/measurements';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useGrowthFormatters } from './useGrowthFormatters';

interface GrowthCardProps {
  plantId: string;
  measurements: readonly Measurement[];
}

/** The latest height, or the latest count for a plant whose height was never measured. */
export function GrowthCard({ plantId, measurements }: GrowthCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatValue, formatChange } = useGrowthFormatters();
  const [trend] = listGrowthTrends(measurements);
  if (!trend) return null;
  return (
    <Card
      className="flex-row items-center gap-2 py-3 pl-3.5 pr-2"
      onPress={() => navigation.navigate('PlantGrowth', { plantId })}
    >
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {t(`plants.metrics.${trend.metric}`)}
        </Text>
        <Text variant="figure">{formatValue(trend.metric, trend.latest.value)}</Text>
        <Text variant="caption" color="primary">
          {formatChange(trend)}
        </Text>
      </View>
      <View className="w-2/5">
        <Sparkline values={trend.points.map((point) => point.value)} />
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}
