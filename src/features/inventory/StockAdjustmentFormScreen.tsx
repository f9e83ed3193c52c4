import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { RecordLoader } from '@/components/forms';
import { getLotDetail } from '@/db/queries/stock';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { AdjustmentForm } from './AdjustmentForm';
import { RecountForm } from './RecountForm';

export function StockAdjustmentFormScreen({
  route,
}: ScreenProps<'StockAdjustmentForm'>): ReactNode {
  const { t } = useTranslation();
  const { lotId, type, adjustmentId } = route.params;
  const detailQuery = useDatabaseQuery(getLotDetail, lotId);
  const isNewRecount = type === 'recount' && adjustmentId === undefined;
  return (
    <QueryScreen title={t(`inventory.adjustments.${type}`)} query={detailQuery}>
      {(detail) =>
        isNewRecount ? (
          <RecountForm detail={detail} />
        ) : (
          <RecordLoader type="stockAdjustment" id={adjustmentId}>
            {(adjustment) => <AdjustmentForm detail={detail} adjustment={adjustment} />}
          </RecordLoader>
        )
      }
    </QueryScreen>
  );
}
