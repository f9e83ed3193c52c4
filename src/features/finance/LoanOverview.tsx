import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, DetailList, ProgressRing, SummaryCard, Text } from '@/components/common';
import type { LoanSummary } from '@/db/queries/loans';
import { BASIS_POINTS_PER_PERCENT, calculateRepaidRatio } from '@/domain/loans';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

/** The balance, next instalment and terms of a loan. */
export function LoanOverview({ loan }: { loan: LoanSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber, formatPercent } = useFormatters();
  const { nextInstalment, instalmentCents, termMonths } = loan;
  const repaidRatio = calculateRepaidRatio(loan);
  return (
    <>
      <SummaryCard
        label={t('finance.loans.estimatedBalance')}
        value={formatMoney(loan.balanceCents)}
        caption={t('finance.loans.repaidAmount', { amount: formatMoney(loan.repaidCents) })}
        trailing={
          <ProgressRing
            isOnGradient
            size={68}
            ratio={repaidRatio}
            label={formatPercent(repaidRatio)}
          />
        }
      />
      {loan.balanceCents === 0 && (
        <Banner icon="check-circle" tone="primary" title={t('finance.loans.repaidInFull')} />
      )}
      {nextInstalment && (
        <Banner
          icon={nextInstalment.isOverdue ? 'calendar-alert' : 'calendar-clock'}
          tone={nextInstalment.isOverdue ? 'error' : 'info'}
          title={t('finance.loans.nextInstalment', {
            amount: formatMoney(nextInstalment.amountCents),
          })}
          message={t(
            nextInstalment.isOverdue ? 'finance.loans.overdueSince' : 'finance.loans.nextDue',
            {
              date: formatDate(nextInstalment.dueDate),
            },
          )}
        />
      )}
      <DetailList
        details={[
          { label: t('finance.loans.principal'), value: formatMoney(loan.principalCents) },
          { label: t('finance.loans.startDate'), value: formatDate(loan.startDate) },
          {
            label: t('finance.loans.rate'),
            value: joinParts(
              `${formatNumber(loan.rateBasisPoints / BASIS_POINTS_PER_PERCENT)}%`,
              t(`finance.loans.methods.${loan.interestMethod}`),
            ),
          },
          {
            label: t('finance.loans.instalments'),
            value: instalmentCents !== null && `${termMonths} × ${formatMoney(instalmentCents)}`,
          },
        ]}
      />
      <Text variant="caption" color="muted">
        {t('finance.loans.estimateNote')}
      </Text>
    </>
  );
}
