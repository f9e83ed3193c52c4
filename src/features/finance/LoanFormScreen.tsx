import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import {
  createFieldRules,
  FormChoiceField,
  FormDateField,
  FormMoneyField,
  FormNumberField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteLoan, saveLoan } from '@/db/commands/loans';
import type { Loan } from '@/db/schema';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import type { InterestMethod } from '@/types/records';

import { createTermRules, getLoanValues, parseInstalment } from './loanValues';

const INTEREST_METHODS: readonly InterestMethod[] = ['reducing', 'flat'];

function LoanForm({ loan }: { loan: Loan | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const form = useValidatedForm(getLoanValues(loan, today), (rules) => ({
    ...createTermRules(rules),
    lender: rules.requiredText(),
  }));
  const submission = useSubmission(form, {
    save: (fields) => database.write((transaction) => saveLoan(transaction, fields, loan?.id)),
    errorFields: { 'finance.errors.repaymentBeforeLoan': 'startDate' },
  });
  const { control } = form;
  const values = useWatch({ control });
  const instalmentCents = parseInstalment(createFieldRules(t, today), values);

  return (
    <FormScreen
      title={t(loan ? 'finance.loans.edit' : 'finance.loans.add')}
      submission={submission}
      summary={
        instalmentCents === null
          ? undefined
          : t('finance.loans.perMonth', { amount: formatMoney(instalmentCents) })
      }
      deletion={
        loan && {
          name: t('finance.loans.thisLoan'),
          consequence: t('finance.loans.deleteConsequence'),
          command: (transaction) => deleteLoan(transaction, loan.id),
          // Closes the loan's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <FormTextField
        control={control}
        name="lender"
        autoCapitalize="words"
        label={t('finance.loans.lender')}
      />
      <FieldRow>
        <FormMoneyField
          control={control}
          name="principalCents"
          label={t('finance.loans.principal')}
        />
        <FormDateField control={control} name="startDate" label={t('finance.loans.startDate')} />
      </FieldRow>
      <FieldRow>
        <FormNumberField
          control={control}
          name="rateBasisPoints"
          suffix="%"
          label={t('finance.loans.rate')}
        />
        <FormNumberField
          control={control}
          name="termMonths"
          inputMode="numeric"
          label={t('finance.loans.term')}
          placeholder={t('common.notSet')}
        />
      </FieldRow>
      <FormChoiceField
        control={control}
        name="interestMethod"
        label={t('finance.loans.method')}
        hint={values.interestMethod && t(`finance.loans.methodHints.${values.interestMethod}`)}
        options={INTEREST_METHODS.map((value) => ({
          value,
          label: t(`finance.loans.methods.${value}`),
        }))}
      />
    </FormScreen>
  );
}

export function LoanFormScreen({ route }: ScreenProps<'LoanForm'>): ReactNode {
  return (
    <RecordLoader type="loan" id={route.params?.loanId}>
      {(loan) => <LoanForm loan={loan} />}
    </RecordLoader>
  );
}
