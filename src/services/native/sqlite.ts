import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteService, SqlValue } from '../sqlite';
import { createCachedExecutor, type PreparedStatement } from '../statementCache';

async function prepareStatement(
  database: SQLiteDatabase,
  source: string,
): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(source);
  return {
    async execute(params) {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}

export const sqlite: SqliteService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: true });
    return {
      execute: createCachedExecutor((source) => prepareStatement(database, source)),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
