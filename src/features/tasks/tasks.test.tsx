import { act, fireEvent, screen } from '@testing-library/react-native';

import { changePlants } from '@/db/commands/plants';
import { saveCarePlanStep, saveTaskRule } from '@/db/commands/taskRules';
import { createTask } from '@/db/commands/tasks';
import { listTaskRules } from '@/db/queries/taskRules';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { fillField, pickDate, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { listOpenDueDates, listOpenTasks } from '@dev/testing/taskQueries';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let farm;
let target;

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  farm = await phone.write(buildPlantedTunnel, { bagsPerRow: 2 });
  target = { targetType: 'tunnel', targetId: farm.tunnelId };
});

async function selectRepeat(option) {
  await pressButton('Repeat: Once');
  const picker = (await screen.findAllByLabelText('Repeat')).at(-1);
  await act(async () => fireEvent(picker, 'valueChange', option));
  await pressButton('Done');
}

async function saveForm(message = 'Saved') {
  await pressButton('Save');
  await screen.findByText(message);
}

test('the form saves a task that repeats every 3 days', async () => {
  await renderApp(phone, { route: 'TaskForm' });
  await pickOption('Where', 'T1');
  await selectRepeat('interval');
  await fillField('Days between tasks', '3');
  await saveForm();
  expect(await phone.read(listOpenTasks)).toMatchObject([
    { ...target, dueDate: '2027-01-09', repeat: 'daily', repeatInterval: 3 },
  ]);
});

test('the form saves a task that repeats on chosen weekdays', async () => {
  await renderApp(phone, { route: 'TaskForm', params: { target } });
  await selectRepeat('weekdays');
  await pressButton('Thu', 'checkbox');
  await pressButton('Mon', 'checkbox');
  await saveForm();
  expect(await phone.read(listOpenTasks)).toMatchObject([{ repeatWeekdays: [1, 4] }]);
});

test('chosen weekdays need at least one day', async () => {
  await renderApp(phone, { route: 'TaskForm', params: { target } });
  await selectRepeat('weekdays');
  await pressButton('Save');
  expect(await screen.findByText('Choose the days on which the task repeats.')).toBeOnTheScreen();
});

test('the form saves a trigger as a rule', async () => {
  await renderApp(phone, { route: 'TaskForm', params: { target } });
  await pressButton('After planting', 'radio');
  await fillField('Days after planting', '21');
  await pressButton('At a stage', 'radio');
  await saveForm('Saved under Task rules');
  expect(await phone.read(listTaskRules, null, 50)).toMatchObject([
    { triggerStage: 'flowering', triggerDaysAfterPlanting: null },
  ]);
});

test('editing a grouped card reschedules the task of each plant', async () => {
  await phone.write(saveTaskRule, { type: 'pruning', target, triggerStage: 'vegetative' });
  await phone.write(changePlants, farm.plantIds, { type: 'advanceStage' });
  await renderApp(phone);
  await pressButton('Pruning');
  await pressButton('Edit');
  await pickDate('Due date', '2027-01-12T12:00');
  await saveForm();
  expect(await phone.read(listOpenDueDates)).toEqual(['2027-01-12', '2027-01-12']);
});

test('a deleted task leaves Today', async () => {
  const taskId = await phone.write(createTask, { type: 'pruning', target, dueDate: '2027-01-09' });
  await renderApp(phone, { route: 'TaskForm', params: { taskId } });
  await pressButton('Delete');
  await screen.findByText('Delete Pruning?');
  await pressButton('Delete');
  expect(await screen.findByText('No tasks for today')).toBeOnTheScreen();
});

test('the rules list shows an edited rule', async () => {
  await phone.write(saveTaskRule, { type: 'fertilizing', target, triggerDaysAfterPlanting: 14 });
  await renderApp(phone, { route: 'TaskRules' });
  await pressButton('Fertilizing');
  await fillField('Days after planting', '21');
  await saveForm('Saved under Task rules');
  expect(await screen.findByText('T1 · Day 21')).toBeOnTheScreen();
});

test('a new care plan step shows on its crop', async () => {
  await renderApp(phone, { route: 'Crop', params: { cropId: farm.cropId } });
  await pressButton('Add step');
  await selectRepeat('weekly');
  await saveForm();
  expect(await screen.findByText('At Flowering · Every week')).toBeOnTheScreen();
});

test('a batch takes over the care plan that it is offered', async () => {
  await phone.write(saveCarePlanStep, {
    cropId: farm.cropId,
    type: 'pruning',
    triggerStage: 'flowering',
  });
  await renderApp(phone, { route: 'Batch', params: { batchId: farm.batchId } });
  await pressButton('Care plan');
  await pressButton('Use care plan');
  expect(await screen.findByText('1 task rule')).toBeOnTheScreen();
});

test('a tunnel lists its upcoming task with the date', async () => {
  await phone.write(createTask, { type: 'pruning', target, dueDate: '2027-01-10' });
  await renderApp(phone, { route: 'Tunnel', params: { tunnelId: farm.tunnelId } });
  expect(await screen.findByText('Tomorrow · T1')).toBeOnTheScreen();
});
