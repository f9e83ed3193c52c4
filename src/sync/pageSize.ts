import { ApiError, hasStatus } from '@/api/errors';

/** A page size that halves when a page is too large for the connection, and recovers slowly. */
export class AdaptivePageSize {
  value: number;

  constructor(private readonly maxValue: number) {
    this.value = maxValue;
  }

  recordSuccess(): void {
    this.value = Math.min(this.maxValue, Math.ceil(this.value * 1.1));
  }

  recordFailure(error: unknown, attemptedSize: number): void {
    const isTimeout = error instanceof ApiError && error.code === 'timeout';
    if (isTimeout || hasStatus(error, 413)) this.value = Math.ceil(attemptedSize / 2);
  }
}
