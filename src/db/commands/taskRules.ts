import { deriveId } from '@/domain/ids';
import { assertValidRecurrence, NO_RECURRENCE } from '@/domain/recurrence';
import {
  assertValidTrigger,
  pickTarget,
  pickTemplate,
  pickTrigger,
  type TaskTemplate,
  type Trigger,
} from '@/domain/tasks';
import type { Target, TaskType } from '@/types/records';

import { findRecord } from '../queries/records';
import { listUnappliedSteps } from '../queries/taskRules';
import type { Transaction } from '../types';
import { resolveTaskTarget } from './tasks';

export interface TriggeredTemplateInput extends Partial<TaskTemplate>, Partial<Trigger> {
  type: TaskType;
}

function resolveTriggeredTemplate(input: TriggeredTemplateInput): TaskTemplate & Trigger {
  const fields = {
    ...NO_RECURRENCE,
    title: null,
    note: null,
    triggerStage: null,
    triggerDaysAfterPlanting: null,
    ...input,
  };
  assertValidRecurrence(fields);
  assertValidTrigger(fields);
  return { ...pickTemplate(fields), ...pickTrigger(fields) };
}

/** A rule starts when it is created, and again when its target or its day count changes. */
export async function saveTaskRule(
  transaction: Transaction,
  input: TriggeredTemplateInput & { target: Target },
  ruleId?: string,
): Promise<string> {
  const fields = resolveTriggeredTemplate(input);
  const target = pickTarget(await resolveTaskTarget(transaction.db, input.target));
  const stored = await findRecord(transaction.db, 'taskRule', ruleId);
  const keepsStart =
    stored?.targetId === target.targetId &&
    stored.triggerDaysAfterPlanting === fields.triggerDaysAfterPlanting;
  const startsAt = keepsStart ? stored.startsAt : transaction.now;
  return transaction.save('taskRule', ruleId, { ...fields, ...target, startsAt });
}

/** The tasks that the rule has created stay. */
export function deleteTaskRule(transaction: Transaction, ruleId: string): Promise<void> {
  return transaction.delete('taskRule', [ruleId]);
}

export async function saveCarePlanStep(
  transaction: Transaction,
  input: TriggeredTemplateInput & { cropId: string },
  stepId?: string,
): Promise<string> {
  return transaction.save('carePlanStep', stepId, {
    ...resolveTriggeredTemplate(input),
    cropId: input.cropId,
  });
}

export function deleteCarePlanStep(transaction: Transaction, stepId: string): Promise<void> {
  return transaction.delete('carePlanStep', [stepId]);
}

/** Copies each step of the crop's care plan that the batch lacks into a rule for the batch. */
export async function applyCarePlan(transaction: Transaction, batchId: string): Promise<void> {
  const { db, now } = transaction;
  const target = pickTarget(
    await resolveTaskTarget(db, { targetType: 'batch', targetId: batchId }),
  );
  const steps = await listUnappliedSteps(db, batchId);
  await transaction.createMany(
    'taskRule',
    steps.map((step) => ({
      ...pickTemplate(step),
      ...pickTrigger(step),
      ...target,
      id: deriveId('taskRule', step.id, batchId),
      generated: true,
      startsAt: now,
      carePlanStepId: step.id,
    })),
  );
}
