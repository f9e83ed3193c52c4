import type { Feature } from '@/components/extensions';

import { SeasonPlanFormScreen } from './SeasonPlanFormScreen';
import { SeasonPlanScreen } from './SeasonPlanScreen';
import { SeasonsScreen } from './SeasonsScreen';
import { SeasonsTile } from './SeasonsTile';

export { formatSeasonName } from './formatSeasonName';

export const seasonsFeature: Feature = {
  ownerScreens: {
    Seasons: SeasonsScreen,
    SeasonPlan: SeasonPlanScreen,
    SeasonPlanForm: SeasonPlanFormScreen,
  },
  slots: { growTiles: [{ order: 40, Component: SeasonsTile }] },
};
