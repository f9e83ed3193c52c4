import type { CalendarDate, RecordData, Stage, Target, TaskType } from '@/types/records';

import { deriveId } from './ids';
import { STAGES } from './plants';
import { findNextDueDate, type Recurrence } from './recurrence';
import { RuleError } from './ruleError';

export const TASK_TYPES: readonly TaskType[] = [
  'watering',
  'fertilizing',
  'pruning',
  'pestControl',
  'harvesting',
  'other',
];

/** Completed is no trigger, because it ends the plant and skips its tasks. */
export const TRIGGER_STAGES: readonly Stage[] = STAGES.filter((stage) => stage !== 'completed');

export type TaskData = RecordData<'task'> & { id: string };

/** What a task takes over from its rule, and a rule from its care plan step. */
export interface TaskTemplate extends Recurrence {
  type: TaskType;
  title: string | null;
  note: string | null;
}

/** Exactly one of the two fields is set. */
export interface Trigger {
  triggerStage: Stage | null;
  triggerDaysAfterPlanting: number | null;
}

export interface TaskTarget extends Target {
  /** The batch of a target plant. Null for a tunnel or a batch. */
  batchId: string | null;
}

export function pickTemplate(source: TaskTemplate): TaskTemplate {
  const { type, title, note, repeat, repeatInterval, repeatWeekdays } = source;
  return { type, title, note, repeat, repeatInterval, repeatWeekdays };
}

export function pickTrigger({ triggerStage, triggerDaysAfterPlanting }: Trigger): Trigger {
  return { triggerStage, triggerDaysAfterPlanting };
}

export function pickTarget({ targetType, targetId }: Target): Target {
  return { targetType, targetId };
}

export function assertValidTrigger(trigger: Trigger): void {
  const { triggerStage: stage, triggerDaysAfterPlanting: dayCount } = trigger;
  const isValid =
    stage === null
      ? dayCount !== null && Number.isInteger(dayCount) && dayCount >= 0
      : dayCount === null && TRIGGER_STAGES.includes(stage);
  if (!isValid) throw new RuleError('tasks.errors.invalidTrigger');
}

/** The id omits `dueDate`, so a rule fires once per target even if two phones differ on the day. */
export function buildTriggeredTask(
  rule: TaskTemplate & Trigger & { id: string },
  target: TaskTarget,
  dueDate: CalendarDate,
): TaskData {
  const triggerKey = String(rule.triggerStage ?? rule.triggerDaysAfterPlanting);
  const id = deriveId('task', rule.id, target.targetId, triggerKey);
  const isRepeating = rule.repeat !== 'none';
  return {
    ...pickTemplate(rule),
    ...target,
    id,
    dueDate,
    seriesId: isRepeating ? id : null,
    seriesStartDate: isRepeating ? dueDate : null,
    ruleId: rule.id,
    status: 'open',
    doneAt: null,
    doneNote: null,
  };
}

/** Returns the task that follows `task` when it is finished on `today`, if it repeats. */
export function buildNextTask(task: TaskData, today: CalendarDate): TaskData | null {
  const dueDate = findNextDueDate(task, today);
  if (dueDate === null) return null;
  const id = deriveId('task', task.seriesId ?? task.id, task.targetId, dueDate);
  return { ...task, id, dueDate, status: 'open', doneAt: null, doneNote: null };
}
