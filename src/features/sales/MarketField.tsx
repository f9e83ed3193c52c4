import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common';
import { FormTextField, useBoundField, type Binding, type BoundField } from '@/components/forms';
import { listRecentMarkets } from '@/db/queries/marketPrices';
import { STARTER_MARKETS, translateMarket } from '@/domain/starterMarkets';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLanguage } from '@/hooks/useLanguage';

/** A free-text field that suggests the farm's recent markets, then the well-known ones. */
export function FormMarketField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { value, onChange }: BoundField<string> = useBoundField(binding);
  const { data: recentMarkets = [] } = useDatabaseQuery(listRecentMarkets);
  const [language] = useLanguage();
  const markets = new Set([
    ...recentMarkets.map((market) => translateMarket(market, language)),
    ...STARTER_MARKETS.map((names) => names[language]),
  ]);
  return (
    <>
      <FormTextField {...binding} label={t('sales.marketPrices.market')} autoCapitalize="words" />
      <ChipGroup
        label={t('sales.marketPrices.suggestions')}
        options={[...markets].map((market) => ({ value: market, label: market }))}
        value={translateMarket(value, language)}
        onChange={onChange}
      />
    </>
  );
}
