import { desc, eq, gt } from 'drizzle-orm';

import { listPickings } from '@/db/queries/harvests';
import { applications, audits, batches } from '@/db/schema';
import type { Db } from '@/db/types';
import { deriveItemId } from '@/domain/audits';
import type { QuestionKey } from '@/domain/auditTemplate';
import { REGISTER_TYPES } from '@/domain/registers';
import type { Translate } from '@/i18n';
import type { AuditSection } from '@/types/features/audits';
import type { AuditStatus } from '@/types/records';

import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { findId, type ScreenCase } from '../support/screenCase';

const selectAudit = (status: AuditStatus, section?: AuditSection) => async (db: Db) => ({
  auditId: await findId(db, 'audit', eq(audits.status, status)),
  section,
});

const selectDraftItem = (questionKey: QuestionKey) => async (db: Db) => {
  const { auditId } = await selectAudit('draft')(db);
  return { auditId, itemId: deriveItemId(auditId, questionKey) };
};

async function selectPicking(db: Db) {
  const batchId = await findId(db, 'batch', eq(batches.name, 'Red pepper'));
  const [picking] = await listPickings(db, { batchId }, 1);
  return { pickingId: picking!.pickingId };
}

async function selectSprayedLot(db: Db) {
  const [spray] = await db
    .select()
    .from(applications)
    .where(gt(applications.phiDays, 0))
    .orderBy(desc(applications.appliedAt))
    .limit(1);
  return { lotId: spray!.lotId };
}

/** Makes the stand-in's next download throw, and takes the report of that error off the log. */
async function failExport(phone: Phone, t: Translate) {
  await phone.page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('ENOSPC');
    };
  });
  await phone.tapButton(t('dataExport.action'));
  await phone.getButton(t('common.retry')).waitFor();
  expect(phone.consoleErrors.pop()).toContain('ENOSPC');
}

export const complianceScreens: ScreenCase[] = [
  {
    name: 'record-tiles',
    route: 'Tabs',
    params: { screen: 'More' },
    prepare: (phone, t) => phone.getButton(t('registers.title')).scrollIntoViewIfNeeded(),
  },
  { name: 'audits', route: 'Audits' },
  { name: 'audit-form', route: 'AuditForm' },
  { name: 'audit-draft', route: 'Audit', params: selectAudit('draft') },
  { name: 'audit-final', route: 'Audit', params: selectAudit('final') },
  { name: 'audit-section', route: 'AuditSection', params: selectAudit('draft', 'site') },
  {
    name: 'audit-evidence',
    route: 'AuditSection',
    params: selectAudit('draft', 'seed'),
    prepare: (phone, t) => phone.getButton(t('tasks.add')).scrollIntoViewIfNeeded(),
  },
  { name: 'audit-section-final', route: 'AuditSection', params: selectAudit('final', 'water') },
  { name: 'audit-note-form', route: 'AuditNoteForm', params: selectDraftItem('tunnelCovers') },
  { name: 'audit-task-form', route: 'AuditTaskForm', params: selectDraftItem('seedLots') },
  {
    name: 'export-language',
    route: 'Audit',
    params: selectAudit('final'),
    prepare: (phone, t) => phone.tapButton(t('dataExport.document.pdf')),
  },
  { name: 'registers', route: 'Registers' },
  ...REGISTER_TYPES.map((type): ScreenCase => ({
    name: `${type}-register`,
    route: 'RegisterLines',
    params: { type },
  })),
  { name: 'trace', route: 'Trace', params: selectPicking },
  {
    name: 'trace-applications',
    route: 'Trace',
    params: selectPicking,
    prepare: (phone) =>
      phone.page.getByRole('radiogroup').evaluate((element) => element.scrollIntoView()),
  },
  { name: 'lot-trace', route: 'LotTrace', params: selectSprayedLot },
  { name: 'data-export', route: 'DataExport' },
  { name: 'export-failed', farm: 'empty', route: 'DataExport', prepare: failExport },
  { name: 'audits-empty', farm: 'empty', route: 'Audits' },
  { name: 'register-empty', farm: 'empty', route: 'RegisterLines', params: { type: 'pesticide' } },
];
