import { fromByteArray } from 'base64-js';

import type { FontService } from '@/services/fonts';

import { renderDocument, type Report } from './layout';

const FAMILIES = ['Inter', 'NotoSansSinhala', 'NotoSansTamil'] as const;
const WEIGHTS = ['400Regular', '700Bold'] as const;

/** Returns the report as HTML with its fonts inline, so it prints the same on every phone. */
export async function renderWithFonts(
  report: Report,
  fonts: Pick<FontService, 'readFontFile'>,
): Promise<string> {
  let fontFaces = '';
  for (const family of FAMILIES) {
    for (const weight of WEIGHTS) {
      const data = fromByteArray(await fonts.readFontFile(`${family}_${weight}`));
      fontFaces += `@font-face { font-family: ${family}; font-weight: ${parseInt(weight, 10)}; src: url(data:font/ttf;base64,${data}); }`;
    }
  }
  return renderDocument(report, fontFaces);
}
