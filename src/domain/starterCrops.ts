/** Editable starting values. `daysToHarvest` counts from planting in the bag. */
export const STARTER_CROPS = [
  { key: 'bellPepper', scientificName: 'Capsicum annuum', nurseryDays: 35, daysToHarvest: 75 },
  { key: 'saladCucumber', scientificName: 'Cucumis sativus', nurseryDays: 11, daysToHarvest: 35 },
  { key: 'tomato', scientificName: 'Solanum lycopersicum', nurseryDays: 25, daysToHarvest: 70 },
  {
    key: 'cherryTomato',
    scientificName: 'Solanum lycopersicum var. cerasiforme',
    nurseryDays: 25,
    daysToHarvest: 60,
  },
  { key: 'scotchBonnet', scientificName: 'Capsicum chinense', nurseryDays: 40, daysToHarvest: 90 },
  { key: 'bananaPepper', scientificName: 'Capsicum annuum', nurseryDays: 21, daysToHarvest: 55 },
  { key: 'greenChilli', scientificName: 'Capsicum annuum', nurseryDays: 30, daysToHarvest: 75 },
  { key: 'lettuce', scientificName: 'Lactuca sativa', nurseryDays: 21, daysToHarvest: 45 },
  { key: 'strawberry', scientificName: 'Fragaria × ananassa', nurseryDays: 38, daysToHarvest: 75 },
  { key: 'zucchini', scientificName: 'Cucurbita pepo', nurseryDays: 12, daysToHarvest: 40 },
  {
    key: 'cauliflower',
    scientificName: 'Brassica oleracea var. botrytis',
    nurseryDays: 28,
    daysToHarvest: 68,
  },
  {
    key: 'broccoli',
    scientificName: 'Brassica oleracea var. italica',
    nurseryDays: 28,
    daysToHarvest: 65,
  },
  { key: 'poleBean', scientificName: 'Phaseolus vulgaris', nurseryDays: 0, daysToHarvest: 60 },
] as const;

export type StarterCrop = (typeof STARTER_CROPS)[number];

export function findStarterCrop(key: string | null | undefined): StarterCrop | undefined {
  return STARTER_CROPS.find((crop) => crop.key === key);
}
