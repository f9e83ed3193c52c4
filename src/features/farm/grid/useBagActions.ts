import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common';
import { findCommonBatchId, isEmptyBag, type GridBag } from '@/domain/bagGrid';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export interface BagActions {
  /** False when none of the bags is empty. */
  planting: Required<Action> | false;
  labels: Required<Action>;
  editing: Required<Action>;
}

/** The actions on the selected bags themselves, as opposed to their plants. */
export function useBagActions(tunnelId: string, bags: GridBag[]): BagActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bagIds = bags.map((bag) => bag.id);
  const emptyBagIds = bags.filter(isEmptyBag).map((bag) => bag.id);
  const batchId = findCommonBatchId(bags);
  return {
    planting: emptyBagIds.length > 0 && {
      icon: 'sprout',
      label: t(batchId ? 'farm.actions.replant' : 'farm.plantEmptyBags', {
        count: emptyBagIds.length,
      }),
      onPress: () => navigation.navigate('AssignBags', { tunnelId, batchId, bagIds: emptyBagIds }),
    },
    labels: {
      icon: 'qrcode',
      label: t('farm.printLabels'),
      onPress: () => navigation.navigate('Labels', { tunnelId, bagIds }),
    },
    editing: {
      icon: 'pencil-outline',
      label: t('farm.bags.edit', { count: bags.length }),
      onPress: () => navigation.navigate('BagForm', { bagIds }),
    },
  };
}
