import { between, eq, lt, sql, type SQL } from 'drizzle-orm';

import { combineDateAndTime, type DateRange } from '@/domain/dates';
import type { RegisterFilter } from '@/domain/registers';

import {
  applications,
  products,
  stockAdjustments,
  stockLots,
  type Product,
  type StockLot,
} from '../schema';
import { isInList, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { isAppliedBetween } from './applications';

export const STOCK_FIGURES = ['opening', 'received', 'applied', 'adjusted', 'closing'] as const;

type StockFigure = (typeof STOCK_FIGURES)[number];

/** One lot over a date range. */
export interface StockLine
  extends
    Pick<StockLot, 'id' | 'lotNumber' | 'receivedOn' | 'expiry'>,
    Pick<Product, 'unit' | 'supplier'> {
  productName: string;
  baseUnits: Record<StockFigure, number>;
}

function selectApplied(condition: SQL | undefined): SQL<number> {
  return sql`(select ${sumOrZero(applications.actualDoseBaseUnits)} from ${applications}
    where ${applications.lotId} = ${stockLots.id} and ${isNotDeleted(applications)} and ${condition})`;
}

function selectAdjusted(condition: SQL): SQL<number> {
  return sql`(select ${sumOrZero(stockAdjustments.deltaBaseUnits)} from ${stockAdjustments}
    where ${stockAdjustments.lotId} = ${stockLots.id} and ${isNotDeleted(stockAdjustments)}
      and ${condition})`;
}

function selectReceived(condition: SQL): SQL<number> {
  return sql`((${condition}) * ${stockLots.receivedBaseUnits})`;
}

/** The figures of the lot in the enclosing query, in base units. */
export function selectStockFigures({
  startDate,
  endDate,
}: DateRange): Record<StockFigure, SQL<number>> {
  const opening = sql<number>`(${selectReceived(lt(stockLots.receivedOn, startDate))}
    - ${selectApplied(lt(applications.appliedAt, combineDateAndTime(startDate)))}
    + ${selectAdjusted(lt(stockAdjustments.date, startDate))})`;
  const received = selectReceived(between(stockLots.receivedOn, startDate, endDate));
  const applied = selectApplied(isAppliedBetween(startDate, endDate));
  const adjusted = selectAdjusted(between(stockAdjustments.date, startDate, endDate));
  const closing = sql<number>`(${opening} + ${received} - ${applied} + ${adjusted})`;
  return { opening, received, applied, adjusted, closing };
}

export function listStockLines(
  db: Db,
  ids: readonly string[],
  { range }: RegisterFilter,
): Promise<StockLine[]> {
  const { id, lotNumber, receivedOn, expiry } = stockLots;
  const { name: productName, unit, supplier } = products;
  const baseUnits = selectStockFigures(range);
  return db
    .select({ id, lotNumber, receivedOn, expiry, productName, unit, supplier, baseUnits })
    .from(stockLots)
    .innerJoin(products, eq(products.id, stockLots.productId))
    .where(isInList(id, ids));
}
