import { useTranslation } from 'react-i18next';

import type { Command } from '@/db/types';

import { useCommand } from './useCommand';

export interface Deletion {
  /** What the question calls the record. */
  name: string;
  /** What else the deletion affects. */
  consequence?: string;
  command: Command<unknown>;
  onDeleted?: () => void;
}

/** Returns a function that asks first, then deletes. */
export function useDeleteCommand(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return ({ name, consequence, command, onDeleted }) =>
    runCommand(command, {
      confirmation: {
        title: t('common.deleteQuestion', { name }),
        message: consequence,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      message: t('common.deleted'),
      onSuccess: () => onDeleted?.(),
    });
}
