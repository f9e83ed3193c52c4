import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Collapsible } from '@/components/common';
import {
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { FormPhotoField } from '@/components/records';
import { deleteTunnel, saveTunnel } from '@/db/commands/tunnels';
import type { Tunnel } from '@/db/schema';
import { findChangedCode } from '@/domain/codes';
import { toInputText } from '@/domain/numbers';
import { NO_PHOTO_CHANGES } from '@/domain/photos';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import type { Confirmation } from '@/hooks/useFeedback';
import type { Translate } from '@/i18n';
import { formatTunnelName } from '@/i18n/formatters';

import { DimensionFields } from './DimensionFields';
import { useLengthInput } from './numberInputs';

interface TunnelFormProps {
  tunnel: Tunnel | null;
  returnsToCaller: boolean;
}

function getRecodeConfirmation(
  t: Translate,
  tunnel: Tunnel | null,
  typedCode: string | null,
): Confirmation | undefined {
  const newCode = tunnel && findChangedCode(tunnel.code, typedCode);
  if (!newCode) return undefined;
  return {
    title: t('farm.tunnel.recode.title', { oldCode: tunnel.code, newCode }),
    message: t('farm.tunnel.recode.message'),
    confirmLabel: t('farm.tunnel.recode.confirm'),
  };
}

function TunnelForm({ tunnel, returnsToCaller }: TunnelFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const length = useLengthInput('long');
  const form = useValidatedForm(
    {
      name: tunnel?.name ?? '',
      lengthMm: toInputText(tunnel?.lengthMm, length.scale),
      widthMm: toInputText(tunnel?.widthMm, length.scale),
      code: tunnel?.code ?? '',
      photos: NO_PHOTO_CHANGES,
    },
    (rules) => ({
      name: rules.requiredText(),
      lengthMm: rules.optionalNumber(length),
      widthMm: rules.optionalNumber(length),
      code: rules.optionalText(),
      photos: rules.anyValue<typeof NO_PHOTO_CHANGES>(),
    }),
  );
  const submission = useSubmission(form, {
    getConfirmation: ({ code }) => getRecodeConfirmation(t, tunnel, code),
    save: (input) => database.write((transaction) => saveTunnel(transaction, input, tunnel?.id)),
    errorFields: {
      'farm.errors.invalidCode': 'code',
      'farm.errors.duplicateCode': 'code',
      'farm.errors.reservedCode': 'code',
    },
    onSaved: (tunnelId) =>
      tunnel || returnsToCaller ? navigation.goBack() : navigation.replace('Tunnel', { tunnelId }),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(tunnel ? 'farm.tunnel.edit' : 'common.addTunnel')}
      submission={submission}
      deletion={
        tunnel && {
          name: formatTunnelName(tunnel),
          consequence: t('farm.tunnel.deleteConsequence'),
          command: (transaction) => deleteTunnel(transaction, tunnel.id),
          onDeleted: navigation.popToTop,
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('farm.tunnel.nameExample')}
      />
      <FormProvider {...form}>
        <DimensionFields />
      </FormProvider>
      <Collapsible
        title={t('common.moreDetails')}
        subtitle={t('farm.tunnel.moreDetails')}
        shouldOpen={tunnel !== null || submission.hasErrorIn('code')}
      >
        <FormTextField
          control={control}
          name="code"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('farm.tunnel.code')}
          hint={t(tunnel ? 'farm.tunnel.codeHint' : 'farm.tunnel.newCodeHint')}
        />
        <FormPhotoField control={control} name="photos" ownerId={tunnel?.id} />
      </Collapsible>
    </FormScreen>
  );
}

export function TunnelFormScreen({ route }: ScreenProps<'TunnelForm'>): ReactNode {
  const { tunnelId, returnsToCaller = false } = route.params ?? {};
  return (
    <RecordLoader type="tunnel" id={tunnelId}>
      {(tunnel) => <TunnelForm tunnel={tunnel} returnsToCaller={returnsToCaller} />}
    </RecordLoader>
  );
}
