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
import { useCommand } from '@/hooks/useCommand';
import { useDatabase } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';

interface PlantingOptions<Values extends FieldValues, Output, Result> {
  command: (transaction: Transaction, output: Output) => Promise<Result>;
  errorFields?: SubmissionOptions<Values, Output, Result>['errorFields'];
  onSaved: (result: Result) => void;
}

/** Saves a form that fills bags, then reports the plant count with Undo. */
export function usePlantingSubmission<
  Values extends FieldValues,
  Output,
  Result extends { plantIds: string[] },
>(
  form: ValidatedForm<Values, Output>,
  { command, errorFields, onSaved }: PlantingOptions<Values, Output, Result>,
): Submission {
  const { t } = useTranslation();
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
      onSaved(result);
    },
  });
}
