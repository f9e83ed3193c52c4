import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Legend, SegmentedBar } from '@/components/common';
import type { Occupancy, StageCounts } from '@/domain/bagGrid';
import { STAGES } from '@/domain/plants';
import { useFormatters } from '@/hooks/useFormatters';
import { STAGE_COLORS } from '@/theme/colors';

/** The filled part is the share of planted bags, divided by the stages of their plants. */
export function OccupancyBar({ occupancy }: { occupancy: Occupancy }): ReactNode {
  const { bagCount, plantedBagCount, plantCount, stageCounts } = occupancy;
  const bagsPerPlant = plantCount === 0 ? 0 : plantedBagCount / plantCount;
  const segments = STAGES.map((stage) => ({
    value: (stageCounts[stage] ?? 0) * bagsPerPlant,
    color: STAGE_COLORS[stage],
  }));
  return <SegmentedBar segments={segments} total={bagCount} />;
}

/** Names the colours of the bars. */
export function StageLegend({ stageCounts }: { stageCounts: StageCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const entries = STAGES.flatMap((stage) => {
    const plantCount = stageCounts[stage];
    if (!plantCount) return [];
    const label = `${t(`common.stages.${stage}`)} ${formatNumber(plantCount)}`;
    return { label, color: STAGE_COLORS[stage] };
  });
  return <Legend entries={entries} />;
}
