import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  EmptyState,
  ItemList,
  NoMatchState,
  QueryView,
  Screen,
  SummaryCard,
  type IconButtonProps,
} from '@/components/common';
import { getMonthlyExpenses } from '@/db/queries/monthlyExpenses';
import { toCalendarMonth } from '@/domain/dates';
import { EXPENSE_CATEGORIES } from '@/domain/expenses';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';

import { CostRow } from './CostRow';
import { MonthStepper } from './MonthStepper';

export function ExpensesScreen({ route, navigation }: ScreenProps<'Expenses'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(route.params?.month ?? toCalendarMonth(today));
  const [category, setCategory] = useState(route.params?.category);
  const { limit, loadMore } = usePageLimit();
  const expensesQuery = useDatabaseQuery(getMonthlyExpenses, { month, category }, limit);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('expenses.add'),
    onPress: () => navigation.navigate('ExpenseForm', { category }),
  };
  const categoryOptions = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`expenses.categories.${value}`),
  }));

  return (
    <Screen title={t('expenses.title')} actions={[addAction]}>
      <QueryView query={expensesQuery}>
        {({ costs, totalCents, previousMonthCents, yearToDateCents }) => (
          <ItemList
            items={costs}
            getKey={(cost) => cost.id}
            onEndReached={loadMore}
            renderItem={(cost) => <CostRow cost={cost} />}
            header={
              <>
                <MonthStepper month={month} onChangeMonth={setMonth} />
                <SummaryCard
                  label={t(category ? `expenses.categories.${category}` : 'expenses.totalSpending')}
                  value={formatMoney(totalCents)}
                  figures={[
                    { label: t('expenses.previousMonth'), value: formatMoney(previousMonthCents) },
                    { label: t('expenses.yearToDate'), value: formatMoney(yearToDateCents) },
                  ]}
                />
                <ChipGroup
                  isScrollable
                  label={t('expenses.category')}
                  options={[{ value: 'all', label: t('common.all') }, ...categoryOptions]}
                  value={category ?? 'all'}
                  onChange={(value) => setCategory(value === 'all' ? undefined : value)}
                />
              </>
            }
            empty={
              category ? (
                <NoMatchState isCompact />
              ) : (
                <EmptyState
                  scene="receipt"
                  title={t('expenses.empty.title')}
                  message={t('expenses.empty.message')}
                  action={addAction}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
