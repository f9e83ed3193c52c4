import { and, type SQL } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { TaskData } from '@/domain/tasks';

import { listRecordsByIds } from '../queries/records';
import { isOpenTask } from '../queries/taskCards';
import { tasks } from '../schema';
import type { RecordChanges, Transaction } from '../types';

/**
 * Creates the tasks that follow from a person's action, except those that exist. A deleted one is
 * restored, since Undo deletes what the action created. It is then no longer `generated`, because
 * the server ignores a generated version of a record that it has.
 */
export async function createDerivedTasks(
  transaction: Transaction,
  derivedTasks: readonly TaskData[],
): Promise<void> {
  const taskIds = derivedTasks.map(({ id }) => id);
  const storedById = indexById(await listRecordsByIds(transaction.db, 'task', taskIds));
  await transaction.createMany(
    'task',
    derivedTasks
      .filter(({ id }) => storedById.get(id)?.deleted ?? true)
      .map((task) => ({ ...task, generated: !storedById.has(task.id) })),
  );
}

export async function updateMatchingTasks(
  transaction: Transaction,
  condition: SQL | undefined,
  changes: RecordChanges<'task'>,
): Promise<void> {
  const matches = await transaction.db.select({ id: tasks.id }).from(tasks).where(condition);
  await transaction.updateMany(
    'task',
    matches.map(({ id }) => ({ ...changes, id })),
  );
}

/** Creates no next task, and sets no `doneAt`, so that two phones write the same version. */
export function cancelOpenTasks(transaction: Transaction, condition: SQL): Promise<void> {
  return updateMatchingTasks(transaction, and(isOpenTask, condition), { status: 'skipped' });
}
