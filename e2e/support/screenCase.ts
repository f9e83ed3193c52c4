import { and, type SQL } from 'drizzle-orm';

import { recordTables } from '@/db/recordTables';
import { isNotDeleted } from '@/db/sql';
import type { Db } from '@/db/types';
import type { Translate } from '@/i18n';
import type { RecordType } from '@/types/records';
import type { RouteName } from '@/types/routes';

import type { Phone } from './phone';

/** One screen in one state. A case must not change the demo farm, which all cases share. */
export interface ScreenCase {
  name: string;
  /** Defaults to the demo farm. A merged farm has conflicts and merge problems. */
  farm?: 'demo' | 'empty' | 'merged' | 'signedOut';
  route: RouteName;
  params?: object | ((db: Db) => Promise<object>);
  /** Brings the open screen into its state. `t` translates into the language that it shows. */
  prepare?: (phone: Phone, t: Translate) => Promise<unknown>;
}

/** Returns the id of a record of the demo farm. */
export async function findId(db: Db, type: RecordType, condition?: SQL) {
  const table = recordTables[type];
  const [record] = await db
    .select({ id: table.id })
    .from(table)
    .where(and(isNotDeleted(table), condition))
    .limit(1);
  if (!record) throw new Error(`The demo farm has no matching ${type}`);
  return record.id;
}
