export type AccountRoutes = Record<never, never>;

export type AccountErrorCode = never;
