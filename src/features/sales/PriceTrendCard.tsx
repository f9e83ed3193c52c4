import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard, LineChart } from '@/components/charts';
import { ChipGroup, QueryView, Text, TextButton } from '@/components/common';
import { getPriceTrend, listPricedCrops } from '@/db/queries/marketPrices';
import { countDaysBetween, toCalendarMonth, type DateRange } from '@/domain/dates';
import { translateMarket } from '@/domain/starterMarkets';
import { CENTS_PER_UNIT } from '@/domain/units';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';

function PriceTrendChart({ cropId, range }: { cropId: string; range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const [language] = useLanguage();
  const { formatDate, formatDayAndMonth, formatMoney, formatMonth } = useFormatters();
  const trendQuery = useDatabaseQuery(getPriceTrend, cropId, range);
  return (
    <QueryView query={trendQuery}>
      {({ interval, dates, series }) => (
        <>
          <LineChart
            labels={dates.map((date) =>
              interval === 'month' ? formatMonth(toCalendarMonth(date)) : formatDate(date),
            )}
            axisLabels={interval === 'month' ? undefined : dates.map(formatDayAndMonth)}
            positions={dates.map((date) => countDaysBetween(range.startDate, date))}
            series={series.map(({ market, prices }) => ({
              name: market === null ? t('sales.trend.ownSales') : translateMarket(market, language),
              values: prices,
            }))}
            formatValue={formatMoney}
            axisScale={CENTS_PER_UNIT}
          />
          <Text variant="small" color="muted">
            {t(`sales.trend.intervals.${interval}`)}
          </Text>
        </>
      )}
    </QueryView>
  );
}

export function PriceTrendCard({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState<string>();
  const { data: crops = [] } = useDatabaseQuery(listPricedCrops, range);
  const crop = crops.find(({ id }) => id === selectedId) ?? crops[0];
  if (!crop) return null;
  return (
    <ChartCard title={t('sales.trend.title')}>
      <ChipGroup
        isScrollable
        label={t('common.crop')}
        options={crops.map(({ id, name }) => ({ value: id, label: name }))}
        value={crop.id}
        onChange={setSelectedId}
      />
      <PriceTrendChart cropId={crop.id} range={range} />
      <TextButton
        icon="plus"
        label={t('sales.marketPrices.add')}
        onPress={() => navigation.navigate('MarketPriceForm', { cropId: crop.id })}
        className="-my-2"
      />
    </ChartCard>
  );
}
