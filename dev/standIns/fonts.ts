import { Asset } from 'expo-asset';

import type { FontService } from '@/services/fonts';
import { FONT_ASSETS, loadFonts } from '@/services/native/fonts';

const fontFiles = new Map<string, Uint8Array>();

/** Downloads the files at start, because a phone has them without a connection too. */
export const fonts: FontService = {
  async loadFonts() {
    await loadFonts();
    for (const [name, asset] of Object.entries(FONT_ASSETS)) {
      const response = await fetch(Asset.fromModule(asset).uri);
      fontFiles.set(name, new Uint8Array(await response.arrayBuffer()));
    }
  },
  async readFontFile(name) {
    const file = fontFiles.get(name);
    if (!file) throw new Error(`Font ${name} is not loaded`);
    return file;
  },
};
