import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Collapsible, FieldRow, QueryScreen, Text } from '@/components/common';
import {
  FormChoiceField,
  FormDateField,
  FormMoneyField,
  FormScreen,
  FormTextField,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteWorkerPayment, saveWorkerPayment } from '@/db/commands/workers';
import { getWorkerPaymentContext, type WorkerPaymentContext } from '@/db/queries/workers';
import { CostLinkFields } from '@/features/expenses';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { WorkerPaymentType } from '@/types/records';

import { createPaymentRules, getPaymentValues } from './paymentValues';
import { WageFields } from './WageFields';

const PAYMENT_TYPES: readonly WorkerPaymentType[] = ['wage', 'advance'];

interface PaymentFormProps {
  workerId: string;
  defaultType: WorkerPaymentType;
  context: WorkerPaymentContext;
}

function PaymentForm({ workerId, defaultType, context }: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const { worker, payment, balanceCents } = context;
  const [isAmountTyped, setIsAmountTyped] = useState(payment !== null);
  const form = useValidatedForm(
    getPaymentValues(context, { type: defaultType, date: useToday() }),
    (rules, values) => createPaymentRules(t, rules, values),
  );
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) =>
        saveWorkerPayment(transaction, { ...fields, workerId }, payment?.id),
      ),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <FormScreen
      title={worker?.name ?? t('labor.payment')}
      submission={submission}
      deletion={
        payment && {
          name: t('labor.thisPayment'),
          command: (transaction) => deleteWorkerPayment(transaction, payment.id),
        }
      }
    >
      <FormChoiceField
        control={control}
        name="type"
        label={t('labor.payment')}
        options={PAYMENT_TYPES.map((value) => ({ value, label: t(`labor.paymentTypes.${value}`) }))}
      />
      {type === 'wage' && (
        <WageFields form={form} balanceCents={balanceCents} shouldFillAmount={!isAmountTyped} />
      )}
      <FieldRow>
        <FormMoneyField
          control={control}
          name="amountCents"
          label={t('labor.amountPaid')}
          onChangeText={(text) => setIsAmountTyped(text !== '')}
        />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <Text variant="caption" color="muted" className="px-1">
        {t(`labor.paymentHints.${type}`)}
      </Text>
      <Collapsible
        title={t('common.moreDetails')}
        subtitle={t('labor.moreDetails')}
        shouldOpen={
          Boolean(payment?.batchId ?? payment?.tunnelId ?? payment?.note) ||
          submission.hasErrorIn('note')
        }
      >
        <CostLinkFields control={control} batchField="batchId" tunnelField="tunnelId" />
        <FormTextField control={control} name="note" label={t('common.note')} />
      </Collapsible>
    </FormScreen>
  );
}

export function WorkerPaymentFormScreen({ route }: ScreenProps<'WorkerPaymentForm'>): ReactNode {
  const { t } = useTranslation();
  const { workerId, paymentId, type = 'wage' } = route.params;
  const contextQuery = useDatabaseQuery(getWorkerPaymentContext, workerId, paymentId);
  return (
    <QueryScreen title={t('labor.payment')} query={contextQuery}>
      {(context) => <PaymentForm workerId={workerId} defaultType={type} context={context} />}
    </QueryScreen>
  );
}
