import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  EmptyState,
  QueryScreen,
  Screen,
  ScreenFooter,
  SegmentedControl,
  SummaryCard,
  DetailList,
} from '@/components/common';
import { getBuyerSummary, type BuyerSummary } from '@/db/queries/buyers';
import { calculateBuyerBalance } from '@/domain/sales';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { BuyerPaymentList } from './BuyerPaymentList';
import { SaleList } from './SaleList';

function BuyerHistory({ buyer }: { buyer: BuyerSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [view, setView] = useState<'sales' | 'payments'>('sales');
  const balanceCents = calculateBuyerBalance(buyer);
  const header = (
    <>
      {buyer.deleted && <Badge icon="trash-can-outline" label={t('common.deleted')} />}
      <SummaryCard
        label={t(balanceCents < 0 ? 'sales.balance.advanceLabel' : 'sales.balance.owedLabel')}
        value={formatMoney(Math.abs(balanceCents))}
        figures={[
          { label: t('sales.buyers.sold'), value: formatMoney(buyer.revenueCents) },
          { label: t('sales.buyers.paid'), value: formatMoney(buyer.paidCents) },
        ]}
      />
      <DetailList details={[{ label: t('sales.buyers.contact'), value: buyer.contact }]} />
      <SegmentedControl
        label={t('sales.buyers.history')}
        options={[
          { value: 'sales', label: t('sales.title') },
          { value: 'payments', label: t('sales.payments.title') },
        ]}
        value={view}
        onChange={setView}
      />
    </>
  );
  if (view === 'payments') return <BuyerPaymentList buyerId={buyer.id} header={header} />;
  return (
    <SaleList
      buyerId={buyer.id}
      header={header}
      empty={
        <EmptyState
          isCompact
          scene="harvest"
          title={t('sales.buyers.noSales.title')}
          message={t('sales.buyers.noSales.message')}
        />
      }
    />
  );
}

export function BuyerScreen({ route, navigation }: ScreenProps<'Buyer'>): ReactNode {
  const { t } = useTranslation();
  const { buyerId } = route.params;
  const buyerQuery = useDatabaseQuery(getBuyerSummary, buyerId);
  return (
    <QueryScreen title={t('sales.buyer')} query={buyerQuery}>
      {(buyer) => (
        <Screen
          title={buyer.name}
          actions={[
            !buyer.deleted && {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('BuyerForm', { buyerId }),
            },
          ]}
        >
          <BuyerHistory buyer={buyer} />
          {!buyer.deleted && (
            <ScreenFooter>
              <Button
                icon="cash-plus"
                label={t('sales.payments.add')}
                onPress={() => navigation.navigate('BuyerPaymentForm', { buyerId })}
              />
            </ScreenFooter>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
