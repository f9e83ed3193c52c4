import { and, isNotNull } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { buildTriggeredTask } from '@/domain/tasks';
import type { Stage } from '@/types/records';

import { taskRules, tasks } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Transaction } from '../types';
import { cancelOpenTasks, createDerivedTasks } from './generatedTasks';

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

/** Lists the ids of the targets whose rules cover a plant. */
function listTargetIds({ id, batchId, tunnelId }: StageEntry): string[] {
  return tunnelId ? [id, batchId, tunnelId] : [id, batchId];
}

async function createStageTasks(
  transaction: Transaction,
  entries: readonly StageEntry[],
): Promise<void> {
  const targetIds = [...new Set(entries.flatMap(listTargetIds))];
  const rules = await transaction.db
    .select()
    .from(taskRules)
    .where(
      and(
        isInList(taskRules.targetId, targetIds),
        isNotNull(taskRules.triggerStage),
        isNotDeleted(taskRules),
      ),
    );
  const rulesByTarget = groupBy(rules, (rule) => rule.targetId);
  const stageTasks = entries.flatMap((entry) => {
    const target = { targetType: 'plant', targetId: entry.id, batchId: entry.batchId } as const;
    return listTargetIds(entry)
      .flatMap((targetId) => rulesByTarget.get(targetId) ?? [])
      .filter((rule) => rule.triggerStage === entry.stage)
      .map((rule) => buildTriggeredTask(rule, target, transaction.today));
  });
  await createDerivedTasks(transaction, stageTasks);
}

/** Updates tasks for changes to plants, in the same transaction. */
export async function applyPlantEffects(
  transaction: Transaction,
  { enteredStage, endedIds }: PlantEvents,
): Promise<void> {
  await createStageTasks(transaction, enteredStage);
  if (endedIds.length > 0) await cancelOpenTasks(transaction, isInList(tasks.targetId, endedIds));
}
