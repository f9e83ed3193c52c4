import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorText, ListRow, Screen, Text } from '@/components/common';
import { FormLayout, useSubmission, useValidatedForm } from '@/components/forms';
import {
  createPasswordRule,
  ForgotPasswordLink,
  FormPasswordField,
  useAccount,
} from '@/features/auth';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useFarmName } from '@/hooks/useFarm';

import { useAccountDeletion } from './useAccountDeletion';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const farmName = useFarmName();
  const deleteAccount = useAccountDeletion();
  const form = useValidatedForm({ password: '' }, () => ({ password: createPasswordRule(t) }));
  const submission = useSubmission(form, {
    save: ({ password }) => deleteAccount(password),
    getConfirmation: () => ({
      title: t('common.deleteQuestion', { name: farmName }),
      message: t('account.delete.warning'),
      confirmLabel: t('account.delete.confirm'),
      isDestructive: true,
    }),
    errorFields: { 'auth.errors.wrongPassword': 'password' },
    message: t('account.delete.done'),
    // Signing out replaces the navigator, which closes this form.
    onSaved: () => undefined,
  });

  return (
    <Screen title={t('account.delete.title')}>
      <FormLayout
        footer={
          <>
            <ErrorText message={submission.error} />
            <Button
              variant="destructive"
              icon="trash-can-outline"
              label={t('account.delete.title')}
              isBusy={submission.isSaving}
              onPress={submission.submit}
            />
          </>
        }
      >
        <Banner
          tone="error"
          icon="alert-outline"
          title={t('account.delete.warning')}
          message={t('account.delete.consequence', { email, farmName })}
        />
        <Text color="muted" className="px-1">
          {t('account.delete.otherPhones')}
        </Text>
        <ListRow
          icon="export-variant"
          title={t('account.delete.export')}
          subtitle={t('account.delete.exportHint')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <FormPasswordField control={form.control} name="password" label={t('auth.password')} />
        <ForgotPasswordLink />
      </FormLayout>
    </Screen>
  );
}
