export type WaterRoutes = {
  Water: undefined;
  IrrigationForm: { irrigationLogId?: string; tunnelId?: string } | undefined;
};

export type WaterErrorCode = never;
