import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormScreen,
  FormTextField,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteAdjustment, saveAdjustment } from '@/db/commands/stock';
import type { LotDetail } from '@/db/queries/stock';
import type { StockAdjustment } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { useToday } from '@/hooks/useClock';

import { LotHeader } from './LotHeader';

const DIRECTIONS = ['decrease', 'increase'] as const;

interface AdjustmentFormProps {
  detail: LotDetail;
  adjustment: StockAdjustment | null;
}

/** Writes stock off, or corrects the difference that a recount or write-off stored. */
export function AdjustmentForm({ detail, adjustment }: AdjustmentFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const { lot, product } = detail;
  const type = adjustment?.type ?? 'writeOff';
  const scale = BASE_UNITS_PER_UNIT[product.unit];
  const form = useValidatedForm(
    {
      direction: adjustment && adjustment.deltaBaseUnits > 0 ? 'increase' : 'decrease',
      quantity: toInputText(adjustment && Math.abs(adjustment.deltaBaseUnits), scale),
      date: adjustment?.date ?? today,
      note: adjustment?.note ?? '',
    },
    (rules) => ({
      direction: rules.anyValue<(typeof DIRECTIONS)[number]>(),
      quantity: rules.requiredNumber({ scale, isPositive: type === 'writeOff' }),
      date: rules.logDate(),
      note: rules.optionalNote(),
    }),
  );
  const submission = useSubmission(form, {
    save({ direction, quantity, date, note }) {
      const deltaBaseUnits = direction === 'increase' ? quantity : -quantity;
      const fields = { lotId: lot.id, type, deltaBaseUnits, date, note };
      return database.write((transaction) => saveAdjustment(transaction, fields, adjustment?.id));
    },
    errorFields: { 'inventory.errors.belowZero': 'quantity' },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(`inventory.adjustments.${type}`)}
      submission={submission}
      deletion={
        adjustment && {
          name: t('inventory.thisEntry'),
          consequence: t('inventory.deleteAdjustmentConsequence'),
          command: (transaction) => deleteAdjustment(transaction, adjustment.id),
        }
      }
    >
      <LotHeader {...detail} />
      {type === 'recount' && (
        <FormChoiceField
          control={control}
          name="direction"
          label={t('inventory.difference')}
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`inventory.directions.${value}`),
          }))}
        />
      )}
      <FormNumberField
        control={control}
        name="quantity"
        label={t('inventory.quantity')}
        suffix={product.unit}
      />
      <FormDateField control={control} name="date" label={t('common.date')} />
      <FormTextField control={control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}
