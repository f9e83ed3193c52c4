import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts';
import { StatRow } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import type { Analytics } from '@/db/queries/analytics';
import { groupBy } from '@/domain/collections';
import { calculateWasteRatio } from '@/domain/harvests';
import { isConvertible } from '@/domain/stock';
import { GradeMix } from '@/features/harvests';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';

import { RankingCard } from './RankingCard';

export function CropYieldCard({ crops }: Pick<Analytics, 'crops'>): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms } = useFormatters();
  return (
    <RankingCard
      title={t('analytics.yieldPerCrop')}
      bars={crops.map(({ cropName, illustration, marketableGrams }) => ({
        label: cropName ?? t('analytics.notSynced'),
        value: marketableGrams,
        valueText: formatKilograms(marketableGrams),
        leading: <CropPicture illustration={illustration} size={40} />,
      }))}
    />
  );
}

export function GradeMixCard({ analytics }: { analytics: Analytics }): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms, formatPercent } = useFormatters();
  const { marketableGrams, wasteGrams, grades } = analytics;
  if (marketableGrams + wasteGrams === 0) return null;
  return (
    <ChartCard title={t('analytics.gradeMix')}>
      <StatRow
        stats={[
          { label: t('harvests.yield'), value: formatKilograms(marketableGrams) },
          {
            label: joinParts(t('harvests.waste'), formatKilograms(wasteGrams)),
            value: formatPercent(calculateWasteRatio(analytics)),
          },
        ]}
      />
      <GradeMix grades={grades} />
    </ChartCard>
  );
}

/** Mass and volume each get a ranking, so that their bars never share a scale. */
export function ProductUseCards({ products }: Pick<Analytics, 'products'>): ReactNode {
  const { t } = useTranslation();
  if (products.length === 0) return <RankingCard title={t('analytics.productUse')} bars={[]} />;
  const productsByDimension = groupBy(products, ({ unit }): 'mass' | 'volume' =>
    isConvertible(unit, 'kg') ? 'mass' : 'volume',
  );
  return [...productsByDimension].map(([dimension, dimensionProducts]) => (
    <RankingCard
      key={dimension}
      title={t('analytics.productUse')}
      caption={t(`analytics.dimensions.${dimension}`)}
      bars={dimensionProducts.map(({ name, unit, usedBaseUnits }) => ({
        label: name,
        value: usedBaseUnits,
        valueText: formatQuantity(usedBaseUnits, unit),
        color: 'info',
      }))}
    />
  ));
}
