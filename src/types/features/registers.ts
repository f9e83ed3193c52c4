export type RegistersRoutes = Record<never, never>;

export type RegistersErrorCode = never;
