import { saveTank, type TankInput, type TankLine } from '@/db/commands/applications';
import { saveAdjustment } from '@/db/commands/stock';
import { findLatestLotId } from '@/db/queries/stock';
import type { RecordFields } from '@/db/types';
import { HOUR_MS, MINUTE_MS, toInstant } from '@/domain/dates';
import { calculateDose } from '@/domain/doses';
import { SMALL_UNITS } from '@/domain/stock';
import type { ApplicationMethod } from '@/types/records';

import type { DemoBatch, DemoFarm } from './farm';
import { PRODUCT_PLANS, seedProducts, type DemoProductKey } from './products';

interface Treatment {
  method: ApplicationMethod;
  reason: string;
  /** `rateBaseUnits` is per 10 L of water. */
  products: { key: DemoProductKey; rateBaseUnits: number; reiHours?: number; phiDays?: number }[];
}

interface StockedFarm extends DemoFarm {
  productIds: Record<DemoProductKey, string>;
}

// Every rate and interval below is made up.
const FUNGICIDE: Treatment = {
  method: 'spray',
  reason: 'Powdery mildew',
  products: [
    { key: 'leafguard', rateBaseUnits: 20_000, reiHours: 24, phiDays: 7 },
    { key: 'wettingAgent', rateBaseUnits: 5000 },
  ],
};
const INSECTICIDE: Treatment = {
  method: 'spray',
  reason: 'Thrips',
  products: [{ key: 'thripstop', rateBaseUnits: 10_000, reiHours: 12, phiDays: 10 }],
};
const FRUIT_SET: Treatment = {
  method: 'spray',
  reason: 'Flower drop',
  products: [{ key: 'bloomset', rateBaseUnits: 4000, reiHours: 4, phiDays: 3 }],
};
const DRENCH: Treatment = {
  method: 'drench',
  reason: 'After transplanting',
  products: [{ key: 'calciumNitrate', rateBaseUnits: 25_000 }],
};

const TREATMENT_SCHEDULE: [daysAfterPlanting: number, treatment: Treatment][] = [
  [3, DRENCH],
  [10, INSECTICIDE],
  [19, FUNGICIDE],
  [31, INSECTICIDE],
  [41, FRUIT_SET],
  [45, FUNGICIDE],
  [58, FUNGICIDE],
];

/** Longer than every PHI above, so that no past harvest falls inside one. */
const DAYS_BEFORE_HARVEST = 11;
const WATER_ML_PER_BAG = 100;

function buildTank(
  demo: StockedFarm,
  batch: DemoBatch,
  { products, ...fields }: Treatment,
  dosePercent = 100,
): TankInput {
  const waterMl = batch.bagCount * WATER_ML_PER_BAG;
  const lines = products.map(({ key, rateBaseUnits, ...intervals }): TankLine => {
    const plannedDoseBaseUnits = calculateDose({ rateBaseUnits, perWaterMl: 10_000, waterMl });
    return {
      ...intervals,
      productId: demo.productIds[key],
      unit: SMALL_UNITS[PRODUCT_PLANS[key].unit],
      plannedDoseBaseUnits,
      actualDoseBaseUnits: (plannedDoseBaseUnits * dosePercent) / 100,
    };
  });
  return {
    ...fields,
    lines,
    waterMl,
    targetType: 'tunnel',
    targetId: batch.tunnelId,
    operator: demo.pickInteger(0, 1) === 0 ? 'Nimal' : 'Selvam',
    tempC: demo.pickInteger(21, 28),
    humidityPct: demo.pickInteger(62, 84),
    windMs: demo.pickInteger(0, 15) / 10,
  };
}

async function seedTreatments(demo: StockedFarm, batch: DemoBatch): Promise<void> {
  const lastDay = Math.min(
    Math.max(...batch.stageDays) - DAYS_BEFORE_HARVEST,
    batch.plantedDaysAgo - 1,
  );
  for (const [day, treatment] of TREATMENT_SCHEDULE) {
    if (day > lastDay) return;
    const isOverdosed = batch === demo.batches.yellowPepper && treatment === FRUIT_SET;
    const tank = buildTank(demo, batch, treatment, isOverdosed ? 125 : 100);
    await demo.writeOn(
      batch.plantedDaysAgo - day,
      (transaction) => saveTank(transaction, tank),
      '16:30',
    );
  }
}

function adjustLatestLot(
  demo: StockedFarm,
  key: DemoProductKey,
  daysAgo: number,
  fields: Pick<RecordFields<'stockAdjustment'>, 'type' | 'deltaBaseUnits' | 'note'>,
): Promise<void> {
  return demo.writeOn(daysAgo, async (transaction) => {
    const lotId = await findLatestLotId(transaction.db, demo.productIds[key]);
    if (lotId) await saveAdjustment(transaction, { ...fields, lotId, date: transaction.today });
  });
}

export async function seedInputs(farm: DemoFarm): Promise<void> {
  const demo = { ...farm, productIds: await seedProducts(farm) };
  for (const batch of Object.values(demo.batches)) await seedTreatments(demo, batch);
  await adjustLatestLot(demo, 'calciumNitrate', 9, {
    type: 'writeOff',
    deltaBaseUnits: -2_000_000,
    note: 'Bag got wet',
  });
  await adjustLatestLot(demo, 'thripstop', 6, {
    type: 'recount',
    deltaBaseUnits: -15_000,
    note: 'Monthly count',
  });

  const appliedAt = toInstant(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS - HOUR_MS);
  const runningSpray = { ...buildTank(demo, demo.batches.redPepper, FUNGICIDE), appliedAt };
  await demo.database.write((transaction) => saveTank(transaction, runningSpray));
}
