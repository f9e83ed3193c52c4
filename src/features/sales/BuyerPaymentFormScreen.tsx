import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, ListRow, QueryScreen } from '@/components/common';
import {
  FormDateField,
  FormMoneyField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteBuyerPayment, saveBuyerPayment } from '@/db/commands/sales';
import { getBuyerSummary, type BuyerSummary } from '@/db/queries/buyers';
import type { BuyerPayment } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { calculateBuyerBalance } from '@/domain/sales';
import { CENTS_PER_UNIT } from '@/domain/units';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { useBalanceFormatter } from './useBalanceFormatter';

interface BuyerPaymentFormProps {
  buyer: BuyerSummary;
  payment: BuyerPayment | null;
}

function BuyerPaymentForm({ buyer, payment }: BuyerPaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const { formatMoney } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const balanceCents = calculateBuyerBalance(buyer);
  const owedCents = balanceCents > 0 ? balanceCents : null;
  const form = useValidatedForm(
    {
      amountCents: toInputText(payment?.amountCents ?? owedCents, CENTS_PER_UNIT),
      date: payment?.date ?? today,
      note: payment?.note ?? '',
    },
    (rules) => ({
      amountCents: rules.requiredNumber({ scale: CENTS_PER_UNIT, isPositive: true }),
      date: rules.logDate(),
      note: rules.optionalNote(),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) =>
        saveBuyerPayment(transaction, { ...fields, buyerId: buyer.id }, payment?.id),
      ),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(payment ? 'sales.payments.edit' : 'sales.payments.add')}
      submission={submission}
      deletion={
        payment && {
          name: t('sales.payments.deleteName', { amount: formatMoney(payment.amountCents) }),
          command: (transaction) => deleteBuyerPayment(transaction, payment.id),
        }
      }
    >
      <ListRow icon="storefront" title={buyer.name} subtitle={formatBalance(balanceCents)} />
      <FieldRow>
        <FormMoneyField control={control} name="amountCents" label={t('common.amount')} />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        hint={t('sales.payments.noteHint')}
      />
    </FormScreen>
  );
}

export function BuyerPaymentFormScreen({ route }: ScreenProps<'BuyerPaymentForm'>): ReactNode {
  const { t } = useTranslation();
  const { buyerId, paymentId } = route.params;
  const buyerQuery = useDatabaseQuery(getBuyerSummary, buyerId);
  return (
    <QueryScreen title={t('sales.payments.title')} query={buyerQuery}>
      {(buyer) => (
        <RecordLoader type="buyerPayment" id={paymentId}>
          {(payment) => <BuyerPaymentForm buyer={buyer} payment={payment} />}
        </RecordLoader>
      )}
    </QueryScreen>
  );
}
