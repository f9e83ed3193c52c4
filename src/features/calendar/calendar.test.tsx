import { screen } from '@testing-library/react-native';

import { createTask, finishTasks } from '@/db/commands/tasks';
import { buildTunnel } from '@dev/testing/builders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let taskId;

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  const { tunnelId } = await phone.write(buildTunnel);
  taskId = await phone.write(createTask, {
    type: 'watering',
    target: { targetType: 'tunnel', targetId: tunnelId },
    dueDate: '2027-01-09',
    repeat: 'weekly',
  });
});

async function openCalendar() {
  await renderApp(phone);
  await pressButton('Calendar');
  await screen.findByText('January 2027');
}

test('a day names the types of its tasks', async () => {
  await openCalendar();
  expect(await screen.findByLabelText('Saturday, 23 January · Watering')).toBeOnTheScreen();
});

test('a later date of a series shows as planned', async () => {
  await openCalendar();
  await pressButton(/16 January/, 'radio');
  expect(await screen.findByText('Planned')).toBeOnTheScreen();
});

test('the week view shows seven days', async () => {
  await openCalendar();
  await pressButton('Week', 'radio');
  expect(screen.getAllByRole('radio', { name: /January/ })).toHaveLength(7);
});

test('Next shows the following month', async () => {
  await openCalendar();
  await pressButton('Next');
  expect(await screen.findByText('February 2027')).toBeOnTheScreen();
});

test('a task that is added on a day is due that day', async () => {
  await openCalendar();
  await pressButton(/20 January/, 'radio');
  await pressButton('Add on this day');
  expect(await screen.findByLabelText('Due date: 20 Jan')).toBeOnTheScreen();
});

test('a filter that leaves no task says that nothing matches', async () => {
  await openCalendar();
  await pressButton('Filter tasks');
  await pressButton('All types');
  await pressButton('Pruning');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('a finished task shows its note', async () => {
  await phone.write(finishTasks, [taskId], { status: 'done', doneNote: 'Pump was slow' });
  await openCalendar();
  await pressButton('Watering');
  expect(await screen.findByText('Pump was slow')).toBeOnTheScreen();
});

test('a finished task can be opened again', async () => {
  await phone.write(finishTasks, [taskId], { status: 'skipped' });
  await openCalendar();
  await pressButton('Watering');
  await pressButton('Open again');
  expect(await screen.findByLabelText('Mark done: Watering · T1')).toBeOnTheScreen();
});
