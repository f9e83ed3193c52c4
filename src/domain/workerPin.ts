import type { Instant } from '@/types/records';

import { MINUTE_MS, toInstant } from './dates';

export const PIN_LENGTH = 4;

const UNDELAYED_ATTEMPT_COUNT = 5;
/** A changed clock skips a delay, so the total is limited too. */
const MAX_ATTEMPT_COUNT = 10;
const RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface PinAttempts {
  failureCount: number;
  lastFailedAt: Instant | null;
}

export type PinAccess =
  | { status: 'open'; remainingCount: number }
  | { status: 'delayed'; retryAt: Instant }
  /** Only the account's password ends worker mode. */
  | { status: 'locked' };

export function getPinAccess({ failureCount, lastFailedAt }: PinAttempts, now: Instant): PinAccess {
  if (failureCount >= MAX_ATTEMPT_COUNT) return { status: 'locked' };
  if (lastFailedAt && failureCount >= UNDELAYED_ATTEMPT_COUNT) {
    const retryAt = toInstant(Date.parse(lastFailedAt) + RETRY_DELAY_MS);
    if (now < retryAt) return { status: 'delayed', retryAt };
  }
  return { status: 'open', remainingCount: MAX_ATTEMPT_COUNT - failureCount };
}
