import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  ListRow,
  QueryView,
  Screen,
  Text,
  type IconButtonProps,
} from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { SyncMark } from '@/components/records';
import { listMarketPrices } from '@/db/queries/marketPrices';
import { translateMarket } from '@/domain/starterMarkets';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { usePageLimit } from '@/hooks/usePageLimit';

export function MarketPricesScreen({ navigation }: ScreenProps<'MarketPrices'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const [language] = useLanguage();
  const { limit, loadMore } = usePageLimit();
  const pricesQuery = useDatabaseQuery(listMarketPrices, limit);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('sales.marketPrices.add'),
    onPress: () => navigation.navigate('MarketPriceForm'),
  };
  return (
    <Screen title={t('sales.marketPrices.title')} actions={[addAction]}>
      <QueryView query={pricesQuery}>
        {(prices) => (
          <ItemList
            items={prices}
            getKey={(price) => price.id}
            onEndReached={loadMore}
            empty={
              <EmptyState
                scene="chart"
                title={t('sales.marketPrices.empty.title')}
                message={t('sales.marketPrices.empty.message')}
                action={addAction}
              />
            }
            renderItem={(price, index) => (
              <>
                {price.date !== prices[index - 1]?.date && (
                  <Text role="heading" variant="strong" className="pb-2 pt-1">
                    {formatRelativeDate(price.date)}
                  </Text>
                )}
                <ListRow
                  leading={<CropPicture illustration={price.illustration} />}
                  title={price.cropName ?? t('common.crop')}
                  subtitle={translateMarket(price.market, language)}
                  value={t('sales.marketPrices.perKg', {
                    amount: formatMoney(price.pricePerKgCents),
                  })}
                  trailing={<SyncMark recordId={price.id} />}
                  onPress={() =>
                    navigation.navigate('MarketPriceForm', { marketPriceId: price.id })
                  }
                />
              </>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
