import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import {
  FormNumberField,
  FormTextField,
  SubmitButton,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { createTunnel, updateTunnel, type TunnelInput } from '@/db/commands/tunnels';
import { listTunnelOptions } from '@/db/queries/pickerOptions';
import type { Transaction } from '@/db/types';
import { MM_PER_LENGTH_UNIT } from '@/domain/units';
import { useDatabase } from '@/hooks/useFarm';
import { useFormatters } from '@/hooks/useFormatters';

import { StepLayout, type StepProps } from './StepLayout';

/** Returning to this step corrects the tunnel instead of adding a second one. */
async function saveFirstTunnel(transaction: Transaction, input: TunnelInput): Promise<void> {
  const [existing] = await listTunnelOptions(transaction.db);
  if (existing) await updateTunnel(transaction, existing.id, input);
  else await createTunnel(transaction, input);
}

export function TunnelStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const unit = useFormatters().lengthUnits.long;
  const lengthOptions = { scale: MM_PER_LENGTH_UNIT[unit], isPositive: true, max: 10_000 };
  const form = useValidatedForm({ name: '', lengthMm: '', widthMm: '' }, (rules) => ({
    name: rules.requiredText(),
    lengthMm: rules.optionalNumber(lengthOptions),
    widthMm: rules.optionalNumber(lengthOptions),
  }));
  const submission = useSubmission(form, {
    save: (input) => database.write((transaction) => saveFirstTunnel(transaction, input)),
    message: null,
    isRepeatable: true,
    onSaved: props.onNext,
  });

  return (
    <StepLayout
      {...props}
      topic="tunnel"
      scene="tunnel"
      footer={<SubmitButton submission={submission} label={t('common.continue')} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('onboarding.tunnel.name')}
        placeholder="T1"
      />
      <FieldRow>
        <FormNumberField
          control={form.control}
          name="lengthMm"
          label={t('onboarding.tunnel.length')}
          suffix={unit}
        />
        <FormNumberField
          control={form.control}
          name="widthMm"
          label={t('onboarding.tunnel.width')}
          suffix={unit}
        />
      </FieldRow>
    </StepLayout>
  );
}
