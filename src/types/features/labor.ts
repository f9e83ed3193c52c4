export type LaborRoutes = Record<never, never>;

export type LaborErrorCode = never;
