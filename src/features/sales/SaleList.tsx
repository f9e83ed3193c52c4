import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemList, ListRow, QueryView } from '@/components/common';
import { listSales, type Sale } from '@/db/queries/sales';
import { useRevenueText } from '@/features/harvests';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';

function SaleRow({ sale, showsBuyer }: { sale: Sale; showsBuyer: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatKilograms, formatRelativeDate } = useFormatters();
  const { buyerId, buyerName, date } = sale;
  const dateText = formatRelativeDate(date);
  return (
    <ListRow
      {...useRevenueText(sale)}
      icon="receipt-text"
      tone={buyerId ? 'info' : 'neutral'}
      title={showsBuyer ? (buyerName ?? t('sales.noBuyer')) : dateText}
      subtitle={joinParts(showsBuyer && dateText, formatKilograms(sale.marketableGrams))}
      onPress={() => navigation.navigate('Sale', { buyerId, date })}
    />
  );
}

interface SaleListProps {
  /** Undefined lists the sales to every buyer. */
  buyerId?: string;
  header?: ReactNode;
  empty: ReactElement;
}

export function SaleList({ buyerId, ...listProps }: SaleListProps): ReactNode {
  const { limit, loadMore } = usePageLimit();
  const salesQuery = useDatabaseQuery(listSales, { buyerId }, limit);
  return (
    <QueryView query={salesQuery}>
      {(sales) => (
        <ItemList
          {...listProps}
          items={sales}
          getKey={(sale) => `${sale.date}:${sale.buyerId}`}
          renderItem={(sale) => <SaleRow sale={sale} showsBuyer={buyerId === undefined} />}
          onEndReached={loadMore}
        />
      )}
    </QueryView>
  );
}
