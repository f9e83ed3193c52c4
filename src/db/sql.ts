import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { plants } from './schema';

/** The 0 is a literal, not a parameter, so that SQLite can choose a partial index. */
export function isNotDeleted(table: { deleted: SQLWrapper }): SQL {
  return sql`${table.deleted} = 0`;
}

export const isLivingPlant = sql`(${plants.deleted} = 0 and ${plants.endedOn} is null)`;

/** Like `inArray`, but binds one parameter, so `values` may have any length. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Matches `searchText` literally, without regard to ASCII case. */
export function containsText(column: SQLWrapper, searchText: string): SQL {
  return sql`instr(lower(${column}), lower(${searchText})) > 0`;
}

/** Like `sum`, but yields a number, and 0 for no rows. */
export function sumOrZero(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}
