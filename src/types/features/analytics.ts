export type AnalyticsRoutes = {
  Analytics: undefined;
  BatchProfit: { batchId: string };
};
