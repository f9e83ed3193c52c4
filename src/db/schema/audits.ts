import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AuditAnswer, AuditStatus } from '@/types/records';

import { recordColumns } from './recordColumns';

export const audits = sqliteTable('audits', {
  ...recordColumns,
  date: text('date').notNull(),
  status: text('status').$type<AuditStatus>().notNull(),
  auditor: text('auditor'),
  finalizedAt: text('finalized_at'),
});
export type Audit = typeof audits.$inferSelect;

export const auditItems = sqliteTable(
  'audit_items',
  {
    ...recordColumns,
    auditId: text('audit_id').notNull(),
    questionKey: text('question_key').notNull(),
    answer: text('answer').$type<AuditAnswer>(),
    note: text('note'),
    taskId: text('task_id'),
  },
  (table) => [index('audit_items_by_audit').on(table.auditId)],
);
export type AuditItem = typeof auditItems.$inferSelect;
