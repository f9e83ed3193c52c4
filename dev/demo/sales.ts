import { saveBuyer, saveBuyerPayment, saveMarketPrice } from '@/db/commands/sales';
import { getHarvestTotals } from '@/db/queries/harvests';
import { CENTS_PER_UNIT } from '@/domain/units';

import type { DemoCropKey, DemoFarm } from './farm';

const HISTORY_DAYS = 330;
const PAYMENT_INTERVAL_DAYS = 21;

/** A buyer pays for the sales that are at least `creditDays` old. */
const BUYERS = [
  {
    key: 'supermarket',
    name: 'Green Basket Stores',
    contact: '011 555 0142',
    creditDays: 7,
    note: 'Bank transfer',
  },
  {
    key: 'hotel',
    name: 'Misty Peak Hotel',
    contact: '052 555 0177',
    creditDays: 14,
    note: 'Cheque',
  },
  {
    key: 'exporter',
    name: 'Isle Crest Exports',
    contact: '011 555 0163',
    creditDays: 0,
    note: 'Bank transfer',
  },
  {
    key: 'trader',
    name: 'Sunil Veg Traders',
    contact: '066 555 0119',
    creditDays: 0,
    note: 'Cash',
  },
  {
    key: 'grocer',
    name: 'Selvi Fresh Corner',
    contact: '057 555 0128',
    creditDays: 0,
    note: 'Cash',
  },
] as const;

export type DemoBuyerKey = (typeof BUYERS)[number]['key'];
export type DemoBuyerIds = Record<DemoBuyerKey, string>;

/** Rupees per kg over a yearly cycle. The first tomato crop is picked around its lowest price. */
const PRICE_CYCLES = [
  { cropKey: 'bellPepper', min: 700, max: 1100, lowestDaysAgo: 210 },
  { cropKey: 'saladCucumber', min: 180, max: 290, lowestDaysAgo: 170 },
  { cropKey: 'tomato', min: 110, max: 480, lowestDaysAgo: 145 },
] as const;

const MARKETS = [
  { market: 'Dambulla', priceFactor: 0.75 },
  { market: 'Pettah', priceFactor: 1.05 },
];

export function roundPrice(rupees: number): number {
  return Math.round(rupees / 10) * 10;
}

/** Returns rupees per kg, with a random daily variation. */
export function getMarketPrice(demo: DemoFarm, cropKey: DemoCropKey, daysAgo: number): number {
  const cycle = PRICE_CYCLES.find((candidate) => candidate.cropKey === cropKey);
  if (!cycle) throw new Error(`PRICE_CYCLES has no entry for cropKey ${cropKey}`);
  const level = (1 - Math.cos((2 * Math.PI * (daysAgo - cycle.lowestDaysAgo)) / 365)) / 2;
  return ((cycle.min + (cycle.max - cycle.min) * level) * demo.pickInteger(95, 105)) / 100;
}

export function seedBuyers(demo: DemoFarm): Promise<DemoBuyerIds> {
  return demo.writeOn(HISTORY_DAYS, async (transaction) => {
    const buyerIds: Record<string, string> = {};
    for (const { key, name, contact } of BUYERS) {
      buyerIds[key] = await saveBuyer(transaction, { name, contact });
    }
    return buyerIds as DemoBuyerIds;
  });
}

export async function seedBuyerPayments(demo: DemoFarm, buyerIds: DemoBuyerIds): Promise<void> {
  for (let daysAgo = 2; daysAgo < HISTORY_DAYS; daysAgo += PAYMENT_INTERVAL_DAYS) {
    await demo.writeOn(daysAgo, async (transaction) => {
      for (const { key, creditDays, note } of BUYERS) {
        const buyerId = buyerIds[key];
        const range = {
          startDate: demo.getDate(daysAgo + creditDays + PAYMENT_INTERVAL_DAYS - 1),
          endDate: demo.getDate(daysAgo + creditDays),
        };
        const { revenueCents } = await getHarvestTotals(transaction.db, { buyerId, range });
        if (revenueCents === 0) continue;
        await saveBuyerPayment(transaction, {
          buyerId,
          note,
          date: transaction.today,
          amountCents: revenueCents,
        });
      }
    });
  }
}

export async function seedMarketPrices(demo: DemoFarm): Promise<void> {
  for (let daysAgo = 1; daysAgo < HISTORY_DAYS; daysAgo += 7) {
    await demo.writeOn(daysAgo, async (transaction) => {
      for (const { cropKey } of PRICE_CYCLES) {
        for (const { market, priceFactor } of MARKETS) {
          const rupees = roundPrice(getMarketPrice(demo, cropKey, daysAgo) * priceFactor);
          await saveMarketPrice(transaction, {
            cropId: demo.cropIds[cropKey],
            market,
            date: transaction.today,
            pricePerKgCents: rupees * CENTS_PER_UNIT,
          });
        }
      }
    });
  }
}
