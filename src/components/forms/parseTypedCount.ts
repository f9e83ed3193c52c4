import type { Translate } from '@/i18n';

import { FieldError, parseNumberField } from './fieldRules';

/** Reads a count for a live preview. Returns `null` while `input` is not a positive integer. */
export function parseTypedCount(t: Translate, input: string): number | null {
  try {
    return parseNumberField(t, input, { isPositive: true });
  } catch (error) {
    if (error instanceof FieldError) return null;
    throw error;
  }
}
