export type PlantsRoutes = {
  Plant: { plantId: string };
  MeasurementForm: { plantId?: string; measurementId?: string } | undefined;
};

export type PlantsErrorCode = never;
