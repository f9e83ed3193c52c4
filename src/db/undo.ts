import { groupBy, indexById } from '@/domain/collections';
import { RuleError } from '@/domain/ruleError';
import type { Instant, RecordType } from '@/types/records';

import { listRecordsByIds } from './queries/records';
import { recordTables, type StoredRecord } from './recordTables';
import { isInList } from './sql';
import { completeTransaction } from './transaction';
import type { Command, Transaction } from './types';

interface WrittenRecord {
  type: RecordType;
  id: string;
  /** Undefined for a record that the command created. */
  previous: StoredRecord<RecordType> | undefined;
}

/** What a command wrote, and the `updatedAt` that it left on each record. */
export interface UndoLog {
  records: WrittenRecord[];
  updatedAtById: Map<string, Instant>;
}

async function getUpdatedAtById(
  { db }: Transaction,
  records: WrittenRecord[],
): Promise<Map<string, Instant>> {
  const updatedAtById = new Map<string, Instant>();
  for (const [type, group] of groupBy(records, (record) => record.type)) {
    const table = recordTables[type];
    const ids = group.map((record) => record.id);
    const rows = await db
      .select({ id: table.id, updatedAt: table.updatedAt })
      .from(table)
      .where(isInList(table.id, ids));
    rows.forEach((row) => updatedAtById.set(row.id, row.updatedAt));
  }
  return updatedAtById;
}

/** Runs `command` and keeps the previous version of every record that it writes. */
export async function runWithUndoLog<Result>(
  transaction: Transaction,
  command: Command<Result>,
): Promise<{ result: Result; undoLog: UndoLog }> {
  const writtenById = new Map<string, WrittenRecord>();

  async function captureRecords(type: RecordType, rows: readonly { id: string }[]): Promise<void> {
    const ids = rows.map((row) => row.id).filter((id) => !writtenById.has(id));
    const previousById = indexById(await listRecordsByIds(transaction.db, type, ids));
    ids.forEach((id) => writtenById.set(id, { type, id, previous: previousById.get(id) }));
  }

  const result = await command(
    completeTransaction({
      ...transaction,
      async createMany(type, records) {
        const rows = records.map((record) => ({
          ...record,
          id: record.id ?? transaction.createId(),
        }));
        await captureRecords(type, rows);
        return transaction.createMany(type, rows);
      },
      async updateMany(type, changes) {
        await captureRecords(type, changes);
        await transaction.updateMany(type, changes);
      },
    }),
  );
  const records = [...writtenById.values()];
  return {
    result,
    undoLog: { records, updatedAtById: await getUpdatedAtById(transaction, records) },
  };
}

/** Reverts a command as a new edit. It is refused when any of its records has changed since. */
export async function undoCommand(
  transaction: Transaction,
  { records, updatedAtById }: UndoLog,
): Promise<void> {
  const currentUpdatedAtById = await getUpdatedAtById(transaction, records);
  if (records.some(({ id }) => currentUpdatedAtById.get(id) !== updatedAtById.get(id))) {
    throw new RuleError('common.errors.undoOutdated');
  }
  for (const [type, group] of groupBy(records, (record) => record.type)) {
    await transaction.updateMany(
      type,
      group.map(({ id, previous }) => previous ?? { id, deleted: true }),
    );
  }
}
