import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components/common';
import type { ProductStock } from '@/db/queries/stock';
import { getLotAlert } from '@/domain/stock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';

import { formatLotDate, formatLotName } from './lotText';
import { StockBadge } from './StockBadge';

export function LotsSection({ product }: { product: ProductStock }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  if (product.lots.length === 0) return null;
  return (
    <Section title={t('inventory.lots')}>
      {product.lots.map((lot) => (
        <ListRow
          key={lot.id}
          title={formatLotName(t, lot)}
          subtitle={joinParts(
            formatQuantity(lot.balanceBaseUnits, product.unit),
            formatLotDate(t, formatters, lot),
          )}
          trailing={<StockBadge alert={getLotAlert(lot, today)} />}
          hasChevron
          onPress={() => navigation.navigate('StockLot', { lotId: lot.id })}
        />
      ))}
    </Section>
  );
}
