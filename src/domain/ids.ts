import { parse, v5 } from 'uuid';

import type { RecordType } from '@/types/records';

const NAMESPACE = parse('b1f6a7c2-3d94-4e58-a0c7-52e8d41f9b36');

/** Returns the same id on every phone, so that a record created on two of them merges. */
export function deriveId(type: RecordType, ...keyParts: (string | number)[]): string {
  return v5([type, ...keyParts].join(':'), NAMESPACE);
}
