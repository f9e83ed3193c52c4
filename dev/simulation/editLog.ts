import { findRecord } from '@/db/queries/records';
import type { StoredRecord } from '@/db/recordTables';
import type { Command, Transaction } from '@/db/types';
import { runWithUndoLog } from '@/db/undo';
import type { RecordData, RecordType } from '@/types/records';
import type { ServerRecord } from '@/types/sync';

/** Leaves out `updatedAt`, because the server merges edits that have equal content. */
export function serializeContent(
  id: string,
  { deleted, data }: { deleted: boolean; data: object },
): string {
  const fields = Object.entries(data).sort(([first], [second]) => (first < second ? -1 : 1));
  return JSON.stringify({ id, deleted, ...Object.fromEntries(fields) });
}

export function serializeRow(row: StoredRecord<RecordType>): string {
  const { id, createdAt, updatedAt, deleted, generated, revision, ...data } = row;
  return serializeContent(id, { deleted, data });
}

/** Remembers every version that a person wrote, to find those that sync dropped. */
export class EditLog {
  private readonly writtenVersions = new Set<string>();
  /** A person edited these, so they need not survive. */
  private readonly replacedVersions = new Set<string>();

  async recordCommand(transaction: Transaction, command: Command<unknown>): Promise<void> {
    const { undoLog } = await runWithUndoLog(transaction, command);
    for (const { type, id, previous } of undoLog.records) {
      const row = await findRecord(transaction.db, type, id);
      if (!row || row.generated) continue;
      const version = serializeRow(row);
      const previousVersion = previous && serializeRow(previous);
      this.writtenVersions.add(version);
      if (previousVersion && previousVersion !== version)
        this.replacedVersions.add(previousVersion);
    }
  }

  /** Returns the versions that nobody replaced, and that are neither current nor in history. */
  listLostVersions(serverRecords: readonly ServerRecord[]): string[] {
    const keptVersions = new Set(this.replacedVersions);
    for (const record of serverRecords) {
      keptVersions.add(serializeContent(record.id, record));
      if (record.type !== 'recordVersion') continue;
      const { recordId, version } = record.data as RecordData<'recordVersion'>;
      keptVersions.add(serializeContent(recordId, version));
    }
    return [...this.writtenVersions].filter((version) => !keptVersions.has(version));
  }
}
