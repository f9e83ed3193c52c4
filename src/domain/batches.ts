import type { BatchStatus, CalendarDate, Stage } from '@/types/records';

import { groupBy, sumBy } from './collections';
import { isLiving, needsCare, STAGES, type PlantState } from './plants';
import { RuleError } from './ruleError';

export const BATCH_STATUSES: readonly BatchStatus[] = ['active', 'planning', 'completed'];
export const MAX_PLANTS_PER_BAG = 20;

export interface BatchDates {
  sowDate?: CalendarDate | null;
  transplantDate?: CalendarDate | null;
}

interface GroupTunnel {
  id: string;
  code: string;
  name: string;
}

/** The plants of one batch that share a tunnel, a stage and a health state. */
export interface PlantGroup extends PlantState {
  batchId: string;
  /** Null for plants without a bag. */
  tunnel: GroupTunnel | null;
  firstPlantedOn: CalendarDate;
  plantCount: number;
}

export interface BatchPlantTotals {
  plantCount: number;
  livingCount: number;
  deadCount: number;
  needsCareCount: number;
  unplacedCount: number;
  /** Living plants, by stage. A stage without plants is left out. */
  stageCounts: { stage: Stage; plantCount: number }[];
  tunnels: (GroupTunnel & { plantCount: number })[];
  /** The first planting in a bag, which is day 0 of the batch. */
  firstPlantedOn: CalendarDate | null;
}

function countPlants(groups: readonly PlantGroup[]): number {
  return sumBy(groups, (group) => group.plantCount);
}

export function summarizePlantGroups(groups: readonly PlantGroup[]): BatchPlantTotals {
  const living = groups.filter(isLiving);
  const plantingDates = groups.flatMap((group) => (group.tunnel ? group.firstPlantedOn : []));
  return {
    plantCount: countPlants(groups),
    livingCount: countPlants(living),
    deadCount: countPlants(groups.filter((group) => group.health === 'dead')),
    needsCareCount: countPlants(living.filter((group) => needsCare(group.health))),
    unplacedCount: countPlants(living.filter((group) => !group.tunnel)),
    stageCounts: STAGES.map((stage) => ({
      stage,
      plantCount: countPlants(living.filter((group) => group.stage === stage)),
    })).filter(({ plantCount }) => plantCount > 0),
    tunnels: [...groupBy(groups, (group) => group.tunnel?.id).values()].flatMap((members) =>
      members[0].tunnel ? { ...members[0].tunnel, plantCount: countPlants(members) } : [],
    ),
    firstPlantedOn: plantingDates.sort()[0] ?? null,
  };
}

export function assertBatchDateOrder({ sowDate, transplantDate }: BatchDates): void {
  if (sowDate && transplantDate && transplantDate < sowDate)
    throw new RuleError('batches.errors.transplantBeforeSowing');
}

/** Fills empty bags in order, until either the bags or `availablePlantCount` run out. */
export function calculateBagFill(
  emptyBagCount: number,
  plantsPerBag: number,
  availablePlantCount = Infinity,
): { plantCount: number; bagCount: number } {
  const plantCount = Math.min(emptyBagCount * plantsPerBag, availablePlantCount);
  return { plantCount, bagCount: Math.ceil(plantCount / plantsPerBag) };
}
