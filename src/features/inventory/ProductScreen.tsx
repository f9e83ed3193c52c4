import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DetailList,
  QueryScreen,
  Screen,
  ScreenFooter,
  SummaryCard,
} from '@/components/common';
import { getProductStock } from '@/db/queries/stock';
import { needsReorder } from '@/domain/stock';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { formatQuantity } from '@/i18n/quantityFormat';

import { LotsSection } from './LotsSection';
import { StockLedger } from './StockLedger';

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>): ReactNode {
  const { t } = useTranslation();
  const { productId } = route.params;
  const productQuery = useDatabaseQuery(getProductStock, productId);
  return (
    <QueryScreen title={t('inventory.product')} query={productQuery}>
      {(product) => (
        <Screen
          title={product.name}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('ProductForm', { productId }),
            },
          ]}
        >
          <StockLedger product={product}>
            <SummaryCard
              label={t('inventory.inStock')}
              value={formatQuantity(product.balanceBaseUnits, product.unit)}
              figures={[
                { label: t('common.type'), value: t(`inventory.types.${product.type}`) },
                {
                  label: t('inventory.reorderLevel'),
                  value: formatQuantity(product.reorderLevelBaseUnits, product.unit),
                },
              ]}
            />
            {needsReorder(product) && (
              <Banner
                icon="cart-outline"
                tone="warning"
                title={t('inventory.alerts.reorder')}
                message={t('inventory.alertMessages.reorder')}
              />
            )}
            <LotsSection product={product} />
            <DetailList
              details={[
                { label: t('inventory.activeIngredient'), value: product.activeIngredient },
                { label: t('inventory.registrationNumber'), value: product.registrationNumber },
                { label: t('inventory.supplier'), value: product.supplier },
                { label: t('inventory.supplierContact'), value: product.supplierContact },
              ]}
            />
          </StockLedger>
          <ScreenFooter>
            <Button
              icon="tray-arrow-down"
              label={t('inventory.receive')}
              onPress={() => navigation.navigate('ReceiveStock', { productId })}
            />
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
