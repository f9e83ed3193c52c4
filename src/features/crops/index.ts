import type { Feature } from '@/components/extensions';

import { CropCatalogScreen } from './CropCatalogScreen';
import { CropFormScreen } from './CropFormScreen';
import { CropScreen } from './CropScreen';
import { CropsScreen } from './CropsScreen';
import { CropsTile } from './CropsTile';

export { StarterCropGrid } from './StarterCropGrid';
export { useAddStarterCrop } from './useAddStarterCrop';

export const cropsFeature: Feature = {
  ownerScreens: {
    Crops: CropsScreen,
    Crop: CropScreen,
    CropCatalog: CropCatalogScreen,
    CropForm: CropFormScreen,
  },
  slots: { growTiles: [{ order: 30, Component: CropsTile }] },
};
