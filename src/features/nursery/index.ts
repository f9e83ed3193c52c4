import type { Feature } from '@/components/extensions';

import { BatchSowingsSection } from './BatchSowingsSection';
import { BedFormScreen } from './BedFormScreen';
import { BedScreen } from './BedScreen';
import { SowingFormScreen } from './SowingFormScreen';
import { SowingScreen } from './SowingScreen';
import { TransplantScreen } from './TransplantScreen';

export { NurseryList } from './NurseryList';

export const nurseryFeature: Feature = {
  ownerScreens: {
    NurseryBed: BedScreen,
    NurseryBedForm: BedFormScreen,
    Sowing: SowingScreen,
    SowingForm: SowingFormScreen,
    Transplant: TransplantScreen,
  },
  slots: { batchSections: [{ order: 10, Component: BatchSowingsSection }] },
};
