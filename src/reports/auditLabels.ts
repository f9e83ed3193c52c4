import type { Task } from '@/db/schema';
import type { AuditScore } from '@/domain/audits';
import type { AuditQuestion } from '@/domain/auditTemplate';
import type { Translate } from '@/i18n';
import type { AuditAnswer } from '@/types/records';

import type { Locale } from './context';

export function formatQuestion(t: Translate, { number, questionKey }: AuditQuestion): string {
  return `${number}. ${t(`audits.questions.${questionKey}`)}`;
}

/** "Yes 30" */
export function formatAnswerCount(
  t: Translate,
  answerCounts: AuditScore['answerCounts'],
  answer: AuditAnswer,
): string {
  return `${t(`audits.answers.${answer}`)} ${answerCounts[answer]}`;
}

/** "Yes to 30 of 36 applicable, 4 unanswered" */
export function describeScore(t: Translate, score: AuditScore): string {
  const { answerCounts, applicableCount, unansweredCount } = score;
  const result = t('audits.score', { yesCount: answerCounts.yes, applicableCount });
  return unansweredCount === 0
    ? result
    : `${result}, ${t('audits.unansweredCount', { unansweredCount })}`;
}

export function describeTaskState({ t, formatters }: Locale, { status, dueDate }: Task): string {
  return status === 'open'
    ? t('tasks.dueOn', { date: formatters.formatFullDate(dueDate) })
    : t(`tasks.${status}`);
}
