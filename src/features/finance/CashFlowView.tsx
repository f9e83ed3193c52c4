import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, ChartCard, RankedBar } from '@/components/charts';
import {
  EmptyState,
  IconCircle,
  QueryView,
  ScreenContent,
  SummaryCard,
  Text,
  type IconName,
} from '@/components/common';
import {
  getCashFlow,
  type CashDirection,
  type CashLine,
  type CashSourceName,
  type MonthlyCashFlow,
} from '@/db/queries/cashFlow';
import { CENTS_PER_UNIT } from '@/domain/units';
import { MonthStepper, type MonthStepperProps } from '@/features/expenses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

const TREND_MONTH_COUNT = 6;
const DIRECTION_COLORS = { inflow: 'primary', outflow: 'accent' } as const;
const SOURCE_ICONS: Record<CashSourceName, IconName> = {
  buyerPayments: 'storefront',
  cashSales: 'basket',
  loans: 'bank',
  subsidies: 'hand-coin',
  expenses: 'receipt-text',
  workerPayments: 'account-group',
  repayments: 'bank-transfer-in',
};

function CashLinesCard({
  direction,
  lines,
}: {
  direction: CashDirection;
  lines: readonly CashLine[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const shownLines = lines.filter((line) => line.direction === direction);
  if (shownLines.length === 0) return null;
  const color = DIRECTION_COLORS[direction];
  return (
    <ChartCard title={t(`finance.cashFlow.${direction}`)}>
      {shownLines.map(({ source, amountCents }) => (
        <RankedBar
          key={source}
          leading={<IconCircle icon={SOURCE_ICONS[source]} tone={color} size={40} />}
          label={t(`finance.cashFlow.sources.${source}`)}
          value={amountCents}
          valueText={formatMoney(amountCents)}
          maxValue={Math.max(...lines.map((line) => line.amountCents))}
          color={color}
        />
      ))}
    </ChartCard>
  );
}

function TrendCard({ trend }: { trend: readonly MonthlyCashFlow[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatShortMonth } = useFormatters();
  if (trend.every(({ lines }) => lines.length === 0)) return null;
  return (
    <ChartCard title={t('finance.cashFlow.trend')}>
      <BarChart
        labels={trend.map(({ month }) => formatMonth(month))}
        axisLabels={trend.map(({ month }) => formatShortMonth(month))}
        series={[
          { name: t('finance.cashFlow.inflow'), values: trend.map((flow) => flow.inflowCents) },
          { name: t('finance.cashFlow.outflow'), values: trend.map((flow) => flow.outflowCents) },
        ]}
        formatValue={formatMoney}
        axisScale={CENTS_PER_UNIT}
      />
    </ChartCard>
  );
}

export function CashFlowView({ month, onChangeMonth }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const cashFlowQuery = useDatabaseQuery(getCashFlow, month, TREND_MONTH_COUNT);
  return (
    <QueryView query={cashFlowQuery}>
      {({ netCents, inflowCents, outflowCents, lines, trend }) => (
        <ScreenContent>
          <MonthStepper month={month} onChangeMonth={onChangeMonth} />
          <SummaryCard
            label={t('finance.cashFlow.net')}
            value={formatMoney(netCents)}
            figures={[
              { label: t('finance.cashFlow.inflow'), value: formatMoney(inflowCents) },
              { label: t('finance.cashFlow.outflow'), value: formatMoney(outflowCents) },
            ]}
          />
          {lines.length === 0 && (
            <EmptyState
              isCompact
              scene="money"
              title={t('finance.cashFlow.empty')}
              action={{
                label: t('expenses.add'),
                onPress: () => navigation.navigate('ExpenseForm'),
              }}
            />
          )}
          <TrendCard trend={trend} />
          <CashLinesCard direction="inflow" lines={lines} />
          <CashLinesCard direction="outflow" lines={lines} />
          <Text variant="caption" color="muted" className="text-center">
            {t('finance.cashFlow.explanation')}
          </Text>
        </ScreenContent>
      )}
    </QueryView>
  );
}
