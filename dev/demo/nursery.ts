import { activateBatch, updateBatch } from '@/db/commands/batches';
import { saveBed, saveSowing, transplantSeedlings } from '@/db/commands/nursery';
import { createUnplacedPlants } from '@/db/commands/planting';
import { saveSeasonPlan } from '@/db/commands/seasonPlans';
import { addDays } from '@/domain/dates';
import { getSeasonPreset } from '@/domain/seasons';

import type { DemoCropKey, DemoFarm } from './farm';

interface DemoSowing {
  bedId: string;
  cropKey: DemoCropKey;
  sownCount: number;
  lostCount: number;
  batchId?: string;
}

/** `startDay` and `endDay` count from the first day of the next season. */
const NEXT_SEASON_PLANS = [
  { cropKey: 'saladCucumber', targetBags: 300, startDay: 10, endDay: 105 },
  { cropKey: 'bellPepper', targetBags: 240, startDay: 30, endDay: 180 },
  { cropKey: 'lettuce', targetBags: 180, startDay: 110, endDay: 165 },
] as const;

function seedSowing(
  demo: DemoFarm,
  daysAgo: number,
  { cropKey, ...fields }: DemoSowing,
): Promise<string> {
  return demo.writeOn(daysAgo, (transaction) =>
    saveSowing(transaction, {
      ...fields,
      cropId: demo.cropIds[cropKey],
      sownDate: transaction.today,
    }),
  );
}

async function seedBeds(demo: DemoFarm): Promise<void> {
  const seedBed = (name: string, capacity: number): Promise<string> =>
    demo.writeOn(120, (transaction) => saveBed(transaction, { name, capacity }));
  const shadeHouseId = await seedBed('Shade house', 800);
  const trayRackId = await seedBed('Tray rack', 500);

  await seedSowing(demo, 30, {
    bedId: shadeHouseId,
    cropKey: 'scotchBonnet',
    batchId: demo.planningBatchId,
    sownCount: 180,
    lostCount: 16,
  });
  await seedSowing(demo, 26, {
    bedId: shadeHouseId,
    cropKey: 'tomato',
    sownCount: 120,
    lostCount: 9,
  });
  await seedSowing(demo, 4, {
    bedId: trayRackId,
    cropKey: 'saladCucumber',
    sownCount: 400,
    lostCount: 12,
  });

  const lettuceSowingId = await seedSowing(demo, 27, {
    bedId: shadeHouseId,
    cropKey: 'lettuce',
    sownCount: 36,
    lostCount: 6,
  });
  await demo.writeOn(5, async (transaction) => {
    const { batchId } = await transplantSeedlings(transaction, {
      seedlingId: lettuceSowingId,
      seedlingCount: 30,
      batch: { name: 'Lettuce trial' },
      bagIds: demo.tunnels.T4.bagIds,
      plantedOn: transaction.today,
    });
    await createUnplacedPlants(transaction, {
      batchId,
      plantCount: 4,
      method: 'directSowing',
      plantedOn: transaction.today,
    });
    await activateBatch(transaction, batchId);
  });
}

async function seedCurrentSeason(demo: DemoFarm): Promise<void> {
  const { yellowPepper, cucumber, tomato } = demo.batches;
  const scotchBonnet = {
    batchId: demo.planningBatchId,
    cropId: demo.cropIds.scotchBonnet,
    plantedDaysAgo: -10,
  };
  const plans = [
    { batch: yellowPepper, targetBags: 480, dayCount: 150 },
    { batch: cucumber, targetBags: 300, dayCount: 85 },
    { batch: tomato, targetBags: 450, dayCount: 120 },
    { batch: scotchBonnet, targetBags: 300, dayCount: 100 },
  ];
  await demo.writeOn(20, async (transaction) => {
    for (const { batch, targetBags, dayCount } of plans) {
      const startDate = demo.getDate(batch.plantedDaysAgo);
      const seasonPlanId = await saveSeasonPlan(transaction, {
        season: getSeasonPreset(demo.getDate(0)).name,
        cropId: batch.cropId,
        targetBags,
        startDate,
        endDate: addDays(startDate, dayCount),
      });
      await updateBatch(transaction, batch.batchId, { seasonPlanId });
    }
  });
}

async function seedNextSeason(demo: DemoFarm): Promise<void> {
  const season = getSeasonPreset(addDays(getSeasonPreset(demo.getDate(0)).endDate, 1));
  await demo.writeOn(3, async (transaction) => {
    for (const { cropKey, targetBags, startDay, endDay } of NEXT_SEASON_PLANS) {
      await saveSeasonPlan(transaction, {
        season: season.name,
        cropId: demo.cropIds[cropKey],
        targetBags,
        startDate: addDays(season.startDate, startDay),
        endDate: addDays(season.startDate, endDay),
      });
    }
  });
}

export async function seedNursery(demo: DemoFarm): Promise<void> {
  await seedBeds(demo);
  await seedCurrentSeason(demo);
  await seedNextSeason(demo);
}
