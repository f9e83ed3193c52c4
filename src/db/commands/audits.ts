import { assertComplete, deriveItemId } from '@/domain/audits';
import { AUDIT_QUESTIONS, type QuestionKey } from '@/domain/auditTemplate';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { RuleError } from '@/domain/ruleError';
import type { AuditAnswer } from '@/types/records';

import { getChecklist } from '../queries/audits';
import { findRecord, getRecord } from '../queries/records';
import type { AuditItem } from '../schema';
import type { Db, RecordFields, Transaction } from '../types';
import { assertNotInFuture } from './logDates';
import { savePhotoChanges } from './photos';
import { createTask, type TaskInput } from './tasks';

export type AuditInput = Pick<RecordFields<'audit'>, 'date' | 'auditor'>;

export interface ItemKey {
  auditId: string;
  questionKey: QuestionKey;
}

async function assertDraft(db: Db, auditId: string): Promise<void> {
  const audit = await getRecord(db, 'audit', auditId);
  if (audit.status === 'final') throw new RuleError('audits.errors.locked');
}

/** A generated item never overwrites the answer of another phone. */
async function generateItems(transaction: Transaction, keys: readonly ItemKey[]): Promise<void> {
  await transaction.createMany(
    'auditItem',
    keys.map(({ auditId, questionKey }) => ({
      id: deriveItemId(auditId, questionKey),
      auditId,
      questionKey,
      generated: true,
    })),
  );
}

/** Refuses a final audit, and generates an item that has not synced to this phone yet. */
async function getEditableItem(transaction: Transaction, key: ItemKey): Promise<AuditItem> {
  const { db } = transaction;
  await assertDraft(db, key.auditId);
  const itemId = deriveItemId(key.auditId, key.questionKey);
  if (!(await findRecord(db, 'auditItem', itemId))) await generateItems(transaction, [key]);
  return getRecord(db, 'auditItem', itemId);
}

export async function createAudit(transaction: Transaction, input: AuditInput): Promise<string> {
  assertNotInFuture(transaction, input.date);
  const auditId = await transaction.create('audit', { ...input, status: 'draft' });
  await generateItems(
    transaction,
    AUDIT_QUESTIONS.map(({ questionKey }) => ({ auditId, questionKey })),
  );
  return auditId;
}

export async function updateAudit(
  transaction: Transaction,
  auditId: string,
  input: AuditInput,
): Promise<string> {
  await assertDraft(transaction.db, auditId);
  assertNotInFuture(transaction, input.date);
  await transaction.update('audit', auditId, input);
  return auditId;
}

export async function answerQuestion(
  transaction: Transaction,
  key: ItemKey,
  answer: AuditAnswer,
): Promise<void> {
  const item = await getEditableItem(transaction, key);
  if (item.answer !== answer) await transaction.update('auditItem', item.id, { answer });
}

export async function saveItemNote(
  transaction: Transaction,
  key: ItemKey,
  { note, photos = NO_PHOTO_CHANGES }: { note: string | null; photos?: PhotoChanges },
): Promise<void> {
  const item = await getEditableItem(transaction, key);
  if (item.note !== note) await transaction.update('auditItem', item.id, { note });
  await savePhotoChanges(transaction, { ownerType: 'auditItem', ownerId: item.id }, photos);
}

export async function createCorrectiveTask(
  transaction: Transaction,
  key: ItemKey,
  input: Omit<TaskInput, 'type'>,
): Promise<string> {
  const item = await getEditableItem(transaction, key);
  if (item.answer !== 'no') throw new RuleError('audits.errors.taskNeedsNo');
  const taskId = await createTask(transaction, { ...input, type: 'other' });
  await transaction.update('auditItem', item.id, { taskId });
  return taskId;
}

export async function finalizeAudit(transaction: Transaction, auditId: string): Promise<void> {
  await assertDraft(transaction.db, auditId);
  assertComplete((await getChecklist(transaction.db, auditId)).items);
  await transaction.update('audit', auditId, { status: 'final', finalizedAt: transaction.now });
}

/** Keeps the items and photos, so that they survive if another phone finalizes the audit later. */
export async function deleteAudit(transaction: Transaction, auditId: string): Promise<void> {
  await assertDraft(transaction.db, auditId);
  await transaction.delete('audit', [auditId]);
}
