import type { ReactNode } from 'react';

import { StageBar } from '@/components/records';
import type { Occupancy } from '@/domain/bagGrid';

/** The filled part is the share of planted bags, divided by the stages of their plants. */
export function OccupancyBar({ occupancy }: { occupancy: Occupancy }): ReactNode {
  const { bagCount, plantedBagCount, stageCounts } = occupancy;
  return <StageBar stageCounts={stageCounts} filledRatio={plantedBagCount / bagCount} />;
}
