import type { Feature } from '@/components/extensions';

import { MeasurementFormScreen } from './MeasurementFormScreen';
import { PlantGrowthScreen } from './PlantGrowthScreen';
import { PlantingDateFormScreen } from './PlantingDateFormScreen';
import { PlantPhotoScreen } from './PlantPhotoScreen';
import { PlantScreen } from './PlantScreen';
import { PlantTimelineScreen } from './PlantTimelineScreen';

export { HealthSheet } from './HealthSheet';
export { usePlantAction } from './usePlantAction';

export const plantsFeature: Feature = {
  ownerScreens: { PlantingDateForm: PlantingDateFormScreen },
  sharedScreens: {
    Plant: PlantScreen,
    PlantGrowth: PlantGrowthScreen,
    PlantTimeline: PlantTimelineScreen,
    PlantPhoto: PlantPhotoScreen,
    MeasurementForm: MeasurementFormScreen,
  },
  quickLogs: [
    {
      order: 40,
      labelKey: 'plants.measurement.add',
      icon: 'ruler',
      tone: 'primary',
      open: (navigation) => navigation.navigate('MeasurementForm'),
    },
    {
      order: 50,
      labelKey: 'plants.photo.title',
      icon: 'camera',
      tone: 'accent',
      open: (navigation) => navigation.navigate('PlantPhoto'),
    },
  ],
};
