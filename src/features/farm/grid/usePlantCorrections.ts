import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common';
import { deletePlants } from '@/db/commands/plants';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeleteCommand } from '@/hooks/useDeleteCommand';

/** The actions that correct a planting which was entered on the wrong date or in the wrong bags. */
export function usePlantCorrections(plantIds: string[], onDeleted: () => void): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteCommand();
  const count = plantIds.length;
  return [
    {
      icon: 'calendar-edit',
      label: t('plants.plantingDate.action'),
      onPress: () => navigation.navigate('PlantingDateForm', { plantIds }),
    },
    {
      icon: 'trash-can-outline',
      tone: 'error',
      label: t('farm.actions.deletePlants', { count }),
      onPress: () =>
        deleteRecord({
          name: t('common.plantCount', { count }),
          consequence: t('plants.deleteConsequence'),
          command: (transaction) => deletePlants(transaction, plantIds),
          onDeleted,
        }),
    },
  ];
}
