import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { PickingSummary } from '@/db/queries/harvests';
import { useRevenueText } from '@/features/harvests';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

/** A picking in the list of one batch, where its buyer tells it apart. */
export function RevenueRow({ picking }: { picking: PickingSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatKilograms, formatRelativeDate } = useFormatters();
  return (
    <ListRow
      {...useRevenueText(picking)}
      icon="basket"
      title={picking.buyerName ?? t('harvests.harvest')}
      subtitle={joinParts(
        formatRelativeDate(picking.date),
        formatKilograms(picking.marketableGrams),
      )}
      trailing={<SyncMark recordId={picking.latestLineId} />}
      onPress={() => navigation.navigate('Harvest', { pickingId: picking.pickingId })}
    />
  );
}
