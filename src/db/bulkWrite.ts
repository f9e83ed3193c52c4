import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { groupBy } from '@/domain/collections';
import type { RecordType } from '@/types/records';

import { recordTables } from './recordTables';
import { recordColumns } from './schema/recordColumns';
import type { Db } from './types';

// Rows are bound as one JSON parameter and unpacked by `json_each`. A statement then takes any
// number of rows, and crosses to the native side once.

export type RowValues = Record<string, unknown>;

/** SQL expressions by column key. */
type Assignments = Partial<Record<keyof typeof recordColumns, SQL>>;

interface ConflictRule {
  /** Replaces the incoming value of these columns. */
  set?: Assignments;
  /** An existing row is left as it is unless this holds. */
  where?: SQL;
}

function listColumns(type: RecordType): [key: string, column: SQLiteColumn][] {
  return Object.entries(getTableColumns(recordTables[type]));
}

/** Returns the keys of the fields that sync as the `data` of a record. */
export function listDataKeys(type: RecordType): string[] {
  return listColumns(type)
    .map(([key]) => key)
    .filter((key) => !(key in recordColumns));
}

/**
 * Returns a subquery whose `value` is each row as an array in the order of `keys`. The offset keeps
 * SQLite from flattening it, which would decode the row again for every column.
 */
function selectRows(rows: readonly RowValues[], keys: readonly string[]): SQL {
  const json = JSON.stringify(rows.map((row) => keys.map((key) => row[key] ?? null)));
  return sql`(select jsonb(value) as value from json_each(${json}) limit -1 offset 0)`;
}

function buildAssignments(type: RecordType, expressions: Record<string, SQL | undefined>): SQL {
  const assignments = listColumns(type)
    .filter(([key]) => key !== 'id' && expressions[key])
    .map(([key, column]) => sql`${sql.identifier(column.name)} = ${expressions[key]}`);
  return sql.join(assignments, sql`, `);
}

export async function upsertRows(
  db: Db,
  type: RecordType,
  rows: readonly RowValues[],
  onConflict: ConflictRule,
): Promise<void> {
  const columns = listColumns(type);
  const keys = columns.map(([key]) => key);
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const values = sql.raw(keys.map((_, index) => `value ->> ${index}`).join(', '));
  const incoming = Object.fromEntries(
    columns.map(([key, column]) => [key, sql.raw(`excluded."${column.name}"`)]),
  );
  await db.run(sql`
    insert into ${recordTables[type]} (${names})
    select ${values} from ${selectRows(rows, keys)} where true
    on conflict (id) do update set ${buildAssignments(type, { ...incoming, ...onConflict.set })}
    where ${onConflict.where ?? sql`true`}`);
}

/** Sets the defined values of each row, found by its `id`, and `assignments` on all of them. */
export async function updateRows(
  db: Db,
  type: RecordType,
  rows: readonly RowValues[],
  assignments: Assignments,
): Promise<void> {
  const table = recordTables[type];
  const allKeys = ['id', 'deleted', ...listDataKeys(type)];
  const listDefinedKeys = (row: RowValues): string[] =>
    allKeys.filter((key) => row[key] !== undefined);

  for (const sameShapeRows of groupBy(rows, (row) => listDefinedKeys(row).join()).values()) {
    const keys = listDefinedKeys(sameShapeRows[0]);
    const incoming = Object.fromEntries(
      keys.map((key, index) => [key, sql.raw(`incoming.value ->> ${index}`)]),
    );
    await db.run(sql`
      update ${table} set ${buildAssignments(type, { ...incoming, ...assignments })}
      from ${selectRows(sameShapeRows, keys)} as incoming
      where ${table.id} = incoming.value ->> 0`);
  }
}
