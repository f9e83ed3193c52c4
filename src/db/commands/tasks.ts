import { and, ne, not } from 'drizzle-orm';

import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { assertValidRecurrence, NO_RECURRENCE, type Recurrence } from '@/domain/recurrence';
import { RuleError } from '@/domain/ruleError';
import {
  buildNextTask,
  pickTarget,
  type TaskData,
  type TaskTarget,
  type TaskTemplate,
} from '@/domain/tasks';
import type { CalendarDate, Target, TaskType } from '@/types/records';

import { countRows, findRecord, listRecordsByIds } from '../queries/records';
import { hasEndedTarget, isTargetEnded } from '../queries/taskTargets';
import { tasks, type Task } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db, Transaction } from '../types';
import { createDerivedTasks, updateMatchingTasks } from './generatedTasks';
import { savePhotoChanges } from './photos';

export interface TaskInput extends Partial<TaskTemplate> {
  type: TaskType;
  target: Target;
  dueDate: CalendarDate;
}

export interface TaskOutcome {
  status: 'done' | 'skipped';
  doneNote?: string | null;
  photos?: PhotoChanges;
}

/** Refuses a target that has ended. */
export async function resolveTaskTarget(db: Db, target: Target): Promise<TaskTarget> {
  if (await isTargetEnded(db, target)) throw new RuleError('tasks.errors.targetEnded');
  const plant = await findRecord(db, 'plant', target.targetId);
  return { ...pickTarget(target), batchId: plant?.batchId ?? null };
}

function buildSeriesFields(
  { repeat }: Recurrence,
  seriesId: string,
  seriesStartDate: CalendarDate | null,
): Partial<TaskData> {
  return repeat === 'none' ? {} : { seriesId, seriesStartDate };
}

async function listExistingTasks(db: Db, taskIds: readonly string[]): Promise<Task[]> {
  return (await listRecordsByIds(db, 'task', taskIds)).filter((task) => !task.deleted);
}

export async function createTask(
  transaction: Transaction,
  { target, ...input }: TaskInput,
): Promise<string> {
  const id = transaction.createId();
  const fields = { ...NO_RECURRENCE, ...input };
  assertValidRecurrence(fields);
  return transaction.create('task', {
    ...fields,
    ...(await resolveTaskTarget(transaction.db, target)),
    ...buildSeriesFields(fields, id, fields.dueDate),
    id,
    status: 'open',
  });
}

/** A new due date or repeat restarts a series, so that its later dates count from the due date. */
export async function updateTasks(
  transaction: Transaction,
  taskIds: readonly string[],
  { target, ...changes }: Partial<TaskInput>,
): Promise<void> {
  const storedTasks = await listExistingTasks(transaction.db, taskIds);
  if (storedTasks.length === 0) throw new RuleError('common.errors.recordMissing');
  const targetFields = target && (await resolveTaskTarget(transaction.db, target));
  const updates = storedTasks.map((task) => {
    const edited = { ...task, ...changes };
    assertValidRecurrence(edited);
    const keepsSchedule =
      edited.dueDate === task.dueDate &&
      edited.repeat === task.repeat &&
      edited.repeatInterval === task.repeatInterval;
    const startDate = keepsSchedule ? task.seriesStartDate : edited.dueDate;
    const seriesFields = buildSeriesFields(edited, task.seriesId ?? task.id, startDate);
    return { ...changes, ...targetFields, ...seriesFields, id: task.id };
  });
  await transaction.updateMany('task', updates);
}

/** Keeps the tasks, and makes each the last of its series. */
export function stopRepeating(transaction: Transaction, taskIds: readonly string[]): Promise<void> {
  return updateTasks(transaction, taskIds, NO_RECURRENCE);
}

/** Clearing `repeat` tells `catchUpTasks` that a person ended the series, and not an Undo. */
export function deleteTasks(transaction: Transaction, taskIds: readonly string[]): Promise<void> {
  return transaction.updateMany(
    'task',
    taskIds.map((id) => ({ ...NO_RECURRENCE, id, deleted: true })),
  );
}

async function createNextTasks(transaction: Transaction, taskIds: string[]): Promise<void> {
  const { db, today } = transaction;
  const finishedTasks = await db
    .select()
    .from(tasks)
    .where(and(isInList(tasks.id, taskIds), ne(tasks.repeat, 'none'), not(hasEndedTarget(tasks))));
  const nextTasks = finishedTasks.flatMap((task) => buildNextTask(task, today) ?? []);

  // A series that was moved back can reach a date whose id belongs to a finished task.
  const nextIds = nextTasks.map(({ id }) => id);
  const usedIds = new Set(
    (await listExistingTasks(db, nextIds))
      .filter(({ status }) => status !== 'open')
      .map(({ id }) => id),
  );
  await createDerivedTasks(
    transaction,
    nextTasks.map((task) =>
      usedIds.has(task.id) ? { ...task, id: transaction.createId() } : task,
    ),
  );
}

/** Completes or skips the open tasks among `taskIds`, and continues each series. */
export async function finishTasks(
  transaction: Transaction,
  taskIds: readonly string[],
  { status, doneNote, photos = NO_PHOTO_CHANGES }: TaskOutcome,
): Promise<void> {
  const selectedTasks = await transaction.db
    .select({ id: tasks.id, status: tasks.status })
    .from(tasks)
    .where(and(isInList(tasks.id, taskIds), isNotDeleted(tasks)));
  const openIds = selectedTasks.filter((task) => task.status === 'open').map(({ id }) => id);
  const [firstId] = openIds;
  if (firstId === undefined) throw new RuleError('tasks.errors.notOpen');
  await transaction.updateMany(
    'task',
    openIds.map((id) => ({ id, status, doneNote, doneAt: transaction.now })),
  );
  await savePhotoChanges(transaction, { ownerType: 'task', ownerId: firstId }, photos);
  await createNextTasks(transaction, openIds);
}

/** A reopened task leaves its series, which the task after it already continues. */
export async function reopenTasks(
  transaction: Transaction,
  taskIds: readonly string[],
): Promise<void> {
  const canReopen = and(isInList(tasks.id, taskIds), not(hasEndedTarget(tasks)));
  if ((await countRows(transaction.db, tasks, canReopen)) === 0)
    throw new RuleError('tasks.errors.targetEnded');
  await updateMatchingTasks(transaction, canReopen, {
    ...NO_RECURRENCE,
    seriesId: null,
    seriesStartDate: null,
    status: 'open',
    doneAt: null,
  });
}
