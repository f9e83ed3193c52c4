import { and, eq, gt, inArray, ne, or, sql, type SQL } from 'drizzle-orm';

import { allocateTunnelCosts, selectTunnelPortions, type Occupancy } from '@/domain/allocation';
import { groupBy, sumBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { multiplyAndDivide } from '@/domain/numbers';
import type { CalendarDate } from '@/types/records';

import { applications, expenses, plants, products, stockLots, type Product } from '../schema';
import { isInList, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { toLocalDate } from './applicationCoverage';
import { isAppliedBetween } from './applications';
import { listRecordsByIds } from './records';
import { getOccupiedScope } from './tunnelShares';

export interface ProductUse extends Pick<Product, 'id' | 'name' | 'unit'> {
  usedBaseUnits: number;
}

interface DoseTotal {
  productId: string;
  amount: number;
}

interface DoseCost {
  id: string;
  targetId: string;
  date: CalendarDate;
  amountCents: number;
}

function listFarmTotals(db: Db, condition: SQL | undefined): Promise<DoseTotal[]> {
  const { productId, actualDoseBaseUnits } = applications;
  // Naming the products lets SQLite sum each one from `applications_by_product` without a sort.
  const productIds = db.select({ id: products.id }).from(products);
  return db
    .select({ productId, amount: sumOrZero(actualDoseBaseUnits) })
    .from(applications)
    .where(and(inArray(productId, productIds), condition))
    .groupBy(productId);
}

async function listTunnelTotals(
  db: Db,
  condition: SQL | undefined,
  tunnelId: string,
  occupancies: readonly Occupancy[],
): Promise<DoseTotal[]> {
  const { productId, targetType, targetId } = applications;
  const totals = await db
    .select({
      productId,
      tunnelId: sql<string | null>`iif(${targetType} = 'tunnel', ${targetId}, ${plants.tunnelId})`,
      batchId: sql<string | null>`iif(${targetType} = 'batch', ${targetId}, null)`,
      amount: sumOrZero(applications.actualDoseBaseUnits),
    })
    .from(applications)
    .leftJoin(plants, and(eq(targetType, 'plant'), eq(plants.id, targetId)))
    .where(and(condition, or(ne(targetType, 'tunnel'), eq(targetId, tunnelId))))
    .groupBy((dose) => [dose.tunnelId, dose.batchId, dose.productId]);
  return selectTunnelPortions(totals, tunnelId, occupancies);
}

/** Lists each product's own total, largest first, so mass is never added to volume. */
export async function listProductUse(
  db: Db,
  { range, tunnelId }: { range: DateRange; tunnelId: string | null },
  occupancies: readonly Occupancy[],
): Promise<ProductUse[]> {
  const isInRange = and(
    isAppliedBetween(range.startDate, range.endDate),
    isNotDeleted(applications),
  );
  const doses =
    tunnelId === null
      ? await listFarmTotals(db, isInRange)
      : await listTunnelTotals(db, isInRange, tunnelId, occupancies);
  const dosesByProduct = groupBy(doses, (dose) => dose.productId);
  const usedProducts = await listRecordsByIds(db, 'product', [...dosesByProduct.keys()]);
  return usedProducts
    .map(({ id, name, unit }) => ({
      id,
      name,
      unit,
      usedBaseUnits: sumBy(dosesByProduct.get(id) ?? [], (dose) => dose.amount),
    }))
    .sort((a, b) => b.usedBaseUnits - a.usedBaseUnits);
}

/** Values each dose at the cost of its lot. Doses from a lot without a cost are left out. */
async function listDoseCosts(db: Db, condition: SQL | undefined): Promise<DoseCost[]> {
  const { id, targetId, appliedAt, lotId, actualDoseBaseUnits } = applications;
  const doses = await db
    .select({ id, targetId, date: toLocalDate(appliedAt), lotId, actualDoseBaseUnits })
    .from(applications)
    .where(and(condition, isNotDeleted(applications)));
  const dosesByLot = groupBy(doses, (dose) => dose.lotId);
  const lots = await db
    .select({
      id: stockLots.id,
      receivedBaseUnits: stockLots.receivedBaseUnits,
      costCents: sumOrZero(expenses.amountCents),
    })
    .from(stockLots)
    .innerJoin(expenses, and(eq(expenses.stockLotId, stockLots.id), isNotDeleted(expenses)))
    .where(and(isInList(stockLots.id, [...dosesByLot.keys()]), gt(stockLots.receivedBaseUnits, 0)))
    .groupBy(stockLots.id);
  return lots.flatMap((lot) =>
    (dosesByLot.get(lot.id) ?? []).map((dose) => ({
      ...dose,
      amountCents: multiplyAndDivide(
        lot.costCents,
        dose.actualDoseBaseUnits,
        lot.receivedBaseUnits,
      ),
    })),
  );
}

/** Adds the doses on the batch, those on its plants, and its share of those on its tunnels. */
export async function getInputsUsedCents(
  db: Db,
  batchId: string,
  occupancies: readonly Occupancy[],
): Promise<number> {
  const { targetId } = applications;
  const plantIds = db.select({ id: plants.id }).from(plants).where(eq(plants.batchId, batchId));
  const ownDoses = await listDoseCosts(db, or(eq(targetId, batchId), inArray(targetId, plantIds)));

  const { tunnelIds, range } = getOccupiedScope(occupancies, [batchId]);
  const tunnelDoses = await listDoseCosts(
    db,
    and(inArray(targetId, tunnelIds), isAppliedBetween(range.startDate, range.endDate)),
  );
  const shares = allocateTunnelCosts(
    tunnelDoses.map((dose) => ({ ...dose, tunnelId: dose.targetId })),
    occupancies,
  );
  return (
    sumBy(ownDoses, (dose) => dose.amountCents) +
    sumBy(shares, (share) => (share.batchId === batchId ? share.shareCents : 0))
  );
}
