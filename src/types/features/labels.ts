export type LabelsRoutes = {
  Scan: undefined;
  Labels: { tunnelId: string; bagIds?: string[] };
};
