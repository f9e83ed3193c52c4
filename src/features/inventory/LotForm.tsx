import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import {
  FormDateField,
  FormMoneyField,
  FormNumberField,
  FormScreen,
  FormTextField,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteLot, saveLot } from '@/db/commands/stock';
import type { LotDetail } from '@/db/queries/stock';
import type { Product } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { CENTS_PER_UNIT } from '@/domain/units';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useIsWorkerMode } from '@/hooks/useStore';
import type { CalendarDate, ProductUnit } from '@/types/records';

import { LotHeader } from './LotHeader';
import { formatLotName } from './lotText';
import { FormProductPicker } from './ProductPicker';

interface LotFormProps {
  products: Product[];
  initialProductId?: string;
  /** Undefined for a new lot. */
  detail?: LotDetail;
}

export function LotForm({ products, initialProductId, detail }: LotFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const isWorkerMode = useIsWorkerMode();
  const today = useToday();
  const lot = detail?.lot;
  const findUnit = (productId?: string | null): ProductUnit | undefined =>
    products.find(({ id }) => id === productId)?.unit;
  const getScale = (productId?: string | null): number =>
    BASE_UNITS_PER_UNIT[findUnit(productId) ?? 'kg'];
  const form = useValidatedForm(
    {
      productId: initialProductId ?? null,
      receivedBaseUnits: toInputText(lot?.receivedBaseUnits, getScale(initialProductId)),
      lotNumber: lot?.lotNumber ?? '',
      receivedOn: lot?.receivedOn ?? today,
      expiry: lot?.expiry ?? null,
      costCents: toInputText(detail?.costCents, CENTS_PER_UNIT),
    },
    (rules, values) => ({
      productId: rules.requiredChoice(),
      receivedBaseUnits: rules.requiredNumber({
        scale: getScale(values.productId),
        isPositive: true,
      }),
      lotNumber: rules.optionalText(),
      receivedOn: rules.logDate(),
      expiry: rules.anyValue<CalendarDate | null>(),
      costCents: rules.optionalNumber({ scale: CENTS_PER_UNIT }),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) => database.write((transaction) => saveLot(transaction, fields, lot?.id)),
    errorFields: { 'inventory.errors.belowZero': 'receivedBaseUnits' },
  });
  const { control } = form;
  const unit = findUnit(useWatch({ control, name: 'productId' }));

  return (
    <FormScreen
      title={t(lot ? 'inventory.editLot' : 'inventory.receive')}
      submission={submission}
      deletion={
        lot && {
          name: formatLotName(t, lot),
          consequence: t('inventory.deleteLotConsequence'),
          command: (transaction) => deleteLot(transaction, lot.id),
          // Closes the lot's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      {detail ? (
        <LotHeader {...detail} />
      ) : (
        <FormProductPicker control={control} name="productId" />
      )}
      <FormNumberField
        control={control}
        name="receivedBaseUnits"
        label={t('inventory.quantityReceived')}
        suffix={unit}
      />
      <FormTextField
        control={control}
        name="lotNumber"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('inventory.lotNumber')}
        hint={t('inventory.lotNumberHint')}
      />
      <FieldRow>
        <FormDateField control={control} name="receivedOn" label={t('inventory.receivedOn')} />
        <FormDateField
          control={control}
          name="expiry"
          label={t('inventory.expiry')}
          allowsFuture
          isOptional
        />
      </FieldRow>
      {!isWorkerMode && (
        <FormMoneyField
          control={control}
          name="costCents"
          label={t('inventory.cost')}
          hint={t('inventory.costHint')}
        />
      )}
    </FormScreen>
  );
}
