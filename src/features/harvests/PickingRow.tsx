import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { SyncMark } from '@/components/records';
import type { PickingSummary } from '@/db/queries/harvests';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { useRevenueText } from './useRevenueText';

export interface PickingRowProps {
  picking: PickingSummary;
  /** The route that a press opens. */
  destination?: 'Harvest' | 'HarvestForm';
}

export function PickingRow({ picking, destination = 'Harvest' }: PickingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatKilograms, formatRelativeDate } = useFormatters();
  return (
    <ListRow
      {...useRevenueText(picking)}
      leading={<CropPicture illustration={picking.illustration} />}
      title={picking.batchName ?? t('common.batch')}
      subtitle={[
        joinParts(formatRelativeDate(picking.date), formatKilograms(picking.marketableGrams)),
        picking.buyerName,
      ]
        .filter(Boolean)
        .join('\n')}
      trailing={<SyncMark recordId={picking.latestLineId} />}
      onPress={() => navigation.push(destination, { pickingId: picking.pickingId })}
    />
  );
}
