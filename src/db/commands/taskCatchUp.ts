import { and, eq, exists, ne, not, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { listPendingDayTasks } from '../queries/dayTriggers';
import { getSyncState } from '../queries/syncState';
import { isOpenTask } from '../queries/taskCards';
import { hasEndedTarget } from '../queries/taskTargets';
import { tasks } from '../schema';
import { isNotDeleted } from '../sql';
import type { Transaction } from '../types';
import { cancelOpenTasks, updateMatchingTasks } from './generatedTasks';

const siblings = alias(tasks, 'siblings');
const isSameSeries = eq(siblings.seriesId, tasks.seriesId);

async function createDueDayTasks(transaction: Transaction): Promise<void> {
  const pendingTasks = await listPendingDayTasks(transaction.db);
  await transaction.createMany(
    'task',
    pendingTasks
      .filter(({ task }) => task.dueDate <= transaction.today)
      .map(({ task }) => ({ ...task, generated: true })),
  );
}

/**
 * When one phone undoes a completion that another phone keeps, the merge leaves the next task
 * deleted. It is restored, unless the series has continued or a person has ended it.
 */
function restoreInterruptedSeries(transaction: Transaction): Promise<void> {
  const continuesSeries = and(
    isNotDeleted(siblings),
    or(eq(siblings.status, 'open'), sql`${siblings.dueDate} >= ${tasks.dueDate}`),
  );
  const successors = transaction.db
    .select({ id: siblings.id })
    .from(siblings)
    .where(and(isSameSeries, or(continuesSeries, eq(siblings.repeat, 'none'))));
  const isInterrupted = and(
    eq(tasks.status, 'open'),
    eq(tasks.deleted, true),
    ne(tasks.seriesId, tasks.id),
    notExists(successors),
    not(hasEndedTarget(tasks)),
  );
  return updateMatchingTasks(transaction, isInterrupted, { deleted: false });
}

/** Two phones that finish one task on different days create two next tasks. The later one stays. */
function deleteSupersededTasks(transaction: Transaction): Promise<void> {
  const laterOpenTasks = transaction.db
    .select({ id: siblings.id })
    .from(siblings)
    .where(
      and(
        isSameSeries,
        eq(siblings.status, 'open'),
        isNotDeleted(siblings),
        sql`${siblings.dueDate} || ${siblings.id} > ${tasks.dueDate} || ${tasks.id}`,
      ),
    );
  return updateMatchingTasks(transaction, and(isOpenTask, exists(laterOpenTasks)), {
    deleted: true,
  });
}

/**
 * Brings tasks in line with the date and with merged records. It is idempotent, writes nothing
 * when nothing is missing, and never restores a task that a person deleted.
 */
export async function catchUpTasks(transaction: Transaction): Promise<void> {
  const { cursor, lastSyncedAt } = await getSyncState(transaction.db);
  const isFirstPullIncomplete = cursor !== null && lastSyncedAt === null;
  if (isFirstPullIncomplete) return;

  await createDueDayTasks(transaction);
  await restoreInterruptedSeries(transaction);
  await deleteSupersededTasks(transaction);
  await cancelOpenTasks(transaction, hasEndedTarget(tasks));
}
