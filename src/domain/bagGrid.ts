import { groupBy } from './collections';
import { HEALTH_STATES, needsCare, STAGES, type PlantState, type StageCounts } from './plants';

export interface GridPlant extends PlantState {
  id: string;
  batchId: string;
}

export interface GridBag {
  id: string;
  rowIndex: number;
  position: number;
  livingPlants: GridPlant[];
  /** For an empty bag, the last plant that died in it, until that plant's batch is completed. */
  deadPlant?: GridPlant;
}

export interface GridRow {
  id: string;
  index: number;
  /** True for a row that is listed only because it holds living plants. */
  deleted: boolean;
  /** Sorted by position. */
  bags: GridBag[];
}

/** The totals of a tunnel or of one of its rows. */
export interface Occupancy {
  bagCount: number;
  plantedBagCount: number;
  plantCount: number;
  needCareCount: number;
  stageCounts: StageCounts;
}

export function isEmptyBag(bag: GridBag): boolean {
  return bag.livingPlants.length === 0;
}

export function hasPlantNeedingCare(bag: GridBag): boolean {
  return bag.livingPlants.some((plant) => needsCare(plant.health));
}

export function listLivingPlants(bags: readonly GridBag[]): GridPlant[] {
  return bags.flatMap((bag) => bag.livingPlants);
}

export function countEmptyBags({ bagCount, plantedBagCount }: Occupancy): number {
  return bagCount - plantedBagCount;
}

/** Returns the earliest stage and the worst health in the bag, or undefined when it is empty. */
export function getBagState({ livingPlants }: GridBag): Omit<GridPlant, 'id'> | undefined {
  if (livingPlants.length <= 1) return livingPlants[0];
  return livingPlants.reduce((state, { stage, health }) => ({
    ...state,
    stage: STAGES.indexOf(stage) < STAGES.indexOf(state.stage) ? stage : state.stage,
    health:
      HEALTH_STATES.indexOf(health) > HEALTH_STATES.indexOf(state.health) ? health : state.health,
  }));
}

/** Adds up plants. An entry stands for `plantCount` plants, by default one. */
export function countPlants(
  entries: readonly (PlantState & { plantCount?: number })[],
): Omit<Occupancy, 'bagCount' | 'plantedBagCount'> {
  const stageCounts: StageCounts = {};
  const totals = { plantCount: 0, needCareCount: 0, stageCounts };
  for (const { stage, health, plantCount = 1 } of entries) {
    totals.plantCount += plantCount;
    if (needsCare(health)) totals.needCareCount += plantCount;
    stageCounts[stage] = (stageCounts[stage] ?? 0) + plantCount;
  }
  return totals;
}

export function calculateOccupancy(bags: readonly GridBag[]): Occupancy {
  return {
    bagCount: bags.length,
    plantedBagCount: bags.filter((bag) => !isEmptyBag(bag)).length,
    ...countPlants(listLivingPlants(bags)),
  };
}

/** Returns the bags of the rectangle that has `start` and `end` as opposite corners. */
export function listBagsBetween(bags: readonly GridBag[], start: GridBag, end: GridBag): GridBag[] {
  const isBetween = (bag: GridBag, axis: 'rowIndex' | 'position'): boolean =>
    bag[axis] >= Math.min(start[axis], end[axis]) && bag[axis] <= Math.max(start[axis], end[axis]);
  return bags.filter((bag) => isBetween(bag, 'rowIndex') && isBetween(bag, 'position'));
}

/** Returns the bag's living plants, or else the plant that died in it. */
export function listBagPlants({ livingPlants, deadPlant }: GridBag): GridPlant[] {
  return deadPlant ? [deadPlant] : livingPlants;
}

/** Includes the gaps that the batch's dead plants left. */
export function listBatchBags(bags: readonly GridBag[], batchId: string): GridBag[] {
  return bags.filter((bag) => listBagPlants(bag).some((plant) => plant.batchId === batchId));
}

/** Returns the batch of the living and dead plants in `bags`, if they all have the same one. */
export function findCommonBatchId(bags: readonly GridBag[]): string | undefined {
  const plants = bags.flatMap(listBagPlants);
  const batchId = plants[0]?.batchId;
  return plants.every((plant) => plant.batchId === batchId) ? batchId : undefined;
}

/** The bags that have the same position in every row. */
export interface GridLine {
  position: number;
  bags: GridBag[];
}

export function buildGridLines(bags: readonly GridBag[]): GridLine[] {
  return [...groupBy(bags, (bag) => bag.position)]
    .map(([position, lineBags]) => ({ position, bags: lineBags }))
    .sort((a, b) => a.position - b.position);
}
