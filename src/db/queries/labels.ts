import { and, eq, sql } from 'drizzle-orm';

import { formatRowCode } from '@/domain/codes';
import { MAX_LABELS_PER_PRINT, type PrintedLabelType } from '@/domain/labels';

import { bags, rows, type Row, type Tunnel } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { getRecord } from './records';

export interface LabelSelection {
  tunnelId: string;
  type: PrintedLabelType;
  /** Empty selects every row. */
  rowIds: string[];
  /** Undefined selects every bag of the selected rows. */
  bagIds?: string[];
  /** Which slice of `MAX_LABELS_PER_PRINT` labels to return, from 0. */
  partIndex: number;
}

export interface PrintedLabel {
  id: string;
  code: string;
}

interface LabelPart {
  labels: PrintedLabel[];
  /** The number of labels in all parts. */
  totalCount: number;
}

export interface LabelSheet extends LabelPart {
  type: PrintedLabelType;
  tunnel: Tunnel;
  /** Every row of the tunnel, selected or not. */
  tunnelRows: Row[];
}

async function getBagLabels(db: Db, selection: LabelSelection): Promise<LabelPart> {
  const { tunnelId, rowIds, bagIds, partIndex } = selection;
  const labels = await db
    .select({ id: bags.id, code: bags.code, totalCount: sql<number>`count(*) over ()` })
    .from(bags)
    .innerJoin(rows, eq(rows.id, bags.rowId))
    .where(
      and(
        eq(bags.tunnelId, tunnelId),
        isNotDeleted(bags),
        rowIds.length > 0 ? isInList(bags.rowId, rowIds) : undefined,
        bagIds && isInList(bags.id, bagIds),
      ),
    )
    .orderBy(rows.index, bags.position)
    .limit(MAX_LABELS_PER_PRINT)
    .offset(partIndex * MAX_LABELS_PER_PRINT);
  return { labels, totalCount: labels[0]?.totalCount ?? 0 };
}

function getRowLabels(
  tunnel: Tunnel,
  tunnelRows: Row[],
  { rowIds, partIndex }: LabelSelection,
): LabelPart {
  const labels = tunnelRows
    .filter((row) => rowIds.length === 0 || rowIds.includes(row.id))
    .map((row) => ({ id: row.id, code: `${tunnel.code}-${formatRowCode(row.index)}` }));
  const offset = partIndex * MAX_LABELS_PER_PRINT;
  return { labels: labels.slice(offset, offset + MAX_LABELS_PER_PRINT), totalCount: labels.length };
}

/** Returns the labels of one print, by row and then by position. */
export async function getLabelSheet(db: Db, selection: LabelSelection): Promise<LabelSheet> {
  const { tunnelId, type } = selection;
  const tunnel = await getRecord(db, 'tunnel', tunnelId);
  const tunnelRows = await db
    .select()
    .from(rows)
    .where(and(eq(rows.tunnelId, tunnelId), isNotDeleted(rows)))
    .orderBy(rows.index);
  const sheet = { type, tunnel, tunnelRows };
  if (type === 'tunnel') return { ...sheet, labels: [tunnel], totalCount: 1 };
  if (type === 'row') return { ...sheet, ...getRowLabels(tunnel, tunnelRows, selection) };
  return { ...sheet, ...(await getBagLabels(db, selection)) };
}
