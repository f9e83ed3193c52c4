import { eq } from 'drizzle-orm';

import { listPickings } from '@/db/queries/harvests';
import { listSales } from '@/db/queries/sales';
import { batches, buyers } from '@/db/schema';
import type { Db } from '@/db/types';
import type { Translate } from '@/i18n';
import type { Grade } from '@/types/records';

import type { Phone } from '../support/phone';
import { findId, type ScreenCase } from '../support/screenCase';

const getBatchParams = async (db: Db, name: string) => ({
  batchId: await findId(db, 'batch', eq(batches.name, name)),
});

const getBuyerParams = async (db: Db) => ({
  buyerId: await findId(db, 'buyer', eq(buyers.name, 'Green Basket Stores')),
});

async function getPickingParams(db: Db) {
  const [picking] = await listPickings(db, await getBatchParams(db, 'Red pepper'), 1);
  return { pickingId: picking!.pickingId };
}

async function getSaleParams(db: Db) {
  const [sale] = await listSales(db, await getBuyerParams(db), 1);
  return { buyerId: sale!.buyerId, date: sale!.date };
}

const fillWeight = (phone: Phone, t: Translate, grade: Grade, text: string) =>
  phone.fillField(`${t(`common.grades.${grade}`)}: ${t('harvests.form.marketable')}`, text);

export const harvestsScreens: ScreenCase[] = [
  { name: 'harvests', route: 'Harvests' },
  { name: 'harvest', route: 'Harvest', params: getPickingParams },
  {
    name: 'harvest-form',
    route: 'HarvestForm',
    params: (db) => getBatchParams(db, 'Salad cucumber'),
    async prepare(phone, t) {
      await fillWeight(phone, t, 'premium', '42');
      await fillWeight(phone, t, 'gradeA', '18.5');
    },
  },
  {
    name: 'harvest-too-soon',
    route: 'HarvestForm',
    params: (db) => getBatchParams(db, 'Red pepper'),
    async prepare(phone, t) {
      await fillWeight(phone, t, 'premium', '42');
      // Without a running PHI, Save would add a harvest to the shared demo farm.
      await phone.page
        .getByRole('button', { name: /Red pepper/ })
        .nth(1)
        .waitFor();
      await phone.tapButton(t('harvests.save'));
    },
  },
  {
    name: 'batch-yield',
    route: 'Batch',
    params: (db) => getBatchParams(db, 'Red pepper'),
    prepare: (phone, t) => phone.getButton(t('harvests.log')).scrollIntoViewIfNeeded(),
  },
  { name: 'unpriced-harvests', route: 'UnpricedHarvests' },
  { name: 'sales', route: 'Sales' },
  {
    name: 'sales-charts',
    route: 'Sales',
    prepare: (phone) => phone.getButton('Sunil Veg Traders').scrollIntoViewIfNeeded(),
  },
  { name: 'sales-history', route: 'SalesHistory' },
  { name: 'sale', route: 'Sale', params: getSaleParams },
  { name: 'buyers', route: 'Buyers' },
  { name: 'buyer', route: 'Buyer', params: getBuyerParams },
  {
    name: 'buyer-payments',
    route: 'Buyer',
    params: getBuyerParams,
    prepare: (phone, t) => phone.tapButton(t('sales.payments.title'), 'radio'),
  },
  { name: 'buyer-form', route: 'BuyerForm', params: getBuyerParams },
  { name: 'buyer-payment-form', route: 'BuyerPaymentForm', params: getBuyerParams },
  { name: 'market-prices', route: 'MarketPrices' },
  { name: 'market-price-form', route: 'MarketPriceForm' },
  { name: 'harvests-empty', farm: 'empty', route: 'Harvests' },
  { name: 'sales-empty', farm: 'empty', route: 'Sales' },
  { name: 'buyers-empty', farm: 'empty', route: 'Buyers' },
  { name: 'market-prices-empty', farm: 'empty', route: 'MarketPrices' },
  {
    name: 'harvest-form-errors',
    farm: 'empty',
    route: 'HarvestForm',
    async prepare(phone, t) {
      await fillWeight(phone, t, 'premium', '1,250');
      await phone.tapButton(t('harvests.save'));
    },
  },
];
