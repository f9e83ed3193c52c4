import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { Clock, IdGenerator } from '@/services/clock';
import type { SqliteConnection } from '@/services/sqlite';

import { applyMigrations } from './migrate';
import { syncState } from './schema';
import { createTransaction } from './transaction';
import type { Command, Db } from './types';

/** Ids are random, so a bulk write touches many index pages. Cache and log hold 16 MB of them. */
const PRAGMAS = ['journal_mode = wal', 'cache_size = -16000', 'wal_autocheckpoint = 4000'];

const READ_TABLE_PATTERN = /\b(?:from|join)\s+"(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"(\w+)"/gi;

export interface DatabaseOptions {
  connection: SqliteConnection;
  farmId: string;
  clock: Clock;
  ids: IdGenerator;
}

export interface ChangeEvent {
  changedTables: ReadonlySet<string>;
  /** True when a command queued records for sync; false for the writes of sync itself. */
  hasLocalEdits: boolean;
}

/** The local database of one account. Reads and writes run one at a time, in call order. */
export class FarmDatabase {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<(event: ChangeEvent) => void>();
  private isClosed = false;

  private constructor(private readonly options: DatabaseOptions) {}

  static async open(options: DatabaseOptions): Promise<FarmDatabase> {
    const { connection, farmId, ids } = options;
    const database = new FarmDatabase(options);
    for (const pragma of PRAGMAS) await connection.execute(`pragma ${pragma}`);
    await database.write(async ({ db }) => {
      await applyMigrations(connection);
      await db.insert(syncState).values({ farmId, deviceId: ids.createId() }).onConflictDoNothing();
    });
    return database;
  }

  /** Runs `query` on one snapshot, and adds the name of each table it reads to `readTables`. */
  read<Result>(
    query: (db: Db) => Promise<Result>,
    readTables = new Set<string>(),
  ): Promise<Result> {
    return this.runExclusive(() => query(this.createDb(READ_TABLE_PATTERN, readTables)));
  }

  /**
   * Runs `command` in one transaction, then tells subscribers which tables changed. `baseCursor` is
   * the sync cursor at the time when the command's input was read, if that was earlier.
   */
  async write<Result>(command: Command<Result>, baseCursor?: string): Promise<Result> {
    const { connection, clock, ids } = this.options;
    const event = { changedTables: new Set<string>(), hasLocalEdits: false };
    const db = this.createDb(WRITTEN_TABLE_PATTERN, event.changedTables);
    const onEnqueue = (): void => {
      event.hasLocalEdits = true;
    };

    const result = await this.runExclusive(async () => {
      await connection.execute('begin immediate');
      try {
        const commandResult = await command(
          createTransaction({ db, clock, ids, baseCursor, onEnqueue }),
        );
        await connection.execute('commit');
        return commandResult;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and this error would hide the cause.
        await connection.execute('rollback').catch(() => undefined);
        throw error;
      }
    });
    this.listeners.forEach((listener) => listener(event));
    return result;
  }

  subscribe(listener: (event: ChangeEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isClosed) await this.options.connection.close();
      this.isClosed = true;
    });
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new Error('The database is closed');
      return operation();
    });
  }

  /** Returns a handle that adds each table that `tablePattern` finds in its SQL to `tableNames`. */
  private createDb(tablePattern: RegExp, tableNames: Set<string>): Db {
    return drizzle(async (statement, params, method) => {
      for (const [, tableName] of statement.matchAll(tablePattern)) {
        if (tableName) tableNames.add(tableName);
      }
      const rows = await this.options.connection.execute(statement, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }
}
