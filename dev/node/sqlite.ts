import path from 'node:path';

import Database from 'libsql';

import type { SqliteService, SqlValue } from '@/services/sqlite';
import { createCachedExecutor, type PreparedStatement } from '@/services/statementCache';

function prepareStatement(database: Database.Database, source: string): PreparedStatement {
  const statement = database.prepare(source);
  const returnsRows = statement.columns().length > 0;
  return {
    async execute(params) {
      if (returnsRows) return statement.raw().all(params) as SqlValue[][];
      statement.run(params);
      return [];
    },
    // libsql finalizes a statement when it is garbage collected.
    finalize: async () => undefined,
  };
}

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
        execute: createCachedExecutor(async (source) => prepareStatement(database, source)),
        close: async () => undefined,
      };
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
