import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBoundField, type Binding, type BoundField } from '@/components/forms';
import { RecordPicker, useOwnerAction, type TypedPickerProps } from '@/components/records';
import { listProductStocks } from '@/db/queries/stock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { ProductType } from '@/types/records';

import { PRODUCT_APPEARANCE } from './appearance';

interface ProductPickerProps extends TypedPickerProps {
  /** Products of this type are listed first. */
  preferredType?: ProductType;
}

export function FormProductPicker<Values extends FieldValues, Output>({
  control,
  name,
  preferredType,
  ...props
}: Binding<Values, Output> & ProductPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field: BoundField<string | null> = useBoundField({ control, name });
  const { data: products = [] } = useDatabaseQuery(listProductStocks);
  const sortedProducts = [...products].sort(
    (a, b) => Number(b.type === preferredType) - Number(a.type === preferredType),
  );
  return (
    <RecordPicker
      label={t('inventory.product')}
      {...props}
      {...field}
      options={sortedProducts.map((product) => ({
        ...PRODUCT_APPEARANCE[product.type],
        value: product.id,
        label: product.name,
        description: joinParts(
          t(`inventory.types.${product.type}`),
          formatQuantity(product.balanceBaseUnits, product.unit),
        ),
      }))}
      fallbackLabel={useRecord('product', field.value)?.name}
      createAction={useOwnerAction({
        label: t('inventory.addProduct'),
        onPress: () => navigation.navigate('ProductForm', { returnsToCaller: true }),
      })}
    />
  );
}
