import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/common';
import type { HarvestTotals } from '@/domain/harvests';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWorkerMode } from '@/hooks/useStore';

/** Returns a list row's revenue, a warning while a price is missing, or nothing in worker mode. */
export function useRevenueText({
  revenueCents,
  unpricedGrams,
}: HarvestTotals): Pick<ListRowProps, 'value' | 'valueColor'> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (useIsWorkerMode()) return {};
  if (unpricedGrams > 0) return { value: t('harvests.noPrice'), valueColor: 'warning' };
  return { value: formatMoney(revenueCents) };
}
