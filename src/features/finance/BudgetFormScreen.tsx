import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen, Text } from '@/components/common';
import {
  FormMoneyField,
  FormScreen,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteBudgets, saveBudgets } from '@/db/commands/budgets';
import { listBudgets } from '@/db/queries/budgets';
import { listCategorySpending } from '@/db/queries/costs';
import type { Budget } from '@/db/schema';
import { getMonthRange, shiftMonth } from '@/domain/calendarMonths';
import type { CalendarMonth } from '@/domain/dates';
import { EXPENSE_CATEGORIES } from '@/domain/expenses';
import { toInputText } from '@/domain/numbers';
import { CENTS_PER_UNIT } from '@/domain/units';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import type { ExpenseCategory } from '@/types/records';

function BudgetForm({
  month,
  budgets,
}: {
  month: CalendarMonth;
  budgets: readonly Budget[];
}): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const { formatMoney, formatMonth } = useFormatters();
  const { data: previousSpending = [] } = useDatabaseQuery(
    listCategorySpending,
    getMonthRange(shiftMonth(month, -1)),
  );
  const form = useValidatedForm(
    {
      lines: EXPENSE_CATEGORIES.map((category) => ({
        category,
        amountCents: toInputText(
          budgets.find((budget) => budget.category === category)?.amountCents,
          CENTS_PER_UNIT,
        ),
      })),
    },
    (rules) => ({
      lines: rules.listOf({
        category: rules.anyValue<ExpenseCategory>(),
        amountCents: rules.optionalNumber({ scale: CENTS_PER_UNIT }),
      }),
    }),
  );
  const submission = useSubmission(form, {
    save({ lines }) {
      const amounts = lines.map((line) => ({ ...line, amountCents: line.amountCents ?? 0 }));
      return database.write((transaction) => saveBudgets(transaction, month, amounts));
    },
  });

  function describePreviousSpending(category: ExpenseCategory): string | undefined {
    const spending = previousSpending.find((entry) => entry.category === category);
    return (
      spending && t('finance.budgets.spentBefore', { spent: formatMoney(spending.amountCents) })
    );
  }

  return (
    <FormScreen
      title={t('finance.budgets.set')}
      submission={submission}
      deletion={
        budgets.length === 0
          ? null
          : {
              name: t('finance.budgets.theseBudgets'),
              command: (transaction) => deleteBudgets(transaction, month),
            }
      }
    >
      <Text color="muted">{t('finance.budgets.formHint', { month: formatMonth(month) })}</Text>
      {EXPENSE_CATEGORIES.map((category, index) => (
        <FormMoneyField
          key={category}
          control={form.control}
          name={`lines.${index}.amountCents`}
          label={t(`expenses.categories.${category}`)}
          placeholder={t('finance.budgets.none')}
          hint={describePreviousSpending(category)}
        />
      ))}
    </FormScreen>
  );
}

export function BudgetFormScreen({ route }: ScreenProps<'BudgetForm'>): ReactNode {
  const { t } = useTranslation();
  const { month } = route.params;
  const budgetsQuery = useDatabaseQuery(listBudgets, month);
  return (
    <QueryScreen title={t('finance.budgets.set')} query={budgetsQuery}>
      {(budgets) => <BudgetForm month={month} budgets={budgets} />}
    </QueryScreen>
  );
}
