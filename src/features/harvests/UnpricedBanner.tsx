import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { getHarvestTotals } from '@/db/queries/harvests';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

/** Shows the weight that has no price yet, over all time. */
export function UnpricedBanner({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms } = useFormatters();
  const { data: totals } = useDatabaseQuery(getHarvestTotals, { isAwaitingPrice: true });
  if (!totals?.unpricedGrams) return null;
  return (
    <Banner
      icon="tag-outline"
      tone="warning"
      title={t('harvests.unpriced.weight', { weight: formatKilograms(totals.unpricedGrams) })}
      message={t('harvests.unpriced.message')}
      onPress={onPress}
    />
  );
}
