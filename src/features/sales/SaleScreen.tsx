import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/common';
import { getHarvestTotals } from '@/db/queries/harvests';
import { PickingList, RevenueCard } from '@/features/harvests';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';

/** Lists the pickings that went to one buyer on one date. */
export function SaleScreen({ route }: ScreenProps<'Sale'>): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { buyerId, date } = route.params;
  const buyer = useRecord('buyer', buyerId);
  const filter = { buyerId, range: { startDate: date, endDate: date } };
  const { data: totals } = useDatabaseQuery(getHarvestTotals, filter);
  return (
    <Screen title={buyerId ? (buyer?.name ?? t('sales.buyer')) : t('sales.noBuyer')}>
      <PickingList
        filter={filter}
        header={totals && <RevenueCard label={formatFullDate(date)} totals={totals} />}
        empty={<EmptyState scene="harvest" title={t('sales.history.emptyDay')} />}
      />
    </Screen>
  );
}
