export type HarvestsRoutes = {
  Harvests: undefined;
  Harvest: { pickingId: string };
  HarvestForm: { pickingId?: string; batchId?: string; tunnelId?: string } | undefined;
};

export type HarvestsErrorCode = never;
