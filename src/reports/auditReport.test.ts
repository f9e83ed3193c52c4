import { finalizeAudit, saveItemNote } from '@/db/commands/audits';
import { encodeDataUri } from '@dev/node/services';
import { buildAudit, repeatAnswers } from '@dev/testing/auditBuilders';
import { createExportContext, getReportText } from '@dev/testing/exports';
import { createTestPhone } from '@dev/testing/testPhone';

import { buildAuditPdf } from './auditReport';
import { renderDocument } from './layout';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

function exportAudit(auditId, exportingPhone = phone) {
  const { photoStore, services } = exportingPhone;
  return buildAuditPdf(
    createExportContext(exportingPhone),
    { photoStore, images: services.images },
    auditId,
  );
}

async function exportDraftText(answerCounts = {}) {
  return getReportText(
    await exportAudit(await phone.write(buildAudit, repeatAnswers(answerCounts))),
  );
}

async function exportFinalText() {
  const auditId = await phone.write(buildAudit, repeatAnswers({ yes: 40 }));
  await phone.write(finalizeAudit, auditId);
  return getReportText(await exportAudit(auditId));
}

async function buildAuditWithNote(input) {
  const auditId = await phone.write(buildAudit);
  await phone.write(
    saveItemNote,
    { auditId, questionKey: 'siteHazards' },
    { note: null, ...input },
  );
  return auditId;
}

async function buildAuditWithPhoto() {
  const photoId = await phone.photoStore.importImage(encodeDataUri(Uint8Array.of(1, 2, 3)));
  return buildAuditWithNote({ photos: { addedIds: [photoId], removedIds: [] } });
}

test('the score leaves out N/A and names the unanswered questions', async () => {
  expect(await exportDraftText({ yes: 30, no: 2, na: 4 })).toContain(
    '30 of 36 applicable, 4 unanswered',
  );
});

test('unanswered questions are printed too', async () => {
  expect((await exportDraftText()).match(/\? Unanswered/g)).toHaveLength(40);
});

test('a draft is marked', async () => {
  expect(await exportDraftText()).toContain('DRAFT');
});

test('a final audit has no draft mark', async () => {
  expect(await exportFinalText()).not.toContain('DRAFT');
});

test('40 times Yes is not called a pass', async () => {
  expect(await exportFinalText()).not.toMatch(/pass/i);
});

test('there are signature lines for the checker and the manager', async () => {
  expect(await exportFinalText()).toContain(
    'Checked by Signature Date Farm owner or manager Signature Date',
  );
});

test('markup in a note is printed as text', async () => {
  const auditId = await buildAuditWithNote({ note: '<b>ශ්‍රී' });
  expect(getReportText(await exportAudit(auditId))).toContain('&lt;b&gt;ශ්‍රී');
});

test('a photo is embedded as a data URI', async () => {
  const { report } = await exportAudit(await buildAuditWithPhoto());
  expect(renderDocument(report, '')).toContain('src="data:image/jpeg;base64,AQID"');
});

test('a photo that cannot be downloaded prints as a note', async () => {
  const auditId = await buildAuditWithPhoto();
  const offlinePhone = await phone.addPhone();
  offlinePhone.interceptRequests(() => Promise.reject(new Error('Network Error')));
  expect(getReportText(await exportAudit(auditId, offlinePhone))).toContain(
    'A photo is not available on this phone.',
  );
});
