import { eq } from 'drizzle-orm';

import { listRecentApplications } from '@/db/queries/applications';
import { products, stockAdjustments, stockLots } from '@/db/schema';
import type { Db } from '@/db/types';
import type { Translate } from '@/i18n';

import type { Phone } from '../support/phone';
import { findId, type ScreenCase } from '../support/screenCase';

const findProductId = (db: Db, name: string) => findId(db, 'product', eq(products.name, name));
const getProductParams = async (db: Db) => ({
  productId: await findProductId(db, 'Thripstop 20 EC'),
});
const getLotParams = async (db: Db) => ({
  lotId: await findId(db, 'stockLot', eq(stockLots.productId, await findProductId(db, 'Bloomset'))),
});

async function getApplicationParams(db: Db) {
  const [latest] = await listRecentApplications(db, 2);
  return { applicationId: latest!.id };
}

async function getRecountParams(db: Db) {
  const [recount] = await db
    .select()
    .from(stockAdjustments)
    .where(eq(stockAdjustments.type, 'recount'));
  return { lotId: recount!.lotId, type: 'recount', adjustmentId: recount!.id };
}

async function fillSpray(phone: Phone, t: Translate, actualDose = '240') {
  await phone.tapButton(`${t('inventory.product')}:`);
  await phone.tapButton('Leafguard 50 SC');
  await phone.pickOption(t('applications.target'), 'T3 · Roadside');
  await phone.fillField(t('applications.plannedDose'), '200');
  await phone.fillField(t('applications.actualDose'), actualDose);
}

export const inputsScreens: ScreenCase[] = [
  {
    name: 'today-stock',
    route: 'Tabs',
    prepare: (phone) => phone.getText('Thripstop 20 EC').scrollIntoViewIfNeeded(),
  },
  {
    name: 'no-entry',
    route: 'Tabs',
    prepare: (phone, t) => phone.tapButton(`${t('safety.rei.title')}: T3`),
  },
  { name: 'inventory', route: 'Inventory' },
  { name: 'product', route: 'Product', params: getProductParams },
  { name: 'product-form', route: 'ProductForm', params: getProductParams },
  { name: 'lot', route: 'StockLot', params: getLotParams },
  { name: 'receive-stock', route: 'ReceiveStock', params: getProductParams },
  {
    name: 'recount',
    route: 'StockAdjustmentForm',
    params: async (db: Db) => ({ ...(await getLotParams(db)), type: 'recount' }),
  },
  { name: 'adjustment-form', route: 'StockAdjustmentForm', params: getRecountParams },
  { name: 'applications', route: 'Applications' },
  { name: 'application', route: 'Application', params: getApplicationParams },
  {
    name: 'application-delete',
    route: 'Application',
    params: getApplicationParams,
    prepare: (phone, t) => phone.tapButton(t('common.delete')),
  },
  { name: 'application-form', route: 'ApplicationForm', prepare: fillSpray },
  {
    name: 'tank-mix',
    route: 'ApplicationForm',
    params: getApplicationParams,
    async prepare(phone, t) {
      await phone.tapButton(t('applications.timeSection'));
      await phone.tapButton(t('applications.conditionsSection'));
    },
  },
  {
    name: 'dose-calculator',
    route: 'ApplicationForm',
    params: getApplicationParams,
    async prepare(phone, t) {
      await phone.tapButton(t('applications.calculator.title'));
      await phone.fillField(t('applications.calculator.rate'), '10');
    },
  },
  {
    name: 'stock-shortage',
    route: 'ApplicationForm',
    async prepare(phone, t) {
      await fillSpray(phone, t, '3000');
      await phone.tapButton(t('applications.save'));
      await phone.getText(t('inventory.shortage.title')).waitFor();
    },
  },
  { name: 'inventory-empty', farm: 'empty', route: 'Inventory' },
  { name: 'applications-empty', farm: 'empty', route: 'Applications' },
  {
    name: 'application-errors',
    farm: 'empty',
    route: 'ApplicationForm',
    prepare: (phone, t) => phone.tapButton(t('applications.save')),
  },
];
