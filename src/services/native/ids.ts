import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

import type { IdGenerator } from '../clock';

export const ids: IdGenerator = {
  // Hermes has no global `crypto` for uuid to use.
  createId: () => v7({ random: getRandomValues(new Uint8Array(16)) }),
};
