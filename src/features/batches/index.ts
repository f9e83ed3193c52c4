import type { Feature } from '@/components/extensions';

import { AssignBagsScreen } from './AssignBagsScreen';
import { BatchFormScreen } from './BatchFormScreen';
import { BatchPlantsScreen } from './BatchPlantsScreen';
import { BatchScreen } from './BatchScreen';
import { PlacePlantsScreen } from './PlacePlantsScreen';
import { UnplacedPlantsFormScreen } from './UnplacedPlantsFormScreen';

export { BagSelectionFields } from './BagSelectionFields';
export {
  buildBagSelectionRules,
  createBagSelectionValues,
  toBagSelection,
} from './bagSelectionForm';
export { BatchList } from './BatchList';
export { PlantingFormScreen } from './PlantingFormScreen';
export { useBatchNameSuggestion } from './useBatchNameSuggestion';
export { usePlantingSubmission } from './usePlantingSubmission';

export const batchesFeature: Feature = {
  ownerScreens: {
    Batch: BatchScreen,
    BatchForm: BatchFormScreen,
    BatchPlants: BatchPlantsScreen,
    AssignBags: AssignBagsScreen,
    UnplacedPlantsForm: UnplacedPlantsFormScreen,
    PlacePlants: PlacePlantsScreen,
  },
};
