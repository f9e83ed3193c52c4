import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { Cost } from '@/db/queries/costs';
import type { TunnelShare } from '@/domain/allocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { CATEGORY_APPEARANCE } from './categoryAppearance';

interface CostRowProps {
  cost: Cost;
  /** Shows one batch's share instead of the whole amount. */
  share?: TunnelShare;
}

/** An expense or a worker payment. It opens the record's form. */
export function CostRow({ cost, share }: CostRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const typeLabel = cost.paymentType
    ? t(`labor.paymentTypes.${cost.paymentType}`)
    : t(`expenses.categories.${cost.category}`);
  const name = cost.workerName ?? cost.note;

  function openForm(): void {
    if (cost.workerId === null) navigation.navigate('ExpenseForm', { expenseId: cost.id });
    else navigation.navigate('WorkerPaymentForm', { workerId: cost.workerId, paymentId: cost.id });
  }

  return (
    <ListRow
      {...CATEGORY_APPEARANCE[cost.category]}
      title={name ?? typeLabel}
      subtitle={joinParts(
        formatRelativeDate(cost.date),
        name !== null && typeLabel,
        cost.batchName ?? cost.tunnelCode,
        cost.hasReceipt && t('expenses.receipt'),
        share &&
          share.batchCount > 1 &&
          t('expenses.shareOf', {
            batchCount: share.batchCount,
            amount: formatMoney(cost.amountCents),
          }),
      )}
      trailing={<SyncMark recordId={cost.id} />}
      value={formatMoney(share?.shareCents ?? cost.amountCents)}
      onPress={openForm}
    />
  );
}
