import { useTranslation } from 'react-i18next';

import { changePlants, type BulkResult } from '@/db/commands/plants';
import { SKIP_REASONS, type PlantAction } from '@/domain/plants';
import { useCommand } from '@/hooks/useCommand';
import type { Translate } from '@/i18n';
import { joinParts } from '@/i18n/formatters';

export type RunPlantAction = (
  plantIds: readonly string[],
  action: PlantAction,
  onDone?: () => void,
) => Promise<void>;

function describeChange(t: Translate, action: PlantAction, count: number): string {
  if (count === 0) return t('plants.results.nothingChanged');
  if (action.type !== 'setHealth') return t(`plants.results.${action.type}`, { count });
  return t('plants.results.setHealth', { count, health: t(`common.health.${action.health}`) });
}

function describeResult(t: Translate, action: PlantAction, result: BulkResult): string {
  const skipTexts = SKIP_REASONS.map((reason) => {
    const count = result.skippedCounts[reason];
    return count !== undefined && t(`plants.skipped.${reason}`, { count });
  });
  return joinParts(describeChange(t, action, result.changedCount), ...skipTexts);
}

/** Changes plants from a button. It asks before going back, names what it skipped and offers Undo. */
export function usePlantAction(): RunPlantAction {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return (plantIds, action, onDone) =>
    runCommand((transaction) => changePlants(transaction, plantIds, action), {
      confirmation:
        action.type === 'revertStage'
          ? {
              title: t('plants.revert.question', { count: plantIds.length }),
              message: t('plants.revert.message'),
              confirmLabel: t('plants.revert.confirm'),
            }
          : undefined,
      message: (result) => describeResult(t, action, result),
      isUndoable: true,
      onSuccess: () => onDone?.(),
    });
}
