import path from 'node:path';

import Database from 'libsql';

import type { SqliteService, SqlValue } from '@/services/sqlite';

/**
 * Real SQLite for Node, in memory unless `directory` is given. A closed database keeps its
 * content, as a file would, so a test can restart the app on it.
 */
export function createNodeSqlite(directory?: string): SqliteService {
  const databases = new Map<string, Database.Database>();
  return {
    async openDatabase(name) {
      const database =
        databases.get(name) ?? new Database(directory ? path.join(directory, name) : ':memory:');
      databases.set(name, database);
      return {
        async execute(source, params = []) {
          const statement = database.prepare(source);
          if (statement.columns().length > 0) return statement.raw().all(params) as SqlValue[][];
          statement.run(params);
          return [];
        },
        close: async () => undefined,
      };
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
