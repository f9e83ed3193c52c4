import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { getCashFlow } from '@/db/queries/cashFlow';
import { toCalendarMonth } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

export function FinanceTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCompactMoney } = useFormatters();
  const { data: cashFlow } = useDatabaseQuery(getCashFlow, toCalendarMonth(useToday()), 1);
  return (
    <Tile
      icon="bank"
      iconColor="tileYellow"
      title={t('finance.title')}
      figure={
        cashFlow && t('finance.tileFigure', { amount: formatCompactMoney(cashFlow.netCents) })
      }
      onPress={() => navigation.navigate('Finance')}
    />
  );
}
