import { getTableColumns, gt } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/types/records';

import { RECORD_TYPES, recordTables } from '../recordTables';
import type { Db } from '../types';
import { countRows } from './records';

export type FieldValue = string | number | boolean | object | null;
export type ExportedRecord = { id: string } & Record<string, FieldValue>;

const SYNC_FIELD_NAMES = ['generated', 'revision'];

export function listExportedFieldNames(type: RecordType): string[] {
  const fieldNames = Object.keys(getTableColumns(recordTables[type]));
  return fieldNames.filter((name) => !SYNC_FIELD_NAMES.includes(name));
}

/** Includes deleted records, because other records refer to them. */
export async function countAllRecords(db: Db): Promise<number> {
  let recordCount = 0;
  for (const type of RECORD_TYPES) recordCount += await countRows(db, recordTables[type]);
  return recordCount;
}

/** Lists the `limit` records that follow `afterId`, deleted or not. */
export async function listRecordPage(
  db: Db,
  type: RecordType,
  afterId: string,
  limit: number,
): Promise<ExportedRecord[]> {
  const table: SQLiteTable = recordTables[type];
  const { id } = recordTables[type];
  const records = await db.select().from(table).where(gt(id, afterId)).orderBy(id).limit(limit);
  return records as ExportedRecord[];
}
