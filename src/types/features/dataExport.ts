export type DataExportRoutes = Record<never, never>;

export type DataExportErrorCode = never;
