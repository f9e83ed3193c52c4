export type SeasonsRoutes = Record<never, never>;

export type SeasonsErrorCode = never;
