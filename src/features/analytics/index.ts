import type { Feature } from '@/components/extensions';

import { AnalyticsScreen } from './AnalyticsScreen';
import { AnalyticsTile } from './AnalyticsTile';
import { BatchProfitScreen } from './BatchProfitScreen';
import { BatchProfitSection } from './BatchProfitSection';

export const analyticsFeature: Feature = {
  ownerScreens: { Analytics: AnalyticsScreen, BatchProfit: BatchProfitScreen },
  slots: {
    moneyTiles: [{ order: 60, Component: AnalyticsTile }],
    batchSections: [{ order: 25, Component: BatchProfitSection }],
  },
};
