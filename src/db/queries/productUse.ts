import { and, eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm';

import { allocateTunnelCosts, selectTunnelPortions, type Occupancy } from '@/domain/allocation';
import { groupBy, sumBy } from '@/domain/collections';
import { toCalendarDate, type DateRange } from '@/domain/dates';
import { multiplyAndDivide } from '@/domain/numbers';

import {
  applications,
  expenses,
  plants,
  stockLots,
  type Application,
  type Product,
} from '../schema';
import { isInList, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { isAppliedBetween } from './applications';
import { listRecordsByIds } from './records';
import { getOccupiedScope } from './tunnelShares';

export interface ProductUse extends Pick<Product, 'id' | 'name' | 'unit'> {
  usedBaseUnits: number;
}

interface DoseCost extends Pick<Application, 'id' | 'targetId' | 'appliedAt'> {
  amountCents: number;
}

/** Lists each product's own total, largest first, so mass is never added to volume. */
export async function listProductUse(
  db: Db,
  { range, tunnelId }: { range: DateRange; tunnelId: string | null },
  occupancies: readonly Occupancy[],
): Promise<ProductUse[]> {
  const { productId, targetType, targetId } = applications;
  const allDoses = await db
    .select({
      productId,
      tunnelId: sql<string | null>`iif(${targetType} = 'tunnel', ${targetId}, ${plants.tunnelId})`,
      batchId: sql<string | null>`iif(${targetType} = 'batch', ${targetId}, null)`,
      amount: sumOrZero(applications.actualDoseBaseUnits),
    })
    .from(applications)
    .leftJoin(plants, and(eq(targetType, 'plant'), eq(plants.id, targetId)))
    .where(and(isAppliedBetween(range.startDate, range.endDate), isNotDeleted(applications)))
    .groupBy((dose) => [dose.tunnelId, dose.batchId, dose.productId]);
  const doses = selectTunnelPortions(allDoses, tunnelId, occupancies);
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
    .select({ id, targetId, appliedAt, lotId, actualDoseBaseUnits })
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
    tunnelDoses.map((dose) => ({
      ...dose,
      tunnelId: dose.targetId,
      date: toCalendarDate(dose.appliedAt),
    })),
    occupancies,
  );
  return (
    sumBy(ownDoses, (dose) => dose.amountCents) +
    sumBy(shares, (share) => (share.batchId === batchId ? share.shareCents : 0))
  );
}
