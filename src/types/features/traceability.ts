export type TraceabilityRoutes = {
  Trace: { pickingId: string };
  LotTrace: { lotId: string };
};
