import { Mutex } from 'async-mutex';

import type { SyncTransport } from '@/api/sync';
import type { FarmDatabase } from '@/db/database';

import { AdaptivePageSize } from './pageSize';
import { pullPage } from './pull';
import { pushPage } from './push';

const MAX_PUSH_PAGE_SIZE = 1000;
export const MAX_PULL_PAGE_SIZE = 1000;

/** Exchanges records with the server. A failed sync rejects and leaves the queue as it was. */
export class SyncEngine {
  private readonly mutex = new Mutex();
  private readonly pushPageSize = new AdaptivePageSize(MAX_PUSH_PAGE_SIZE);
  private readonly pullPageSize = new AdaptivePageSize(MAX_PULL_PAGE_SIZE);

  constructor(
    private readonly database: FarmDatabase,
    private readonly transport: SyncTransport,
  ) {}

  /** Pushes, then pulls. Edits made during a long download are pushed between its pages. */
  synchronize(onProgress?: (pulledCount: number) => void): Promise<void> {
    return this.mutex.runExclusive(async () => {
      let pulledCount = 0;
      let isComplete = false;
      while (!isComplete) {
        if (await pushPage(this.database, this.transport, this.pushPageSize)) continue;
        const result = await pullPage(this.database, this.transport, this.pullPageSize);
        isComplete = result.isComplete;
        pulledCount += result.recordCount;
        onProgress?.(pulledCount);
      }
    });
  }
}
