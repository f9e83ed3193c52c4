import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns that every synced table has. */
export const recordColumns = {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  /** True for a record that the app made by itself, until a person changes it. */
  generated: integer('generated', { mode: 'boolean' }).notNull(),
  /** The revision of the last server record that was written into this row. */
  revision: text('revision'),
};
