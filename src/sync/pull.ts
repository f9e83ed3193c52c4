import type { SyncTransport } from '@/api/sync';
import { storeServerRecords, updateSyncState } from '@/db/commands/serverRecords';
import type { FarmDatabase } from '@/db/database';
import { getSyncState } from '@/db/queries/syncState';

import type { AdaptivePageSize } from './pageSize';
import { acceptReply } from './reply';

export interface PullResult {
  recordCount: number;
  isComplete: boolean;
}

/** Pulls one page, and commits it together with its cursor. */
export async function pullPage(
  database: FarmDatabase,
  transport: SyncTransport,
  pageSize: AdaptivePageSize,
): Promise<PullResult> {
  const { cursor } = await database.read(getSyncState);
  const response = await transport
    .pull({ since: cursor ?? undefined, limit: pageSize.value })
    .catch((error: unknown) => {
      pageSize.recordFailure(error, pageSize.value);
      throw error;
    });
  pageSize.recordSuccess();

  return database.write(async (transaction) => {
    if (!(await acceptReply(transaction, response))) return { recordCount: 0, isComplete: false };
    const isComplete = !response.hasMore;
    await storeServerRecords(transaction.db, response.records);
    await updateSyncState(transaction.db, {
      cursor: response.cursor,
      lastSyncedAt: isComplete ? transaction.now : undefined,
    });
    return { recordCount: response.records.length, isComplete };
  });
}
