import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import {
  FormDateField,
  FormMoneyField,
  FormScreen,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteRepayment, saveRepayment } from '@/db/commands/loans';
import type { LoanRepayment } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { CENTS_PER_UNIT } from '@/domain/units';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';

interface RepaymentFormProps {
  loanId: string;
  repayment: LoanRepayment | null;
  defaultAmountCents: number | undefined;
}

function RepaymentForm({ loanId, repayment, defaultAmountCents }: RepaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const loan = useRecord('loan', loanId);
  const form = useValidatedForm(
    {
      amountCents: toInputText(repayment?.amountCents ?? defaultAmountCents, CENTS_PER_UNIT),
      date: repayment?.date ?? today,
    },
    (rules) => ({
      amountCents: rules.requiredNumber({ scale: CENTS_PER_UNIT, isPositive: true }),
      date: rules.logDate(),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) =>
        saveRepayment(transaction, { ...fields, loanId }, repayment?.id),
      ),
    errorFields: { 'finance.errors.repaymentBeforeLoan': 'date' },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(repayment ? 'finance.repayments.edit' : 'finance.repayments.add')}
      submission={submission}
      deletion={
        repayment && {
          name: t('finance.repayments.thisRepayment'),
          command: (transaction) => deleteRepayment(transaction, repayment.id),
        }
      }
    >
      {loan && <ListRow icon="bank" title={loan.lender} subtitle={t('finance.loans.lender')} />}
      <FormMoneyField control={control} name="amountCents" label={t('common.amount')} />
      <FormDateField control={control} name="date" label={t('common.date')} />
    </FormScreen>
  );
}

export function RepaymentFormScreen({ route }: ScreenProps<'RepaymentForm'>): ReactNode {
  const { loanId, repaymentId, amountCents } = route.params;
  return (
    <RecordLoader type="loanRepayment" id={repaymentId}>
      {(repayment) => (
        <RepaymentForm loanId={loanId} repayment={repayment} defaultAmountCents={amountCents} />
      )}
    </RecordLoader>
  );
}
