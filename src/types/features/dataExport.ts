export type DataExportRoutes = { DataExport: undefined };
