export type AnalyticsRoutes = {
  Analytics: undefined;
};

export type AnalyticsErrorCode = never;
