import { getChecklist, type Checklist, type ChecklistItem } from '@/db/queries/audits';
import { AUDIT_ANSWERS, scoreAnswers } from '@/domain/audits';
import { groupBy } from '@/domain/collections';
import { joinParts } from '@/i18n/formatters';
import { lightColors } from '@/theme/colors';

import { describeScore, describeTaskState, formatAnswerCount } from './auditLabels';
import type { ExportContext, ExportedDocument, Locale } from './context';
import { html, type Html } from './html';
import { loadInlinePhotos, type PhotoSource } from './inlinePhotos';
import { createRecordPdf, renderFacts } from './recordReport';

type DataUris = ReadonlyMap<string, string | null>;

const { border, error, errorContainer, input, muted, primary, primaryContainer, text } =
  lightColors;

const STYLES = `
.watermark { position: fixed; top: 42%; width: 100%; text-align: center; font-size: 72pt; font-weight: 700;
  color: ${error}; opacity: 0.1; transform: rotate(-30deg); }
.item { display: flex; align-items: baseline; gap: 3mm; padding: 2mm 0; border-top: 0.2mm solid ${border}; break-inside: avoid; }
.item > div { flex: 1; min-width: 0; }
.item p { margin: 1mm 0 0; }
.number { width: 6mm; color: ${muted}; }
.answer { width: 28mm; padding: 0.8mm 1mm; border-radius: 4mm; text-align: center; font-size: 8.5pt; background: ${input}; }
.answer.yes { color: ${primary}; background: ${primaryContainer}; }
.answer.no { color: ${error}; background: ${errorContainer}; }
.answer.none { font-weight: 400; color: ${muted}; background: none; border: 0.2mm dashed ${muted}; }
.note { padding-left: 2mm; border-left: 0.6mm solid ${muted}; white-space: pre-wrap; }
.item img { max-width: 58mm; max-height: 48mm; margin: 2mm 2mm 0 0; border-radius: 2mm; vertical-align: top; }
.signatures { break-before: avoid; break-inside: avoid; }
.signatures div { display: flex; gap: 8mm; margin-top: 16mm; }
.signatures span { flex: 1; padding-top: 1mm; border-top: 0.3mm solid ${text}; }`;

function renderOverview({ t, formatters }: Locale, { audit, items }: Checklist): Html {
  const score = scoreAnswers(items);
  const counts = AUDIT_ANSWERS.map((answer) => formatAnswerCount(t, score.answerCounts, answer));
  const status =
    audit.status === 'draft'
      ? html`<span class="alert">${t('audits.report.draftMark')}</span>`
      : joinParts(
          t('audits.statuses.final'),
          audit.finalizedAt && formatters.formatFullInstant(audit.finalizedAt),
        );
  return renderFacts([
    { label: t('audits.report.status'), value: status },
    { label: t('common.date'), value: formatters.formatFullDate(audit.date) },
    { label: t('audits.auditor'), value: audit.auditor ?? t('applications.notRecorded') },
    {
      label: t('audits.report.answers'),
      value: html`<b>${describeScore(t, score)}</b>
        <p>${joinParts(...counts)}</p>`,
    },
  ]);
}

function renderItem(locale: Locale, item: ChecklistItem, dataUris: DataUris): Html {
  const { t } = locale;
  const { number, questionKey, note, task, photoIds } = item;
  const answer = item.answer ?? 'none';
  const taskText =
    task && `${t('tasks.task')}: ${joinParts(task.title, describeTaskState(locale, task))}`;
  const photos = [...photoIds].reverse().map((photoId) => {
    const dataUri = dataUris.get(photoId);
    return dataUri
      ? html`<img src="${dataUri}" alt="${t('photos.photo')}" />`
      : html`<p class="muted">${t('audits.report.photoMissing')}</p>`;
  });
  const details = [
    note && html`<p class="note">${note}</p>`,
    taskText && html`<p class="muted">${taskText}</p>`,
    html`<div>${photos}</div>`,
  ];
  return html`<div class="item">
    <span class="number">${number}.</span>
    <div>${t(`audits.questions.${questionKey}`)}${details}</div>
    <b class="answer ${answer}">${t(`audits.answers.${answer}`)}</b>
  </div>`;
}

function renderSignatures({ t }: Locale): Html {
  const lines = [t('audits.auditor'), t('audits.report.manager')].map(
    (role) =>
      html`<div>
        <span>${role}</span><span>${t('audits.report.signature')}</span
        ><span>${t('common.date')}</span>
      </div>`,
  );
  return html`<section class="signatures">
    <p class="muted">${t('audits.disclaimer')}</p>
    ${lines}
  </section>`;
}

export async function buildAuditPdf(
  context: ExportContext,
  photoSource: PhotoSource,
  auditId: string,
): Promise<ExportedDocument> {
  const { t, database, reportProgress } = context;
  const checklist = await database.read((db) => getChecklist(db, auditId));
  const { audit, items } = checklist;
  const isDraft = audit.status === 'draft';
  const photoIds = items.flatMap((item) => item.photoIds);
  const dataUris = await loadInlinePhotos(photoSource, photoIds, reportProgress);
  const sections = [...groupBy(items, (item) => item.section)].map(([section, sectionItems]) => [
    html`<h2>${t(`audits.sections.${section}`)}</h2>`,
    sectionItems.map((item) => renderItem(context, item, dataUris)),
  ]);
  return createRecordPdf(context, {
    title: t('audits.selfCheck'),
    fileName: `gap-self-check-${audit.date}${isDraft ? '-draft' : ''}.pdf`,
    body: [
      isDraft && html`<div class="watermark">${t('audits.report.draftMark')}</div>`,
      renderOverview(context, checklist),
      sections,
      renderSignatures(context),
    ],
    styles: STYLES,
  });
}
