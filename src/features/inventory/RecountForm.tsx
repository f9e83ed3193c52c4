import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormNumberField,
  FormScreen,
  FormTextField,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { recountLot } from '@/db/commands/stock';
import type { LotDetail } from '@/db/queries/stock';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { useDatabase } from '@/hooks/useFarm';

import { LotHeader } from './LotHeader';

export function RecountForm({ detail }: { detail: LotDetail }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { lot, product } = detail;
  const form = useValidatedForm({ countedBaseUnits: '', note: '' }, (rules) => ({
    countedBaseUnits: rules.requiredNumber({ scale: BASE_UNITS_PER_UNIT[product.unit] }),
    note: rules.optionalNote(),
  }));
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) => recountLot(transaction, { ...fields, lotId: lot.id })),
  });
  return (
    <FormScreen title={t('inventory.adjustments.recount')} submission={submission}>
      <LotHeader {...detail} />
      <FormNumberField
        control={form.control}
        name="countedBaseUnits"
        label={t('inventory.counted')}
        hint={t('inventory.countedHint')}
        suffix={product.unit}
      />
      <FormTextField control={form.control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}
