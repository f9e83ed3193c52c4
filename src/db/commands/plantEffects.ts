import { and, eq } from 'drizzle-orm';

import type { Stage } from '@/types/records';

import { tasks } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Transaction } from '../types';

export interface StageEntry {
  id: string;
  batchId: string;
  tunnelId?: string | null;
  stage: Stage;
}

export interface PlantEvents {
  /** The plants that were planted at `stage` or advanced to it. */
  enteredStage: readonly StageEntry[];
  /** The plants that died, were completed or were deleted. */
  endedIds: readonly string[];
}

/** Updates tasks for changes to plants, in the same transaction. */
export async function applyPlantEffects(
  transaction: Transaction,
  { endedIds }: PlantEvents,
): Promise<void> {
  const openTasks = await transaction.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(isInList(tasks.targetId, endedIds), eq(tasks.status, 'open'), isNotDeleted(tasks)));
  await transaction.updateMany(
    'task',
    openTasks.map(({ id }) => ({ id, status: 'skipped', doneAt: transaction.now })),
  );
}
