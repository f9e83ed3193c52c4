import { and, count, eq, sql, type SQL } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { TaskData, Trigger } from '@/domain/tasks';

import { tasks } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listRecordsByIds } from './records';
import { attachLocations, type Located } from './taskLocations';

const NO_LIMIT = Number.MAX_SAFE_INTEGER;

/** One task, or one of the `taskCount` plant tasks that share a rule, batch, day and status. */
export interface TaskGroup extends TaskData {
  taskCount: number;
  /** Set on a later date that is not stored, to what will create its task. */
  projectedFrom?: 'series' | 'rule';
}

/** A group as a screen shows it. The target of several plant tasks is their batch. */
export interface TaskCard extends Located<TaskGroup> {
  trigger: Trigger | null;
}

export type TaskGroupKey = Pick<TaskData, 'ruleId' | 'batchId' | 'dueDate' | 'status'>;

export const isOpenTask = sql`(${tasks.status} = 'open' and ${isNotDeleted(tasks)})`;

/** Only the plant tasks of a rule are grouped, in the order of `tasks_by_status`, which needs no sort. */
function selectGroups(condition: SQL | undefined): SQL {
  const isMatch = and(isNotDeleted(tasks), condition);
  const isGrouped = sql`(${tasks.ruleId} is not null and ${tasks.batchId} is not null)`;
  return sql`(
    select min(${tasks}.rowid) as first_rowid, count(*) as task_count from ${tasks}
    where ${isMatch} and ${isGrouped}
    group by ${tasks.status}, ${tasks.dueDate}, ${tasks.ruleId}, ${tasks.batchId}
    union all
    select ${tasks}.rowid, 1 from ${tasks} where ${isMatch} and not ${isGrouped})`;
}

/** Groups the tasks that match `condition`: open ones first, then by due date and target. */
export async function getTaskGroupPage(
  db: Db,
  condition: SQL | undefined,
  limit: number,
): Promise<{ groups: TaskGroup[]; totalCount: number }> {
  const countedGroups = sql`(select *, count(*) over () as total_count from ${selectGroups(condition)})`;
  const rows = await db
    .select({
      task: tasks,
      taskCount: sql<number>`task_count`,
      totalCount: sql<number>`total_count`,
    })
    .from(tasks)
    .innerJoin(countedGroups, sql`${tasks}.rowid = first_rowid`)
    .orderBy(sql`${tasks.status} != 'open'`, tasks.dueDate, tasks.batchId, tasks.targetId, tasks.id)
    .limit(limit);
  return {
    groups: rows.map(({ task, taskCount }) => ({ taskCount, ...task })),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}

export async function listTaskGroups(
  db: Db,
  condition: SQL | undefined,
  limit = NO_LIMIT,
): Promise<TaskGroup[]> {
  return (await getTaskGroupPage(db, condition, limit)).groups;
}

export async function countTaskGroups(db: Db, condition: SQL | undefined): Promise<number> {
  const [result] = await db.select({ groupCount: count() }).from(selectGroups(condition));
  return result?.groupCount ?? 0;
}

export async function buildTaskCards(db: Db, groups: readonly TaskGroup[]): Promise<TaskCard[]> {
  const ruleIds = groups.flatMap((group) => group.ruleId ?? []);
  const rulesById = indexById(await listRecordsByIds(db, 'taskRule', ruleIds));
  const cards = groups.map((group): Omit<TaskCard, 'location'> => {
    const { taskCount, batchId, ruleId } = group;
    return {
      ...group,
      ...(taskCount > 1 && batchId !== null && { targetType: 'batch', targetId: batchId }),
      trigger: rulesById.get(ruleId ?? '') ?? null,
    };
  });
  return attachLocations(db, cards);
}

export function isInTaskGroup({ ruleId, batchId, dueDate, status }: TaskGroupKey): SQL | undefined {
  return and(
    eq(tasks.status, status),
    isNotDeleted(tasks),
    eq(tasks.dueDate, dueDate),
    sql`${tasks.ruleId} = ${ruleId} and ${tasks.batchId} = ${batchId}`,
  );
}

export async function listGroupTaskIds(db: Db, key: TaskGroupKey): Promise<string[]> {
  const rows = await db.select({ id: tasks.id }).from(tasks).where(isInTaskGroup(key));
  return rows.map(({ id }) => id);
}

/** Lists the tasks on which an action on `card` works. */
export async function listCardTaskIds(db: Db, card: TaskGroup): Promise<string[]> {
  return card.taskCount > 1 ? listGroupTaskIds(db, card) : [card.id];
}
