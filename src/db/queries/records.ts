import { count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { RuleError } from '@/domain/ruleError';
import type { RecordType } from '@/types/records';

import { recordTables, type StoredRecord } from '../recordTables';
import { isInList } from '../sql';
import type { Db } from '../types';

/** Includes deleted records, so that old records can still name them. */
export async function listRecordsByIds<Type extends RecordType>(
  db: Db,
  type: Type,
  ids: readonly string[],
): Promise<StoredRecord<Type>[]> {
  if (ids.length === 0) return [];
  const table: SQLiteTable = recordTables[type];
  const records = await db.select().from(table).where(isInList(recordTables[type].id, ids));
  return records as StoredRecord<Type>[];
}

/** Returns the record, deleted or not, or `null` when there is none or no `id`. */
export async function findRecord<Type extends RecordType>(
  db: Db,
  type: Type,
  id: string | null | undefined,
): Promise<StoredRecord<Type> | null> {
  if (!id) return null;
  const [record] = await listRecordsByIds(db, type, [id]);
  return record ?? null;
}

/** Returns the record, and refuses one that is missing or deleted. */
export async function getRecord<Type extends RecordType>(
  db: Db,
  type: Type,
  id: string,
): Promise<StoredRecord<Type>> {
  const record = await findRecord(db, type, id);
  if (!record || record.deleted) throw new RuleError('common.errors.recordMissing');
  return record;
}

export async function countRows(db: Db, table: SQLiteTable, condition?: SQL): Promise<number> {
  const [result] = await db.select({ rowCount: count() }).from(table).where(condition);
  return result?.rowCount ?? 0;
}
