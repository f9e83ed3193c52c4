import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { groupBy, sumBy } from '@/domain/collections';

import {
  applications,
  expenses,
  products,
  stockAdjustments,
  stockLots,
  type Expense,
  type Product,
  type StockLot,
} from '../schema';
import { isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { getRecord } from './records';

export interface LotStock extends StockLot {
  /** Negative only after edits on two phones have merged. */
  balanceBaseUnits: number;
}

export interface ProductStock extends Product {
  balanceBaseUnits: number;
  /** The lots whose balance is not 0, newest first. */
  lots: LotStock[];
}

export interface LotDetail {
  lot: LotStock;
  product: Product;
  costCents: number | null;
}

const lotBalance = sql<number>`${stockLots.receivedBaseUnits}
  - (select ${sumOrZero(applications.actualDoseBaseUnits)} from ${applications}
    where ${applications.lotId} = ${stockLots.id} and ${isNotDeleted(applications)})
  + (select ${sumOrZero(stockAdjustments.deltaBaseUnits)} from ${stockAdjustments}
    where ${stockAdjustments.lotId} = ${stockLots.id} and ${isNotDeleted(stockAdjustments)})`;

function listNonEmptyLots(db: Db, condition?: SQL): Promise<LotStock[]> {
  return db
    .select({ ...getTableColumns(stockLots), balanceBaseUnits: lotBalance })
    .from(stockLots)
    .innerJoin(products, eq(products.id, stockLots.productId))
    .where(and(isNotDeleted(stockLots), isNotDeleted(products), condition, sql`${lotBalance} != 0`))
    .orderBy(desc(stockLots.receivedOn), stockLots.id);
}

function addLots(product: Product, lots: LotStock[] = []): ProductStock {
  return { ...product, lots, balanceBaseUnits: sumBy(lots, (lot) => lot.balanceBaseUnits) };
}

export async function listProductStocks(db: Db): Promise<ProductStock[]> {
  const lotsByProduct = groupBy(await listNonEmptyLots(db), (lot) => lot.productId);
  const rows = await db
    .select()
    .from(products)
    .where(isNotDeleted(products))
    .orderBy(sql`${products.name} collate nocase`);
  return rows.map((product) => addLots(product, lotsByProduct.get(product.id)));
}

export async function getProductStock(db: Db, productId: string): Promise<ProductStock> {
  const product = await getRecord(db, 'product', productId);
  return addLots(product, await listNonEmptyLots(db, eq(stockLots.productId, productId)));
}

/** A deleted or missing lot holds 0. */
export async function getLotBalance(db: Db, lotId: string): Promise<number> {
  const [lot] = await listNonEmptyLots(db, eq(stockLots.id, lotId));
  return lot?.balanceBaseUnits ?? 0;
}

export async function findLatestLotId(db: Db, productId: string): Promise<string | null> {
  const [lot] = await db
    .select({ id: stockLots.id })
    .from(stockLots)
    .where(and(eq(stockLots.productId, productId), isNotDeleted(stockLots)))
    .orderBy(desc(stockLots.receivedOn))
    .limit(1);
  return lot?.id ?? null;
}

export async function findLotExpense(db: Db, lotId: string): Promise<Expense | null> {
  const [expense] = await db
    .select()
    .from(expenses)
    .where(and(eq(expenses.stockLotId, lotId), isNotDeleted(expenses)));
  return expense ?? null;
}

export async function getLotDetail(db: Db, lotId: string): Promise<LotDetail> {
  const lot = await getRecord(db, 'stockLot', lotId);
  return {
    lot: { ...lot, balanceBaseUnits: await getLotBalance(db, lotId) },
    product: await getRecord(db, 'product', lot.productId),
    costCents: (await findLotExpense(db, lotId))?.amountCents ?? null,
  };
}
