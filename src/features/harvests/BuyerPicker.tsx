import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBoundField, type Binding, type BoundField } from '@/components/forms';
import { RecordPicker, useOwnerAction, type TypedPickerProps } from '@/components/records';
import { listBuyers } from '@/db/queries/buyers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';

export function FormBuyerPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TypedPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field: BoundField<string | null> = useBoundField({ control, name });
  const { data: buyers = [] } = useDatabaseQuery(listBuyers);
  return (
    <RecordPicker
      label={t('sales.buyer')}
      {...props}
      {...field}
      options={buyers.map((buyer) => ({
        value: buyer.id,
        label: buyer.name,
        description: buyer.contact ?? undefined,
        icon: 'storefront',
      }))}
      fallbackLabel={useRecord('buyer', field.value)?.name}
      createAction={useOwnerAction({
        label: t('sales.buyers.add'),
        onPress: () => navigation.navigate('BuyerForm'),
      })}
    />
  );
}
