import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ItemList,
  NoMatchState,
  QueryView,
  Screen,
  ScreenContent,
  ScreenFooter,
  SearchField,
  StatRow,
  type IconButtonProps,
} from '@/components/common';
import { listProductStocks, type ProductStock } from '@/db/queries/stock';
import { matchesSearch } from '@/domain/search';
import { getLotAlert, listStockAlerts, needsReorder } from '@/domain/stock';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { joinParts } from '@/i18n/formatters';
import type { ProductType } from '@/types/records';

import { ProductRow } from './ProductRow';
import { ProductTypeFilter } from './ProductTypeFilter';

function InventoryStats({ products }: { products: ProductStock[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const reorderCount = products.filter(needsReorder).length;
  const lotAlertCount = products
    .flatMap((product) => product.lots)
    .filter((lot) => getLotAlert(lot, today)).length;
  return (
    <StatRow
      stats={[
        { label: t('inventory.products'), value: String(products.length) },
        {
          label: t('inventory.toReorder'),
          value: String(reorderCount),
          color: reorderCount > 0 ? 'warning' : 'text',
        },
        {
          label: t('inventory.lotsToCheck'),
          value: String(lotAlertCount),
          color: lotAlertCount > 0 ? 'warning' : 'text',
        },
      ]}
    />
  );
}

function ProductList({ products }: { products: ProductStock[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [productType, setProductType] = useState<ProductType | null>(null);
  const matches = products
    .filter(({ type }) => productType === null || type === productType)
    .filter(({ name, activeIngredient, supplier }) =>
      matchesSearch(joinParts(name, activeIngredient, supplier), searchText),
    )
    .sort((a, b) => listStockAlerts(b, today).length - listStockAlerts(a, today).length);
  return (
    <>
      <ItemList
        items={matches}
        getKey={(product) => product.id}
        renderItem={(product) => <ProductRow product={product} />}
        empty={<NoMatchState />}
        header={
          <>
            <InventoryStats products={products} />
            <SearchField value={searchText} onChangeText={setSearchText} />
            <ProductTypeFilter value={productType} onChange={setProductType} />
          </>
        }
      />
      <ScreenFooter>
        <Button
          icon="tray-arrow-down"
          label={t('inventory.receive')}
          onPress={() => navigation.navigate('ReceiveStock')}
        />
      </ScreenFooter>
    </>
  );
}

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>): ReactNode {
  const { t } = useTranslation();
  const productsQuery = useDatabaseQuery(listProductStocks);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('inventory.addProduct'),
    onPress: () => navigation.navigate('ProductForm'),
  };
  return (
    <Screen title={t('inventory.title')} actions={[addAction]}>
      <QueryView query={productsQuery}>
        {(products) =>
          products.length > 0 ? (
            <ProductList products={products} />
          ) : (
            <ScreenContent>
              <EmptyState
                scene="stock"
                title={t('inventory.empty.title')}
                message={t('inventory.empty.message')}
                action={addAction}
              />
            </ScreenContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
