import type { Target } from '../records';

export type TasksRoutes = {
  TaskForm:
    | { taskId?: string; target?: Target; dueDate?: string; title?: string; note?: string }
    | undefined;
};

export type TasksErrorCode = never;
