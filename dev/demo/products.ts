import { saveProduct } from '@/db/commands/products';
import { saveLot } from '@/db/commands/stock';
import type { RecordFields } from '@/db/types';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { CENTS_PER_UNIT } from '@/domain/units';

import type { DemoTimeline } from './timeline';

/** Quantities are in the product's unit. */
interface ProductPlan extends Omit<RecordFields<'product'>, 'reorderLevelBaseUnits'> {
  reorderLevel: number;
  lotPrefix: string;
  rupeesPerUnit: number;
  shelfLifeDays: number;
  deliveries: [daysAgo: number, quantity: number][];
}

const FERTILIZER = {
  type: 'fertilizer',
  unit: 'kg',
  supplier: 'Uva Grow Supplies',
  supplierContact: '057 000 0142',
  shelfLifeDays: 720,
} as const;
const PESTICIDE = {
  type: 'pesticide',
  unit: 'L',
  supplier: 'Hillside Agro Centre',
  supplierContact: '057 000 0318',
  shelfLifeDays: 540,
} as const;

/** The pesticides, their ingredients and the suppliers are made up. */
export const PRODUCT_PLANS = {
  calciumNitrate: {
    ...FERTILIZER,
    name: 'Calcium nitrate',
    reorderLevel: 20,
    lotPrefix: 'CN',
    rupeesPerUnit: 380,
    deliveries: [
      [390, 100],
      [300, 100],
      [225, 100],
      [150, 100],
      [75, 100],
      [20, 100],
    ],
  },
  solubleNpk: {
    ...FERTILIZER,
    name: 'Soluble NPK mix',
    reorderLevel: 20,
    lotPrefix: 'NPK',
    rupeesPerUnit: 520,
    deliveries: [
      [390, 100],
      [325, 100],
      [255, 100],
      [180, 100],
      [105, 100],
      [45, 100],
    ],
  },
  magnesiumSulphate: {
    ...FERTILIZER,
    name: 'Magnesium sulphate',
    reorderLevel: 10,
    lotPrefix: 'MS',
    rupeesPerUnit: 180,
    deliveries: [
      [390, 100],
      [200, 100],
      [60, 50],
    ],
  },
  leafguard: {
    ...PESTICIDE,
    name: 'Leafguard 50 SC',
    activeIngredient: 'Cuprazole 500 g/L',
    registrationNumber: 'DEMO-F-2041',
    reorderLevel: 0.5,
    lotPrefix: 'LG',
    rupeesPerUnit: 7800,
    deliveries: [
      [380, 1],
      [140, 1.5],
      [12, 1],
    ],
  },
  thripstop: {
    ...PESTICIDE,
    name: 'Thripstop 20 EC',
    activeIngredient: 'Velotrin 200 g/L',
    registrationNumber: 'DEMO-I-1187',
    reorderLevel: 0.5,
    lotPrefix: 'TS',
    rupeesPerUnit: 14_500,
    deliveries: [[370, 1]],
  },
  bloomset: {
    ...PESTICIDE,
    type: 'growthRegulator',
    unit: 'mL',
    name: 'Bloomset',
    activeIngredient: 'Florigate 45 g/L',
    registrationNumber: 'DEMO-G-0356',
    reorderLevel: 50,
    lotPrefix: 'BS',
    rupeesPerUnit: 9,
    shelfLifeDays: 378,
    deliveries: [[360, 500]],
  },
  wettingAgent: {
    ...PESTICIDE,
    type: 'other',
    name: 'Wetting agent',
    reorderLevel: 0.2,
    lotPrefix: 'WA',
    rupeesPerUnit: 2400,
    deliveries: [[380, 1]],
  },
} satisfies Record<string, ProductPlan>;

export type DemoProductKey = keyof typeof PRODUCT_PLANS;

const CATALOG_DAYS_AGO = 400;

async function seedProduct(timeline: DemoTimeline, plan: ProductPlan): Promise<string> {
  const { reorderLevel, lotPrefix, rupeesPerUnit, shelfLifeDays, deliveries, ...fields } = plan;
  const scale = BASE_UNITS_PER_UNIT[plan.unit];
  const productId = await timeline.writeOn(CATALOG_DAYS_AGO, (transaction) =>
    saveProduct(transaction, { ...fields, reorderLevelBaseUnits: reorderLevel * scale }),
  );
  for (const [daysAgo, quantity] of deliveries) {
    await timeline.writeOn(daysAgo, (transaction) =>
      saveLot(transaction, {
        productId,
        lotNumber: `${lotPrefix}-${2600 - daysAgo}`,
        receivedBaseUnits: quantity * scale,
        receivedOn: transaction.today,
        expiry: timeline.getDate(daysAgo - shelfLifeDays),
        costCents: quantity * rupeesPerUnit * CENTS_PER_UNIT,
      }),
    );
  }
  return productId;
}

export async function seedProducts(
  timeline: DemoTimeline,
): Promise<Record<DemoProductKey, string>> {
  const productIds: Record<string, string> = {};
  for (const [key, plan] of Object.entries<ProductPlan>(PRODUCT_PLANS)) {
    productIds[key] = await seedProduct(timeline, plan);
  }
  return productIds;
}
