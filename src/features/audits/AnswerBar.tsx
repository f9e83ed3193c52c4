import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Legend, SegmentedBar } from '@/components/common';
import { AUDIT_ANSWERS, type AuditScore } from '@/domain/audits';
import { useTheme } from '@/hooks/useTheme';
import { formatAnswerCount } from '@/reports/auditLabels';
import { TONES } from '@/theme/colors';

import { ANSWER_APPEARANCE } from './appearance';

export function AnswerBar({ score }: { score: AuditScore }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segments = AUDIT_ANSWERS.map((answer) => ({
    value: score.answerCounts[answer],
    label: formatAnswerCount(t, score.answerCounts, answer),
    color: colors[TONES[ANSWER_APPEARANCE[answer].tone].foreground],
  }));
  return (
    <>
      <SegmentedBar segments={segments} total={score.questionCount} />
      <Legend entries={segments} />
    </>
  );
}
