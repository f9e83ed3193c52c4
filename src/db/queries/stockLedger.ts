import { and, desc, eq, type SQL } from 'drizzle-orm';

import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate, Instant, StockAdjustmentType } from '@/types/records';

import { applications, stockAdjustments, stockLots } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { selectTargetName } from './applicationCoverage';

export interface StockMovement {
  type: 'receipt' | 'application' | StockAdjustmentType;
  /** The id of the lot, application or adjustment. */
  id: string;
  lotId: string;
  lotNumber: string | null;
  date: CalendarDate;
  createdAt: Instant;
  deltaBaseUnits: number;
  /** An application's target, or an adjustment's note. */
  description?: string | null;
}

/** A product's lots, or only `lotId`. */
export interface LedgerScope {
  productId: string;
  lotId?: string;
}

const LOT_FIELDS = { lotId: stockLots.id, lotNumber: stockLots.lotNumber };

function isLotInScope({ productId, lotId }: LedgerScope): SQL | undefined {
  return and(
    isNotDeleted(stockLots),
    lotId ? eq(stockLots.id, lotId) : eq(stockLots.productId, productId),
  );
}

async function listReceipts(db: Db, scope: LedgerScope, limit: number): Promise<StockMovement[]> {
  const { id, createdAt, receivedOn, receivedBaseUnits } = stockLots;
  const rows = await db
    .select({ ...LOT_FIELDS, id, createdAt, date: receivedOn, deltaBaseUnits: receivedBaseUnits })
    .from(stockLots)
    .where(isLotInScope(scope))
    .orderBy(desc(receivedOn))
    .limit(limit);
  return rows.map((row) => ({ ...row, type: 'receipt' }));
}

function listAdjustments(db: Db, scope: LedgerScope, limit: number): Promise<StockMovement[]> {
  const { id, type, createdAt, date, deltaBaseUnits, note } = stockAdjustments;
  return db
    .select({ ...LOT_FIELDS, id, type, createdAt, date, deltaBaseUnits, description: note })
    .from(stockAdjustments)
    .innerJoin(stockLots, eq(stockLots.id, stockAdjustments.lotId))
    .where(and(isLotInScope(scope), isNotDeleted(stockAdjustments)))
    .orderBy(desc(date))
    .limit(limit);
}

async function listDeductions(db: Db, scope: LedgerScope, limit: number): Promise<StockMovement[]> {
  const { id, createdAt, appliedAt, actualDoseBaseUnits, lotId, productId } = applications;
  const rows = await db
    .select({
      ...LOT_FIELDS,
      id,
      createdAt,
      appliedAt,
      actualDoseBaseUnits,
      description: selectTargetName(applications),
    })
    .from(applications)
    .innerJoin(stockLots, eq(stockLots.id, lotId))
    .where(
      and(
        scope.lotId ? eq(lotId, scope.lotId) : eq(productId, scope.productId),
        isNotDeleted(applications),
        isNotDeleted(stockLots),
      ),
    )
    .orderBy(desc(appliedAt))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    type: 'application',
    date: toCalendarDate(row.appliedAt),
    deltaBaseUnits: -row.actualDoseBaseUnits,
  }));
}

function getSortKey({ date, createdAt, id }: StockMovement): string {
  return `${date} ${createdAt} ${id}`;
}

/** Lists the latest `limit` movements, newest first. */
export async function listStockMovements(
  db: Db,
  scope: LedgerScope,
  limit: number,
): Promise<StockMovement[]> {
  const movements = [
    ...(await listReceipts(db, scope, limit)),
    ...(await listAdjustments(db, scope, limit)),
    ...(await listDeductions(db, scope, limit)),
  ];
  return movements.sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1)).slice(0, limit);
}
