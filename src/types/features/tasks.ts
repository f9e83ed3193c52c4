import type { Target } from '../records';

export type TasksRoutes = {
  /** With `isGroup`, the form edits every plant task that shares a card with `taskId`. */
  TaskForm:
    | {
        taskId?: string;
        isGroup?: boolean;
        target?: Target;
        dueDate?: string;
        title?: string;
        note?: string;
      }
    | undefined;
  /** The plants of one grouped card, to complete singly. */
  TaskPlants: { ruleId: string; batchId: string; dueDate: string };
  /** With `target`, only the rules of that tunnel or batch. */
  TaskRules: { target?: Target } | undefined;
  TaskRuleForm: { ruleId?: string; target?: Target } | undefined;
  CarePlanStepForm: { cropId: string; stepId?: string };
};

export type TasksErrorCode =
  | 'tasks.errors.targetEnded'
  | 'tasks.errors.notOpen'
  | 'tasks.errors.invalidRepeat'
  | 'tasks.errors.invalidTrigger';
