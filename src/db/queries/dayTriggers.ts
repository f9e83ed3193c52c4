import { and, inArray, isNotNull, ne, sql } from 'drizzle-orm';

import { groupBy, indexById } from '@/domain/collections';
import { addDays, toCalendarDate } from '@/domain/dates';
import { buildTriggeredTask, type TaskData, type TaskTarget } from '@/domain/tasks';

import { batches, plants, taskRules, type Plant, type TaskRule } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listRecordsByIds } from './records';
import { isActiveRule } from './taskRules';

type Planting = Pick<Plant, 'batchId' | 'tunnelId' | 'plantedOn'>;

export interface DayTriggerTask {
  task: TaskData;
  /** The tunnels that hold the task's target. */
  tunnelIds: (string | null)[];
}

/** Lists, oldest first, when each batch was first planted in each tunnel where it still grows. */
function listBatchPlantings(db: Db): Promise<Planting[]> {
  const plantedOn = sql<string>`min(${plants.plantedOn})`;
  const currentBatchIds = db
    .select({ id: batches.id })
    .from(batches)
    .where(and(ne(batches.status, 'completed'), isNotDeleted(batches)));
  return db
    .select({ batchId: plants.batchId, tunnelId: plants.tunnelId, plantedOn })
    .from(plants)
    .where(and(inArray(plants.batchId, currentBatchIds), isNotDeleted(plants)))
    .groupBy(plants.batchId, plants.tunnelId)
    .having(sql`count(${plants.endedOn}) < count(*)`)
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

  const targetIds = rules.map((rule) => rule.targetId);
  const targetPlants = await listRecordsByIds(db, 'plant', targetIds);
  const batchPlantings = await listBatchPlantings(db);
  const listPlantings = ({ targetType, targetId }: TaskRule): Planting[] =>
    targetType === 'plant'
      ? targetPlants.filter(({ id }) => id === targetId)
      : batchPlantings.filter(({ batchId, tunnelId }) => [batchId, tunnelId].includes(targetId));

  const candidates = rules.flatMap((rule) => buildRuleTasks(rule, listPlantings(rule)));
  const taskIds = candidates.map(({ task }) => task.id);
  const storedById = indexById(await listRecordsByIds(db, 'task', taskIds));
  return candidates.filter(({ task }) => !storedById.has(task.id));
}
