import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteService, SqlValue } from '../sqlite';

export const sqlite: SqliteService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      async execute(source, params = []) {
        const statement = await database.prepareAsync(source);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
