import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import type { Analytics } from '@/db/queries/analytics';
import type { BatchProfit } from '@/db/queries/batchProfits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { describeBatch } from '@/reports/profitLabels';

import { AmountLine } from './AmountLine';
import { RankingCard, type RankingBar } from './RankingCard';

type BatchMetric = 'profitCents' | 'costPerKgCents' | 'gramsPerPlant';

/** Returns a bar for each batch that has a value for `metric`. It opens the batch's profit. */
function useBatchBars(
  batches: readonly BatchProfit[],
  metric: BatchMetric,
  formatValue: (value: number) => string,
): RankingBar[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return batches.flatMap(({ batchId, batch, [metric]: value }) => {
    if (value === null) return [];
    return {
      label: describeBatch(t, batch),
      value,
      valueText: formatValue(value),
      leading: <CropPicture illustration={batch?.illustration} size={40} />,
      onPress: () => navigation.navigate('BatchProfit', { batchId }),
    };
  });
}

export function BatchProfitCard({ analytics }: { analytics: Analytics }): ReactNode {
  const { t } = useTranslation();
  const { batches, notAllocatedCents, overheadCents } = analytics;
  const bars = useBatchBars(batches, 'profitCents', useFormatters().formatMoney);
  const lossCount = batches.filter(
    ({ batch, profitCents }) => batch?.status === 'completed' && profitCents < 0,
  ).length;
  return (
    <RankingCard
      title={t('analytics.profitPerBatch')}
      caption={joinParts(
        t('analytics.wholeBatch'),
        lossCount > 0 && t('analytics.lossCount', { lossCount }),
      )}
      bars={bars}
    >
      {notAllocatedCents + overheadCents > 0 && (
        <View className="gap-1.5 border-t border-border pt-3">
          <Text variant="label">{t('analytics.outsideBatches')}</Text>
          <AmountLine label={t('analytics.overhead')} amountCents={overheadCents} />
          <AmountLine label={t('analytics.notAllocated')} amountCents={notAllocatedCents} />
        </View>
      )}
    </RankingCard>
  );
}

export function BatchEfficiencyCards({ batches }: Pick<Analytics, 'batches'>): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms, formatMoney } = useFormatters();
  const costBars = useBatchBars(batches, 'costPerKgCents', formatMoney);
  const yieldBars = useBatchBars(batches, 'gramsPerPlant', formatKilograms);
  if (costBars.length === 0) return null;
  return (
    <>
      <RankingCard
        title={t('analytics.costPerKg')}
        caption={t('analytics.withoutOverhead')}
        bars={costBars.map((bar) => ({ ...bar, color: 'accent' }))}
      />
      <RankingCard
        title={t('analytics.yieldPerPlant')}
        caption={t('analytics.wholeBatch')}
        bars={yieldBars}
      />
    </>
  );
}
