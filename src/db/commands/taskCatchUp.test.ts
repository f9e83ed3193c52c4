import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { listOpenDueDates, listOpenTasks } from '@dev/testing/taskQueries';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { completeBatch, endCrop } from './batches';
import { updateSyncState } from './serverRecords';
import { catchUpTasks } from './taskCatchUp';
import { saveTaskRule } from './taskRules';
import { createTask, deleteTasks, finishTasks, stopRepeating } from './tasks';
import { deleteTunnel } from './tunnels';
import { getUnsyncedCounts } from '../queries/syncState';
import { runWithUndoLog, undoCommand } from '../undo';

const DONE = { status: 'done' };

let phone;
let farm;

beforeEach(async () => {
  phone = await createTestPhone('2027-07-01T07:20');
  farm = await phone.write(buildPlantedTunnel);
});

function addSeries(repeat, targetType = 'tunnel', targetId = farm.tunnelId) {
  const target = { targetType, targetId };
  return phone.write(createTask, { type: 'watering', target, dueDate: '2027-07-01', repeat });
}

function addDayZeroRule() {
  const target = { targetType: 'batch', targetId: farm.batchId };
  return phone.write(saveTaskRule, { type: 'watering', target, triggerDaysAfterPlanting: 0 });
}

async function completeAndUndo(taskId) {
  const { undoLog } = await phone.write(runWithUndoLog, (transaction) =>
    finishTasks(transaction, [taskId], DONE),
  );
  await phone.write(undoCommand, undoLog);
}

async function deleteOpenTask() {
  const [task] = await phone.read(listOpenTasks);
  await phone.write(deleteTasks, [task.id]);
}

/** Syncs as the app does, with a catch-up after the pull, and returns each phone's open dates. */
async function mergePhones(...phones) {
  await synchronizeAll(...phones);
  for (const device of phones) await device.write(catchUpTasks);
  await synchronizeAll(...phones);
  return Promise.all(phones.map((device) => device.read(listOpenDueDates)));
}

test.each([
  ['weekly', '2027-07-01', '2027-07-08'],
  ['weekly', '2027-07-09', '2027-07-15'],
  ['daily', '2027-07-04', '2027-07-05'],
])(
  'a %s task that a second phone also completes on %s has one next task',
  async (repeat, secondDate, expected) => {
    const taskId = await addSeries(repeat);
    const secondPhone = await phone.addPhone();
    await phone.write(finishTasks, [taskId], DONE);
    phone.clock.setTime(`${secondDate}T09:00`);
    await secondPhone.write(finishTasks, [taskId], DONE);
    expect(await mergePhones(phone, secondPhone)).toEqual([[expected], [expected]]);
  },
);

test('a series survives an Undo on one phone and a later completion on another', async () => {
  const taskId = await addSeries('weekly');
  const secondPhone = await phone.addPhone();
  await completeAndUndo(taskId);
  phone.clock.setTime('2027-07-01T09:00');
  await secondPhone.write(finishTasks, [taskId], DONE);
  expect(await mergePhones(phone, secondPhone)).toEqual([['2027-07-08'], ['2027-07-08']]);
});

test('a late generated copy does not reopen a finished task', async () => {
  await addDayZeroRule();
  const secondPhone = await phone.addPhone();
  await phone.write(catchUpTasks);
  const [task] = await phone.read(listOpenTasks);
  await phone.write(finishTasks, [task.id], DONE);
  phone.clock.setTime('2027-07-03T09:00');
  await secondPhone.write(catchUpTasks);
  expect(await mergePhones(secondPhone, phone)).toEqual([[], []]);
});

test('an undone completion stays undone', async () => {
  await completeAndUndo(await addSeries('weekly'));
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-07-01']);
});

test('a series that was stopped after an Undo stays ended', async () => {
  const taskId = await addSeries('weekly');
  await completeAndUndo(taskId);
  await phone.write(stopRepeating, [taskId]);
  await phone.write(finishTasks, [taskId], DONE);
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a next task that a person deleted stays deleted', async () => {
  await phone.write(finishTasks, [await addSeries('weekly')], DONE);
  await deleteOpenTask();
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a triggered task that a person deleted stays deleted', async () => {
  await addDayZeroRule();
  await phone.write(catchUpTasks);
  await deleteOpenTask();
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a second run writes nothing', async () => {
  await addDayZeroRule();
  await phone.write(finishTasks, [await addSeries('daily')], DONE);
  await phone.write(catchUpTasks);
  await phone.synchronize();
  await phone.write(catchUpTasks);
  expect(await phone.read(getUnsyncedCounts)).toMatchObject({ totalCount: 0 });
});

test('nothing is created during the first download', async () => {
  await addDayZeroRule();
  await phone.write(({ db }) => updateSyncState(db, { cursor: 'first page', lastSyncedAt: null }));
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a series ends with its batch', async () => {
  await addSeries('daily', 'batch', farm.batchId);
  await phone.write(endCrop, farm.batchId);
  await phone.write(completeBatch, farm.batchId);
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a series ends with its tunnel', async () => {
  const { tunnelId } = await phone.write(buildTunnel, { name: 'T2' });
  await addSeries('daily', 'tunnel', tunnelId);
  await phone.write(deleteTunnel, tunnelId);
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a task whose target has not arrived stays open', async () => {
  await addSeries('daily', 'batch', phone.services.ids.createId());
  await phone.write(catchUpTasks);
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-07-01']);
});
