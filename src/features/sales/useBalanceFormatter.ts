import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that states a balance and its direction, as in "Rs 24,400 owed". */
export function useBalanceFormatter(): (balanceCents: number) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (balanceCents) => {
    if (balanceCents === 0) return t('sales.balance.settled');
    const amount = formatMoney(Math.abs(balanceCents));
    return t(balanceCents > 0 ? 'sales.balance.owed' : 'sales.balance.advance', { amount });
  };
}
