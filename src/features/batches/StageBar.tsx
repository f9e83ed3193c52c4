import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Legend, SegmentedBar } from '@/components/common';
import type { BatchPlantTotals } from '@/domain/batches';
import { useFormatters } from '@/hooks/useFormatters';
import { STAGE_COLORS } from '@/theme/colors';

/** The living plants of a batch by stage. */
export function StageBar({ totals }: { totals: BatchPlantTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (totals.livingCount === 0) return null;
  const segments = totals.stageCounts.map(({ stage, plantCount }) => ({
    value: plantCount,
    color: STAGE_COLORS[stage],
    label: `${t(`common.stages.${stage}`)} ${formatNumber(plantCount)}`,
  }));
  return (
    <View className="gap-2">
      <SegmentedBar segments={segments} total={totals.livingCount} />
      <Legend entries={segments} />
    </View>
  );
}
