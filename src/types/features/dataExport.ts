export type DataExportRoutes = { DataExport: undefined };

export type DataExportErrorCode = never;
