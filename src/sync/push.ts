import { ApiError } from '@/api/errors';
import type { SyncTransport } from '@/api/sync';
import {
  storeMissingRecords,
  storeServerRecords,
  updateSyncState,
} from '@/db/commands/serverRecords';
import { deleteQueueEntries, rejectQueueEntries } from '@/db/commands/syncQueue';
import type { FarmDatabase } from '@/db/database';
import { getQueuePage } from '@/db/queries/syncQueue';
import { getSyncState } from '@/db/queries/syncState';
import type { Transaction } from '@/db/types';
import type { PushResponse } from '@/types/sync';

import type { AdaptivePageSize } from './pageSize';
import { acceptReply } from './reply';

/** A row edited during the request has a new queue entry, so it stays queued and unchanged. */
async function applyPushResponse(
  transaction: Transaction,
  sequences: number[],
  response: PushResponse,
): Promise<void> {
  if (!(await acceptReply(transaction, response))) return;
  const { db } = transaction;
  const { results, previousCursor, cursor } = response;

  for (const { id, error } of results) {
    if (error) await rejectQueueEntries(db, sequences, error, id);
  }
  await deleteQueueEntries(db, sequences);
  await storeServerRecords(
    db,
    results.flatMap((result) => result.record ?? []),
  );
  await storeMissingRecords(
    db,
    results.flatMap((result) => result.history ?? []),
  );

  // Nothing else was written since the last pull, so the phone need not download its own writes.
  if (previousCursor === (await getSyncState(db)).cursor) await updateSyncState(db, { cursor });
}

/** Pushes one page of the queue. Returns false when there was nothing to push. */
export async function pushPage(
  database: FarmDatabase,
  transport: SyncTransport,
  pageSize: AdaptivePageSize,
): Promise<boolean> {
  const { sequences, recordsJson } = await database.read((db) => getQueuePage(db, pageSize.value));
  if (sequences.length === 0) return false;
  const { deviceId } = await database.read(getSyncState);

  try {
    const response = await transport.push(deviceId, recordsJson);
    await database.write((transaction) => applyPushResponse(transaction, sequences, response));
    pageSize.recordSuccess();
  } catch (error) {
    pageSize.recordFailure(error, sequences.length);
    if (!(error instanceof ApiError && error.isRejection)) throw error;
    const canSplitPage = error.status === 413 && sequences.length > 1;
    if (!canSplitPage) await database.write(({ db }) => rejectQueueEntries(db, sequences, error));
  }
  return true;
}
