// Writes drizzle-kit's SQL files as one JSON module, because its migrator cannot run on a phone.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'src/db/migrations' }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync('src/db/migrations.generated.json', `${JSON.stringify(migrations, null, 2)}\n`);
