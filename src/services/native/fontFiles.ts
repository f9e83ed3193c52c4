import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FontName } from '../fonts';
import { FONT_ASSETS } from './fonts';

export async function readFontFile(name: FontName): Promise<Uint8Array> {
  // In a release build this copies the bundled asset to the cache, and needs no network.
  const { localUri } = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
  if (!localUri) throw new Error(`Font asset ${name} has no local URI`);
  return new File(localUri).bytes();
}
