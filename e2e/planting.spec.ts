import { saveCrop } from '@/db/commands/crops';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const TOMATO = { name: 'Tomato', daysToHarvest: 70 };

async function openFarmSection(phone: Phone, sectionName: string) {
  await phone.tapButton('Farm', 'tab');
  await phone.tapButton(sectionName, 'radio');
}

test('acceptance 3: a batch and a plant created offline appear on a second phone', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm((transaction) => buildTunnel(transaction, { bagsPerRow: 1 }));
  await seedFarm((transaction) => saveCrop(transaction, TOMATO));
  const phone = await signInPhone();
  await phone.setOffline(true);
  await openFarmSection(phone, 'Batches');
  await phone.tapButton('Add batch');
  await phone.pickOption('Crop', 'Tomato');
  await phone.tapButton('Save');
  await phone.tapButton('Assign bags');
  await phone.tapButton('Plant bags');
  await expect(phone.getText('Seedling 1')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();

  await phone.openScreen('Tabs');
  await phone.setOffline(false);
  await phone.waitUntilSynced();

  const secondPhone = await signInPhone();
  await openFarmSection(secondPhone, 'Batches');
  await secondPhone.tapButton('Tomato');
  await secondPhone.tapButton('All plants');
  await expect(secondPhone.getText('T1-R1-B01-1')).toBeVisible();
});

test('acceptance 4: completing a batch with a living plant is blocked with a message', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm((transaction) => buildPlantedTunnel(transaction, { bagsPerRow: 1 }));
  const phone = await signInPhone();
  await openFarmSection(phone, 'Batches');
  await phone.tapButton('Red pepper');
  await expect(phone.getButton('End crop')).toBeVisible();
  await phone.tapButton('Complete');

  await expect(phone.getText('1 plant is still growing. End the crop first.')).toBeVisible();
  await phone.tapButton('OK');
  await expect(phone.getText('Active')).toBeVisible();
});

test('a sowing is transplanted and its row advanced, offline', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm((transaction) => buildTunnel(transaction, { rowCount: 3, bagsPerRow: 20 }));
  await seedFarm((transaction) => saveCrop(transaction, TOMATO));
  const phone = await signInPhone();
  await phone.setOffline(true);

  await test.step('sow 50 seeds in a new bed', async () => {
    await openFarmSection(phone, 'Nursery');
    await phone.tapButton('Add bed');
    await phone.fillField('Name', 'Bed A');
    await phone.fillField('Capacity', '200');
    await phone.tapButton('Save');
    await phone.tapButton('Sow in Bed A');
    await phone.pickOption('Crop', 'Tomato');
    await phone.fillField('Seeds sown', '50');
    await phone.tapButton('Save');
  });

  await test.step('transplant into two rows', async () => {
    await phone.tapButton('Tomato');
    await phone.tapButton('Transplant');
    await phone.tapButton('Rows', 'radio');
    await phone.tapButton('R1', 'checkbox');
    await phone.tapButton('R2', 'checkbox');
    await expect(phone.getText('40 plants in 40 bags')).toBeVisible();
    await phone.tapButton('Plant bags');
  });

  await test.step('advance one row on the bag grid', async () => {
    await phone.tapButton('Tomato,');
    await phone.tapButton('T1');
    await phone.tapButton('Row 2', 'checkbox');
    await phone.tapButton('Next stage');
  });

  await expect(phone.getText('Vegetative 20')).toBeVisible();
  await expect(phone.getText('Seedling 20')).toBeVisible();
});
