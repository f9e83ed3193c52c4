export type NurseryRoutes = Record<never, never>;

export type NurseryErrorCode = never;
