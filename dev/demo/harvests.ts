import { savePicking } from '@/db/commands/harvests';
import { listHarvestPhiWindows } from '@/db/queries/safetyWindows';
import { sumBy } from '@/domain/collections';
import { GRADES, type HarvestLine } from '@/domain/harvests';

import type { DemoBatch, DemoBatchKey, DemoFarm } from './farm';
import {
  getMarketPrice,
  roundPrice,
  seedBuyerPayments,
  seedBuyers,
  seedMarketPrices,
  type DemoBuyerIds,
  type DemoBuyerKey,
} from './sales';
import { buildHarvestLine } from '../testing/harvestBuilders';

interface HarvestPlan {
  batchKey: DemoBatchKey;
  /** Marketable yield up to today. */
  kgPerPlant: number;
  intervalDays: number;
  /** The last day on which an active batch may be picked. */
  lastDaysAgo?: number;
  /** The buyers take the pickings in turn. */
  buyerKeys: DemoBuyerKey[];
}

const PEPPER_BUYERS: DemoBuyerKey[] = ['supermarket', 'hotel', 'supermarket', 'exporter'];

const HARVEST_PLANS: HarvestPlan[] = [
  { batchKey: 'pastRedPepper', kgPerPlant: 2.7, intervalDays: 4, buyerKeys: PEPPER_BUYERS },
  { batchKey: 'pastTomato', kgPerPlant: 3, intervalDays: 4, buyerKeys: ['trader'] },
  {
    batchKey: 'pastCucumber',
    kgPerPlant: 4.8,
    intervalDays: 3,
    buyerKeys: ['trader', 'grocer', 'hotel'],
  },
  // The running spray in T3 can be dated yesterday or today.
  {
    batchKey: 'redPepper',
    kgPerPlant: 1.2,
    intervalDays: 3,
    lastDaysAgo: 2,
    buyerKeys: PEPPER_BUYERS,
  },
  {
    batchKey: 'cucumber',
    kgPerPlant: 1.2,
    intervalDays: 2,
    lastDaysAgo: 1,
    buyerKeys: ['grocer', 'trader'],
  },
];

const GRADE_PROFILES = {
  premium: { share: 0.21, priceFactor: 1.2, wasteRatio: 0 },
  gradeA: { share: 0.48, priceFactor: 0.95, wasteRatio: 0 },
  gradeB: { share: 0.27, priceFactor: 0.6, wasteRatio: 0.08 },
  reject: { share: 0.04, priceFactor: 0.2, wasteRatio: 1 },
};

/** A picking this recent has no price yet for the grades below A. */
const UNPRICED_DAYS = 3;

/** Lists the days of the pickings as days ago, oldest first. A day inside a PHI is postponed. */
async function listPickingDays(
  demo: DemoFarm,
  batch: DemoBatch,
  plan: HarvestPlan,
): Promise<number[]> {
  const lastDaysAgo = batch.endedDaysAgo ?? plan.lastDaysAgo ?? 0;
  const pickingDays: number[] = [];
  let daysAgo = batch.plantedDaysAgo - Math.max(...batch.stageDays);
  while (daysAgo >= lastDaysAgo) {
    const harvest = { batchId: batch.batchId, date: demo.getDate(daysAgo), pickedAt: null };
    const windows = await demo.database.read((db) => listHarvestPhiWindows(db, harvest));
    if (windows.length === 0) pickingDays.push(daysAgo);
    daysAgo -= windows.length === 0 ? plan.intervalDays : 1;
  }
  return pickingDays;
}

function buildLines(
  demo: DemoFarm,
  totalKg: number,
  marketPrice: number,
  daysAgo: number,
): HarvestLine[] {
  const roundToHalfKg = (kg: number): number => Math.round(kg * 2) / 2;
  return GRADES.map((grade) => {
    const { share, priceFactor, wasteRatio } = GRADE_PROFILES[grade];
    const kg = roundToHalfKg((totalKg * share * demo.pickInteger(80, 120)) / 100);
    const isUnpriced = daysAgo <= UNPRICED_DAYS && (grade === 'gradeB' || grade === 'reject');
    const price = isUnpriced ? undefined : roundPrice(marketPrice * priceFactor);
    return buildHarvestLine({ grade, kg, wasteKg: roundToHalfKg(kg * wasteRatio), price });
  });
}

async function seedPickings(
  demo: DemoFarm,
  plan: HarvestPlan,
  buyerIds: DemoBuyerIds,
): Promise<void> {
  const batch = demo.batches[plan.batchKey];
  const pickingDays = await listPickingDays(demo, batch, plan);
  // The yield peaks mid-season, which an active batch has only just reached.
  const seasonAngle = batch.endedDaysAgo === undefined ? Math.PI / 2 : Math.PI;
  const pickings = pickingDays.map((daysAgo, index) => ({
    daysAgo,
    buyerKey: plan.buyerKeys[index % plan.buyerKeys.length],
    yieldFactor: 0.5 + Math.sin((seasonAngle * index) / pickingDays.length),
  }));
  const kgPerFactor =
    (plan.kgPerPlant * batch.bagCount) / sumBy(pickings, ({ yieldFactor }) => yieldFactor);

  for (const { daysAgo, buyerKey, yieldFactor } of pickings) {
    const marketPrice = getMarketPrice(demo, batch.cropKey, daysAgo);
    const input = {
      batchId: batch.batchId,
      tunnelId: batch.tunnelId,
      buyerId: buyerKey && buyerIds[buyerKey],
      date: demo.getDate(daysAgo),
      lines: buildLines(demo, kgPerFactor * yieldFactor, marketPrice, daysAgo),
    };
    await demo.writeOn(daysAgo, (transaction) => savePicking(transaction, input), '10:30');
  }
}

export async function seedHarvests(demo: DemoFarm): Promise<void> {
  const buyerIds = await seedBuyers(demo);
  for (const plan of HARVEST_PLANS) await seedPickings(demo, plan, buyerIds);
  await seedBuyerPayments(demo, buyerIds);
  await seedMarketPrices(demo);
}
