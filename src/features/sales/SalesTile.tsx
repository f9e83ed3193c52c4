import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { getTotalOwed } from '@/db/queries/sales';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { useBalanceFormatter } from './useBalanceFormatter';

export function SalesTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatBalance = useBalanceFormatter();
  const { data: owedCents } = useDatabaseQuery(getTotalOwed);
  return (
    <Tile
      icon="storefront"
      iconColor="tileGreen"
      title={t('sales.title')}
      figure={owedCents === undefined ? undefined : formatBalance(owedCents)}
      onPress={() => navigation.navigate('Sales')}
    />
  );
}
