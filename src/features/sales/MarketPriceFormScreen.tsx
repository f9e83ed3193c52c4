import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, QueryScreen } from '@/components/common';
import {
  FormDateField,
  FormMoneyField,
  FormScreen,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { FormCropPicker } from '@/components/records';
import { deleteMarketPrice, saveMarketPrice } from '@/db/commands/sales';
import { listMarketPrices } from '@/db/queries/marketPrices';
import type { MarketPrice } from '@/db/schema';
import { MAX_PRICE_PER_KG } from '@/domain/harvests';
import { toInputText } from '@/domain/numbers';
import { translateMarket } from '@/domain/starterMarkets';
import { CENTS_PER_UNIT } from '@/domain/units';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLanguage } from '@/hooks/useLanguage';

import { FormMarketField } from './MarketField';

interface MarketPriceFormProps {
  price: MarketPrice | null;
  defaults: { cropId: string | null; market: string };
}

function MarketPriceForm({ price, defaults }: MarketPriceFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const [language] = useLanguage();
  const { cropId, market } = price ?? defaults;
  const form = useValidatedForm(
    {
      cropId,
      market: translateMarket(market, language),
      pricePerKgCents: toInputText(price?.pricePerKgCents, CENTS_PER_UNIT),
      date: price?.date ?? today,
    },
    (rules) => ({
      cropId: rules.requiredChoice(),
      market: rules.requiredText(),
      pricePerKgCents: rules.requiredNumber({
        scale: CENTS_PER_UNIT,
        isPositive: true,
        max: MAX_PRICE_PER_KG,
      }),
      date: rules.logDate(),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) => saveMarketPrice(transaction, fields, price?.id)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(price ? 'sales.marketPrices.edit' : 'sales.marketPrices.add')}
      submission={submission}
      deletion={
        price && {
          name: t('sales.marketPrices.deleteName'),
          command: (transaction) => deleteMarketPrice(transaction, price.id),
        }
      }
    >
      <FormCropPicker control={control} name="cropId" />
      <FieldRow>
        <FormMoneyField
          control={control}
          name="pricePerKgCents"
          label={t('sales.marketPrices.price')}
        />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <FormMarketField control={control} name="market" />
    </FormScreen>
  );
}

export function MarketPriceFormScreen({ route }: ScreenProps<'MarketPriceForm'>): ReactNode {
  const { t } = useTranslation();
  const { marketPriceId, cropId } = route.params ?? {};
  const latestQuery = useDatabaseQuery(listMarketPrices, 1);
  return (
    <QueryScreen title={t('sales.marketPrices.title')} query={latestQuery}>
      {([latest]) => (
        <RecordLoader type="marketPrice" id={marketPriceId}>
          {(price) => (
            <MarketPriceForm
              price={price}
              defaults={{ cropId: cropId ?? latest?.cropId ?? null, market: latest?.market ?? '' }}
            />
          )}
        </RecordLoader>
      )}
    </QueryScreen>
  );
}
