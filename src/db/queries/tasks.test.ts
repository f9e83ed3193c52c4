import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { findTargetTasks, getTodayOverview } from './tasks';
import { getCalendarPage, NO_TASK_FILTER } from './taskSchedule';
import { changePlants } from '../commands/plants';
import { saveTaskRule } from '../commands/taskRules';
import { createTask, finishTasks } from '../commands/tasks';

const TODAY = '2027-01-09';

let phone;
let farm;
let target;

beforeEach(async () => {
  phone = await createTestPhone(`${TODAY}T00:20`);
  farm = await phone.write(buildPlantedTunnel);
  target = { targetType: 'tunnel', targetId: farm.tunnelId };
});

function addTask(fields) {
  return phone.write(createTask, { type: 'watering', target, dueDate: TODAY, ...fields });
}

async function triggerPlantTasks({ batchId, plantIds }) {
  await phone.write(saveTaskRule, {
    type: 'pruning',
    target: { targetType: 'batch', targetId: batchId },
    triggerStage: 'vegetative',
  });
  await phone.write(changePlants, plantIds, { type: 'advanceStage' });
}

function readJanuary(request) {
  const range = { startDate: '2027-01-01', endDate: '2027-01-31' };
  return phone.read(getCalendarPage, {
    range,
    selectedDate: TODAY,
    today: TODAY,
    filter: NO_TASK_FILTER,
    limit: 50,
    ...request,
  });
}

describe('Today', () => {
  test('lists overdue tasks before due ones, and no later ones', async () => {
    for (const dueDate of [TODAY, '2027-01-10', '2027-01-07']) await addTask({ dueDate });
    const { cards } = await phone.read(getTodayOverview, TODAY, 50);
    expect(cards.map((card) => card.dueDate)).toEqual(['2027-01-07', TODAY]);
  });

  test('shows the tasks of 1,000 plants as one card', async () => {
    await triggerPlantTasks(
      await phone.write(buildPlantedTunnel, { name: 'T2', rowCount: 10, bagsPerRow: 100 }),
    );
    expect(await phone.read(getTodayOverview, TODAY, 50)).toMatchObject({
      openCount: 1,
      cards: [{ taskCount: 1000 }],
    });
  });

  test('counts the tasks beyond the loaded page', async () => {
    await addTask();
    await addTask();
    expect(await phone.read(getTodayOverview, TODAY, 1)).toMatchObject({ openCount: 2 });
  });

  test('counts a task finished just after local midnight', async () => {
    await phone.write(finishTasks, [await addTask()], { status: 'done' });
    expect(await phone.read(getTodayOverview, TODAY, 50)).toMatchObject({ finishedCount: 1 });
  });
});

describe('the calendar', () => {
  test('marks the stored and the projected dates of a series', async () => {
    await addTask({ repeat: 'weekly' });
    const { typesByDate } = await readJanuary();
    expect(Object.keys(typesByDate)).toEqual([TODAY, '2027-01-16', '2027-01-23', '2027-01-30']);
  });

  test('projects a days-after-planting rule with its repeats', async () => {
    await phone.write(saveTaskRule, {
      type: 'fertilizing',
      target,
      triggerDaysAfterPlanting: 14,
      repeat: 'weekly',
    });
    expect((await readJanuary()).typesByDate).toEqual({
      '2027-01-23': ['fertilizing'],
      '2027-01-30': ['fertilizing'],
    });
  });

  test('filters by type', async () => {
    await addTask({ repeat: 'daily' });
    await addTask({ type: 'pruning' });
    const { typesByDate } = await readJanuary({ filter: { ...NO_TASK_FILTER, type: 'pruning' } });
    expect(typesByDate).toEqual({ [TODAY]: ['pruning'] });
  });

  test('filters by tunnel, including its batches and plants', async () => {
    const otherFarm = await phone.write(buildPlantedTunnel, { name: 'T2' });
    for (const { tunnelId, batchId, plantIds } of [farm, otherFarm]) {
      await addTask({ target: { targetType: 'tunnel', targetId: tunnelId } });
      await addTask({ target: { targetType: 'batch', targetId: batchId } });
      await addTask({ target: { targetType: 'plant', targetId: plantIds[0] } });
    }
    const { agenda } = await readJanuary({
      filter: { ...NO_TASK_FILTER, tunnelId: farm.tunnelId },
    });
    expect(agenda.map((card) => card.targetId)).toEqual([
      farm.tunnelId,
      farm.batchId,
      farm.plantIds[0],
    ]);
  });
});

test('a tunnel shows the whole card of a batch that also grows elsewhere', async () => {
  const first = await phone.write(buildTunnel, { name: 'T2' });
  const second = await phone.write(buildTunnel, { name: 'T3' });
  await triggerPlantTasks(
    await phone.write(buildActiveBatch, { bagIds: [...first.bagIds, ...second.bagIds] }),
  );
  const { cards } = await phone.read(findTargetTasks, { ...target, targetId: first.tunnelId }, 50);
  expect(cards).toMatchObject([{ taskCount: 8, location: { tunnel: null } }]);
});
