import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common';
import { useOwnerAction } from '@/components/records';
import { listProductStocks } from '@/db/queries/stock';
import { listStockAlerts } from '@/domain/stock';
import { WarningStack } from '@/features/safety';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { ProductRow } from './ProductRow';

export function StockAlertsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: products = [] } = useDatabaseQuery(listProductStocks);
  const action = useOwnerAction({
    label: t('inventory.title'),
    onPress: () => navigation.navigate('Inventory'),
  });
  const alertedProducts = products.filter((product) => listStockAlerts(product, today).length > 0);
  if (alertedProducts.length === 0) return null;
  return (
    <Section title={t('inventory.stock')} action={action}>
      <WarningStack>
        {alertedProducts.map((product) => (
          <ProductRow key={product.id} product={product} />
        ))}
      </WarningStack>
    </Section>
  );
}
