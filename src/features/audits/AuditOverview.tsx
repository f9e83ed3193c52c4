import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ProgressRing, SummaryCard } from '@/components/common';
import type { Checklist } from '@/db/queries/audits';
import { AUDIT_ANSWERS, scoreAnswers } from '@/domain/audits';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

export function AuditOverview({ audit, items }: Checklist): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate, formatInstant, formatNumber, formatPercent } = useFormatters();
  const score = scoreAnswers(items);
  const isDraft = audit.status === 'draft';
  const answeredRatio = score.answeredCount / score.questionCount;
  return (
    <>
      <SummaryCard
        label={joinParts(t(`audits.statuses.${audit.status}`), formatFullDate(audit.date))}
        value={
          isDraft
            ? t('audits.answeredCount', { ...score })
            : t('audits.yesCount', { yesCount: score.answerCounts.yes, ...score })
        }
        caption={audit.auditor ?? undefined}
        trailing={
          isDraft && (
            <ProgressRing
              isOnGradient
              size={68}
              ratio={answeredRatio}
              label={formatPercent(answeredRatio)}
            />
          )
        }
        figures={AUDIT_ANSWERS.map((answer) => ({
          label: t(`audits.answers.${answer}`),
          value: formatNumber(score.answerCounts[answer]),
        }))}
      />
      {audit.finalizedAt !== null && (
        <Banner
          icon="lock"
          tone="info"
          title={t('audits.locked')}
          message={formatInstant(audit.finalizedAt)}
        />
      )}
    </>
  );
}
