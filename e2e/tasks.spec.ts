import { changePlants } from '@/db/commands/plants';
import { createTask } from '@/db/commands/tasks';
import type { Transaction } from '@/db/types';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';

import { expect, test } from './support/fixtures';

async function buildWeeklyTask(transaction: Transaction) {
  const { tunnelId } = await buildTunnel(transaction);
  await createTask(transaction, {
    type: 'watering',
    target: { targetType: 'tunnel', targetId: tunnelId },
    dueDate: transaction.today,
    repeat: 'weekly',
  });
}

test('acceptance 5: completing a weekly task makes a new one due in 7 days', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm(buildWeeklyTask);
  const phone = await signInPhone();
  await phone.setOffline(true);

  await phone.tapButton('Watering');
  await phone.tapButton('Complete');
  await expect(phone.getText('All done')).toBeVisible();
  await phone.tapButton('Calendar', 'tab');
  await phone.tapButton('Week', 'radio');
  await phone.tapButton('Next');

  // Only a stored task has a check button; a projected date has none.
  await expect(phone.getButton('Mark done: Watering')).toBeVisible();
});

test('acceptance 6: advancing a plant to Flowering creates its task for today', async ({
  seedFarm,
  signInPhone,
}) => {
  const plantId = await seedFarm(async (transaction) => {
    const { plantIds } = await buildPlantedTunnel(transaction);
    await changePlants(transaction, plantIds, { type: 'advanceStage' });
    return plantIds[0]!;
  });
  const phone = await signInPhone();
  await phone.setOffline(true);

  await phone.tapButton('Add task');
  await phone.tapButton('Pruning', 'radio');
  await phone.pickOption('Where', 'Red pepper');
  await phone.tapButton('At a stage', 'radio');
  await phone.page.getByRole('combobox', { name: 'Stage' }).selectOption('Flowering');
  await phone.tapButton('Save');
  await expect(phone.getText('No tasks for today')).toBeVisible();

  await phone.openScreen('Plant', { plantId });
  await phone.tapButton('Move to Flowering');
  await expect(phone.getButton('Move to Fruiting')).toBeVisible();
  await phone.tapButton(/^Back$/);

  await expect(phone.getText('T1-R1-B01-1 · At Flowering')).toBeVisible();
});

test('completing a task takes one tap', async ({ seedFarm, signInPhone }) => {
  await seedFarm(buildWeeklyTask);
  const phone = await signInPhone();

  await phone.tapButton('Mark done: Watering');

  await expect(phone.getText('All done')).toBeVisible();
  expect(phone.tapCount).toBe(1);
});
