export type AnalyticsRoutes = {
  Analytics: undefined;
  BatchProfit: { batchId: string };
};

export type AnalyticsErrorCode = never;
