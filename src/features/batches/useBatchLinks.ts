import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Target } from '@/types/records';

type BatchLinkName = 'edit' | 'assignBags' | 'addUnplacedPlants' | 'logApplication' | 'addTask';

/** The forms that open from a batch, each with that batch filled in. */
export function useBatchLinks(batchId: string): Record<BatchLinkName, Required<Action>> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const target: Target = { targetType: 'batch', targetId: batchId };
  return {
    edit: {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('BatchForm', { batchId }),
    },
    assignBags: {
      icon: 'view-grid-plus-outline',
      label: t('batches.assign.title'),
      onPress: () => navigation.navigate('AssignBags', { batchId }),
    },
    addUnplacedPlants: {
      icon: 'sprout-outline',
      label: t('batches.unplaced.add'),
      onPress: () => navigation.navigate('UnplacedPlantsForm', { batchId }),
    },
    logApplication: {
      icon: 'spray',
      label: t('batches.logApplication'),
      onPress: () => navigation.navigate('ApplicationForm', { target }),
    },
    addTask: {
      icon: 'calendar-plus',
      label: t('batches.addTask'),
      onPress: () => navigation.navigate('TaskForm', { target }),
    },
  };
}
