import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Collapsible, type DeferredAction } from '@/components/common';
import { FormTextField, useValidatedForm, type ValidatedForm } from '@/components/forms';
import { FormPhotoField } from '@/components/records';
import type { TaskOutcome } from '@/db/commands/tasks';
import type { TaskCard } from '@/db/queries/taskCards';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';

import { useCardCommands } from './useCardCommands';

type OutcomeFormState = ValidatedForm<
  { doneNote: string; photos: PhotoChanges },
  { doneNote: string | null; photos: PhotoChanges }
>;

export function useOutcomeForm(card: TaskCard): OutcomeFormState {
  return useValidatedForm({ doneNote: card.doneNote ?? '', photos: NO_PHOTO_CHANGES }, (rules) => ({
    doneNote: rules.optionalNote(),
    photos: rules.anyValue<PhotoChanges>(),
  }));
}

interface OutcomeFormProps extends Pick<DeferredAction, 'closeAndRun'> {
  card: TaskCard;
  form: OutcomeFormState;
}

/** Completes or skips an open task, with an optional photo and note. */
export function OutcomeForm({ card, form, closeAndRun }: OutcomeFormProps): ReactNode {
  const { t } = useTranslation();
  const { finishCard } = useCardCommands(card);
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const submitOutcome = (status: TaskOutcome['status']): Promise<void> =>
    handleSubmit((evidence) => closeAndRun(() => finishCard({ ...evidence, status })))();

  return (
    <>
      <Collapsible
        icon="camera-plus"
        title={t('tasks.photoAndNote')}
        shouldOpen={isDirty || card.doneNote !== null}
      >
        <FormPhotoField control={control} name="photos" ownerId={card.id} />
        <FormTextField control={control} name="doneNote" label={t('common.note')} multiline />
      </Collapsible>
      <Button
        icon="check"
        label={
          card.taskCount > 1
            ? t('tasks.completeAll', { plantCount: card.taskCount })
            : t('tasks.complete')
        }
        onPress={() => submitOutcome('done')}
      />
      <Button
        variant="secondary"
        label={t('common.skip')}
        onPress={() => submitOutcome('skipped')}
      />
    </>
  );
}
