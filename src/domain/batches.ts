import type { BatchStatus, CalendarDate } from '@/types/records';

import { countPlants } from './bagGrid';
import { groupBy, sumBy } from './collections';
import { isLiving, type PlantState, type StageCounts } from './plants';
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
  needCareCount: number;
  unplacedCount: number;
  /** Living plants, by stage. */
  stageCounts: StageCounts;
  tunnels: (GroupTunnel & { plantCount: number })[];
  /** The first planting in a bag, which is day 0 of the batch. */
  firstPlantedOn: CalendarDate | null;
}

function sumPlants(groups: readonly PlantGroup[]): number {
  return sumBy(groups, (group) => group.plantCount);
}

export function summarizePlantGroups(groups: readonly PlantGroup[]): BatchPlantTotals {
  const living = groups.filter(isLiving);
  const { plantCount: livingCount, needCareCount, stageCounts } = countPlants(living);
  const plantingDates = groups.flatMap((group) => (group.tunnel ? group.firstPlantedOn : []));
  return {
    plantCount: sumPlants(groups),
    livingCount,
    deadCount: sumPlants(groups.filter((group) => group.health === 'dead')),
    needCareCount,
    unplacedCount: sumPlants(living.filter((group) => !group.tunnel)),
    stageCounts,
    tunnels: [...groupBy(groups, (group) => group.tunnel?.id).values()].flatMap((members) =>
      members[0].tunnel ? { ...members[0].tunnel, plantCount: sumPlants(members) } : [],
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
