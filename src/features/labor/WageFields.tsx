import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailList, FieldRow } from '@/components/common';
import { FormMoneyField, FormNumberField, type ValidatedForm } from '@/components/forms';
import { toInputText } from '@/domain/numbers';
import { CENTS_PER_UNIT } from '@/domain/units';
import { calculateWageDue } from '@/domain/wages';
import { useFormatters } from '@/hooks/useFormatters';

import { parseEarnedCents, type PaymentOutput, type PaymentValues } from './paymentValues';

interface WageFieldsProps {
  form: ValidatedForm<PaymentValues, PaymentOutput>;
  /** The worker's balance without this payment. */
  balanceCents: number;
  /** Fills the amount with what is due whenever the days or the rate change. */
  shouldFillAmount: boolean;
}

/** The days and rate of a wage, and the amount that settles it. */
export function WageFields({ form, balanceCents, shouldFillAmount }: WageFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { control } = form;
  const [halfDayCount, dailyRateCents] = useWatch({
    control,
    name: ['halfDayCount', 'dailyRateCents'],
  });
  const earnedCents = parseEarnedCents(t, { halfDayCount, dailyRateCents }) ?? 0;

  function fillAmount(): void {
    const typedEarnedCents = parseEarnedCents(t, form.getValues());
    if (!shouldFillAmount || typedEarnedCents === null) return;
    const dueCents = calculateWageDue(typedEarnedCents, balanceCents);
    form.setValue('amountCents', toInputText(dueCents, CENTS_PER_UNIT), { shouldValidate: true });
  }

  return (
    <>
      <FieldRow>
        <FormNumberField
          control={control}
          name="halfDayCount"
          label={t('labor.daysWorked')}
          onChangeText={fillAmount}
        />
        <FormMoneyField
          control={control}
          name="dailyRateCents"
          label={t('labor.dailyRate')}
          onChangeText={fillAmount}
        />
      </FieldRow>
      <DetailList
        details={[
          { label: t('labor.earned'), value: formatMoney(earnedCents) },
          {
            label: t(balanceCents < 0 ? 'labor.advanceToRecover' : 'labor.wagesOwed'),
            value: balanceCents !== 0 && formatMoney(balanceCents),
          },
          {
            label: t('labor.due'),
            value: formatMoney(calculateWageDue(earnedCents, balanceCents)),
          },
        ]}
      />
    </>
  );
}
