export type AuditsRoutes = Record<never, never>;

export type AuditsErrorCode = never;
