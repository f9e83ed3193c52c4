import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '../documents';

/** In points. expo-print defaults to US Letter. */
const A4_SIZE = { width: 595, height: 842 };

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const documents: DocumentService = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_SIZE });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
