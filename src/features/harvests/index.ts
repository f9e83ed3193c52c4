import type { Feature } from '@/components/extensions';

import { BatchYieldSection } from './BatchYieldSection';
import { HarvestFormScreen } from './HarvestFormScreen';
import { HarvestScreen } from './HarvestScreen';
import { HarvestsScreen } from './HarvestsScreen';
import { UnpricedHarvestsScreen } from './UnpricedHarvestsScreen';
import { HarvestsTile, WeeklyYieldCaption } from './WeeklyYield';

export { GradeMix } from './GradeMix';
export { NoHarvestsState } from './NoHarvestsState';
export { PickingList } from './PickingList';
export { RevenueCard } from './RevenueCard';
export { UnpricedBanner } from './UnpricedBanner';
export { useRevenueText } from './useRevenueText';

export const harvestsFeature: Feature = {
  sharedScreens: { HarvestForm: HarvestFormScreen },
  ownerScreens: {
    Harvests: HarvestsScreen,
    Harvest: HarvestScreen,
    UnpricedHarvests: UnpricedHarvestsScreen,
  },
  quickLogs: [
    {
      order: 10,
      labelKey: 'harvests.harvest',
      icon: 'basket',
      tone: 'warning',
      open: (navigation) => navigation.navigate('HarvestForm'),
    },
  ],
  slots: {
    moneyTiles: [{ order: 10, Component: HarvestsTile }],
    todaySummary: [{ order: 10, Component: WeeklyYieldCaption }],
    batchSections: [{ order: 20, Component: BatchYieldSection }],
  },
};
