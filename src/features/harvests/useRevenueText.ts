import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/common';
import type { HarvestTotals } from '@/domain/harvests';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWorkerMode } from '@/hooks/useStore';

/** Returns the figure of a list row, marked while a price is missing. Worker mode has none. */
export function useRevenueText({
  revenueCents,
  unpricedGrams,
}: HarvestTotals): Pick<ListRowProps, 'value' | 'valueColor'> {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(revenueCents);
  if (useIsWorkerMode()) return {};
  if (unpricedGrams === 0) return { value: amount };
  return {
    value: revenueCents > 0 ? t('harvests.partlyPriced', { amount }) : t('harvests.noPrice'),
    valueColor: 'warning',
  };
}
