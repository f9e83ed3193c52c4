import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Collapsible, FieldRow, QueryScreen } from '@/components/common';
import {
  FormChoiceField,
  FormDateField,
  FormMoneyField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { FormPhotoField } from '@/components/records';
import { deleteExpense, saveExpense } from '@/db/commands/expenses';
import { savePhotoChanges } from '@/db/commands/photos';
import { findLastExpenseCategory } from '@/db/queries/costs';
import type { Expense } from '@/db/schema';
import type { CostLinks } from '@/domain/allocation';
import { EXPENSE_CATEGORIES } from '@/domain/expenses';
import { toInputText } from '@/domain/numbers';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { CENTS_PER_UNIT } from '@/domain/units';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ExpenseCategory } from '@/types/records';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { CostLinkFields } from './CostLinkFields';

interface ExpenseFormProps {
  expense: Expense | null;
  /** The initial values of a new expense. */
  defaults: CostLinks & { category: ExpenseCategory | null };
}

function ExpenseForm({ expense, defaults }: ExpenseFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const { category, batchId, tunnelId } = expense ?? defaults;
  const form = useValidatedForm(
    {
      amountCents: toInputText(expense?.amountCents, CENTS_PER_UNIT),
      date: expense?.date ?? today,
      note: expense?.note ?? '',
      category,
      batchId,
      tunnelId,
      photos: NO_PHOTO_CHANGES,
    },
    (rules) => ({
      amountCents: rules.requiredNumber({ scale: CENTS_PER_UNIT }),
      date: rules.logDate(),
      note: rules.optionalNote(),
      category: rules.requiredChoice<ExpenseCategory>(),
      batchId: rules.anyValue<string | null>(),
      tunnelId: rules.anyValue<string | null>(),
      photos: rules.anyValue<PhotoChanges>(),
    }),
  );
  const submission = useSubmission(form, {
    save: ({ photos, ...fields }) =>
      database.write(async (transaction) => {
        const ownerId = await saveExpense(transaction, fields, expense?.id);
        await savePhotoChanges(transaction, { ownerType: 'expense', ownerId }, photos);
      }),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      submission={submission}
      deletion={
        expense && {
          name: t('expenses.thisExpense'),
          command: (transaction) => deleteExpense(transaction, expense.id),
        }
      }
    >
      {Boolean(expense?.stockLotId) && (
        <Banner
          icon="sack"
          tone="info"
          title={t('expenses.lotCost.title')}
          message={t('expenses.lotCost.message')}
        />
      )}
      <FieldRow>
        <FormMoneyField control={control} name="amountCents" label={t('common.amount')} />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <FormChoiceField
        control={control}
        name="category"
        variant="chips"
        label={t('expenses.category')}
        options={EXPENSE_CATEGORIES.map((value) => ({
          value,
          label: t(`expenses.categories.${value}`),
          icon: CATEGORY_APPEARANCE[value].icon,
        }))}
      />
      <FormTextField control={control} name="note" label={t('expenses.description')} />
      <FormPhotoField
        control={control}
        name="photos"
        ownerId={expense?.id}
        label={t('expenses.receipt')}
      />
      <Collapsible
        icon="link-variant"
        title={t('expenses.link')}
        subtitle={t('expenses.linkHint')}
        shouldOpen={batchId !== null || tunnelId !== null}
      >
        <CostLinkFields control={control} batchField="batchId" tunnelField="tunnelId" />
      </Collapsible>
    </FormScreen>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const { t } = useTranslation();
  const { expenseId, category, batchId = null, tunnelId = null } = route.params ?? {};
  const lastCategoryQuery = useDatabaseQuery(findLastExpenseCategory);
  return (
    <QueryScreen title={t('expenses.expense')} query={lastCategoryQuery}>
      {(lastCategory) => (
        <RecordLoader type="expense" id={expenseId}>
          {(expense) => (
            <ExpenseForm
              expense={expense}
              defaults={{ category: category ?? lastCategory, batchId, tunnelId }}
            />
          )}
        </RecordLoader>
      )}
    </QueryScreen>
  );
}
