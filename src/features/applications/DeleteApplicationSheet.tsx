import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckboxRow,
  ErrorText,
  Sheet,
  Text,
  useDeferredAction,
  type SheetStateProps,
} from '@/components/common';
import { FormTextField, useSubmission, useValidatedForm } from '@/components/forms';
import { deleteApplications } from '@/db/commands/applications';
import type { ApplicationDetail } from '@/db/queries/applications';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabase } from '@/hooks/useFarm';

export function DeleteApplicationSheet({
  isOpen,
  onClose,
  detail,
}: SheetStateProps & { detail: ApplicationDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  const [includesTank, setIncludesTank] = useState(false);
  const { application, tankApplications } = detail;
  const applicationIds = (includesTank ? tankApplications : [application]).map(({ id }) => id);
  const form = useValidatedForm({ reason: '' }, (rules) => ({ reason: rules.requiredNote() }));
  const submission = useSubmission(form, {
    save: ({ reason }) =>
      database.write((transaction) => deleteApplications(transaction, applicationIds, reason)),
    message: t('common.deleted'),
    onSaved: () => closeAndRun(navigation.goBack),
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={onHidden}
      title={t('applications.deletion.title')}
    >
      <Text color="muted">{t('applications.deletion.consequence')}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('applications.deletion.reason')}
      />
      {tankApplications.length > 1 && (
        <CheckboxRow
          label={t('applications.deletion.wholeTank')}
          isChecked={includesTank}
          onChange={setIncludesTank}
        />
      )}
      <ErrorText message={submission.error} />
      <Button
        variant="destructive"
        label={t('common.delete')}
        isBusy={submission.isSaving}
        onPress={submission.submit}
      />
    </Sheet>
  );
}
