import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  RepeatFrequency,
  Stage,
  TargetType,
  TaskStatus,
  TaskType,
  Weekdays,
} from '@/types/records';

import { recordColumns } from './recordColumns';

const templateColumns = {
  type: text('type').$type<TaskType>().notNull(),
  title: text('title'),
  note: text('note'),
  repeat: text('repeat').$type<RepeatFrequency>().notNull(),
  repeatInterval: integer('repeat_interval').notNull(),
  repeatWeekdays: text('repeat_weekdays', { mode: 'json' }).$type<Weekdays>(),
};

export const tasks = sqliteTable(
  'tasks',
  {
    ...recordColumns,
    ...templateColumns,
    targetType: text('target_type').$type<TargetType>().notNull(),
    targetId: text('target_id').notNull(),
    /** The batch of the target plant, which groups plant tasks. */
    batchId: text('batch_id'),
    dueDate: text('due_date').notNull(),
    seriesId: text('series_id'),
    /** First date of the series, from which later dates are computed. */
    seriesStartDate: text('series_start_date'),
    ruleId: text('rule_id'),
    status: text('status').$type<TaskStatus>().notNull(),
    doneAt: text('done_at'),
    doneNote: text('done_note'),
  },
  (table) => [
    index('tasks_by_status').on(
      table.status,
      table.deleted,
      table.dueDate,
      table.ruleId,
      table.batchId,
      table.repeat,
    ),
    index('tasks_by_due_date').on(table.dueDate, table.type),
    index('tasks_by_target').on(table.targetId, table.status, table.dueDate),
    index('tasks_by_batch')
      .on(table.batchId, table.status, table.dueDate)
      .where(sql`batch_id is not null`),
    index('tasks_by_series')
      .on(table.seriesId, table.status, table.deleted)
      .where(sql`series_id is not null`),
    index('tasks_by_done_at')
      .on(table.doneAt)
      .where(sql`done_at is not null`),
  ],
);
export type Task = typeof tasks.$inferSelect;

const triggerColumns = {
  triggerStage: text('trigger_stage').$type<Stage>(),
  triggerDaysAfterPlanting: integer('trigger_days_after_planting'),
};

export const taskRules = sqliteTable('task_rules', {
  ...recordColumns,
  ...templateColumns,
  ...triggerColumns,
  targetType: text('target_type').$type<TargetType>().notNull(),
  targetId: text('target_id').notNull(),
  /** The rule does not fire for events before this instant. */
  startsAt: text('starts_at').notNull(),
  carePlanStepId: text('care_plan_step_id'),
});
export type TaskRule = typeof taskRules.$inferSelect;

export const carePlanSteps = sqliteTable('care_plan_steps', {
  ...recordColumns,
  ...templateColumns,
  ...triggerColumns,
  cropId: text('crop_id').notNull(),
});
export type CarePlanStep = typeof carePlanSteps.$inferSelect;
