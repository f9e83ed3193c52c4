import { usePreventRemove } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeleteCommand, type Deletion } from '@/hooks/useDeleteCommand';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsWorkerMode } from '@/hooks/useStore';

import { Button, ErrorText, Screen, Text } from '../common';
import { FormLayout } from './FormLayout';
import type { Submission } from './useSubmission';

export function SubmitButton({
  submission,
  label,
}: {
  submission: Submission;
  label?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ErrorText message={submission.error} />
      <Button
        label={label ?? t('common.save')}
        isBusy={submission.isSaving}
        onPress={submission.submit}
      />
    </>
  );
}

export interface FormScreenProps extends PropsWithChildren {
  title: string;
  submission: Submission;
  saveLabel?: string;
  /** What saving will do, shown above the button. */
  summary?: string;
  /** Adds a delete button, except in worker mode. `onDeleted` defaults to going back. */
  deletion?: Deletion | null;
}

/** A screen that saves one form, and asks before its edits are discarded. */
export function FormScreen({
  title,
  submission,
  saveLabel,
  summary,
  deletion,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const deleteRecord = useDeleteCommand();
  const isWorkerMode = useIsWorkerMode();
  const isDeletedRef = useRef(false);

  usePreventRemove(submission.isDirty, async ({ data }) => {
    const canLeave =
      submission.hasSaved() ||
      isDeletedRef.current ||
      (await feedback.requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  function requestDeletion(): void {
    if (!deletion) return;
    const { onDeleted = navigation.goBack } = deletion;
    void deleteRecord({
      ...deletion,
      onDeleted() {
        isDeletedRef.current = true;
        onDeleted();
      },
    });
  }

  const canDelete = Boolean(deletion) && !isWorkerMode;
  return (
    <Screen
      title={title}
      actions={[
        canDelete && {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          onPress: requestDeletion,
        },
      ]}
    >
      <FormLayout
        footer={
          <>
            {Boolean(summary) && (
              <Text variant="caption" color="muted" className="text-center">
                {summary}
              </Text>
            )}
            <SubmitButton submission={submission} label={saveLabel} />
          </>
        }
      >
        {children}
      </FormLayout>
    </Screen>
  );
}
