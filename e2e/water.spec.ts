import { createIrrigationLog } from '@/db/commands/irrigation';
import { addDays } from '@/domain/dates';
import { buildTunnel } from '@dev/testing/builders';
import { buildRecipe } from '@dev/testing/waterBuilders';

import { expect, test } from './support/fixtures';

test('an offline daily round deducts its fertilizer from stock', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm(async (transaction) => {
    const { recipeId } = await buildRecipe(transaction);
    const date = addDays(transaction.today, -1);
    for (const name of ['T1', 'T2']) {
      const { tunnelId } = await buildTunnel(transaction, { name });
      await createIrrigationLog(transaction, { tunnelId, date, volumeMl: 500_000, recipeId });
    }
  });
  const phone = await signInPhone();
  await phone.setOffline(true);

  await phone.tapButton('Quick log');
  await phone.tapButton('Daily round');
  await phone.fillField('Water given, T2', '1250');
  await phone.tapButton('Save round');
  await expect(phone.getText('Saved')).toBeVisible();
  await phone.openScreen('Inventory');

  await expect(phone.getButton('Calcium nitrate')).toContainText('4.5 kg');
});
