export type PlantsRoutes = {
  Plant: { plantId: string };
  PlantGrowth: { plantId: string };
  PlantTimeline: { plantId: string };
  PlantingDateForm: { plantIds: string[] };
  PlantPhoto: undefined;
  MeasurementForm: { plantId?: string; measurementId?: string } | undefined;
};

export type PlantsErrorCode = 'plants.errors.emptyMeasurement' | 'plants.errors.plantedAfterChange';
