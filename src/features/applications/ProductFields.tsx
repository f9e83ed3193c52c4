import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, PickerSheet, Text, TextButton } from '@/components/common';
import type { ProductStock } from '@/db/queries/stock';
import { isExpired } from '@/domain/stock';
import { formatLotDate, formatLotName, FormProductPicker } from '@/features/inventory';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { ProductType } from '@/types/records';

import type { LineProps } from './tankPreview';
import type { TankPrefill } from './useTankPrefill';

function LotChoice({
  form,
  index,
  preview,
  product,
}: LineProps & { product: ProductStock }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sheet = useDisclosure();
  const date = useWatch({ control: form.control, name: 'date' });
  const emptyLot = useRecord('stockLot', preview.lot ? null : preview.lotId);
  const selectedLot = preview.lot ?? emptyLot;
  const quantity = formatQuantity(preview.lot?.balanceBaseUnits ?? 0, product.unit);
  return (
    <>
      <View className="flex-row items-center gap-x-3 px-1">
        <Text variant="caption" color="muted" className="flex-1 py-1.5">
          {joinParts(
            selectedLot && formatLotName(t, selectedLot),
            t('applications.inStock', { quantity }),
          )}
        </Text>
        {product.lots.some((lot) => lot.id !== preview.lotId) && (
          <TextButton label={t('applications.changeLot')} onPress={sheet.onOpen} />
        )}
      </View>
      {selectedLot && isExpired(selectedLot, date) && (
        <Badge
          tone="warning"
          icon="alert"
          label={joinParts(t('applications.expiredLot'), formatLotDate(t, formatters, selectedLot))}
        />
      )}
      <PickerSheet
        {...sheet}
        title={t('inventory.lot')}
        value={preview.lotId}
        options={product.lots.map((lot) => ({
          value: lot.id,
          label: formatLotName(t, lot),
          description: joinParts(
            formatQuantity(lot.balanceBaseUnits, product.unit),
            formatLotDate(t, formatters, lot),
            isExpired(lot, date) && t('inventory.alerts.expired'),
          ),
        }))}
        onChange={(lotId) => form.setValue(`lines.${index}.lotId`, lotId, { shouldDirty: true })}
      />
    </>
  );
}

export interface ProductFieldsProps extends LineProps, Pick<TankPrefill, 'onProductChanged'> {
  preferredType?: ProductType;
}

export function ProductFields({
  preferredType,
  onProductChanged,
  ...line
}: ProductFieldsProps): ReactNode {
  const { form, index, preview } = line;
  return (
    <View>
      <FormProductPicker
        control={form.control}
        name={`lines.${index}.productId`}
        preferredType={preferredType}
        onPicked={(productId) =>
          productId !== preview.productId && onProductChanged(index, preview.productId !== null)
        }
      />
      {preview.product && <LotChoice {...line} product={preview.product} />}
    </View>
  );
}
