import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import type { NegativeLot } from '@/db/queries/mergeProblems';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';

import { ProblemCard } from './ProblemCard';
import { RECORD_ICONS } from './recordIcons';

export function NegativeLotCard({ product, lot }: NegativeLot): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ProblemCard
      icon={RECORD_ICONS.stockLot}
      title={t('syncReview.negativeLot.title', {
        name: joinParts(product.name, lot.lotNumber),
        balance: formatQuantity(lot.balanceBaseUnits, product.unit),
      })}
      message={t('syncReview.negativeLot.message')}
    >
      <Button
        variant="secondary"
        icon={RECORD_ICONS.stockAdjustment}
        label={t('syncReview.negativeLot.recount')}
        onPress={() =>
          navigation.navigate('StockAdjustmentForm', { lotId: lot.id, type: 'recount' })
        }
      />
    </ProblemCard>
  );
}
