import { extractText } from 'unpdf';

import { DAY_MS, toCalendarDate, toInstant } from '@/domain/dates';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildSpray, buildStock } from '@dev/testing/inputBuilders';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function fillApplication(phone: Phone, productName: string, dose: string) {
  await phone.tapButton('Quick log');
  await phone.tapButton('Application');
  await phone.pickOption('Product', productName);
  await phone.tapButton('Applied to:');
  await phone.tapButton(/^T1$/);
  await expect(phone.getButton('Applied to: T1')).toBeVisible();
  await phone.fillField('Actual dose', dose);
}

test('acceptance 7: applying 3 L from a lot of 2 L is blocked', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm(buildPlantedTunnel);
  await seedFarm((transaction) => buildStock(transaction, { receivedBaseUnits: 2_000_000 }));
  const phone = await signInPhone();
  await phone.setOffline(true);

  await fillApplication(phone, 'Copper fungicide', '3');
  await phone.fillField('No entry for', '24');
  await phone.fillField('No harvest for', '7');
  await phone.tapButton('Save application');

  await expect(phone.page.getByRole('dialog', { name: 'Not enough stock' })).toContainText(
    '3 LNeeded2 LIn the lot',
  );
});

test('acceptance 9: applying 1 of 6 with reorder level 5 shows an alert on Today', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm(buildPlantedTunnel);
  await seedFarm((transaction) =>
    buildStock(transaction, {
      name: 'Calcium nitrate',
      type: 'fertilizer',
      unit: 'kg',
      reorderLevelBaseUnits: 5_000_000,
      receivedBaseUnits: 6_000_000,
    }),
  );
  const phone = await signInPhone();
  await phone.setOffline(true);
  await expect(phone.getText('Reorder')).toBeHidden();

  await fillApplication(phone, 'Calcium nitrate', '1');
  await phone.tapButton('Save application');

  await expect(phone.getButton('Calcium nitrate 5 kg left Reorder')).toBeVisible();
});

test('a repeated spray takes 8 taps from Today', async ({ seedFarm, signInPhone }) => {
  await seedFarm(async (transaction) => {
    const appliedAt = toInstant(Date.now() - 20 * DAY_MS);
    const { tunnelId, bagIds } = await buildTunnel(transaction);
    await buildActiveBatch(transaction, {
      bagIds,
      plantedOn: toCalendarDate(Date.now() - 30 * DAY_MS),
    });
    await buildSpray(transaction, {
      targetType: 'tunnel',
      targetId: tunnelId,
      appliedAt,
      reiHours: 24,
      phiDays: 7,
    });
  });
  const phone = await signInPhone();

  await fillApplication(phone, 'Copper fungicide', '240');
  await phone.tapButton('Save application');

  await expect(phone.getText('No entry: T1')).toBeVisible();
  await expect(phone.getText('Do not harvest: Red pepper')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(8);
});

test('the door sign prints on one page', async ({ seedFarm, signInPhone }) => {
  const { tunnelId } = await seedFarm(buildPlantedTunnel);
  await seedFarm((transaction) =>
    buildSpray(transaction, { targetType: 'tunnel', targetId: tunnelId, reiHours: 24 }),
  );
  const phone = await signInPhone();

  await phone.tapButton('No entry: T1');
  await phone.tapButton('Print door sign');
  const pdf = await phone.takeSharedPdf();

  const { totalPages, text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  expect(totalPages).toBe(1);
  expect(text).toMatch(/T1\s+No entry\s+Until/);
});
