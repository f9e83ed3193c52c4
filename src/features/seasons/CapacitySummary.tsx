import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ProgressRing, SummaryCard } from '@/components/common';
import type { BagCapacity } from '@/db/queries/seasonPlans';
import { useFormatters } from '@/hooks/useFormatters';

/** Renders nothing while `peakBags` is within `farmBagCount`. */
export function OverCapacityBanner({ peakBags, farmBagCount }: BagCapacity): ReactNode {
  const { t } = useTranslation();
  if (peakBags <= farmBagCount) return null;
  return (
    <Banner
      tone="warning"
      icon="alert"
      title={t('seasons.overCapacity.title', { count: peakBags - farmBagCount })}
      message={t('seasons.overCapacity.message')}
    />
  );
}

export function CapacitySummary({ peakBags, farmBagCount }: BagCapacity): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const ratio = peakBags / farmBagCount;
  return (
    <>
      <SummaryCard
        label={t('seasons.peak')}
        value={t('common.bagCount', { count: peakBags })}
        caption={t('seasons.farmCapacity', { count: farmBagCount })}
        trailing={
          farmBagCount > 0 && (
            <ProgressRing isOnGradient size={68} ratio={ratio} label={formatPercent(ratio)} />
          )
        }
      />
      <OverCapacityBanner peakBags={peakBags} farmBagCount={farmBagCount} />
    </>
  );
}
