import { and, count, eq, inArray } from 'drizzle-orm';

import type { Occupancy } from '@/domain/allocation';
import { groupBy, indexById, sumBy } from '@/domain/collections';
import { calculateBatchResult, type BatchResult } from '@/domain/profit';

import { batches, crops, harvests, plants, type Batch } from '../schema';
import { isInList, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { costs } from './costs';
import { getInputsUsedCents } from './productUse';
import { harvestTotalColumns } from './revenue';
import { getOccupiedScope, listOccupanciesAroundBatch, listTunnelShares } from './tunnelShares';

export interface BatchHeading extends Pick<Batch, 'id' | 'name' | 'status' | 'cropId' | 'deleted'> {
  cropName: string | null;
  illustration: string | null;
}

export interface BatchProfit extends BatchResult {
  batchId: string;
  /** Null when the batch has not reached this phone. */
  batch: BatchHeading | null;
  unpricedGrams: number;
}

export interface BatchProfitDetail extends BatchProfit {
  /** The cost of the stock that the batch used. It is not part of `profitCents`. */
  inputsUsedCents: number;
}

function listBatchHeadings(db: Db, batchIds: string[]): Promise<BatchHeading[]> {
  const { id, name, status, cropId, deleted } = batches;
  return db
    .select({
      id,
      name,
      status,
      cropId,
      deleted,
      cropName: crops.name,
      illustration: crops.illustration,
    })
    .from(batches)
    .leftJoin(crops, eq(crops.id, cropId))
    .where(isInList(id, batchIds));
}

/**
 * Returns the profit of each of `batchIds` over its whole life. `occupancies` must cover every
 * batch in the tunnels of those batches.
 */
export async function listBatchProfits(
  db: Db,
  batchIds: string[],
  occupancies: readonly Occupancy[],
): Promise<BatchProfit[]> {
  const headings = indexById(await listBatchHeadings(db, batchIds));
  const harvestTotals = indexById(
    await db
      .select({ id: harvests.batchId, ...harvestTotalColumns })
      .from(harvests)
      .where(and(isInList(harvests.batchId, batchIds), isNotDeleted(harvests)))
      .groupBy(harvests.batchId),
  );
  const plantCounts = indexById(
    await db
      .select({ id: plants.batchId, plantCount: count() })
      .from(plants)
      .where(and(isInList(plants.batchId, batchIds), isNotDeleted(plants)))
      .groupBy(plants.batchId),
  );
  const linkedCosts = await db
    .select({ batchId: costs.batchId, amountCents: sumOrZero(costs.amountCents) })
    .from(costs)
    .where(inArray(costs.batchId, batchIds))
    .groupBy(costs.batchId);
  const linkedCentsByBatch = new Map(linkedCosts.map((cost) => [cost.batchId, cost.amountCents]));
  const shares = await listTunnelShares(db, getOccupiedScope(occupancies, batchIds), occupancies);
  const sharesByBatch = groupBy(shares, (share) => share.batchId);

  return batchIds.map((batchId) => {
    const {
      revenueCents = 0,
      marketableGrams = 0,
      unpricedGrams = 0,
    } = harvestTotals.get(batchId) ?? {};
    const result = calculateBatchResult({
      revenueCents,
      marketableGrams,
      linkedCostCents: linkedCentsByBatch.get(batchId) ?? 0,
      tunnelShareCents: sumBy(sharesByBatch.get(batchId) ?? [], (share) => share.shareCents),
      plantCount: plantCounts.get(batchId)?.plantCount ?? 0,
    });
    return { ...result, batchId, batch: headings.get(batchId) ?? null, unpricedGrams };
  });
}

export async function getBatchProfit(db: Db, batchId: string): Promise<BatchProfitDetail> {
  const occupancies = await listOccupanciesAroundBatch(db, batchId);
  const [profit] = await listBatchProfits(db, [batchId], occupancies);
  if (!profit) throw new Error(`listBatchProfits returned no entry for batchId ${batchId}`);
  return { ...profit, inputsUsedCents: await getInputsUsedCents(db, batchId, occupancies) };
}
