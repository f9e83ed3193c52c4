import { and, between, eq, isNotNull, max, min, ne, sql } from 'drizzle-orm';

import { groupBy, indexById } from '@/domain/collections';
import { addDays, toCalendarDate } from '@/domain/dates';
import { buildTriggeredTask, type TaskData, type TaskTarget } from '@/domain/tasks';
import type { CalendarDate } from '@/types/records';

import { batches, plants, taskRules, tasks, tunnels, type Plant, type TaskRule } from '../schema';
import { isInList, isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listRecordsByIds } from './records';
import { selectTunnelId } from './taskLocations';
import { isActiveRule } from './taskRules';

type Planting = Pick<Plant, 'batchId' | 'tunnelId' | 'plantedOn'>;

export interface DayTriggerTask {
  task: TaskData;
  /** The tunnels that hold the task's target. */
  tunnelIds: (string | null)[];
}

/**
 * Lists, oldest first, when each batch was first planted in each tunnel where it still grows.
 * It probes an index per batch and tunnel, where a `group by` would read every plant.
 */
function listBatchPlantings(db: Db): Promise<Planting[]> {
  const isInPair = and(eq(plants.batchId, batches.id), eq(plants.tunnelId, tunnels.id));
  const plantedOn = sql<CalendarDate>`(
    select min(${plants.plantedOn}) from ${plants} where ${isInPair} and ${isNotDeleted(plants)})`;
  const isGrowing = sql`exists (select 1 from ${plants} where ${isInPair} and ${isLivingPlant})`;
  return db
    .select({ batchId: batches.id, tunnelId: tunnels.id, plantedOn })
    .from(batches)
    .innerJoin(tunnels, between(tunnels.id, selectTunnelId(db, min), selectTunnelId(db, max)))
    .where(and(ne(batches.status, 'completed'), isNotDeleted(batches), isGrowing))
    .orderBy(plantedOn);
}

function buildRuleTasks(rule: TaskRule, plantings: Planting[]): DayTriggerTask[] {
  const plantingsInBags = plantings.filter(({ tunnelId }) => tunnelId !== null);
  return [...groupBy(plantingsInBags, ({ batchId }) => batchId)].flatMap(([batchId, group]) => {
    const dueDate = addDays(group[0].plantedOn, rule.triggerDaysAfterPlanting ?? 0);
    if (dueDate < toCalendarDate(rule.startsAt)) return [];
    const target: TaskTarget =
      rule.targetType === 'plant'
        ? { targetType: 'plant', targetId: rule.targetId, batchId }
        : { targetType: 'batch', targetId: batchId, batchId: null };
    return {
      task: buildTriggeredTask(rule, target, dueDate),
      tunnelIds: group.map(({ tunnelId }) => tunnelId),
    };
  });
}

/**
 * Lists the past and future tasks that days-after-planting rules have yet to create. A deleted
 * task counts as created.
 */
export async function listPendingDayTasks(db: Db): Promise<DayTriggerTask[]> {
  const rules = await db
    .select()
    .from(taskRules)
    .where(and(isNotNull(taskRules.triggerDaysAfterPlanting), isActiveRule));
  if (rules.length === 0) return [];

  const plantIds = rules.flatMap((rule) => (rule.targetType === 'plant' ? rule.targetId : []));
  const targetPlants = await listRecordsByIds(db, 'plant', plantIds);
  const batchPlantings = await listBatchPlantings(db);
  const listPlantings = ({ targetType, targetId }: TaskRule): Planting[] =>
    targetType === 'plant'
      ? targetPlants.filter(({ id }) => id === targetId)
      : batchPlantings.filter(({ batchId, tunnelId }) => [batchId, tunnelId].includes(targetId));

  const candidates = rules.flatMap((rule) => buildRuleTasks(rule, listPlantings(rule)));
  const taskIds = candidates.map(({ task }) => task.id);
  const storedById = indexById(
    await db.select({ id: tasks.id }).from(tasks).where(isInList(tasks.id, taskIds)),
  );
  return candidates.filter(({ task }) => !storedById.has(task.id));
}
