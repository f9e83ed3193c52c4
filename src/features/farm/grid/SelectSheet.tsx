import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction, type SheetStateProps } from '@/components/common';
import type { TunnelSummary } from '@/db/queries/tunnels';
import {
  countEmptyBags,
  hasPlantNeedingCare,
  isEmptyBag,
  listBatchBags,
  type GridBag,
} from '@/domain/bagGrid';

interface SelectSheetProps extends SheetStateProps {
  tunnel: TunnelSummary;
  bags: GridBag[];
  onSelect: (bags: GridBag[]) => void;
}

export function SelectSheet({ tunnel, bags, onSelect, ...sheet }: SelectSheetProps): ReactNode {
  const { t } = useTranslation();
  const emptyBagCount = countEmptyBags(tunnel);
  const batchActions = tunnel.batches.map((batch): SheetAction => ({
    icon: 'sprout',
    label: batch.name ?? t('common.batch'),
    description: t('common.plantCount', { count: batch.plantCount }),
    onPress: () => onSelect(listBatchBags(bags, batch.id)),
  }));
  return (
    <ActionSheet
      {...sheet}
      title={t('farm.select.title')}
      actions={[
        {
          icon: 'select-all',
          label: t('farm.select.all'),
          description: t('common.bagCount', { count: bags.length }),
          onPress: () => onSelect(bags),
        },
        ...batchActions,
        tunnel.needCareCount > 0 && {
          icon: 'alert-circle',
          tone: 'warning',
          label: t('farm.totals.needCare'),
          description: t('common.plantCount', { count: tunnel.needCareCount }),
          onPress: () => onSelect(bags.filter(hasPlantNeedingCare)),
        },
        emptyBagCount > 0 && {
          icon: 'sack-outline',
          tone: 'neutral',
          label: t('farm.totals.emptyBags'),
          description: t('common.bagCount', { count: emptyBagCount }),
          onPress: () => onSelect(bags.filter(isEmptyBag)),
        },
      ]}
    />
  );
}
