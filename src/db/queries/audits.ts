import { and, desc, eq } from 'drizzle-orm';

import { deriveItemId, scoreAnswers, type AuditScore } from '@/domain/audits';
import { AUDIT_QUESTIONS, type AuditQuestion } from '@/domain/auditTemplate';
import { groupBy, indexById } from '@/domain/collections';
import { RuleError } from '@/domain/ruleError';

import { auditItems, audits, type Audit, type AuditItem, type Task } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listPhotos } from './photos';
import { getRecord, listRecordsByIds } from './records';

export interface AuditSummary extends Audit {
  score: AuditScore;
}

export interface ChecklistItem
  extends AuditQuestion, Pick<AuditItem, 'id' | 'auditId' | 'answer' | 'note'> {
  /** Newest first. */
  photoIds: string[];
  /** Null when there is none, or when it was deleted. */
  task: Task | null;
}

export interface Checklist {
  audit: Audit;
  /** One per question of the template. An item that has not synced yet is unanswered. */
  items: ChecklistItem[];
}

const QUESTION_KEYS = AUDIT_QUESTIONS.map((question) => question.questionKey);

/** Lists the newest first. */
export async function listAudits(db: Db, limit: number): Promise<AuditSummary[]> {
  const rows = await db
    .select()
    .from(audits)
    .where(isNotDeleted(audits))
    .orderBy(desc(audits.date), desc(audits.id))
    .limit(limit);
  const auditIds = rows.map((audit) => audit.id);
  const answers = await db
    .select({ auditId: auditItems.auditId, answer: auditItems.answer })
    .from(auditItems)
    .where(
      and(isInList(auditItems.auditId, auditIds), isInList(auditItems.questionKey, QUESTION_KEYS)),
    );
  const answersByAudit = groupBy(answers, ({ auditId }) => auditId);
  return rows.map((audit) => ({
    ...audit,
    score: scoreAnswers(answersByAudit.get(audit.id) ?? []),
  }));
}

export async function getChecklist(db: Db, auditId: string): Promise<Checklist> {
  const audit = await getRecord(db, 'audit', auditId);
  const storedItems = await db.select().from(auditItems).where(eq(auditItems.auditId, auditId));
  const itemIds = storedItems.map((item) => item.id);
  const taskIds = storedItems.flatMap((item) => item.taskId ?? []);
  const photosByItem = groupBy(await listPhotos(db, itemIds), (photo) => photo.ownerId);
  const tasks = await listRecordsByIds(db, 'task', taskIds);
  const tasksById = indexById(tasks.filter((task) => !task.deleted));

  const items = AUDIT_QUESTIONS.map((question): ChecklistItem => {
    const stored = storedItems.find((item) => item.questionKey === question.questionKey);
    const id = stored?.id ?? deriveItemId(auditId, question.questionKey);
    return {
      ...question,
      id,
      auditId,
      answer: stored?.answer ?? null,
      note: stored?.note ?? null,
      photoIds: photosByItem.get(id)?.map((photo) => photo.id) ?? [],
      task: tasksById.get(stored?.taskId ?? '') ?? null,
    };
  });
  return { audit, items };
}

export async function getChecklistItem(
  db: Db,
  auditId: string,
  itemId: string,
): Promise<ChecklistItem> {
  const item = (await getChecklist(db, auditId)).items.find(({ id }) => id === itemId);
  if (!item) throw new RuleError('common.errors.recordMissing');
  return item;
}
