import { act, fireEvent, screen } from '@testing-library/react-native';

import { changePlants } from '@/db/commands/plants';
import { saveTaskRule } from '@/db/commands/taskRules';
import { createTask } from '@/db/commands/tasks';
import { listPhotos } from '@/db/queries/photos';
import { findRecord } from '@/db/queries/records';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { listOpenDueDates, listOpenTasks } from '@dev/testing/taskQueries';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let farm;
let target;

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  farm = await phone.write(buildPlantedTunnel);
  target = { targetType: 'tunnel', targetId: farm.tunnelId };
});

function addTask(fields) {
  return phone.write(createTask, { type: 'watering', target, dueDate: '2027-01-09', ...fields });
}

async function addPlantTasks(plantIds = farm.plantIds) {
  await phone.write(saveTaskRule, { type: 'pruning', target, triggerStage: 'vegetative' });
  await phone.write(changePlants, plantIds, { type: 'advanceStage' });
}

test('a farm without due tasks says so', async () => {
  await addTask({ dueDate: '2027-01-10' });
  await renderApp(phone);
  expect(await screen.findByText('No tasks for today')).toBeOnTheScreen();
});

test('an overdue task says how late it is', async () => {
  await addTask({ dueDate: '2027-01-07' });
  await renderApp(phone);
  expect(await screen.findByText('2 days late')).toBeOnTheScreen();
});

test('the check button of the last task leads to All done', async () => {
  await addTask();
  await renderApp(phone);
  await pressButton('Mark done: Watering · T1');
  expect(await screen.findByText('All done')).toBeOnTheScreen();
});

test('Undo reopens the task and removes its next task', async () => {
  await addTask({ repeat: 'daily' });
  await renderApp(phone);
  await pressButton(/^Mark done/);
  await pressButton('Undo');
  await screen.findByText('Change undone');
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-01-09']);
});

test('quick taps on several cards all count', async () => {
  for (const type of ['watering', 'pruning', 'harvesting']) await addTask({ type });
  await renderApp(phone);
  const buttons = await screen.findAllByRole('button', { name: /^Mark done/ });
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  expect(await screen.findByText('3/3')).toBeOnTheScreen();
});

test('skipping from the sheet saves the note', async () => {
  const taskId = await addTask();
  await renderApp(phone);
  await pressButton('Watering');
  await pressButton('Photo and note');
  await fillField('Note', 'Bags still wet');
  await pressButton('Skip');
  await screen.findByText('Task skipped');
  expect(await phone.read(findRecord, 'task', taskId)).toMatchObject({
    status: 'skipped',
    doneNote: 'Bags still wet',
  });
});

test('completing from the sheet saves the photo', async () => {
  const taskId = await addTask();
  await renderApp(phone);
  await pressButton('Watering');
  await pressButton('Photo and note');
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await pressButton('Complete');
  await screen.findByText('Task done');
  expect(await phone.read(listPhotos, [taskId])).toHaveLength(1);
});

test('the sheet moves a task to tomorrow', async () => {
  await addTask({ dueDate: '2027-01-05' });
  await renderApp(phone);
  await pressButton('Watering');
  await pressButton('Move to tomorrow');
  await screen.findByText('Moved to tomorrow');
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-01-10']);
});

test('the sheet stops a series', async () => {
  await addTask({ repeat: 'weekly' });
  await renderApp(phone);
  await pressButton('Watering');
  await pressButton('Stop repeating');
  await screen.findByText('This task will not repeat');
  expect(await phone.read(listOpenTasks)).toMatchObject([{ repeat: 'none' }]);
});

test('a worker cannot edit a task', async () => {
  await addTask();
  await renderApp(phone, { session: { isWorkerMode: true } });
  await pressButton('Watering');
  await screen.findByRole('button', { name: 'Complete' });
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('one tap completes every plant of a grouped card', async () => {
  await addPlantTasks();
  await renderApp(phone);
  await pressButton('Mark done: Pruning · T1 · 4 plants');
  await screen.findByText('Task done');
  expect(await phone.read(listOpenTasks)).toEqual([]);
});

test('one plant of a grouped card can be completed singly', async () => {
  await addPlantTasks();
  await renderApp(phone, { session: { isWorkerMode: true } });
  await pressButton('Pruning');
  await pressButton('Plant by plant');
  await pressButton('Mark done: Pruning · T1-R1-B02-1');
  expect(await screen.findByText('3 plants to go')).toBeOnTheScreen();
});

test('a card of one plant shows its code', async () => {
  await addPlantTasks([farm.plantIds[2]]);
  await renderApp(phone);
  expect(await screen.findByText('T1-R1-B03-1 · At Vegetative')).toBeOnTheScreen();
});

test('a task in a closed tunnel shows No entry', async () => {
  await addTask();
  await phone.write(buildSpray, { ...target, reiHours: 12 });
  await renderApp(phone);
  expect(await screen.findByText('No entry')).toBeOnTheScreen();
});

test('a completed pest control task offers its log with the target filled in', async () => {
  await addTask({ type: 'pestControl' });
  await renderApp(phone);
  await pressButton(/^Mark done/);
  await pressButton('Log spray');
  expect(await screen.findByRole('button', { name: 'Applied to: T1' })).toBeOnTheScreen();
});

test('a completed harvesting task offers its log with the batch filled in', async () => {
  const { bagIds } = await phone.write(buildTunnel, { name: 'T2' });
  const { batchId } = await phone.write(buildActiveBatch, { name: 'Yellow pepper', bagIds });
  await addTask({ type: 'harvesting', target: { targetType: 'batch', targetId: batchId } });
  await renderApp(phone);
  await pressButton(/^Mark done/);
  await pressButton('Log harvest');
  expect(await screen.findByRole('button', { name: 'Batch: Yellow pepper' })).toBeOnTheScreen();
});

test('a double tap on the check button leaves Undo available', async () => {
  await addTask({ repeat: 'daily' });
  await renderApp(phone);
  const button = await screen.findByRole('button', { name: /^Mark done/ });
  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await pressButton('Undo');
  expect(await screen.findByText('Change undone')).toBeOnTheScreen();
});

test('a task can be completed again after Undo', async () => {
  await addTask({ repeat: 'daily' });
  await renderApp(phone);
  await pressButton(/^Mark done/);
  await screen.findByText('All done');
  await pressButton('Undo');
  await pressButton(/^Mark done/);
  await screen.findByText('All done');
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-01-10']);
});

test('the task of a day rule appears at midnight', async () => {
  await phone.write(saveTaskRule, { type: 'fertilizing', target, triggerDaysAfterPlanting: 1 });
  phone.clock.setTime('2027-01-09T23:59');
  await renderApp(phone);
  await screen.findByText('Nothing due');
  phone.clock.setTime('2027-01-10T00:00');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByText('1 task to go')).toBeOnTheScreen();
});
