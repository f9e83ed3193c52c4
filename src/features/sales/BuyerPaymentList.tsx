import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ItemList, ListRow, QueryView } from '@/components/common';
import { SyncMark } from '@/components/records';
import { listBuyerPayments } from '@/db/queries/buyers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';

export function BuyerPaymentList({
  buyerId,
  header,
}: {
  buyerId: string;
  header: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { limit, loadMore } = usePageLimit();
  const paymentsQuery = useDatabaseQuery(listBuyerPayments, buyerId, limit);
  return (
    <QueryView query={paymentsQuery}>
      {(payments) => (
        <ItemList
          items={payments}
          getKey={(payment) => payment.id}
          header={header}
          empty={<EmptyState isCompact scene="money" title={t('sales.payments.empty')} />}
          onEndReached={loadMore}
          renderItem={(payment) => (
            <ListRow
              icon="cash-check"
              title={formatRelativeDate(payment.date)}
              subtitle={payment.note}
              value={formatMoney(payment.amountCents)}
              trailing={<SyncMark recordId={payment.id} />}
              onPress={() =>
                navigation.navigate('BuyerPaymentForm', { buyerId, paymentId: payment.id })
              }
            />
          )}
        />
      )}
    </QueryView>
  );
}
