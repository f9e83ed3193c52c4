import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen, Text } from '@/components/common';
import {
  FormScreen,
  FormTextField,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { FormPhotoField } from '@/components/records';
import { saveItemNote } from '@/db/commands/audits';
import { getChecklistItem, type ChecklistItem } from '@/db/queries/audits';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { formatQuestion } from '@/reports/auditLabels';

function AuditNoteForm({ item }: { item: ChecklistItem }): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const form = useValidatedForm({ note: item.note ?? '', photos: NO_PHOTO_CHANGES }, (rules) => ({
    note: rules.optionalNote(),
    photos: rules.anyValue<PhotoChanges>(),
  }));
  const submission = useSubmission(form, {
    save: (input) => database.write((transaction) => saveItemNote(transaction, item, input)),
  });
  return (
    <FormScreen title={t('audits.noteAndPhoto')} submission={submission}>
      <Text variant="strong">{formatQuestion(t, item)}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('common.note')}
        hint={item.answer === 'no' ? t('audits.noteHint') : undefined}
      />
      <FormPhotoField control={form.control} name="photos" ownerId={item.id} />
    </FormScreen>
  );
}

export function AuditNoteFormScreen({
  route: { params },
}: ScreenProps<'AuditNoteForm'>): ReactNode {
  const { t } = useTranslation();
  const itemQuery = useDatabaseQuery(getChecklistItem, params.auditId, params.itemId);
  return (
    <QueryScreen title={t('audits.noteAndPhoto')} query={itemQuery}>
      {(item) => <AuditNoteForm item={item} />}
    </QueryScreen>
  );
}
