import { answerQuestion, createAudit } from '@/db/commands/audits';
import type { Transaction } from '@/db/types';
import { AUDIT_QUESTIONS } from '@/domain/auditTemplate';
import type { AuditAnswer } from '@/types/records';

/** `repeatAnswers({ yes: 2, no: 1 })` is `['yes', 'yes', 'no']`. */
export function repeatAnswers(counts: Partial<Record<AuditAnswer, number>>): AuditAnswer[] {
  return Object.entries(counts).flatMap(([answer, count]) =>
    Array<AuditAnswer>(count).fill(answer as AuditAnswer),
  );
}

/** A draft dated today, whose first questions have `answers`. Returns its id. */
export async function buildAudit(
  transaction: Transaction,
  answers: readonly AuditAnswer[] = [],
): Promise<string> {
  const auditId = await createAudit(transaction, { date: transaction.today });
  for (const [index, { questionKey }] of AUDIT_QUESTIONS.entries()) {
    const answer = answers[index];
    if (answer) await answerQuestion(transaction, { auditId, questionKey }, answer);
  }
  return auditId;
}
