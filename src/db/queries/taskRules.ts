import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import { STAGES } from '@/domain/plants';

import { carePlanSteps, taskRules, type CarePlanStep, type TaskRule } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { countRows, findRecord } from './records';
import { attachLocations, type Located } from './taskLocations';
import { hasEndedTarget } from './taskTargets';

/** A rule ends with its target. */
export const isActiveRule = and(isNotDeleted(taskRules), not(hasEndedTarget(taskRules)));

/** Sorts day triggers by day, then stage triggers by stage. */
function buildTriggerOrder(table: typeof taskRules | typeof carePlanSteps): SQL {
  return sql`instr(${STAGES.join()}, ${table.triggerStage}), ${table.triggerDaysAfterPlanting}`;
}

function isActiveRuleOf(targetId: string | null): SQL | undefined {
  return and(targetId === null ? undefined : eq(taskRules.targetId, targetId), isActiveRule);
}

/** Lists the rules of `targetId`, or of the whole farm when it is null. */
export async function listTaskRules(
  db: Db,
  targetId: string | null,
  limit: number,
): Promise<Located<TaskRule>[]> {
  const rules = await db
    .select()
    .from(taskRules)
    .where(isActiveRuleOf(targetId))
    .orderBy(taskRules.targetId, buildTriggerOrder(taskRules))
    .limit(limit);
  return attachLocations(db, rules);
}

export function countTaskRules(db: Db, targetId: string): Promise<number> {
  return countRows(db, taskRules, isActiveRuleOf(targetId));
}

export function listCarePlanSteps(db: Db, cropId: string): Promise<CarePlanStep[]> {
  return db
    .select()
    .from(carePlanSteps)
    .where(and(eq(carePlanSteps.cropId, cropId), isNotDeleted(carePlanSteps)))
    .orderBy(buildTriggerOrder(carePlanSteps));
}

/** A step whose rule was deleted from the batch counts as applied, so it is not offered again. */
export async function listUnappliedSteps(db: Db, batchId: string): Promise<CarePlanStep[]> {
  const batch = await findRecord(db, 'batch', batchId);
  if (!batch) return [];
  const rules = await db
    .select({ stepId: taskRules.carePlanStepId })
    .from(taskRules)
    .where(eq(taskRules.targetId, batchId));
  const steps = await listCarePlanSteps(db, batch.cropId);
  return steps.filter((step) => !rules.some(({ stepId }) => stepId === step.id));
}
