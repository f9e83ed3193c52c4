import type { Feature } from '@/components/extensions';

import { PhiViolationBanners } from './PhiViolationBanners';
import { NoEntryBanners, NoHarvestBanners } from './SafetyBanners';

export { INTERVAL_APPEARANCE } from './appearance';
export { WarningStack } from './WarningStack';
export { formatIntervalEnd } from './formatIntervalEnd';
export { NoEntryBadge, useClosedTunnelIds } from './NoEntryBadge';
export { PhiViolationNotice } from './PhiViolationBanners';
export { PhiWarningSheet } from './PhiWarningSheet';
export { SafetyBanners } from './SafetyBanners';

export const safetyFeature: Feature = {
  slots: {
    todayBanners: [
      { order: 10, Component: NoEntryBanners },
      { order: 20, Component: NoHarvestBanners },
      { order: 25, Component: PhiViolationBanners },
    ],
  },
};
