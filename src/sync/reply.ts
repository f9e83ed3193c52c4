import { updateSyncState } from '@/db/commands/serverRecords';
import { enqueueAllRecords } from '@/db/commands/syncQueue';
import { getSyncState } from '@/db/queries/syncState';
import type { Transaction } from '@/db/types';

/**
 * Stores the epoch and clock offset of a reply, and returns whether its content may be applied.
 * A new epoch means that the server was restored from a backup, so everything is sent again.
 */
export async function acceptReply(
  { db, now }: Transaction,
  reply: { epoch: string; serverTime: string },
): Promise<boolean> {
  const { epoch } = await getSyncState(db);
  await updateSyncState(db, {
    epoch: reply.epoch,
    clockOffsetMs: Date.parse(reply.serverTime) - Date.parse(now),
  });
  if (epoch === null || epoch === reply.epoch) return true;

  await updateSyncState(db, { cursor: null });
  await enqueueAllRecords(db);
  return false;
}
