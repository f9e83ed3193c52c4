import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { ProductStock } from '@/db/queries/stock';
import { getLotAlert, listStockAlerts } from '@/domain/stock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWorkerMode } from '@/hooks/useStore';
import { formatQuantity } from '@/i18n/quantityFormat';

import { PRODUCT_APPEARANCE } from './appearance';
import { formatLotDate } from './lotText';
import { StockBadge } from './StockBadge';

export function ProductRow({ product }: { product: ProductStock }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const today = useToday();
  const expiringLots = product.lots.filter(
    (lot) => lot.balanceBaseUnits > 0 && getLotAlert(lot, today),
  );
  return (
    <ListRow
      {...PRODUCT_APPEARANCE[product.type]}
      title={product.name}
      subtitle={[
        t('inventory.left', { quantity: formatQuantity(product.balanceBaseUnits, product.unit) }),
        ...expiringLots.map((lot) => formatLotDate(t, formatters, lot)),
      ].join('\n')}
      trailing={
        <>
          {listStockAlerts(product, today).map((alert) => (
            <StockBadge key={alert} alert={alert} />
          ))}
          <SyncMark recordId={product.id} />
        </>
      }
      onPress={
        isWorkerMode ? undefined : () => navigation.navigate('Product', { productId: product.id })
      }
    />
  );
}
