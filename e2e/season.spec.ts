import { DAY_MS } from '@/domain/dates';

import {
  answerAudit,
  finalizeAudit,
  openPesticideRegister,
  openTrace,
  startAudit,
} from './support/auditSteps';
import { expect, test } from './support/fixtures';
import { Grower } from './support/grower';
import type { Phone } from './support/phone';
import {
  activateBatch,
  advancePlants,
  buildTunnel,
  completeNewTask,
  harvestForNewBuyer,
  logSeedExpense,
  plantBatch,
  receiveStock,
  SEASON,
  sprayBatch,
} from './support/seasonSteps';

const SEASON_DAY_COUNT = 70;

/** Restarts the app, because the fake clock controls only the timers that are created after it. */
async function installClock(phone: Phone) {
  await phone.page.clock.install();
  await phone.launchApp();
}

/** Sets the phone's clock, and fires the timer on which the app reads it. */
async function setClock({ page }: Phone, { daysAgo }: { daysAgo: number }) {
  await page.clock.setSystemTime(Date.now() - daysAgo * DAY_MS);
  await page.clock.fastForward('01:00');
}

async function recordSeason(grower: Grower) {
  await setClock(grower.phone, { daysAgo: SEASON_DAY_COUNT });
  await test.step('build a tunnel', () => buildTunnel(grower));
  await test.step('plant a batch', () => plantBatch(grower));
  await test.step('activate the batch', () => activateBatch(grower));
  await test.step('complete a task', () => completeNewTask(grower));

  await setClock(grower.phone, { daysAgo: 20 });
  await test.step('advance the plants', () => advancePlants(grower));
  await test.step('receive stock', () => receiveStock(grower));
  await test.step('spray with a 7-day PHI', () => sprayBatch(grower));

  await setClock(grower.phone, { daysAgo: 0 });
  await test.step('harvest for a buyer', () => harvestForNewBuyer(grower));
  await test.step('log an expense', () => logSeedExpense(grower));
}

async function verifyReports(grower: Grower) {
  const { phone, t } = grower;

  await test.step('the profit is the revenue less the expense', async () => {
    await grower.openTile(t('analytics.title'));
    const status = t('common.batchStatuses.active');
    await expect(phone.getButton(`${SEASON.batchName} · ${status} Rs 41,500`)).toBeVisible();
    await grower.goBack(1);
  });

  await test.step('the trace links the seed lot, buyer and spray', async () => {
    await openTrace(grower, SEASON.batchName);
    expect(await grower.exportPdfText()).toMatch(/SL-77.*T1.*Sunil.*Leafguard/);
    await grower.goBack(3);
  });

  await test.step('the pesticide register lists the spray', async () => {
    await openPesticideRegister(grower);
    expect(await grower.exportPdfText()).toMatch(/T1.*Leafguard.*LG-42.*40\smL.*7 days.*24 hours/);
    await grower.goBack(2);
  });

  await test.step('the audit report is final and complete', async () => {
    await startAudit(grower, SEASON.auditorName);
    await answerAudit(grower);
    await finalizeAudit(grower);
    const text = await grower.exportPdfText();
    expect(text).toContain('Status Final');
    expect(text).toContain(`Checked by ${SEASON.auditorName}`);
    expect(text).toContain('40 of 40 applicable');
  });
}

for (const language of ['en', 'ta'] as const) {
  test(`a season recorded offline is reported on a second phone (${language})`, async ({
    launchPhone,
    credentials,
  }) => {
    test.slow();
    const grower = new Grower(await launchPhone(), language);
    await installClock(grower.phone);
    await grower.register(credentials);
    await grower.phone.setOffline(true);
    await recordSeason(grower);
    await grower.phone.setOffline(false);
    await grower.waitUntilSynced();

    const secondGrower = new Grower(await launchPhone(), language);
    await secondGrower.signIn(credentials);
    await secondGrower.phone.setOffline(true);
    await verifyReports(secondGrower);
  });
}
