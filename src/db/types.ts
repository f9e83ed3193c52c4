import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { CalendarDate, Instant, RecordType } from '@/types/records';

import type { recordTables } from './recordTables';
import type { recordColumns } from './schema/recordColumns';

/** The Drizzle handle that queries receive. */
export type Db = SqliteRemoteDatabase;

/** The fields of a new record. Optional fields may be left out. */
export type RecordFields<Type extends RecordType> = Omit<
  (typeof recordTables)[Type]['$inferInsert'],
  keyof typeof recordColumns
>;

export type NewRecord<Type extends RecordType> = RecordFields<Type> & {
  /** Defaults to a new UUIDv7. An existing row with this id is replaced. */
  id?: string;
  generated?: boolean;
};

/** A field that is `undefined` keeps its value. */
export type RecordChanges<Type extends RecordType> = Partial<RecordFields<Type>> & {
  deleted?: boolean;
};

/** What commands receive. Each write also stamps `updatedAt` and queues the record for sync. */
export interface Transaction {
  /** For reads, and for writes to tables that do not sync. */
  db: Db;
  now: Instant;
  today: CalendarDate;
  createId(): string;
  create<Type extends RecordType>(type: Type, record: NewRecord<Type>): Promise<string>;
  createMany<Type extends RecordType>(type: Type, records: NewRecord<Type>[]): Promise<string[]>;
  update<Type extends RecordType>(
    type: Type,
    id: string,
    changes: RecordChanges<Type>,
  ): Promise<void>;
  updateMany<Type extends RecordType>(
    type: Type,
    changes: (RecordChanges<Type> & { id: string })[],
  ): Promise<void>;
  /** Updates the record `id`, or creates one when `id` is undefined. Returns its id. */
  save<Type extends RecordType>(
    type: Type,
    id: string | undefined,
    fields: RecordFields<Type>,
  ): Promise<string>;
  /** Marks records as deleted. They keep their data. */
  delete(type: RecordType, ids: readonly string[]): Promise<void>;
}

export type Command<Result> = (transaction: Transaction) => Promise<Result>;
