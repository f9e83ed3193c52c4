import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { FormBatchPicker, FormTunnelPicker } from '@/components/records';

interface CostLinkFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  batchField: FieldPath<Values>;
  tunnelField: FieldPath<Values>;
}

/** The optional batch and tunnel of a cost, and how that choice counts in profit. */
export function CostLinkFields<Values extends FieldValues, Output>({
  control,
  batchField,
  tunnelField,
}: CostLinkFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const batchId = useWatch({ control, name: batchField });
  const tunnelId = useWatch({ control, name: tunnelField });
  const linkWithoutBatch = tunnelId ? 'tunnel' : 'none';
  return (
    <>
      <FormBatchPicker control={control} name={batchField} isOptional />
      <FormTunnelPicker control={control} name={tunnelField} isOptional />
      <Text variant="caption" color="muted" className="px-1">
        {t(`expenses.linkEffects.${batchId ? 'batch' : linkWithoutBatch}`)}
      </Text>
    </>
  );
}
