import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Command } from '@/db/types';
import { runWithUndoLog, undoCommand, type UndoLog } from '@/db/undo';

import { useErrorHandler } from './useErrorHandler';
import { useDatabase } from './useFarm';
import { useFeedback, type Confirmation, type SnackbarAction } from './useFeedback';

export interface CommandOptions<Result> {
  /** Asked before the command runs. */
  confirmation?: Confirmation;
  /** The snackbar's text. Without it, success is silent. */
  message?: string | ((result: Result) => string);
  /** Adds Undo to the snackbar. */
  isUndoable?: boolean;
  /** A next step that the snackbar offers before Undo. */
  followUpAction?: SnackbarAction;
  onSuccess?: (result: Result) => void;
}

export type RunCommand = <Result>(
  command: Command<Result>,
  options?: CommandOptions<Result>,
) => Promise<void>;

/** Runs commands from buttons. A second tap during a run is ignored, and a failure is explained. */
export function useCommand(): RunCommand {
  const { t } = useTranslation();
  const database = useDatabase();
  const feedback = useFeedback();
  const handleError = useErrorHandler();
  const isRunningRef = useRef(false);

  function undoChanges(undoLog: UndoLog): void {
    database
      .write((transaction) => undoCommand(transaction, undoLog))
      .then(
        () => feedback.showSuccess(t('common.undone')),
        (error: unknown) => feedback.showAlert(handleError(error)),
      );
  }

  return async (command, { confirmation, message, isUndoable, followUpAction, onSuccess } = {}) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      if (confirmation && !(await feedback.requestConfirmation(confirmation))) return;
      const { result, undoLog } = await database.write(async (transaction) =>
        isUndoable
          ? runWithUndoLog(transaction, command)
          : { result: await command(transaction), undoLog: null },
      );
      if (message) {
        const undoAction = undoLog?.records.length
          ? { label: t('common.undo'), onPress: () => undoChanges(undoLog) }
          : undefined;
        feedback.showSuccess(
          typeof message === 'string' ? message : message(result),
          followUpAction,
          undoAction,
        );
      }
      onSuccess?.(result);
    } catch (error) {
      feedback.showAlert(handleError(error));
    } finally {
      isRunningRef.current = false;
    }
  };
}
