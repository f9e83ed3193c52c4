import { extractText } from 'unpdf';

import { saveExpense } from '@/db/commands/expenses';
import type { Transaction } from '@/db/types';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';

import { expect, test } from './support/fixtures';

async function buildHarvestedBatch(transaction: Transaction) {
  const { batchId } = await buildPlantedTunnel(transaction);
  await buildPicking(transaction, { batchId, lines: [{ kg: 10, price: 200 }] });
  return batchId;
}

test('acceptance 10: a harvest of 10 kg at 200 and a linked expense of 500 show a batch profit of 1,500', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm(buildHarvestedBatch);
  const phone = await signInPhone();
  await phone.setOffline(true);

  await phone.tapButton('Quick log');
  await phone.tapButton('Expense');
  await phone.fillField('Amount', '500');
  await phone.tapButton('Seeds', 'radio');
  await phone.tapButton('Batch or tunnel');
  await phone.pickOption('Batch', 'Red pepper');
  await phone.tapButton('Save');
  await phone.tapButton('More', 'tab');
  await phone.tapButton('Analytics');

  await expect(phone.getButton('Red pepper · Active Rs 1,500')).toBeVisible();
});

test('the shared summary is a PDF with the profit of each batch', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm(async (transaction) => {
    const batchId = await buildHarvestedBatch(transaction);
    await saveExpense(transaction, {
      category: 'seeds',
      amountCents: 500_00,
      date: transaction.today,
      batchId,
    });
  });
  const phone = await signInPhone();
  await phone.openScreen('Analytics');
  await phone.tapButton('Share summary');
  await phone.tapButton('English');

  const { text } = await extractText(new Uint8Array(await phone.takeSharedPdf()), {
    mergePages: true,
  });
  expect(text).toContain('Red pepper · Active Rs 2,000 Rs 500 Rs 0 Rs 1,500');
});
