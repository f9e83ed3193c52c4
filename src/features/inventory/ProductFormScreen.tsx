import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Collapsible } from '@/components/common';
import {
  FormChoiceField,
  FormNumberField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteProduct, saveProduct } from '@/db/commands/products';
import type { Product } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { BASE_UNITS_PER_UNIT, PRODUCT_TYPES, PRODUCT_UNITS } from '@/domain/stock';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import type { ProductType, ProductUnit } from '@/types/records';

const DETAIL_FIELDS = [
  'activeIngredient',
  'registrationNumber',
  'supplier',
  'supplierContact',
] as const;

interface ProductFormProps {
  product: Product | null;
  returnsToCaller?: boolean;
}

function ProductForm({ product, returnsToCaller }: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const initialUnit = product?.unit ?? 'kg';
  const form = useValidatedForm(
    {
      name: product?.name ?? '',
      // The type has no default, because it decides whether intervals are required.
      type: product?.type ?? null,
      unit: initialUnit,
      reorderLevelBaseUnits: toInputText(
        product?.reorderLevelBaseUnits ?? 0,
        BASE_UNITS_PER_UNIT[initialUnit],
      ),
      activeIngredient: product?.activeIngredient ?? '',
      registrationNumber: product?.registrationNumber ?? '',
      supplier: product?.supplier ?? '',
      supplierContact: product?.supplierContact ?? '',
    },
    (rules, values) => ({
      name: rules.requiredText(),
      type: rules.requiredChoice<ProductType>(),
      unit: rules.anyValue<ProductUnit>(),
      reorderLevelBaseUnits: rules.requiredNumber({ scale: BASE_UNITS_PER_UNIT[values.unit] }),
      activeIngredient: rules.optionalText(),
      registrationNumber: rules.optionalText(),
      supplier: rules.optionalText(),
      supplierContact: rules.optionalText(),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) => saveProduct(transaction, fields, product?.id)),
    errorFields: { 'inventory.errors.unitMismatch': 'unit' },
    onSaved: (productId) =>
      product || returnsToCaller
        ? navigation.goBack()
        : navigation.replace('Product', { productId }),
  });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });

  return (
    <FormScreen
      title={t(product ? 'inventory.editProduct' : 'inventory.addProduct')}
      submission={submission}
      deletion={
        product && {
          name: product.name,
          consequence: t('inventory.deleteProductConsequence'),
          command: (transaction) => deleteProduct(transaction, product.id),
          // Closes the product's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <FormTextField control={control} name="name" label={t('common.name')} />
      <FormChoiceField
        control={control}
        name="type"
        variant="chips"
        label={t('common.type')}
        options={PRODUCT_TYPES.map((value) => ({ value, label: t(`inventory.types.${value}`) }))}
      />
      <FormChoiceField
        control={control}
        name="unit"
        label={t('inventory.unit')}
        options={PRODUCT_UNITS.map((value) => ({ value, label: value }))}
      />
      <FormNumberField
        control={control}
        name="reorderLevelBaseUnits"
        label={t('inventory.reorderLevel')}
        hint={t('inventory.reorderLevelHint')}
        suffix={unit}
      />
      <Collapsible
        title={t('common.moreDetails')}
        subtitle={t('inventory.moreDetails')}
        shouldOpen={product !== null || submission.hasErrorIn(...DETAIL_FIELDS)}
      >
        {DETAIL_FIELDS.map((name) => (
          <FormTextField key={name} control={control} name={name} label={t(`inventory.${name}`)} />
        ))}
      </Collapsible>
    </FormScreen>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactNode {
  return (
    <RecordLoader type="product" id={route.params?.productId}>
      {(product) => (
        <ProductForm product={product} returnsToCaller={route.params?.returnsToCaller} />
      )}
    </RecordLoader>
  );
}
