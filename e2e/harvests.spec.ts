import { listPickings } from '@/db/queries/harvests';
import { listPhiViolations } from '@/db/queries/safetyViolations';
import { addDays } from '@/domain/dates';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';

import { expect, test } from './support/fixtures';

test('acceptance 8: a harvest inside a 7-day PHI requires an override reason', async ({
  seedFarm,
  signInPhone,
  nodeFarm,
}) => {
  await seedFarm(async (transaction) => {
    const { batchId } = await buildPlantedTunnel(transaction);
    await buildSpray(transaction, { targetType: 'batch', targetId: batchId, phiDays: 7 });
  });
  const phone = await signInPhone();
  await phone.setOffline(true);
  await phone.tapButton('Quick log');
  await phone.tapButton('Harvest');
  await phone.fillField('Premium: Marketable kg', '42');
  await phone.tapButton('Save harvest');

  await expect(phone.getText('Too soon to harvest')).toBeVisible();
  await phone.tapButton('Save with this reason');
  await expect(phone.getText('Fill this in.')).toBeVisible();

  await phone.fillField('Reason to harvest anyway', 'For seed only');
  await phone.tapButton('Save with this reason');
  await expect(phone.getText(/^Harvest saved/)).toBeVisible();
  await phone.setOffline(false);
  await phone.waitUntilSynced();
  await nodeFarm.synchronize();
  expect(await nodeFarm.database.read(listPhiViolations)).toMatchObject([
    { marketableGrams: 42_000, reasons: ['For seed only'] },
  ]);
});

test('a priced harvest of another batch takes at most 6 taps from Today', async ({
  seedFarm,
  signInPhone,
  nodeFarm,
}) => {
  await seedFarm(async (transaction) => {
    const pepper = await buildPlantedTunnel(transaction);
    const { bagIds } = await buildTunnel(transaction, { name: 'T2' });
    const { batchId } = await buildActiveBatch(transaction, { name: 'Yellow pepper', bagIds });
    await buildPicking(transaction, {
      batchId,
      date: addDays(transaction.today, -1),
      lines: [{ price: 200 }],
    });
    await buildPicking(transaction, { batchId: pepper.batchId });
  });
  const phone = await signInPhone();
  await phone.setOffline(true);
  await phone.tapButton('Quick log');
  await phone.tapButton('Harvest');
  await phone.pickOption('Batch', 'Yellow pepper');
  await phone.fillField('Grade A: Marketable kg', '25');
  await phone.tapButton('Save harvest');
  await expect(phone.getText(/^Harvest saved/)).toBeVisible();

  expect(phone.tapCount).toBeLessThanOrEqual(6);
  await phone.setOffline(false);
  await phone.waitUntilSynced();
  await nodeFarm.synchronize();
  expect(await nodeFarm.database.read((db) => listPickings(db, {}, 1))).toMatchObject([
    { batchName: 'Yellow pepper', revenueCents: 5000_00 },
  ]);
});
