import { completeBatch, createBatch, endCrop } from '@/db/commands/batches';
import { addStarterCrop } from '@/db/commands/crops';
import { updateFarm } from '@/db/commands/farm';
import { changePlants } from '@/db/commands/plants';
import { createRows } from '@/db/commands/rows';
import { createTunnel } from '@/db/commands/tunnels';
import { STARTER_CROPS } from '@/domain/starterCrops';
import { en } from '@/i18n/locales/en';

import type { DemoTimeline } from './timeline';
import {
  buildActiveBatch,
  listBagIds,
  type BuiltTunnel,
  type PlantedBatch,
} from '../testing/builders';

const CROP_KEYS = [
  'bellPepper',
  'saladCucumber',
  'tomato',
  'scotchBonnet',
  'lettuce',
  'strawberry',
] as const;

const TUNNELS = [
  {
    code: 'T1',
    name: 'Upper terrace',
    lengthMm: 32_000,
    widthMm: 8000,
    rowCount: 6,
    bagsPerRow: 80,
  },
  {
    code: 'T2',
    name: 'By the well',
    lengthMm: 30_000,
    widthMm: 10_000,
    rowCount: 8,
    bagsPerRow: 75,
  },
  { code: 'T3', name: 'Roadside', lengthMm: 36_000, widthMm: 10_000, rowCount: 8, bagsPerRow: 90 },
  {
    code: 'T4',
    name: 'Lower terrace',
    lengthMm: 24_000,
    widthMm: 8000,
    rowCount: 6,
    bagsPerRow: 60,
  },
] as const;

export type DemoCropKey = (typeof CROP_KEYS)[number];
export type DemoTunnelCode = (typeof TUNNELS)[number]['code'];

interface BatchPlan {
  name: string;
  cropKey: DemoCropKey;
  variety: string;
  tunnelCode: DemoTunnelCode;
  bagCount: number;
  plantedDaysAgo: number;
  /** The days after planting on which the plants advanced, starting with Vegetative. */
  stageDays: number[];
  endedDaysAgo?: number;
}

const PEPPER = { cropKey: 'bellPepper' as const, stageDays: [12, 38, 52, 66, 75] };
const TOMATO = {
  cropKey: 'tomato' as const,
  variety: 'Hill Star F1',
  stageDays: [10, 26, 42, 60, 70],
};
const CUCUMBER = {
  cropKey: 'saladCucumber' as const,
  variety: 'Cool Green F1',
  stageDays: [7, 20, 26, 31, 35],
};

/** In planting order. */
const BATCH_PLANS = {
  pastRedPepper: {
    ...PEPPER,
    name: 'Red pepper, first crop',
    variety: 'Ruby Bell F1',
    tunnelCode: 'T3',
    bagCount: 720,
    plantedDaysAgo: 385,
    endedDaysAgo: 150,
  },
  pastTomato: {
    ...TOMATO,
    name: 'Tomato, first crop',
    tunnelCode: 'T2',
    bagCount: 300,
    plantedDaysAgo: 250,
    endedDaysAgo: 110,
  },
  pastCucumber: {
    ...CUCUMBER,
    name: 'Cucumber, first crop',
    tunnelCode: 'T4',
    bagCount: 360,
    plantedDaysAgo: 160,
    endedDaysAgo: 55,
  },
  redPepper: {
    ...PEPPER,
    name: 'Red pepper',
    variety: 'Ruby Bell F1',
    tunnelCode: 'T3',
    bagCount: 720,
    plantedDaysAgo: 135,
  },
  yellowPepper: {
    ...PEPPER,
    name: 'Yellow pepper',
    variety: 'Sun Bell F1',
    tunnelCode: 'T1',
    bagCount: 480,
    plantedDaysAgo: 54,
  },
  cucumber: {
    ...CUCUMBER,
    name: 'Salad cucumber',
    tunnelCode: 'T4',
    bagCount: 300,
    plantedDaysAgo: 48,
  },
  tomato: { ...TOMATO, name: 'Tomato', tunnelCode: 'T2', bagCount: 450, plantedDaysAgo: 28 },
} satisfies Record<string, BatchPlan>;

export type DemoBatchKey = keyof typeof BATCH_PLANS;
export type DemoBatch = BatchPlan & PlantedBatch & { tunnelId: string };

