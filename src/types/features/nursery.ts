export type NurseryRoutes = {
  NurseryBed: { bedId: string };
  NurseryBedForm: { bedId?: string } | undefined;
  /** A sowing is stored as a `seedling` record. */
  Sowing: { seedlingId: string };
  SowingForm: { seedlingId?: string; bedId?: string; batchId?: string } | undefined;
  Transplant: { seedlingId: string };
};

export type NurseryErrorCode =
  | 'nursery.errors.bedHoldsSeedlings'
  | 'nursery.errors.notEnoughSeedlings'
  | 'nursery.errors.sownCountTooLow'
  | 'nursery.errors.cropMismatch';
