import QRCode from 'qrcode';

import type { LabelSheet, PrintedLabel } from '@/db/queries/labels';
import { createRange } from '@/domain/collections';
import {
  countLabelPages,
  countLabelsPerPage,
  encodeLabel,
  LABEL_GRIDS,
  type PrintedLabelType,
} from '@/domain/labels';
import { formatTunnelName } from '@/i18n/formatters';
import { lightColors } from '@/theme/colors';
import type { Language } from '@/types/records';

import { Html, html } from './html';
import type { Report } from './layout';

/** Less than the printable height, so that a printer with wider margins adds no blank page. */
const GRID_HEIGHT_MM = 240;

const LABEL_SIZES: Record<PrintedLabelType, { qrCodeMm: number; fontPt: number }> = {
  bag: { qrCodeMm: 30, fontPt: 10 },
  row: { qrCodeMm: 44, fontPt: 17 },
  tunnel: { qrCodeMm: 160, fontPt: 56 },
};

function buildStyles(type: PrintedLabelType): string {
  const { columnCount, rowCount } = LABEL_GRIDS[type];
  const { qrCodeMm, fontPt } = LABEL_SIZES[type];
  return `
    section + section { break-before: page; }
    .page-header { display: flex; justify-content: space-between; gap: 6mm; margin: 0 0 3mm; }
    .grid { display: grid; grid-template-columns: repeat(${columnCount}, minmax(0, 1fr));
      grid-auto-rows: ${GRID_HEIGHT_MM / rowCount}mm; padding: 1px; }
    .label { display: flex; flex-direction: column; align-items: center; justify-content: center;
      margin: -1px 0 0 -1px; border: 1px solid ${lightColors.tabInactive}; }
    .label svg { flex: none; width: ${qrCodeMm}mm; height: ${qrCodeMm}mm; }
    .label b { max-width: 94%; font-size: ${fontPt}pt; line-height: 1.15; text-align: center; }`;
}

async function renderLabel(type: PrintedLabelType, { id, code }: PrintedLabel): Promise<Html> {
  // An explicit mode and mask skip the encoder's two searches, which take most of its time.
  const svg = await QRCode.toString([{ data: encodeLabel({ type, id }), mode: 'alphanumeric' }], {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    maskPattern: 0,
  });
  return html`<div class="label">${new Html(svg)}<b>${code}</b></div>`;
}

export async function buildLabelReport(
  { type, tunnel, labels }: LabelSheet,
  { farmName, language }: { farmName: string; language: Language },
): Promise<Report> {
  const title = formatTunnelName(tunnel);
  const cells = await Promise.all(labels.map((label) => renderLabel(type, label)));
  const labelsPerPage = countLabelsPerPage(type);
  const pageCount = countLabelPages(type, labels.length);
  const pages = createRange(0, pageCount).map(
    (pageIndex) =>
      html`<section>
        <p class="page-header">
          <span class="farm-name">${farmName}</span>
          <span class="muted">${title} · ${pageIndex + 1}/${pageCount}</span>
        </p>
        <div class="grid">
          ${cells.slice(pageIndex * labelsPerPage, (pageIndex + 1) * labelsPerPage)}
        </div>
      </section>`,
  );
  return { title, language, body: pages, styles: buildStyles(type) };
}
