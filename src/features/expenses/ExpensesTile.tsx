import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { getSpendingCents } from '@/db/queries/costs';
import { getPeriodRange } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

export function ExpensesTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const range = getPeriodRange(useToday(), 'month');
  const { data: spendingCents } = useDatabaseQuery(getSpendingCents, { range });
  return (
    <Tile
      icon="receipt-text"
      iconColor="tileBlue"
      title={t('expenses.title')}
      figure={
        spendingCents === undefined
          ? undefined
          : t('expenses.thisMonth', { amount: formatMoney(spendingCents) })
      }
      onPress={() => navigation.navigate('Expenses')}
    />
  );
}
