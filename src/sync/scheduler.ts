import { MINUTE_MS } from '@/domain/dates';

import { calculateBackoffMs } from './backoff';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
const WRITE_DELAY_MS = 400;

export type SyncPhase = 'idle' | 'syncing' | 'failed';

interface SchedulerOptions {
  runSync: () => Promise<void>;
  /** False while the phone is offline or its session has expired. */
  canSync: () => boolean;
  onPhaseChange: (phase: SyncPhase) => void;
  onError: (error: unknown) => void;
}

/** Decides when to sync: on request, after a write, on an interval, and with backoff on failure. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRunning = false;
  private isRerunRequested = false;
  private isStopped = false;

  constructor(private readonly options: SchedulerOptions) {}

  /** Syncs now, or right after the running sync. */
  requestSync(): void {
    if (this.isStopped || !this.options.canSync()) return;
    if (this.isRunning) this.isRerunRequested = true;
    else void this.runSync();
  }

  /** Syncs shortly, so that a burst of writes shares one push. */
  notifyWrite(): void {
    if (this.isStopped) return;
    this.writeTimer ??= setTimeout(() => {
      this.writeTimer = undefined;
      this.requestSync();
    }, WRITE_DELAY_MS);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    clearTimeout(this.writeTimer);
  }

  private async runSync(): Promise<void> {
    clearTimeout(this.timer);
    this.isRunning = true;
    this.isRerunRequested = false;
    this.options.onPhaseChange('syncing');
    try {
      await this.options.runSync();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      if (!this.isStopped) this.options.onError(error);
    }
    this.isRunning = false;
    if (this.isStopped) return;
    this.options.onPhaseChange(this.failureCount === 0 ? 'idle' : 'failed');
    this.timer = setTimeout(() => this.requestSync(), this.getNextDelayMs());
  }

  private getNextDelayMs(): number {
    if (this.failureCount > 0) return calculateBackoffMs(this.failureCount, Math.random());
    return this.isRerunRequested ? 0 : SYNC_INTERVAL_MS;
  }
}
