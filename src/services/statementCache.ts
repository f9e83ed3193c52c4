import type { SqliteConnection, SqlValue } from './sqlite';

const MAX_STATEMENT_COUNT = 150;

export interface PreparedStatement {
  execute(params: SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<void>;
}

/**
 * Returns an `execute` that keeps the most recently used queries prepared. Writes are not kept,
 * because a statement holds on to its last parameters, and theirs can be megabytes.
 */
export function createCachedExecutor(
  prepare: (source: string) => Promise<PreparedStatement>,
): SqliteConnection['execute'] {
  const statements = new Map<string, PreparedStatement>();

  async function cacheStatement(source: string, statement: PreparedStatement): Promise<void> {
    statements.set(source, statement);
    const [oldest] = statements;
    if (!oldest || statements.size <= MAX_STATEMENT_COUNT) return;
    statements.delete(oldest[0]);
    await oldest[1].finalize();
  }

  return async (source, params = []) => {
    const statement = statements.get(source) ?? (await prepare(source));
    statements.delete(source);
    let isReusable = false;
    try {
      const rows = await statement.execute(params);
      isReusable = source.startsWith('select');
      return rows;
    } finally {
      await (isReusable ? cacheStatement(source, statement) : statement.finalize());
    }
  };
}
