import type { SqliteConnection } from '@/services/sqlite';

import migrations from './migrations.generated.json';

/** Applies the migrations after `PRAGMA user_version`. The caller owns the transaction. */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.execute('pragma user_version');
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than this app's ${migrations.length}`);
  }
  if (version === migrations.length) return;

  for (const statement of migrations.slice(version).flat()) {
    await connection.execute(statement);
  }
  // Earlier pulls dropped the record types and fields that the old schema lacked.
  await connection.execute('update sync_state set cursor = null');
  await connection.execute(`pragma user_version = ${migrations.length}`);
}
