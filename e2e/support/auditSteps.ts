import { expect } from '@playwright/test';

import { AUDIT_QUESTIONS, AUDIT_SECTIONS } from '@/domain/auditTemplate';

import type { Grower } from './grower';

export async function openTrace(grower: Grower, batchName: string) {
  const { phone, t } = grower;
  await grower.openTile(t('harvests.title'));
  await phone.tapButton(batchName);
  await phone.getText(t('harvests.traceHint')).click();
}

export async function openPesticideRegister(grower: Grower) {
  const { phone, t } = grower;
  await grower.openTile(t('registers.title'));
  await phone.tapButton(t('registers.types.pesticide.title'));
}

export async function startAudit(grower: Grower, auditorName: string) {
  const { phone, t } = grower;
  await grower.openTile(t('audits.title'));
  await phone.tapButton(t('audits.add'));
  await phone.fillField(t('audits.auditor'), auditorName);
  await phone.tapButton(t('audits.start'));
}

/** Answers every question of the open audit with Yes. */
export async function answerAudit({ phone, t }: Grower) {
  for (const [index, section] of AUDIT_SECTIONS.entries()) {
    await phone.tapButton(t(index === 0 ? 'common.continue' : 'audits.nextSection'));
    for (const { number } of AUDIT_QUESTIONS.filter((question) => question.section === section)) {
      await phone.page
        .getByRole('radiogroup', { name: new RegExp(`^${number}\\.`) })
        .getByRole('radio', { name: t('audits.answers.yes') })
        .click();
    }
  }
  await phone.tapButton(t('common.done'));
}

export async function finalizeAudit({ phone, t }: Grower) {
  await phone.tapButton(t('audits.finalize.action'));
  await phone.tapButton(t('audits.finalize.confirm'));
  await expect(phone.getText(t('audits.locked'))).toBeVisible();
}
