import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, ChartCard } from '@/components/charts';
import { IconCircle, SummaryCard } from '@/components/common';
import type { Analytics } from '@/db/queries/analytics';
import { CENTS_PER_UNIT } from '@/domain/units';
import { CATEGORY_APPEARANCE } from '@/features/expenses';
import { useFormatters } from '@/hooks/useFormatters';
import { describeUnpricedWeight, getProfitLabel } from '@/reports/profitLabels';

import { RankingCard } from './RankingCard';

const MONTHS_PER_YEAR = 12;

export function ProfitCard({ analytics }: { analytics: Analytics }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatCompactMoney, formatMoney } = formatters;
  const { profitCents, revenueCents, spendingCents, costPerKgCents, unpricedGrams } = analytics;
  return (
    <SummaryCard
      label={getProfitLabel(t, profitCents)}
      value={formatMoney(profitCents)}
      caption={describeUnpricedWeight(t, formatters, unpricedGrams)}
      figures={[
        { label: t('analytics.parts.revenue'), value: formatCompactMoney(revenueCents) },
        { label: t('analytics.spending'), value: formatCompactMoney(spendingCents) },
        {
          label: t('analytics.costPerKg'),
          value: costPerKgCents === null ? '–' : formatCompactMoney(costPerKgCents),
        },
      ]}
    />
  );
}

export function MonthlyCard({ months }: Pick<Analytics, 'months'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatShortMonth } = useFormatters();
  const needsYear = months.length > MONTHS_PER_YEAR;
  const axisLabels = months.map(({ month }) =>
    needsYear ? `${formatShortMonth(month)} ${month.slice(0, 4)}` : formatShortMonth(month),
  );
  return (
    <ChartCard title={t('analytics.byMonth')}>
      <BarChart
        labels={months.map(({ month }) => formatMonth(month))}
        axisLabels={axisLabels}
        series={[
          { name: t('analytics.parts.revenue'), values: months.map((month) => month.revenueCents) },
          { name: t('analytics.spending'), values: months.map((month) => month.spendingCents) },
        ]}
        formatValue={formatMoney}
        axisScale={CENTS_PER_UNIT}
      />
    </ChartCard>
  );
}

export function CategoryCard({ categories }: Pick<Analytics, 'categories'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <RankingCard
      title={t('analytics.byCategory')}
      bars={categories.map(({ category, amountCents }) => ({
        label: t(`expenses.categories.${category}`),
        value: amountCents,
        valueText: formatMoney(amountCents),
        color: 'accent',
        leading: <IconCircle {...CATEGORY_APPEARANCE[category]} size={40} />,
      }))}
    />
  );
}
