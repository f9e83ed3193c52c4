import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import type { LotDetail } from '@/db/queries/stock';
import { formatQuantity } from '@/i18n/quantityFormat';

import { PRODUCT_APPEARANCE } from './appearance';
import { formatLotName } from './lotText';

/** Names the lot that a form changes. */
export function LotHeader({ lot, product }: LotDetail): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...PRODUCT_APPEARANCE[product.type]}
      title={product.name}
      subtitle={formatLotName(t, lot)}
      value={t('inventory.left', { quantity: formatQuantity(lot.balanceBaseUnits, product.unit) })}
    />
  );
}
