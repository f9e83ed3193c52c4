import { and, desc, eq } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';

import { bags, rows, type Row, type Tunnel } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { countRows, getRecord } from './records';

export interface RowDetail extends Row {
  tunnel: Tunnel;
  bagCount: number;
  /** The volume of the row's last bag. */
  volumeMl: number | null;
}

export interface NewRowContext {
  tunnel: Tunnel;
  lastRow: RowDetail | null;
}

export interface BagVolume {
  /** The code of one of the bags that have this volume. */
  code: string;
  volumeMl: number | null;
}

export async function getRowDetail(db: Db, rowId: string): Promise<RowDetail> {
  const row = await getRecord(db, 'row', rowId);
  const isInRow = and(eq(bags.rowId, rowId), isNotDeleted(bags));
  const [lastBag] = await db
    .select()
    .from(bags)
    .where(isInRow)
    .orderBy(desc(bags.position))
    .limit(1);
  return {
    ...row,
    tunnel: await getRecord(db, 'tunnel', row.tunnelId),
    bagCount: await countRows(db, bags, isInRow),
    volumeMl: lastBag?.volumeMl ?? null,
  };
}

export async function getNewRowContext(db: Db, tunnelId: string): Promise<NewRowContext> {
  const [lastRow] = await db
    .select({ id: rows.id })
    .from(rows)
    .where(and(eq(rows.tunnelId, tunnelId), isNotDeleted(rows)))
    .orderBy(desc(rows.index))
    .limit(1);
  return {
    tunnel: await getRecord(db, 'tunnel', tunnelId),
    lastRow: lastRow ? await getRowDetail(db, lastRow.id) : null,
  };
}

/** Lists the distinct volumes of `bagIds`, and refuses when none of the bags exists. */
export async function listBagVolumes(
  db: Db,
  bagIds: string[],
): Promise<[BagVolume, ...BagVolume[]]> {
  const [first, ...others] = await db
    .select({ code: bags.code, volumeMl: bags.volumeMl })
    .from(bags)
    .where(and(isInList(bags.id, bagIds), isNotDeleted(bags)))
    .groupBy(bags.volumeMl);
  if (!first) throw new RuleError('common.errors.recordMissing');
  return [first, ...others];
}
