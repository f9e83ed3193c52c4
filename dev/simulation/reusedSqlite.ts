import type { SqliteService } from '@/services/sqlite';

import { createNodeSqlite } from '../node/sqlite';

const sqlite = createNodeSqlite();

/** Gives each run the same database for `deviceIndex`, emptied, so that migrations run only once. */
export function createReusedSqlite(deviceIndex: number): SqliteService {
  const name = `device-${deviceIndex}`;
  return {
    openDatabase: () => sqlite.openDatabase(name),
    async deleteDatabase() {
      const connection = await sqlite.openDatabase(name);
      const tables = await connection.execute(
        "select name from sqlite_schema where type = 'table'",
      );
      for (const [table] of tables) await connection.execute(`delete from "${table}"`);
    },
  };
}
