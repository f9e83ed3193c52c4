import { expect } from '@playwright/test';

import type { Grower } from './grower';

/** What the grower types. Prices and costs are in rupees. */
export const SEASON = {
  tunnelName: 'T1',
  rowCount: 2,
  bagsPerRow: 20,
  batchName: 'Maha 1',
  seedLot: 'SL-77',
  productName: 'Leafguard',
  lotNumber: 'LG-42',
  buyerName: 'Sunil',
  harvestKg: 120,
  pricePerKg: 400,
  seedCost: 6500,
  auditorName: 'Kamala',
};

export async function buildTunnel({ phone, t }: Grower) {
  await phone.tapButton(t('common.addTunnel'));
  await phone.fillField(t('common.name'), SEASON.tunnelName);
  await phone.tapButton(t('common.save'));
  await phone.tapButton(t('farm.rows.add'));
  await phone.fillField(t('farm.rows.count'), String(SEASON.rowCount));
  await phone.fillField(t('farm.rows.bagsPerRow'), String(SEASON.bagsPerRow));
  await phone.tapButton(t('common.save'));
}

/** Starts on the tunnel's screen. */
export async function plantBatch({ phone, t }: Grower) {
  await phone.tapButton(t('farm.plantEmptyBags', { count: SEASON.rowCount * SEASON.bagsPerRow }));
  await phone.tapButton(`${t('common.batch')}:`);
  await phone.tapButton(t('common.addBatch'));
  await phone.pickOption(t('common.crop'), t('crops.starters.tomato'));
  await phone.fillField(t('common.name'), SEASON.batchName);
  await phone.tapButton(t('common.moreDetails'));
  await phone.fillField(t('batches.seedLot'), SEASON.seedLot);
  await phone.tapButton(t('common.save'));
  await expect(phone.getButton(`${t('common.batch')}: ${SEASON.batchName}`)).toBeVisible();
  await phone.tapButton(t('batches.assign.action'));
}

/** Starts on the tunnel's screen. */
export async function activateBatch(grower: Grower) {
  const { phone, t } = grower;
  await phone.tapButton(SEASON.batchName);
  await phone.tapButton(t('batches.activate.action'));
  await expect(phone.getButton(t('batches.endCrop.action'))).toBeVisible();
  await grower.goBack(2);
}

export async function completeNewTask({ phone, t }: Grower) {
  await phone.tapButton(t('dates.today'), 'tab');
  await phone.tapButton(t('tasks.add'));
  await phone.pickOption(t('tasks.form.target'), SEASON.batchName);
  await phone.tapButton(t('common.save'));
  await phone.tapButton(t('tasks.markDone', { name: t('tasks.types.watering') }));
  await expect(phone.getText(t('today.allDone'))).toBeVisible();
}

export async function receiveStock(grower: Grower) {
  const { phone, t } = grower;
  await grower.openTile(t('inventory.title'));
  await phone.tapButton(t('inventory.addProduct'));
  await phone.fillField(t('common.name'), SEASON.productName);
  await phone.tapButton(t('inventory.types.pesticide'), 'radio');
  await phone.tapButton('mL', 'radio');
  await phone.tapButton(t('common.save'));
  await phone.tapButton(t('inventory.receive'));
  await phone.fillField(t('inventory.quantityReceived'), '500');
  await phone.fillField(t('inventory.lotNumber'), SEASON.lotNumber);
  await grower.submitForm(t('common.save'));
  await grower.goBack(2);
}

export async function sprayBatch(grower: Grower) {
  const { phone, t } = grower;
  await grower.openQuickLog(t('applications.application'));
  await phone.pickOption(t('inventory.product'), SEASON.productName);
  await phone.pickOption(t('applications.target'), SEASON.batchName);
  await phone.fillField(t('applications.actualDose'), '40');
  await phone.fillField(t('applications.rei'), '24');
  await phone.fillField(t('applications.phi'), '7');
  await grower.submitForm(t('applications.save'));
  await expect(phone.getText(`${t('safety.phi.title')}: ${SEASON.batchName}`)).toBeVisible();
}

export async function advancePlants(grower: Grower) {
  const { phone, t } = grower;
  const plantCount = SEASON.rowCount * SEASON.bagsPerRow;
  await phone.tapButton(t('farm.title'), 'tab');
  await phone.tapButton(SEASON.tunnelName);
  await phone.tapButton(t('farm.tunnel.openGrid'));
  for (const stage of ['vegetative', 'flowering', 'fruiting'] as const) {
    await phone.tapButton(t('farm.select.title'));
    await phone.tapButton(t('farm.select.all'));
    await phone.tapButton(t('farm.actions.nextStage'));
    await expect(phone.getText(`${t(`common.stages.${stage}`)} ${plantCount}`)).toBeVisible();
  }
  await grower.goBack(2);
}

export async function harvestForNewBuyer(grower: Grower) {
  const { phone, t } = grower;
  await grower.openQuickLog(t('harvests.harvest'));
  await phone.tapButton(`${t('sales.buyer')}:`);
  await phone.tapButton(t('sales.buyers.add'));
  await phone.fillField(t('common.name'), SEASON.buyerName);
  await phone.tapButton(t('common.save'));
  await expect(phone.getButton(`${t('sales.buyer')}: ${SEASON.buyerName}`)).toBeVisible();
  const grade = t('common.grades.gradeA');
  await phone.fillField(`${grade}: ${t('harvests.form.marketable')}`, String(SEASON.harvestKg));
  await phone.fillField(
    `${grade}: ${t('harvests.form.price', { currency: 'Rs' })}`,
    String(SEASON.pricePerKg),
  );
  await grower.submitForm(t('harvests.save'));
}

export async function logSeedExpense(grower: Grower) {
  const { phone, t } = grower;
  await grower.openQuickLog(t('expenses.expense'));
  await phone.fillField(t('common.amount'), String(SEASON.seedCost));
  await phone.tapButton(t('expenses.categories.seeds'), 'radio');
  await phone.tapButton(t('expenses.link'));
  await phone.pickOption(t('common.batch'), SEASON.batchName);
  await grower.submitForm(t('common.save'));
}
