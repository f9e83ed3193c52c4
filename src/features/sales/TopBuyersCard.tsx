import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartCard, RankedBar } from '@/components/charts';
import type { BuyerSales } from '@/db/queries/sales';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

/** `buyers` are sorted by descending revenue. */
export function TopBuyersCard({ buyers }: { buyers: readonly BuyerSales[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatKilograms, formatMoney } = useFormatters();
  const [topBuyer] = buyers;
  if (!topBuyer) return null;
  return (
    <ChartCard title={t('sales.topBuyers')}>
      <View className="gap-1.5">
        {buyers.map(({ buyerId, buyerName, marketableGrams, revenueCents }) => (
          <RankedBar
            key={buyerId}
            label={joinParts(buyerName, formatKilograms(marketableGrams))}
            value={revenueCents}
            valueText={formatMoney(revenueCents)}
            maxValue={topBuyer.revenueCents}
            onPress={buyerId ? () => navigation.navigate('Buyer', { buyerId }) : undefined}
          />
        ))}
      </View>
    </ChartCard>
  );
}
