import { act, screen, waitFor } from '@testing-library/react-native';

import { createTask } from '@/db/commands/tasks';
import { createRange } from '@/domain/collections';
import { addDays, combineDateAndTime } from '@/domain/dates';
import { buildTunnel } from '@dev/testing/builders';
import { FakeDevice } from '@dev/testing/fakeDevice';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let device;
let taskInput;

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  device = new FakeDevice();
  const { tunnelId } = await phone.write(buildTunnel);
  taskInput = {
    type: 'watering',
    target: { targetType: 'tunnel', targetId: tunnelId },
    dueDate: '2027-01-10',
  };
});

function waitForReminderCount(count) {
  return waitFor(() => expect(device.reminders).toHaveLength(count));
}

test('the tasks of a day share one reminder at 07:00', async () => {
  await phone.write(createTask, taskInput);
  await phone.write(createTask, { ...taskInput, title: 'Flush drip lines' });
  await renderApp(phone, { device });
  await waitForReminderCount(1);
  expect(device.reminders).toEqual([
    {
      at: combineDateAndTime('2027-01-10', '07:00'),
      title: '2 tasks today',
      body: 'Watering, Flush drip lines',
    },
  ]);
});

test('projected repeats get reminders', async () => {
  await phone.write(createTask, { ...taskInput, repeat: 'weekly' });
  await renderApp(phone, { device });
  await waitForReminderCount(5);
});

test('600 tasks over 90 days leave 30 reminders pending', async () => {
  await phone.write(async (transaction) => {
    for (const index of createRange(0, 600))
      await createTask(transaction, { ...taskInput, dueDate: addDays('2027-01-09', index % 90) });
  });
  await renderApp(phone, { device });
  await waitForReminderCount(30);
});

test('a new task reschedules the reminders', async () => {
  await renderApp(phone, { device, route: 'TaskForm', params: taskInput });
  await pressButton('Save');
  await waitForReminderCount(1);
});

test('a change of language translates the reminders', async () => {
  await phone.write(createTask, taskInput);
  await renderApp(phone, { device, route: 'Settings' });
  await pressButton('தமிழ்', 'radio');
  await waitFor(() => expect(device.reminders).toMatchObject([{ title: 'இன்று 1 பணி' }]));
});

test('signing out cancels the reminders', async () => {
  await phone.write(createTask, taskInput);
  await renderApp(phone, { device, route: 'Settings' });
  await waitForReminderCount(1);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton('Sign out');
  await waitForReminderCount(0);
});

test('a tap on a reminder opens Today', async () => {
  await renderApp(phone, { device, route: 'Settings' });
  await act(async () => device.emitEvent('reminderTap'));
  expect(await screen.findByText('No tasks for today')).toBeOnTheScreen();
});

test('reminders start once they are allowed from the explanation', async () => {
  device.permissions.notifications = 'undetermined';
  await phone.write(createTask, taskInput);
  await renderApp(phone, { device });
  await pressButton('Turn on reminders');
  await pressButton('Allow notifications');
  await waitForReminderCount(1);
});

test('the banner for a blocked permission leads to the phone settings', async () => {
  device.permissions.notifications = 'blocked';
  await renderApp(phone, { device });
  await pressButton('Reminders are off');
  await pressButton('Open phone settings');
  await waitFor(() => expect(device.hasOpenedSystemSettings).toBe(true));
});
