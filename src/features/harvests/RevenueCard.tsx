import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/common';
import { calculateAveragePrice, calculateWasteRatio, type HarvestTotals } from '@/domain/harvests';
import { useFormatters } from '@/hooks/useFormatters';

export function RevenueCard({
  label,
  totals,
}: {
  label: string;
  totals: HarvestTotals;
}): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms, formatMoney, formatPercent } = useFormatters();
  const averagePrice = calculateAveragePrice(totals);
  return (
    <SummaryCard
      label={label}
      value={formatMoney(totals.revenueCents)}
      caption={
        totals.unpricedGrams > 0
          ? t('harvests.unpriced.weight', { weight: formatKilograms(totals.unpricedGrams) })
          : undefined
      }
      figures={[
        { label: t('harvests.yield'), value: formatKilograms(totals.marketableGrams) },
        {
          label: t('harvests.averagePrice'),
          value: averagePrice === null ? '–' : formatMoney(averagePrice),
        },
        { label: t('harvests.waste'), value: formatPercent(calculateWasteRatio(totals)) },
      ]}
    />
  );
}
