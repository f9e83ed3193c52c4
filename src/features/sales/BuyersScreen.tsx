import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  ListRow,
  NoMatchState,
  QueryView,
  Screen,
  SearchField,
  SummaryCard,
  type IconButtonProps,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { listBuyerSummaries, type BuyerSummary } from '@/db/queries/buyers';
import { calculateBuyerBalance, calculateTotalOwed } from '@/domain/sales';
import { matchesSearch } from '@/domain/search';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { useBalanceFormatter } from './useBalanceFormatter';

function BuyerRow({ buyer }: { buyer: BuyerSummary }): ReactNode {
  const navigation = useAppNavigation();
  const formatBalance = useBalanceFormatter();
  const balanceCents = calculateBuyerBalance(buyer);
  return (
    <ListRow
      icon="storefront"
      tone={balanceCents > 0 ? 'warning' : 'primary'}
      title={buyer.name}
      subtitle={formatBalance(balanceCents)}
      trailing={<SyncMark recordId={buyer.id} />}
      hasChevron
      onPress={() => navigation.navigate('Buyer', { buyerId: buyer.id })}
    />
  );
}

export function BuyersScreen({ navigation }: ScreenProps<'Buyers'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const buyersQuery = useDatabaseQuery(listBuyerSummaries);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('sales.buyers.add'),
    onPress: () => navigation.navigate('BuyerForm'),
  };
  const emptyState = (
    <EmptyState
      scene="market"
      title={t('sales.buyers.empty.title')}
      message={t('sales.buyers.empty.message')}
      action={addAction}
    />
  );
  return (
    <Screen title={t('sales.buyers.title')} actions={[addAction]}>
      <QueryView query={buyersQuery}>
        {(buyers) => (
          <ItemList
            items={buyers.filter(({ name, contact }) =>
              matchesSearch(joinParts(name, contact), searchText),
            )}
            getKey={(buyer) => buyer.id}
            renderItem={(buyer) => <BuyerRow buyer={buyer} />}
            header={
              buyers.length > 0 && (
                <>
                  <SummaryCard
                    label={t('sales.balance.owedLabel')}
                    value={formatMoney(calculateTotalOwed(buyers))}
                  />
                  <SearchField value={searchText} onChangeText={setSearchText} />
                </>
              )
            }
            empty={buyers.length > 0 ? <NoMatchState /> : emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
