import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, QueryView, Screen, ScreenContent, ScreenFooter } from '@/components/common';
import { ExportStatus, LanguageSheet } from '@/components/documents';
import { DateRangeFilter } from '@/components/forms';
import { TunnelFilter } from '@/components/records';
import { getAnalytics, type Analytics } from '@/db/queries/analytics';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';

import { BatchEfficiencyCards, BatchProfitCard } from './BatchCards';
import { CategoryCard, MonthlyCard, ProfitCard } from './MoneyCards';
import { CropYieldCard, GradeMixCard, ProductUseCards } from './ProductionCards';
import { useDefaultRange } from './useDefaultRange';
import { useShareSummary } from './useShareSummary';

function Dashboard({ analytics }: { analytics: Analytics }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (analytics.months.length === 0 && analytics.products.length === 0) {
    return (
      <EmptyState
        scene="chart"
        title={t('common.noChartData')}
        message={t('analytics.emptyMessage')}
        action={{ label: t('harvests.log'), onPress: () => navigation.navigate('HarvestForm') }}
      />
    );
  }
  return (
    <>
      <ProfitCard analytics={analytics} />
      <MonthlyCard months={analytics.months} />
      <BatchProfitCard analytics={analytics} />
      <CropYieldCard crops={analytics.crops} />
      <GradeMixCard analytics={analytics} />
      <CategoryCard categories={analytics.categories} />
      <BatchEfficiencyCards batches={analytics.batches} />
      <ProductUseCards products={analytics.products} />
    </>
  );
}

export function AnalyticsScreen(): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(useDefaultRange());
  const [tunnelId, setTunnelId] = useState<string | null>(null);
  const analyticsQuery = useDatabaseQuery(getAnalytics, { range, tunnelId });
  const { state: exportState, shareSummary } = useShareSummary({ range, tunnelId });
  const languageSheet = useDisclosure();
  return (
    <Screen
      title={t('analytics.title')}
      actions={[
        exportState.status !== 'running' && {
          icon: 'share-variant',
          label: t('analytics.share'),
          onPress: languageSheet.onOpen,
        },
      ]}
    >
      <QueryView query={analyticsQuery}>
        {(analytics) => (
          <ScreenContent>
            <View className="flex-row flex-wrap gap-2">
              <DateRangeFilter value={range} onChange={setRange} />
              <TunnelFilter value={tunnelId} onChange={setTunnelId} />
            </View>
            <Dashboard analytics={analytics} />
          </ScreenContent>
        )}
      </QueryView>
      {exportState.status !== 'idle' && (
        <ScreenFooter>
          <ExportStatus state={exportState} failureMessage={t('analytics.shareFailed')} />
        </ScreenFooter>
      )}
      <LanguageSheet {...languageSheet} onSelect={shareSummary} />
    </Screen>
  );
}
