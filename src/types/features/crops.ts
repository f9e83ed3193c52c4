export type CropsRoutes = {
  Crops: undefined;
  Crop: { cropId: string };
  CropCatalog: undefined;
  CropForm: { cropId?: string } | undefined;
};
