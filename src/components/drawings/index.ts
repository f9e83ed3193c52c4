export * from './CropPicture';
export * from './PlantDrawing';
export * from './SceneDrawing';
export * from './TunnelScene';
