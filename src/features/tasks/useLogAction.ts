import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common';
import type { TaskCard } from '@/db/queries/taskCards';
import { pickTarget } from '@/domain/tasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ProductType, TaskType } from '@/types/records';

/** Returns the action that opens the log for the work of `card`, if its type has one. */
export function useLogAction(card: TaskCard): Action | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tunnelId = card.location.tunnel?.id;
  const batchId = card.location.batch?.id;
  const openApplicationForm = (productType: ProductType): void =>
    navigation.navigate('ApplicationForm', { target: pickTarget(card), productType });

  const actions: Partial<Record<TaskType, Action>> = {
    watering: {
      label: t('tasks.logs.watering'),
      onPress: () => navigation.navigate('IrrigationForm', { tunnelId }),
    },
    fertilizing: {
      label: t('tasks.logs.fertilizing'),
      onPress: () => openApplicationForm('fertilizer'),
    },
    pestControl: {
      label: t('tasks.logs.pestControl'),
      onPress: () => openApplicationForm('pesticide'),
    },
    harvesting: {
      label: t('tasks.logs.harvesting'),
      onPress: () => navigation.navigate('HarvestForm', { batchId, tunnelId }),
    },
  };
  return actions[card.type];
}
