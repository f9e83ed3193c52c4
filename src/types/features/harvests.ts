export type HarvestsRoutes = {
  Harvests: { batchId?: string } | undefined;
  Harvest: { pickingId: string };
  HarvestForm: { pickingId?: string; batchId?: string; tunnelId?: string } | undefined;
  UnpricedHarvests: undefined;
};

export type HarvestsErrorCode =
  'harvests.errors.noWeight' | 'harvests.errors.negativeValue' | 'harvests.errors.futureTime';
