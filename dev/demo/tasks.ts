import { and, lte } from 'drizzle-orm';

import { applyPlantEffects } from '@/db/commands/plantEffects';
import { catchUpTasks } from '@/db/commands/taskCatchUp';
import {
  applyCarePlan,
  saveCarePlanStep,
  saveTaskRule,
  type TriggeredTemplateInput,
} from '@/db/commands/taskRules';
import { createTask, finishTasks, type TaskInput } from '@/db/commands/tasks';
import { listRecordsByIds } from '@/db/queries/records';
import { isOpenTask } from '@/db/queries/taskCards';
import { tasks, type Task } from '@/db/schema';
import type { Transaction } from '@/db/types';
import { isLiving } from '@/domain/plants';
import type { Target } from '@/types/records';

import type { DemoBatchKey, DemoCropKey, DemoFarm, DemoTunnelCode } from './farm';
import { importPicture } from './pictures';

const HISTORY_DAYS = 21;

const CARE_PLAN_STEPS: (TriggeredTemplateInput & { cropKey: DemoCropKey })[] = [
  {
    cropKey: 'tomato',
    type: 'fertilizing',
    title: 'Calcium feed',
    triggerDaysAfterPlanting: 10,
    repeat: 'weekly',
  },
  {
    cropKey: 'tomato',
    type: 'other',
    title: 'Tie stems to the twine',
    triggerDaysAfterPlanting: 33,
  },
  {
    cropKey: 'tomato',
    type: 'pruning',
    title: 'Prune side shoots',
    note: 'Keep one main stem. Wipe the blade between plants.',
    triggerStage: 'flowering',
  },
  { cropKey: 'bellPepper', type: 'fertilizing', triggerDaysAfterPlanting: 14, repeat: 'weekly' },
  {
    cropKey: 'bellPepper',
    type: 'pruning',
    title: 'Remove crown flower',
    triggerStage: 'flowering',
  },
  {
    cropKey: 'bellPepper',
    type: 'harvesting',
    title: 'Pick peppers',
    triggerDaysAfterPlanting: 75,
    repeat: 'weekly',
  },
];

function getTunnelTarget(demo: DemoFarm, code: DemoTunnelCode): Target {
  return { targetType: 'tunnel', targetId: demo.tunnels[code].tunnelId };
}

function getBatchTarget(demo: DemoFarm, key: DemoBatchKey): Target {
  return { targetType: 'batch', targetId: demo.batches[key].batchId };
}

function buildRoutine(demo: DemoFarm): TaskInput[] {
  const dueDate = demo.getDate(HISTORY_DAYS);
  return [
    ...(['T1', 'T2', 'T3', 'T4'] as const).map((code): TaskInput => ({
      type: 'watering',
      target: getTunnelTarget(demo, code),
      dueDate,
      repeat: 'daily',
    })),
    {
      type: 'harvesting',
      title: 'Harvest cucumber',
      target: getBatchTarget(demo, 'cucumber'),
      dueDate,
      repeat: 'daily',
      repeatInterval: 3,
    },
    {
      type: 'pestControl',
      title: 'Check sticky traps',
      target: getTunnelTarget(demo, 'T3'),
      dueDate: demo.getDate(17),
      repeat: 'weekly',
    },
    {
      type: 'other',
      title: 'Flush drip lines',
      target: getTunnelTarget(demo, 'T1'),
      dueDate: demo.getDate(18),
      repeat: 'monthly',
    },
    {
      type: 'other',
      title: 'Patch the insect net',
      target: getTunnelTarget(demo, 'T4'),
      dueDate: demo.getDate(-2),
    },
  ];
}

async function createPlans(transaction: Transaction, demo: DemoFarm): Promise<void> {
  for (const { cropKey, ...step } of CARE_PLAN_STEPS)
    await saveCarePlanStep(transaction, { ...step, cropId: demo.cropIds[cropKey] });
  for (const key of ['tomato', 'yellowPepper', 'redPepper'] as const)
    await applyCarePlan(transaction, demo.batches[key].batchId);
  await saveTaskRule(transaction, {
    type: 'pestControl',
    title: 'Look for fruit borers',
    target: getTunnelTarget(demo, 'T2'),
    triggerStage: 'fruiting',
  });
  for (const input of buildRoutine(demo)) await createTask(transaction, input);
}

async function completeDueTasks(
  transaction: Transaction,
  shouldComplete: (task: Task) => boolean = () => true,
): Promise<void> {
  await catchUpTasks(transaction);
  const dueTasks = await transaction.db
    .select()
    .from(tasks)
    .where(and(isOpenTask, lte(tasks.dueDate, transaction.today)));
  const taskIds = dueTasks.filter(shouldComplete).map(({ id }) => id);
  await finishTasks(transaction, taskIds, { status: 'done' });
}

/** The plants were advanced before the rules were seeded, so their stage change is replayed. */
async function replayTomatoFlowering(transaction: Transaction, demo: DemoFarm): Promise<void> {
  const plants = await listRecordsByIds(transaction.db, 'plant', demo.batches.tomato.plantIds);
  await applyPlantEffects(transaction, { enteredStage: plants.filter(isLiving), endedIds: [] });
}

async function seedScoutingTask(demo: DemoFarm): Promise<void> {
  const photoId = await importPicture(demo, 'spottedLeaf');
  await demo.writeOn(0, async (transaction) => {
    const taskId = await createTask(transaction, {
      type: 'pestControl',
      title: 'Scout for leaf spot',
      target: getTunnelTarget(demo, 'T1'),
      dueDate: transaction.today,
    });
    await finishTasks(transaction, [taskId], {
      status: 'done',
      doneNote: 'A few spotted leaves near the door.',
      photos: { addedIds: [photoId], removedIds: [] },
    });
  });
}

export async function seedTasks(demo: DemoFarm): Promise<void> {
  await demo.writeOn(HISTORY_DAYS, (transaction) => createPlans(transaction, demo), '06:30');
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo -= 1)
    await demo.writeOn(daysAgo, completeDueTasks);
  await demo.writeOn(1, (transaction) => replayTomatoFlowering(transaction, demo), '16:00');

  await seedScoutingTask(demo);
  const wateredTunnelIds = [demo.tunnels.T2.tunnelId, demo.tunnels.T4.tunnelId];
  await demo.writeOn(
    0,
    (transaction) =>
      completeDueTasks(transaction, (task) => wateredTunnelIds.includes(task.targetId)),
    '06:30',
  );
}
