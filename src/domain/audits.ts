import type { AuditAnswer, CalendarDate } from '@/types/records';

import { AUDIT_QUESTIONS, type QuestionKey } from './auditTemplate';
import { addDays, addMonths, type DateRange } from './dates';
import { deriveId } from './ids';
import { RuleError } from './ruleError';

export const AUDIT_ANSWERS: readonly AuditAnswer[] = ['yes', 'no', 'na'];

const EVIDENCE_MONTH_COUNT = 12;

interface AuditResponse {
  answer: AuditAnswer | null;
  note: string | null;
}

export interface AuditScore {
  answerCounts: Record<AuditAnswer, number>;
  questionCount: number;
  answeredCount: number;
  unansweredCount: number;
  /** The questions that are not N/A, including the unanswered ones. */
  applicableCount: number;
}

export function deriveItemId(auditId: string, questionKey: QuestionKey): string {
  return deriveId('auditItem', auditId, questionKey);
}

/** A question that has no entry in `items` counts as unanswered. */
export function scoreAnswers(
  items: readonly Pick<AuditResponse, 'answer'>[],
  questionCount = AUDIT_QUESTIONS.length,
): AuditScore {
  const answerCounts = { yes: 0, no: 0, na: 0 };
  for (const { answer } of items) {
    if (answer) answerCounts[answer] += 1;
  }
  const answeredCount = answerCounts.yes + answerCounts.no + answerCounts.na;
  return {
    answerCounts,
    questionCount,
    answeredCount,
    unansweredCount: questionCount - answeredCount,
    applicableCount: questionCount - answerCounts.na,
  };
}

export function needsNote({ answer, note }: AuditResponse): boolean {
  return answer === 'no' && !note?.trim();
}

export function assertComplete(items: readonly (AuditResponse & { number: number })[]): void {
  const { unansweredCount } = scoreAnswers(items);
  if (unansweredCount > 0)
    throw new RuleError('audits.errors.unanswered', { count: unansweredCount });
  const numbers = items.filter(needsNote).map((item) => item.number);
  if (numbers.length > 0)
    throw new RuleError('audits.errors.noteMissing', { numbers: numbers.join(', ') });
}

/** The period whose records are shown beside the questions of an audit dated `auditDate`. */
export function getEvidenceRange(auditDate: CalendarDate): DateRange {
  return { startDate: addDays(addMonths(auditDate, -EVIDENCE_MONTH_COUNT), 1), endDate: auditDate };
}
