import type { DocumentService, SharedFile } from '@/services/documents';

function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

function createButton(textContent: string, onclick: () => void): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), { textContent, onclick });
  button.style.padding = '12px 16px';
  return button;
}

function showReport(label: string, html: string, fileName: string): void {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: label });
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: fileName });
  dialog.style.cssText = 'width: 95vw; height: 90vh; font-family: sans-serif';
  frame.style.cssText = 'width: 100%; height: calc(100% - 56px); background: white';
  dialog.append(
    createButton('Print', () => frame.contentWindow?.print()),
    createButton('Download', () =>
      downloadFile({
        fileName: `${fileName}.html`,
        mimeType: 'text/html',
        bytes: new TextEncoder().encode(html),
      }),
    ),
    createButton('Close', () => dialog.close()),
    frame,
  );
  dialog.onclose = () => dialog.remove();
  document.body.append(dialog);
  dialog.showModal();
}

/** Shows the HTML that a phone would print or share as a PDF. */
export const documents: DocumentService = {
  printHtml: async (html) => showReport('Print dialog', html, 'document'),
  sharePdf: async (html, fileName) => showReport('Share sheet', html, fileName),
  shareFile: async (file) => downloadFile(file),
};
