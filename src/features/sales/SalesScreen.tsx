import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, QueryView, Screen, ScreenContent } from '@/components/common';
import { DateRangeFilter } from '@/components/forms';
import { getSalesDashboard } from '@/db/queries/sales';
import { getPresetRange } from '@/domain/dateRanges';
import type { DateRange } from '@/domain/dates';
import { NoHarvestsState, RevenueCard, UnpricedBanner } from '@/features/harvests';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { PriceTrendCard } from './PriceTrendCard';
import { TopBuyersCard } from './TopBuyersCard';
import { useBalanceFormatter } from './useBalanceFormatter';

export function SalesScreen({ navigation }: ScreenProps<'Sales'>): ReactNode {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const today = useToday();
  const [range = getPresetRange('threeMonths', today), setRange] = useState<DateRange>();
  const dashboardQuery = useDatabaseQuery(getSalesDashboard, range);
  return (
    <Screen title={t('sales.title')}>
      <QueryView query={dashboardQuery}>
        {({ hasHarvests, totals, topBuyers, owedCents }) => (
          <ScreenContent>
            {hasHarvests ? (
              <>
                <View className="flex-row">
                  <DateRangeFilter value={range} onChange={setRange} />
                </View>
                <RevenueCard label={t('harvests.revenue')} totals={totals} />
              </>
            ) : (
              <NoHarvestsState />
            )}
            <UnpricedBanner onPress={() => navigation.navigate('UnpricedHarvests')} />
            <ListRow
              icon="storefront"
              title={t('sales.buyers.title')}
              subtitle={formatBalance(owedCents)}
              onPress={() => navigation.navigate('Buyers')}
            />
            <ListRow
              icon="receipt-text"
              tone="info"
              title={t('sales.history.title')}
              subtitle={t('sales.history.subtitle')}
              onPress={() => navigation.navigate('SalesHistory')}
            />
            <PriceTrendCard range={range} />
            <ListRow
              icon="chart-line"
              tone="accent"
              title={t('sales.marketPrices.title')}
              subtitle={t('sales.marketPrices.subtitle')}
              onPress={() => navigation.navigate('MarketPrices')}
            />
            <TopBuyersCard buyers={topBuyers} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
