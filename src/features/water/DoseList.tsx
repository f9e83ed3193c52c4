import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ListRow, Text } from '@/components/common';
import { listProductStocks, type ProductStock } from '@/db/queries/stock';
import { isExpired, suggestLot } from '@/domain/stock';
import type { IngredientDose } from '@/domain/water';
import { PRODUCT_APPEARANCE } from '@/features/inventory';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { CalendarDate } from '@/types/records';

interface DoseRowProps extends IngredientDose {
  /** Undefined for a product that is deleted or has not synced. */
  stock: ProductStock | undefined;
  date: CalendarDate;
}

function DoseRow({ productId, doseBaseUnits, stock, date }: DoseRowProps): ReactNode {
  const { t } = useTranslation();
  const deletedProduct = useRecord('product', stock ? null : productId);
  const product = stock ?? deletedProduct;
  const lot = suggestLot(stock?.lots ?? [], date, doseBaseUnits);
  const quantity = stock && formatQuantity(stock.balanceBaseUnits, stock.unit);
  return (
    <ListRow
      {...PRODUCT_APPEARANCE[product?.type ?? 'other']}
      variant="plain"
      title={product?.name ?? t('safety.notSynced')}
      subtitle={
        quantity ? t('applications.inStock', { quantity }) : deletedProduct && t('common.deleted')
      }
      value={product && formatQuantity(doseBaseUnits, product.unit)}
      trailing={
        lot &&
        isExpired(lot, date) && (
          <Badge tone="warning" icon="alert" label={t('applications.expiredLot')} />
        )
      }
    />
  );
}

interface DoseListProps {
  title: string;
  doses: readonly IngredientDose[];
  /** The day against which lot expiry is checked. */
  date: CalendarDate;
}

export function DoseList({ title, doses, date }: DoseListProps): ReactNode {
  const { data: stocks } = useDatabaseQuery(listProductStocks);
  if (!stocks || doses.length === 0) return null;
  return (
    <Card className="gap-1 px-3.5 pb-2 pt-3.5">
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {doses.map((dose) => (
        <DoseRow
          key={dose.productId}
          {...dose}
          stock={stocks.find(({ id }) => id === dose.productId)}
          date={date}
        />
      ))}
    </Card>
  );
}
