import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow, SummaryCard, Text } from '@/components/common';
import type { BatchProfitDetail } from '@/db/queries/batchProfits';
import { PROFIT_PARTS } from '@/db/queries/profitEntries';
import { useFormatters } from '@/hooks/useFormatters';
import { describeUnpricedWeight } from '@/reports/profitLabels';

export function BatchProfitSummary({ profit }: { profit: BatchProfitDetail }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatKilograms, formatMoney } = formatters;
  const { profitCents, costPerKgCents, gramsPerPlant, inputsUsedCents } = profit;
  return (
    <>
      <SummaryCard
        label={t(profitCents < 0 ? 'analytics.batchLoss' : 'analytics.batchProfit')}
        value={formatMoney(profitCents)}
        caption={describeUnpricedWeight(t, formatters, profit.unpricedGrams)}
        figures={PROFIT_PARTS.map((part) => ({
          label: t(`analytics.parts.${part}`),
          value: formatMoney(profit[`${part}Cents`]),
        }))}
      />
      {costPerKgCents !== null && (
        <StatRow
          stats={[
            { label: t('analytics.costPerKg'), value: formatMoney(costPerKgCents) },
            {
              label: t('analytics.yieldPerPlant'),
              value: gramsPerPlant === null ? '–' : formatKilograms(gramsPerPlant),
            },
          ]}
        />
      )}
      {inputsUsedCents > 0 && (
        <Text variant="caption" color="muted" className="px-1">
          {t('analytics.inputsUsed', { amount: formatMoney(inputsUsedCents) })}
        </Text>
      )}
    </>
  );
}
