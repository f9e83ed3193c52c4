import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ItemList,
  ProgressRing,
  QueryView,
  SummaryCard,
  type Action,
} from '@/components/common';
import { copyPreviousBudgets } from '@/db/commands/budgets';
import { getBudgetOverview, type BudgetLine } from '@/db/queries/budgets';
import { sumBy } from '@/domain/collections';
import { calculateBudgetUse } from '@/domain/expenses';
import { MonthStepper, type MonthStepperProps } from '@/features/expenses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { BudgetCard } from './BudgetCard';

/** Sums only the categories that have a budget. */
function BudgetSummary({
  lines,
  editAction,
}: {
  lines: readonly BudgetLine[];
  editAction: Action;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const budgetCents = sumBy(lines, (line) => line.budgetCents);
  const spentCents = sumBy(lines, (line) => (line.budgetCents > 0 ? line.spentCents : 0));
  const usedRatio = calculateBudgetUse(spentCents, budgetCents);
  if (usedRatio === null) {
    return (
      <EmptyState
        isCompact={lines.length > 0}
        scene="chart"
        title={t('finance.budgets.empty.title')}
        message={t('finance.budgets.empty.message')}
        action={editAction}
      />
    );
  }
  return (
    <SummaryCard
      label={t(spentCents > budgetCents ? 'finance.budgets.over' : 'finance.budgets.left')}
      value={formatMoney(Math.abs(budgetCents - spentCents))}
      caption={t('finance.budgets.spentOf', {
        spent: formatMoney(spentCents),
        budget: formatMoney(budgetCents),
      })}
      trailing={
        <ProgressRing isOnGradient size={68} ratio={usedRatio} label={formatPercent(usedRatio)} />
      }
    />
  );
}

export function BudgetList({
  month,
  onChangeMonth,
  editAction,
}: MonthStepperProps & { editAction: Action }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runCommand = useCommand();
  const overviewQuery = useDatabaseQuery(getBudgetOverview, month);
  const copyBudgets = (): Promise<void> =>
    runCommand((transaction) => copyPreviousBudgets(transaction, month), {
      message: t('finance.budgets.copied'),
      isUndoable: true,
    });

  return (
    <QueryView query={overviewQuery}>
      {({ lines, canCopyPreviousMonth }) => (
        <ItemList
          items={lines}
          getKey={(line) => line.category}
          header={
            <>
              <MonthStepper month={month} onChangeMonth={onChangeMonth} />
              <BudgetSummary lines={lines} editAction={editAction} />
              {canCopyPreviousMonth && (
                <Button
                  variant="secondary"
                  icon="content-copy"
                  label={t('finance.budgets.copy')}
                  onPress={copyBudgets}
                />
              )}
            </>
          }
          renderItem={(line) => (
            <BudgetCard
              line={line}
              onPress={() => navigation.navigate('Expenses', { month, category: line.category })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