/** The structure and plantings that the other parts of the demo build on. */
export interface DemoFarm extends DemoTimeline {
  cropIds: Record<DemoCropKey, string>;
  tunnels: Record<DemoTunnelCode, BuiltTunnel>;
  batches: Record<DemoBatchKey, DemoBatch>;
  /** Scotch bonnet, sown 30 days ago and not yet planted. */
  planningBatchId: string;
}

const FOUNDED_DAYS_AGO = 420;

/** A stage that began within this many days has reached only part of its batch. */
const STAGE_SPREAD_DAYS = 4;

async function seedStructure(
  timeline: DemoTimeline,
): Promise<Pick<DemoFarm, 'cropIds' | 'tunnels'>> {
  const cropIds: Record<string, string> = {};
  const tunnels: Record<string, BuiltTunnel> = {};
  await timeline.writeOn(FOUNDED_DAYS_AGO, async (transaction) => {
    await updateFarm(transaction, { name: 'Hill View Farm' });
    for (const starter of STARTER_CROPS.filter(({ key }) =>
      CROP_KEYS.some((cropKey) => cropKey === key),
    )) {
      cropIds[starter.key] = await addStarterCrop(
        transaction,
        starter,
        en.crops.starters[starter.key],
      );
    }
    for (const { rowCount, bagsPerRow, ...fields } of TUNNELS) {
      const tunnelId = await createTunnel(transaction, fields);
      const rowIds = await createRows(transaction, {
        tunnelId,
        rowCount,
        bagsPerRow,
        bagSpacingMm: 400,
        volumeMl: 10_000,
      });
      tunnels[fields.code] = {
        tunnelId,
        rowIds,
        bagIds: await listBagIds(transaction.db, tunnelId),
      };
    }
  });
  return { cropIds, tunnels };
}

async function seedBatch(
  timeline: DemoTimeline,
  plan: BatchPlan,
  cropId: string,
  tunnel: BuiltTunnel,
): Promise<DemoBatch> {
  const { name, variety, bagCount, plantedDaysAgo, endedDaysAgo } = plan;
  const batch = await timeline.writeOn(plantedDaysAgo, (transaction) =>
    buildActiveBatch(transaction, {
      name,
      variety,
      cropId,
      plannedBags: bagCount,
      seedLot: `SL-${timeline.pickInteger(2000, 9000)}`,
      sowDate: timeline.getDate(plantedDaysAgo + (plan.cropKey === 'saladCucumber' ? 11 : 30)),
      transplantDate: transaction.today,
      bagIds: tunnel.bagIds.slice(0, bagCount),
    }),
  );

  for (const daysAgo of plan.stageDays
    .map((day) => plantedDaysAgo - day)
    .filter((dayCount) => dayCount >= 0)) {
    const plantIds =
      daysAgo < STAGE_SPREAD_DAYS
        ? batch.plantIds.filter(
            (_, index) => index + timeline.pickInteger(-120, 120) < bagCount * 0.4,
          )
        : batch.plantIds;
    await timeline.writeOn(daysAgo, (transaction) =>
      changePlants(transaction, plantIds, { type: 'advanceStage' }),
    );
  }
  if (endedDaysAgo !== undefined) {
    await timeline.writeOn(endedDaysAgo, async (transaction) => {
      await endCrop(transaction, batch.batchId);
      await completeBatch(transaction, batch.batchId);
    });
  }
  return { ...plan, ...batch, tunnelId: tunnel.tunnelId };
}

export async function seedFarm(timeline: DemoTimeline): Promise<DemoFarm> {
  const { cropIds, tunnels } = await seedStructure(timeline);
  const batches: Record<string, DemoBatch> = {};
  for (const [key, plan] of Object.entries(BATCH_PLANS)) {
    batches[key] = await seedBatch(timeline, plan, cropIds[plan.cropKey], tunnels[plan.tunnelCode]);
  }
  const planningBatchId = await timeline.writeOn(30, (transaction) =>
    createBatch(transaction, {
      name: 'Scotch bonnet',
      cropId: cropIds.scotchBonnet,
      plannedBags: 150,
      sowDate: transaction.today,
      transplantDate: timeline.getDate(-10),
    }),
  );
  return { ...timeline, cropIds, tunnels, batches, planningBatchId };
}
