import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { listProductStocks, type ProductStock } from '@/db/queries/stock';
import { needsReorder } from '@/domain/stock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Translate } from '@/i18n';

function describeStock(t: Translate, products: ProductStock[]): string {
  const reorderCount = products.filter(needsReorder).length;
  return reorderCount > 0
    ? t('inventory.reorderCount', { reorderCount })
    : t('inventory.productCount', { count: products.length });
}

export function InventoryTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: products } = useDatabaseQuery(listProductStocks);
  return (
    <Tile
      icon="sack"
      iconColor="tileYellow"
      title={t('inventory.title')}
      figure={products && describeStock(t, products)}
      onPress={() => navigation.navigate('Inventory')}
    />
  );
}
