import { and, eq, gte, isNotNull, lt, lte } from 'drizzle-orm';

import { addDays, combineDateAndTime } from '@/domain/dates';
import type { CalendarDate, Target } from '@/types/records';

import { bags, plants, rows, taskRules, tasks } from '../schema';
import { isInList } from '../sql';
import type { Db } from '../types';
import { isFarmEmpty } from './farm';
import { listPhotos } from './photos';
import { countRows } from './records';
import {
  buildTaskCards,
  countTaskGroups,
  getTaskGroupPage,
  isInTaskGroup,
  isOpenTask,
  listCardTaskIds,
  listTaskGroups,
  type TaskCard,
  type TaskGroup,
  type TaskGroupKey,
} from './taskCards';
import { countTaskRules, isActiveRule } from './taskRules';
import { isTargetEnded, isTaskOfBatch, isTaskOfTunnel } from './taskTargets';

/** The counts are of cards, so 1,000 plants on one card are one task to go. */
export interface TodayOverview {
  isFarmEmpty: boolean;
  /** Overdue tasks, then those due today. */
  cards: TaskCard[];
  openCount: number;
  /** Completed or skipped today. */
  finishedCount: number;
}

export interface TargetTasks {
  cards: TaskCard[];
  ruleCount: number;
}

export interface GroupPlantTasks {
  /** One card per plant, in walking order. */
  cards: TaskCard[];
  openCount: number;
  doneCount: number;
}

export interface TaskEvidence {
  notes: string[];
  photoIds: string[];
}

export async function getTodayOverview(
  db: Db,
  today: CalendarDate,
  limit: number,
): Promise<TodayOverview> {
  const isDue = and(isOpenTask, lte(tasks.dueDate, today));
  const isFinishedToday = and(
    gte(tasks.doneAt, combineDateAndTime(today)),
    lt(tasks.doneAt, combineDateAndTime(addDays(today, 1))),
  );
  const { groups, totalCount } = await getTaskGroupPage(db, isDue, limit);
  return {
    isFarmEmpty: await isFarmEmpty(db),
    cards: await buildTaskCards(db, groups),
    openCount: totalCount,
    finishedCount: await countTaskGroups(db, isFinishedToday),
  };
}

/** Returns the next open tasks of a tunnel or a batch, or `null` when it has ended. */
export async function findTargetTasks(
  db: Db,
  target: Target,
  limit: number,
): Promise<TargetTasks | null> {
  if (await isTargetEnded(db, target)) return null;
  const { targetType, targetId } = target;
  const isTaskOfTarget = targetType === 'tunnel' ? isTaskOfTunnel : isTaskOfBatch;
  const groups = await listTaskGroups(db, isTaskOfTarget(targetId, isOpenTask), limit);
  return {
    cards: await buildTaskCards(db, groups),
    ruleCount: await countTaskRules(db, targetId),
  };
}

export async function getGroupPlantTasks(
  db: Db,
  key: Omit<TaskGroupKey, 'status'>,
  limit: number,
): Promise<GroupPlantTasks> {
  const isOpen = isInTaskGroup({ ...key, status: 'open' });
  const openTasks = await db
    .select({ task: tasks })
    .from(tasks)
    .leftJoin(plants, eq(plants.id, tasks.targetId))
    .leftJoin(bags, eq(bags.id, plants.bagId))
    .leftJoin(rows, eq(rows.id, bags.rowId))
    .where(isOpen)
    .orderBy(plants.tunnelId, rows.index, bags.position, plants.seq)
    .limit(limit);
  const groups = openTasks.map(({ task }) => ({ ...task, taskCount: 1 }));
  return {
    cards: await buildTaskCards(db, groups),
    openCount: await countRows(db, tasks, isOpen),
    doneCount: await countRows(db, tasks, isInTaskGroup({ ...key, status: 'done' })),
  };
}

/** Returns the notes and photos that were added when the tasks of `group` were finished. */
export async function getTaskEvidence(db: Db, group: TaskGroup): Promise<TaskEvidence> {
  const taskIds = await listCardTaskIds(db, group);
  const notes = await db
    .selectDistinct({ text: tasks.doneNote })
    .from(tasks)
    .where(and(isInList(tasks.id, taskIds), isNotNull(tasks.doneNote)));
  return {
    notes: notes.flatMap(({ text }) => text ?? []),
    photoIds: (await listPhotos(db, taskIds)).map((photo) => photo.id),
  };
}

export async function hasPlannedTasks(db: Db): Promise<boolean> {
  const openTasks = await db.select({ id: tasks.id }).from(tasks).where(isOpenTask).limit(1);
  return openTasks.length > 0 || (await countRows(db, taskRules, isActiveRule)) > 0;
}
