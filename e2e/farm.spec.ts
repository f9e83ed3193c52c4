import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';

import { expect, test } from './support/fixtures';

const ROW_TAP_BUDGET = 6;

test('acceptance 2: bulk-adding 20 bags gives the codes T1-R1-B01 to B20', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm((transaction) => buildTunnel(transaction, { bagsPerRow: 0 }));
  const phone = await signInPhone();
  await phone.page.setViewportSize({ width: 390, height: 1400 });
  await phone.tapButton('Farm', 'tab');
  await phone.tapButton('T1');
  await phone.tapButton('Row 1');
  await phone.fillField('Number of bags', '20');
  await phone.tapButton('Save');
  await phone.tapButton('Open bag grid');

  const cells = phone.page.getByRole('checkbox', { name: /^T1-R1-B\d\d / });
  await expect(cells).toHaveCount(20);
  await expect(phone.getButton('T1-R1-B01', 'checkbox')).toBeInViewport();
  await expect(phone.getButton('T1-R1-B20', 'checkbox')).toBeInViewport();
});

test('advancing a whole row stays within its tap budget', async ({ seedFarm, signInPhone }) => {
  await seedFarm((transaction) => buildPlantedTunnel(transaction, { rowCount: 3, bagsPerRow: 20 }));
  const phone = await signInPhone();
  await phone.tapButton('Farm', 'tab');
  await phone.tapButton('T1');
  await phone.tapButton('Row 2');
  await phone.tapButton('Next stage');

  await expect(phone.getText('Vegetative 20')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(ROW_TAP_BUDGET);
});

test('a bag found by search is scrolled into view in a 30-row tunnel', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm((transaction) => buildTunnel(transaction, { rowCount: 30, bagsPerRow: 170 }));
  const phone = await signInPhone();
  await phone.tapButton('Farm', 'tab');
  await phone.tapButton('Search');
  await phone.fillField('Search', 't1 r24 b150');
  await phone.tapButton('T1-R24-B150');

  await expect(phone.getButton('T1-R24-B150', 'checkbox')).toBeInViewport();
  await expect(phone.getButton('Row 24', 'checkbox')).toBeInViewport();
  await expect(phone.getText('150')).toBeInViewport();
});

test('a tunnel built and planted offline reaches a second phone', async ({
  launchPhone,
  credentials,
}) => {
  const phone = await launchPhone();
  await phone.register(credentials, 'T1');
  await phone.waitUntilSynced();
  await phone.setOffline(true);

  await test.step('build a 1,000-bag tunnel', async () => {
    await phone.tapButton('Farm', 'tab');
    await phone.tapButton('Add tunnel');
    await phone.fillField('Name', 'T2');
    await phone.tapButton('Save');
    await phone.tapButton('Add rows');
    await phone.fillField('Number of rows', '10');
    await phone.fillField('Bags in each row', '100');
    await phone.tapButton('Save');
  });

  await test.step('plant it with a new crop and batch', async () => {
    await phone.tapButton('Plant 1,000 empty bags');
    await phone.tapButton('Batch:');
    await phone.tapButton('Add batch');
    await phone.tapButton('Crop:');
    await phone.tapButton('Add crop');
    await phone.tapButton('Tomato', 'radio');
    await expect(phone.getButton('Crop: Tomato')).toBeVisible();
    await phone.tapButton('Save');
    await expect(phone.getButton('Batch: Tomato')).toBeVisible();
    await phone.tapButton('Plant bags');
  });

  await test.step('advance one plant', async () => {
    await phone.tapButton('Open bag grid');
    await phone.tapButton('T2-R2-B03', 'checkbox');
    await phone.tapButton('Next stage');
    await expect(phone.getText('Vegetative 1')).toBeVisible();
  });

  await phone.openScreen('Tabs');
  await phone.setOffline(false);
  await phone.waitUntilSynced();

  const secondPhone = await launchPhone();
  await secondPhone.signIn(credentials);
  await secondPhone.tapButton('Farm', 'tab');
  await secondPhone.tapButton('T2');
  await secondPhone.tapButton('Open bag grid');
  await expect(secondPhone.getText('Seedling 999')).toBeVisible();
  await expect(secondPhone.getButton('T2-R2-B03 · Vegetative', 'checkbox')).toBeVisible();
});
