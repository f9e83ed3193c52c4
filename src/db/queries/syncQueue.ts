import { eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/types/records';

import { recordTables } from '../recordTables';
import { syncQueue } from '../schema';
import { isInList } from '../sql';
import type { Db } from '../types';

export interface QueuePage {
  /** The queue entries of the records. */
  sequences: number[];
  /** A JSON array of `PushedRecord`s. SQLite builds it, so no row is copied into JavaScript. */
  recordsJson: string;
}

function toJsonValue(column: SQLiteColumn): SQL {
  if (column.dataType === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`;
  return column.dataType === 'json' ? sql`json(${column})` : sql`${column}`;
}

function toJsonMembers(columns: Record<string, SQLiteColumn>): SQL {
  return sql.join(
    Object.entries(columns).map(([key, column]) => sql`${key}, ${toJsonValue(column)}`),
    sql`, `,
  );
}

function buildRecordJson(type: RecordType): SQL {
  const { id, createdAt, updatedAt, deleted, generated, revision, ...data } = getTableColumns(
    recordTables[type],
  );
  const envelope = { id, createdAt, updatedAt, deleted, generated, baseRevision: revision };
  return sql`json_object('type', ${type}, ${toJsonMembers(envelope)}, 'data', json_object(${toJsonMembers(data)}))`;
}

/** Returns the next records to push, without those that the server refused. */
export async function getQueuePage(db: Db, pageSize: number): Promise<QueuePage> {
  const page = db
    .select({
      sequence: syncQueue.sequence,
      type: syncQueue.recordType,
      priority: syncQueue.priority,
    })
    .from(syncQueue)
    .where(isNull(syncQueue.errorCode))
    .orderBy(syncQueue.priority, syncQueue.sequence)
    .limit(pageSize)
    .as('page');
  const groups = await db
    .select({
      type: page.type,
      sequences: sql`json_group_array(${page.sequence})`.mapWith((json): number[] =>
        JSON.parse(json),
      ),
    })
    .from(page)
    .groupBy(page.priority, page.type)
    .orderBy(page.priority, page.type);

  const parts: string[] = [];
  for (const { type, sequences } of groups) {
    const [part] = await db
      .select({ json: sql<string>`group_concat(${buildRecordJson(type)})` })
      .from(syncQueue)
      .innerJoin(recordTables[type], eq(recordTables[type].id, syncQueue.recordId))
      .where(isInList(syncQueue.sequence, sequences));
    if (part) parts.push(part.json);
  }
  return {
    sequences: groups.flatMap((group) => group.sequences),
    recordsJson: `[${parts.join()}]`,
  };
}
