import { buildPlantedTunnel } from '@dev/testing/builders';
import { listOpenDueDates, listOpenTasks } from '@dev/testing/taskQueries';
import { createTestPhone } from '@dev/testing/testPhone';

import { changePlants } from './plants';
import { createTask, finishTasks, reopenTasks, stopRepeating, updateTasks } from './tasks';
import { findRecord } from '../queries/records';
import { runWithUndoLog, undoCommand } from '../undo';

const DONE = { status: 'done' };
const DEATH = { type: 'setHealth', health: 'dead' };

let phone;
let farm;

beforeEach(async () => {
  phone = await createTestPhone('2027-01-31T07:20');
  farm = await phone.write(buildPlantedTunnel);
});

function addTask(fields) {
  const target = { targetType: 'tunnel', targetId: farm.tunnelId };
  return phone.write(createTask, { type: 'watering', target, dueDate: '2027-01-31', ...fields });
}

function addPlantTask(fields) {
  return addTask({ target: { targetType: 'plant', targetId: farm.plantIds[0] }, ...fields });
}

async function completeOpenTask() {
  const [task] = await phone.read(listOpenTasks);
  await phone.write(finishTasks, [task.id], DONE);
}

test.each(['done', 'skipped'])('a weekly task that is %s is followed in 7 days', async (status) => {
  await phone.write(finishTasks, [await addTask({ repeat: 'weekly' })], { status });
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-02-07']);
});

test('a monthly task returns to the 31st after February', async () => {
  await addTask({ repeat: 'monthly' });
  await completeOpenTask();
  await completeOpenTask();
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-03-31']);
});

test('an edit that keeps the due date keeps the day of a monthly series', async () => {
  await addTask({ repeat: 'monthly' });
  await completeOpenTask();
  const [{ id, dueDate }] = await phone.read(listOpenTasks);
  await phone.write(updateTasks, [id], { title: 'Flush', dueDate, repeat: 'monthly' });
  await completeOpenTask();
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-03-31']);
});

test('the next task keeps the instructions but not the completion note', async () => {
  const taskId = await addTask({ repeat: 'daily', note: '2 L a bag' });
  await phone.write(finishTasks, [taskId], { ...DONE, doneNote: 'Pump was slow' });
  expect(await phone.read(listOpenTasks)).toMatchObject([{ note: '2 L a bag', doneNote: null }]);
});

test('a finished task cannot be finished again', async () => {
  const taskId = await addTask({ repeat: 'daily' });
  await completeOpenTask();
  await expect(phone.write(finishTasks, [taskId], DONE)).rejects.toThrow('tasks.errors.notOpen');
});

test('a rescheduled series counts from its new date', async () => {
  await phone.write(updateTasks, [await addTask({ repeat: 'weekly' })], { dueDate: '2027-02-02' });
  await completeOpenTask();
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-02-09']);
});

test('a series that is moved back continues on a date that it has used', async () => {
  await addTask({ repeat: 'weekly' });
  await completeOpenTask();
  const [nextTask] = await phone.read(listOpenTasks);
  await phone.write(updateTasks, [nextTask.id], { dueDate: '2027-01-31' });
  await completeOpenTask();
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-02-07']);
});

test('a task that stopped repeating has no next task', async () => {
  await phone.write(stopRepeating, [await addTask({ repeat: 'weekly' })]);
  await completeOpenTask();
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a reopened task does not start a second series', async () => {
  const taskId = await addTask({ repeat: 'daily' });
  await completeOpenTask();
  await phone.write(reopenTasks, [taskId]);
  phone.clock.setTime('2027-02-03T07:20');
  await phone.write(finishTasks, [taskId], DONE);
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-02-01']);
});

test('completing again after a synced Undo brings the next task back on every phone', async () => {
  const taskId = await addTask({ repeat: 'weekly' });
  const { undoLog } = await phone.write(runWithUndoLog, (transaction) =>
    finishTasks(transaction, [taskId], DONE),
  );
  await phone.write(undoCommand, undoLog);
  await phone.synchronize();
  await completeOpenTask();
  const secondPhone = await phone.addPhone();
  expect(await secondPhone.read(listOpenDueDates)).toEqual(['2027-02-07']);
});

test('the open task of a plant that dies is skipped', async () => {
  const taskId = await addPlantTask();
  await phone.write(changePlants, [farm.plantIds[0]], DEATH);
  expect(await phone.read(findRecord, 'task', taskId)).toMatchObject({ status: 'skipped' });
});

test('a series ends with its plant', async () => {
  await addPlantTask({ repeat: 'daily' });
  await phone.write(changePlants, [farm.plantIds[0]], DEATH);
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('a task for a dead plant is refused', async () => {
  await phone.write(changePlants, [farm.plantIds[0]], DEATH);
  await expect(addPlantTask()).rejects.toThrow('tasks.errors.targetEnded');
});

test('the task of a dead plant cannot be reopened', async () => {
  const taskId = await addPlantTask();
  await phone.write(changePlants, [farm.plantIds[0]], DEATH);
  await expect(phone.write(reopenTasks, [taskId])).rejects.toThrow('tasks.errors.targetEnded');
});
