import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useSubmission,
  type Submission,
  type SubmissionOptions,
  type ValidatedForm,
} from '@/components/forms';
import type { Transaction } from '@/db/types';
import { runWithUndoLog, undoCommand } from '@/db/undo';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useDatabase } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';

interface PlantingOptions<Values extends FieldValues, Output> extends Pick<
  SubmissionOptions<Values, Output, unknown>,
  'errorFields'
> {
  command: (transaction: Transaction, output: Output) => Promise<{ plantIds: string[] }>;
}

/** Saves a form that creates or places plants, goes back, and reports their count with Undo. */
export function usePlantingSubmission<Values extends FieldValues, Output>(
  form: ValidatedForm<Values, Output>,
  { command, errorFields }: PlantingOptions<Values, Output>,
): Submission {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const feedback = useFeedback();
  const runCommand = useCommand();
  return useSubmission(form, {
    save: (output) =>
      database.write((transaction) =>
        runWithUndoLog(transaction, (logged) => command(logged, output)),
      ),
    errorFields,
    message: null,
    onSaved({ result, undoLog }) {
      feedback.showSuccess(t('batches.plantedCount', { count: result.plantIds.length }), {
        label: t('common.undo'),
        onPress: () =>
          runCommand((transaction) => undoCommand(transaction, undoLog), {
            message: t('common.undone'),
          }),
      });
      navigation.goBack();
    },
  });
}
