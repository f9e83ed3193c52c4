import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { LinkedWorkerPayment } from '@/db/queries/workers';
import { HALF_DAYS_PER_DAY } from '@/domain/wages';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

export function WorkerPaymentRow({ payment }: { payment: LinkedWorkerPayment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { id: paymentId, workerId, earnedCents, amountCents } = payment;
  const isWage = payment.type === 'wage';
  return (
    <ListRow
      icon={isWage ? 'cash-check' : 'hand-coin'}
      tone={isWage ? 'primary' : 'info'}
      title={joinParts(
        t(`labor.paymentTypes.${payment.type}`),
        isWage && t('common.dayCount', { count: payment.halfDayCount / HALF_DAYS_PER_DAY }),
      )}
      subtitle={joinParts(
        formatRelativeDate(payment.date),
        isWage &&
          earnedCents !== amountCents &&
          t('labor.earnedAmount', { amount: formatMoney(earnedCents) }),
        payment.batchName ?? payment.tunnelCode,
        payment.note,
      )}
      trailing={<SyncMark recordId={paymentId} />}
      value={formatMoney(amountCents)}
      onPress={() => navigation.navigate('WorkerPaymentForm', { workerId, paymentId })}
    />
  );
}
