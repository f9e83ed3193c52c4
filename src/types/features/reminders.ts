export type RemindersRoutes = Record<never, never>;

export type RemindersErrorCode = never;
