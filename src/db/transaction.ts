import { sql, type SQL } from 'drizzle-orm';

import { toCalendarDate, toInstant } from '@/domain/dates';
import type { Clock, IdGenerator } from '@/services/clock';
import type { Instant, RecordType } from '@/types/records';

import { updateRows, upsertRows } from './bulkWrite';
import { enqueueRecords } from './commands/syncQueue';
import { getSyncState } from './queries/syncState';
import { recordTables } from './recordTables';
import type { Db, RecordChanges, Transaction } from './types';

interface TransactionOptions {
  db: Db;
  clock: Clock;
  ids: IdGenerator;
  baseCursor: string | undefined;
  onEnqueue: () => void;
}

type BulkTransaction = Omit<Transaction, 'create' | 'update' | 'save' | 'delete'>;

/** Returns `serverNow`, or 1 ms after the row's `updatedAt` if that is later. */
function buildNextUpdatedAt(type: RecordType, serverNow: Instant): SQL {
  const { updatedAt } = recordTables[type];
  return sql`max(${serverNow}, strftime('%Y-%m-%dT%H:%M:%fZ', ${updatedAt}, '+0.001 seconds'))`;
}

/**
 * An edit is not based on a revision that arrived after `baseCursor`. Without that revision the
 * server sees a conflict, and keeps the other phone's version in history.
 */
function buildBaseRevision(type: RecordType, baseCursor: string | undefined): SQL {
  const { revision } = recordTables[type];
  return sql`iif(${revision} > ${baseCursor ?? null}, null, ${revision})`;
}

/** Derives the remaining writes from `createMany` and `updateMany`. */
export function completeTransaction(bulk: BulkTransaction): Transaction {
  const transaction: Transaction = {
    ...bulk,
    async create(type, record) {
      const id = record.id ?? bulk.createId();
      await bulk.createMany(type, [{ ...record, id }]);
      return id;
    },
    update: (type, id, changes) => bulk.updateMany(type, [{ ...changes, id }]),
    async save(type, id, fields) {
      if (id === undefined) return transaction.create(type, fields);
      await transaction.update(type, id, fields as RecordChanges<typeof type>);
      return id;
    },
    delete: (type, ids) =>
      bulk.updateMany(
        type,
        ids.map((id) => ({ id, deleted: true })),
      ),
  };
  return transaction;
}

export function createTransaction({
  db,
  clock,
  ids,
  baseCursor,
  onEnqueue,
}: TransactionOptions): Transaction {
  const nowMs = clock.now();

  async function getServerNow(): Promise<Instant> {
    return toInstant(nowMs + (await getSyncState(db)).clockOffsetMs);
  }

  async function enqueueRows(type: RecordType, rows: readonly { id: string }[]): Promise<string[]> {
    const recordIds = rows.map((row) => row.id);
    await enqueueRecords(db, type, recordIds);
    onEnqueue();
    return recordIds;
  }

  return completeTransaction({
    db,
    now: toInstant(nowMs),
    today: toCalendarDate(nowMs),
    createId: () => ids.createId(),

    async createMany(type, records) {
      if (records.length === 0) return [];
      const serverNow = await getServerNow();
      const rows = records.map((record) => ({
        ...record,
        id: record.id ?? ids.createId(),
        createdAt: serverNow,
        updatedAt: serverNow,
        deleted: false,
        generated: record.generated ?? false,
        revision: null,
      }));
      await upsertRows(db, type, rows, {
        set: {
          updatedAt: buildNextUpdatedAt(type, serverNow),
          revision: buildBaseRevision(type, baseCursor),
        },
      });
      return enqueueRows(type, rows);
    },

    async updateMany(type, changes) {
      if (changes.length === 0) return;
      const updatedAt = buildNextUpdatedAt(type, await getServerNow());
      const revision = buildBaseRevision(type, baseCursor);
      await updateRows(db, type, changes, { updatedAt, revision, generated: sql`0` });
      await enqueueRows(type, changes);
    },
  });
}
