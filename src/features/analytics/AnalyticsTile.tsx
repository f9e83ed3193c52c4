import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { getProfitCents } from '@/db/queries/periodTotals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { useDefaultRange } from './useDefaultRange';

export function AnalyticsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCompactMoney } = useFormatters();
  const { data: profitCents } = useDatabaseQuery(getProfitCents, useDefaultRange());
  const describeProfit = (cents: number): string =>
    t(cents < 0 ? 'analytics.tileLoss' : 'analytics.tileProfit', {
      amount: formatCompactMoney(Math.abs(cents)),
    });
  return (
    <Tile
      icon="chart-bar"
      iconColor="tileGreen"
      title={t('analytics.title')}
      figure={profitCents === undefined ? undefined : describeProfit(profitCents)}
      onPress={() => navigation.navigate('Analytics')}
    />
  );
}
