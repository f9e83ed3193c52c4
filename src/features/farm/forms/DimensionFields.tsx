import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import { FormNumberField } from '@/components/forms';

import { useLengthInput } from './numberInputs';

/** Edits a tunnel's `lengthMm` and `widthMm` in the surrounding `FormProvider`. */
export function DimensionFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ lengthMm: string; widthMm: string }>();
  const field = { control, suffix: useLengthInput('long').unit };
  return (
    <FieldRow>
      <FormNumberField {...field} name="lengthMm" label={t('farm.tunnel.length')} />
      <FormNumberField {...field} name="widthMm" label={t('farm.tunnel.width')} />
    </FieldRow>
  );
}
