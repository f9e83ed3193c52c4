export type BatchesRoutes = {
  Batch: { batchId: string };
  /** With `returnsToCaller`, saving a new batch goes back instead of opening it. */
  BatchForm:
    | { batchId?: string; cropId?: string; seasonPlanId?: string; returnsToCaller?: boolean }
    | undefined;
  /** The form asks for what is left out. `bagIds` is a selection from the bag grid. */
  AssignBags: { batchId?: string; tunnelId?: string; bagIds?: string[] };
  BatchPlants: { batchId: string };
  UnplacedPlantsForm: { batchId: string };
  /** Without `plantId`, it places all of the batch's plants that have no bag. */
  PlacePlants: { batchId: string; plantId?: string };
};

export type BatchesErrorCode =
  | 'batches.errors.readOnly'
  | 'batches.errors.needsSowDate'
  | 'batches.errors.transplantBeforeSowing'
  | 'batches.errors.needsPlant'
  | 'batches.errors.notActive'
  | 'batches.errors.hasLivingPlants'
  | 'batches.errors.noEmptyBags'
  | 'batches.errors.tooManyPlants'
  | 'batches.errors.notPlaceable';
