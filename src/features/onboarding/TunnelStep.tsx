import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SubmitButton, useSubmission, useValidatedForm } from '@/components/forms';
import { createTunnel, updateTunnel, type TunnelInput } from '@/db/commands/tunnels';
import { listTunnelOptions } from '@/db/queries/pickerOptions';
import type { Transaction } from '@/db/types';
import { deriveTunnelCode } from '@/domain/codes';
import { DimensionFields, useLengthInput } from '@/features/farm';
import { useDatabase } from '@/hooks/useFarm';

import { StepLayout, type StepProps } from './StepLayout';

/** Returning to this step corrects the tunnel and its code instead of adding a second one. */
async function saveFirstTunnel(transaction: Transaction, input: TunnelInput): Promise<void> {
  const [existing] = await listTunnelOptions(transaction.db);
  const code = deriveTunnelCode(input.name, new Set());
  if (existing) await updateTunnel(transaction, existing.id, { ...input, code });
  else await createTunnel(transaction, input);
}

export function TunnelStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const length = useLengthInput('long');
  const form = useValidatedForm({ name: '', lengthMm: '', widthMm: '' }, (rules) => ({
    name: rules.requiredText(),
    lengthMm: rules.optionalNumber(length),
    widthMm: rules.optionalNumber(length),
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
        placeholder={t('farm.tunnel.nameExample')}
      />
      <FormProvider {...form}>
        <DimensionFields />
      </FormProvider>
    </StepLayout>
  );
}
