import { MINUTE_MS } from '@/domain/dates';

const FIRST_DELAY_MS = 4000;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. `jitter`, from 0 to 1, spreads it over the upper half of that. */
export function calculateBackoffMs(failureCount: number, jitter: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + jitter)) / 2;
}
