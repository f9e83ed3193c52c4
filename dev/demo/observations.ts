import {
  createIssueReport,
  setIssuesResolved,
  type IssueReportInput,
} from '@/db/commands/healthIssues';
import { saveMeasurement } from '@/db/commands/measurements';
import { addPlantPhoto, changePlants } from '@/db/commands/plants';
import { createRange } from '@/domain/collections';
import type { Health } from '@/types/records';

import type { DemoBatchKey, DemoFarm } from './farm';
import { importPicture, type PictureSubject } from './pictures';

/** Plants of one batch, by their index in planting order. */
interface PlantSample {
  batchKey: DemoBatchKey;
  plantIndexes: number[];
}

interface IssuePlan extends PlantSample {
  fields: Omit<IssueReportInput, 'date'>;
  daysAgo: number;
  health?: Health;
  photoCount?: number;
  resolvedDaysAgo?: number;
}

interface GrowthPlan extends PlantSample {
  finalHeightMm: number;
  photos: [daysAgo: number, subject: PictureSubject][];
}

/** Oldest first. A change of health is dated after its batch's last change of stage. */
const ISSUE_PLANS: IssuePlan[] = [
  {
    batchKey: 'redPepper',
    plantIndexes: createRange(90, 24),
    fields: { type: 'pest', severity: 2, name: 'Aphids', note: 'Along the roadside net.' },
    daysAgo: 41,
    resolvedDaysAgo: 33,
  },
  {
    batchKey: 'redPepper',
    plantIndexes: createRange(362, 5),
    fields: { type: 'nutrient', severity: 1, name: 'Blossom end rot' },
    daysAgo: 9,
    health: 'stressed',
  },
  {
    batchKey: 'cucumber',
    plantIndexes: createRange(61, 12),
    fields: {
      type: 'disease',
      severity: 3,
      name: 'Downy mildew',
      note: 'Started under the roof leak. Lower leaves removed and buried.',
    },
    daysAgo: 3,
    health: 'diseased',
    photoCount: 2,
  },
  {
    batchKey: 'yellowPepper',
    plantIndexes: [86],
    fields: { type: 'other', severity: 1, name: 'Blocked dripper' },
    daysAgo: 1,
    health: 'stressed',
  },
  {
    batchKey: 'yellowPepper',
    plantIndexes: [242, 243, 323],
    fields: { type: 'pest', severity: 2, name: 'Thrips on young leaves' },
    daysAgo: 0,
    health: 'diseased',
    photoCount: 2,
  },
];

const DEATHS: (PlantSample & { daysAgo: number })[] = [
  { batchKey: 'redPepper', plantIndexes: [47, 48, 215, 533, 534, 690], daysAgo: 22 },
  { batchKey: 'cucumber', plantIndexes: [125, 187, 244], daysAgo: 6 },
  { batchKey: 'yellowPepper', plantIndexes: [85, 327, 328], daysAgo: 1 },
];

const GROWTH_PLANS: GrowthPlan[] = [
  {
    batchKey: 'yellowPepper',
    plantIndexes: [0, 242],
    finalHeightMm: 820,
    photos: [
      [30, 'leaves'],
      [14, 'flowers'],
    ],
  },
  { batchKey: 'redPepper', plantIndexes: [0], finalHeightMm: 1650, photos: [[5, 'redFruit']] },
  { batchKey: 'tomato', plantIndexes: [0], finalHeightMm: 680, photos: [] },
  { batchKey: 'cucumber', plantIndexes: [0], finalHeightMm: 2100, photos: [] },
];

function getPlantIds(demo: DemoFarm, { batchKey, plantIndexes }: PlantSample): string[] {
  return demo.batches[batchKey].plantIds.filter((_, index) => plantIndexes.includes(index));
}

async function seedIssue(demo: DemoFarm, plan: IssuePlan): Promise<void> {
  const addedIds = await Promise.all(
    createRange(0, plan.photoCount ?? 0).map(() => importPicture(demo, 'spottedLeaf')),
  );
  const input = {
    ...plan.fields,
    date: demo.getDate(plan.daysAgo),
    photos: { addedIds, removedIds: [] },
  };
  const reportId = await demo.writeOn(plan.daysAgo, (transaction) =>
    createIssueReport(transaction, getPlantIds(demo, plan), input, plan.health),
  );
  if (plan.resolvedDaysAgo !== undefined)
    await demo.writeOn(plan.resolvedDaysAgo, (transaction) =>
      setIssuesResolved(transaction, { reportId }, true),
    );
}

/** Measures the plant weekly, most recently 5 days ago, and photographs it. */
async function seedGrowth(demo: DemoFarm, plan: GrowthPlan, plantId: string): Promise<void> {
  const { plantedDaysAgo, stageDays } = demo.batches[plan.batchKey];
  const [, floweringDay = 0] = stageDays;
  const lastDay = plantedDaysAgo - 5;
  for (let day = lastDay % 7; day <= lastDay; day += 7) {
    const growthRatio = 0.15 + 0.85 * (day / lastDay) ** 1.3;
    await demo.writeOn(plantedDaysAgo - day, (transaction) =>
      saveMeasurement(transaction, {
        plantId,
        date: transaction.today,
        heightMm: Math.round((plan.finalHeightMm * growthRatio) / 10) * 10,
        leafCount: 5 + Math.round(day * 0.7) + demo.pickInteger(0, 2),
        fruitCount: Math.min(
          demo.pickInteger(8, 12),
          Math.max(0, Math.floor((day - floweringDay) / 4)),
        ),
      }),
    );
  }
  for (const [daysAgo, subject] of plan.photos) {
    const photoId = await importPicture(demo, subject);
    await demo.writeOn(daysAgo, (transaction) => addPlantPhoto(transaction, plantId, photoId));
  }
}

export async function seedObservations(demo: DemoFarm): Promise<void> {
  for (const plan of GROWTH_PLANS) {
    for (const plantId of getPlantIds(demo, plan)) await seedGrowth(demo, plan, plantId);
  }
  for (const plan of ISSUE_PLANS) await seedIssue(demo, plan);
  for (const death of DEATHS) {
    await demo.writeOn(death.daysAgo, (transaction) =>
      changePlants(transaction, getPlantIds(demo, death), { type: 'setHealth', health: 'dead' }),
    );
  }
}
