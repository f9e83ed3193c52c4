export type FinanceRoutes = Record<never, never>;

export type FinanceErrorCode = never;
