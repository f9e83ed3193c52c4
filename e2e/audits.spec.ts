import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';

import { saveItemNote } from '@/db/commands/audits';
import { saveBuyer } from '@/db/commands/sales';
import type { Transaction } from '@/db/types';
import { AUDIT_QUESTIONS } from '@/domain/auditTemplate';
import { createRange } from '@/domain/collections';
import { createTraceCode } from '@/domain/traceCodes';
import { createI18n } from '@/i18n';
import { formatQuestion } from '@/reports/auditLabels';
import { drawPicture } from '@dev/demo/pictures';
import { encodeDataUri } from '@dev/node/services';
import { buildAudit, repeatAnswers } from '@dev/testing/auditBuilders';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { parseCsv } from '@dev/testing/exports';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray, buildStock } from '@dev/testing/inputBuilders';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const REGISTER_LINE_COUNT = 5000;

async function exportPdf(phone: Phone) {
  await phone.tapButton('Export PDF');
  await phone.tapButton('English');
  return phone.takeSharedPdf();
}

async function readPdfText(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text;
}

/** Taps `buttonNames` in order, and returns the bytes of the file that the app shares. */
async function exportFile(phone: Phone, ...buttonNames: string[]) {
  const download = phone.page.waitForEvent('download', { timeout: 120_000 });
  for (const name of buttonNames) await phone.tapButton(name);
  return readFile(await (await download).path());
}

async function buildLongRegister(transaction: Transaction) {
  const { tunnelId } = await buildPlantedTunnel(transaction);
  const stock = await buildStock(transaction, { receivedBaseUnits: REGISTER_LINE_COUNT * 1000 });
  await transaction.createMany(
    'application',
    createRange(1, REGISTER_LINE_COUNT).map((number) => ({
      ...stock,
      tankId: transaction.createId(),
      targetType: 'tunnel',
      targetId: tunnelId,
      actualDoseBaseUnits: 1000,
      unit: 'mL',
      method: 'spray',
      reiHours: 0,
      phiDays: 0,
      appliedAt: transaction.now,
      operator: `Op${number}`,
    })),
  );
}

test('acceptance 12: a draft audit exports a PDF with each item and its answer', async ({
  seedFarm,
  signInPhone,
}) => {
  const { t } = createI18n('en');
  const seededAnswers = repeatAnswers({ yes: 30, no: 2, na: 3 });
  const auditId = await seedFarm((transaction) => buildAudit(transaction, seededAnswers));
  const phone = await signInPhone();
  await phone.setOffline(true);
  await phone.openScreen('Audit', { auditId });
  await phone.tapButton('Continue');
  await phone.page
    .getByRole('radiogroup', { name: /^36\./ })
    .getByRole('radio', { name: 'N/A' })
    .click();
  await phone.tapButton('Back');

  const text = await readPdfText(await exportPdf(phone));

  const expectedAnswers = [...seededAnswers, 'na' as const];
  for (const [index, question] of AUDIT_QUESTIONS.entries()) {
    const expectedAnswer = t(`audits.answers.${expectedAnswers[index] ?? 'none'}`);
    expect(text).toContain(`${formatQuestion(t, question)} ${expectedAnswer}`);
  }
  expect(text).toContain('Status DRAFT');
  expect(text).toContain('30 of 36 applicable, 4 unanswered');
});

test('an audit with 40 photos exports them all', async ({ nodeFarm, seedFarm, signInPhone }) => {
  test.slow();
  const auditId = await seedFarm(buildAudit);
  await seedFarm(async (transaction) => {
    for (const { questionKey, number } of AUDIT_QUESTIONS) {
      const photoId = await nodeFarm.photoStore.importImage(
        encodeDataUri(drawPicture('leaves', number)),
      );
      await saveItemNote(
        transaction,
        { auditId, questionKey },
        { note: null, photos: { addedIds: [photoId], removedIds: [] } },
      );
    }
  });
  const phone = await signInPhone();
  await phone.openScreen('Audit', { auditId });

  const pdf = await exportPdf(phone);

  expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(40);
});

test.describe('a register of 5,000 lines', () => {
  let phone: Phone;

  test.beforeEach(async ({ seedFarm, signInPhone }) => {
    test.slow();
    await seedFarm(buildLongRegister);
    phone = await signInPhone();
    await phone.openScreen('RegisterLines', { type: 'pesticide' });
  });

  test('exports as PDF', async () => {
    const text = await readPdfText(await exportPdf(phone));
    expect(new Set(text.match(/Op\d+/g)).size).toBe(REGISTER_LINE_COUNT);
  });

  test('exports as CSV', async () => {
    const rows = parseCsv(await exportFile(phone, 'Export CSV', 'English'));
    expect(new Set(rows.map((row) => row.Operator)).size).toBe(REGISTER_LINE_COUNT);
  });
});

test('a trace code leads to a PDF of what was sprayed, offline', async ({
  seedFarm,
  signInPhone,
}) => {
  const pickingId = await seedFarm(async (transaction) => {
    const { tunnelId, bagIds } = await buildTunnel(transaction);
    const { batchId } = await buildActiveBatch(transaction, { bagIds, seedLot: 'SL-77' });
    await buildSpray(transaction, { targetType: 'tunnel', targetId: tunnelId });
    const buyerId = await saveBuyer(transaction, { name: 'Sunil' });
    return buildPicking(transaction, { batchId, buyerId });
  });
  const traceCode = createTraceCode(pickingId);
  const phone = await signInPhone();
  await phone.setOffline(true);
  await phone.openScreen('Search');

  await phone.fillField('Search', traceCode);
  await phone.tapButton(new RegExp(traceCode));

  expect(await readPdfText(await exportPdf(phone))).toMatch(/SL-77.*T1.*Sunil.*Copper fungicide/);
});

test('the data export keeps Sinhala and Tamil and defuses a formula', async ({
  seedFarm,
  signInPhone,
}) => {
  await seedFarm((transaction) => saveBuyer(transaction, { name: 'ශ්‍රී தக்காளி', contact: '=1+1' }));
  const phone = await signInPhone();
  await phone.setOffline(true);
  await phone.openScreen('Settings');

  const files = unzipSync(await exportFile(phone, 'Export all data', 'Export zip file'));

  expect(parseCsv(files['buyer.csv']!)).toMatchObject([{ name: 'ශ්‍රී தக்காளி', contact: "'=1+1" }]);
});
