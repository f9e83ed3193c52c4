import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  finishTasks,
  reopenTasks,
  stopRepeating,
  updateTasks,
  type TaskOutcome,
} from '@/db/commands/tasks';
import { listCardTaskIds, type TaskCard } from '@/db/queries/taskCards';
import type { Transaction } from '@/db/types';
import { addDays } from '@/domain/dates';
import { useCommand, type CommandOptions } from '@/hooks/useCommand';

import { useLogAction } from './useLogAction';

/** Each command works on every task of the card, and offers Undo. */
export interface CardCommands {
  finishCard(outcome: TaskOutcome): void;
  postponeCard(): void;
  stopCardSeries(): void;
  reopenCard(): void;
}

export function useCardCommands(card: TaskCard): CardCommands {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const logAction = useLogAction(card);
  const finishedCardRef = useRef<TaskCard>(null);

  function runOnTasks(
    command: (transaction: Transaction, taskIds: string[]) => Promise<void>,
    options: CommandOptions<void>,
  ): void {
    void runCommand(
      async (transaction) => command(transaction, await listCardTaskIds(transaction.db, card)),
      { isUndoable: true, ...options },
    );
  }

  return {
    finishCard(outcome) {
      // The second tap of a double tap can arrive after the write and before the list refreshes.
      if (finishedCardRef.current === card) return;
      runOnTasks((transaction, taskIds) => finishTasks(transaction, taskIds, outcome), {
        message: t(`tasks.messages.${outcome.status}`),
        followUpAction: outcome.status === 'done' ? logAction : undefined,
        onSuccess: () => (finishedCardRef.current = card),
      });
    },
    postponeCard: () =>
      runOnTasks(
        (transaction, taskIds) =>
          updateTasks(transaction, taskIds, { dueDate: addDays(transaction.today, 1) }),
        { message: t('tasks.messages.postponed') },
      ),
    stopCardSeries: () => runOnTasks(stopRepeating, { message: t('tasks.messages.stopped') }),
    reopenCard: () => runOnTasks(reopenTasks, { message: t('tasks.messages.reopened') }),
  };
}
