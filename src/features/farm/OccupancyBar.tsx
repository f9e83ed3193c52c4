import type { ReactNode } from 'react';

import { SegmentedBar } from '@/components/common';
import type { Occupancy } from '@/domain/bagGrid';
import { STAGES } from '@/domain/plants';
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
