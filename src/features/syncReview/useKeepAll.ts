import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common';
import { keepCurrentVersions } from '@/db/commands/recordVersions';
import type { ConflictGroup } from '@/db/queries/recordVersions';
import { useCommand } from '@/hooks/useCommand';

/** Applications have no such action, because settling one can shorten a safety interval. */
export function useKeepAll(
  { recordType, conflictCount }: ConflictGroup,
  onKept?: () => void,
): Action | false {
  const { t } = useTranslation();
  const runCommand = useCommand();
  if (conflictCount < 2 || recordType === 'application') return false;
  return {
    icon: 'check-all',
    label: t('syncReview.keepAll', { total: conflictCount }),
    onPress: () =>
      runCommand((transaction) => keepCurrentVersions(transaction, recordType), {
        message: (count) => t('syncReview.keptAll', { count }),
        isUndoable: true,
        onSuccess: () => onKept?.(),
      }),
  };
}
