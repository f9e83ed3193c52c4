export type WorkerModeRoutes = Record<never, never>;

export type WorkerModeErrorCode = never;
