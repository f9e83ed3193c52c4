import { and, count, desc, eq, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm';

import { allocateTunnelCosts, type Occupancy, type TunnelShare } from '@/domain/allocation';
import { groupBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import type { CalendarDate } from '@/types/records';

import { batches, plants } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { costs, matchesCostFilter } from './costs';

/** The `endDate` of an occupancy that still has a living plant. */
const OPEN_END_DATE = '2999-12-31';

export interface TunnelScope {
  range: DateRange;
  /** Undefined means all tunnels. */
  tunnelIds?: string[];
}

/** Lists the occupancies of active and completed batches, the batch sown first before the others. */
export async function listOccupancies(db: Db, tunnelIds?: string[]): Promise<Occupancy[]> {
  const startedBatches = await db
    .select({ id: batches.id })
    .from(batches)
    .where(and(isNotDeleted(batches), ne(batches.status, 'planning')))
    .orderBy(batches.sowDate, batches.createdAt, batches.id);
  const batchIds = startedBatches.map(({ id }) => id);
  const occupancies = await db
    .select({
      batchId: plants.batchId,
      tunnelId: sql<string>`${plants.tunnelId}`,
      startDate: plants.plantedOn,
      endDate: sql<CalendarDate>`max(coalesce(${plants.endedOn}, ${OPEN_END_DATE}))`,
      plantCount: count(),
    })
    .from(plants)
    .where(
      and(
        isInList(plants.batchId, batchIds),
        isNotDeleted(plants),
        tunnelIds ? isInList(plants.tunnelId, tunnelIds) : isNotNull(plants.tunnelId),
      ),
    )
    .groupBy(plants.batchId, plants.tunnelId, plants.plantedOn);
  const occupanciesByBatch = groupBy(occupancies, ({ batchId }) => batchId);
  return batchIds.flatMap((batchId) => occupanciesByBatch.get(batchId) ?? []);
}

/** Lists the occupancies of every batch in the tunnels that `batchId` has used. */
export async function listOccupanciesAroundBatch(db: Db, batchId: string): Promise<Occupancy[]> {
  const batchTunnels = await db
    .selectDistinct({ tunnelId: plants.tunnelId })
    .from(plants)
    .where(and(eq(plants.batchId, batchId), isNotDeleted(plants)));
  const tunnelIds = batchTunnels.flatMap(({ tunnelId }) => tunnelId ?? []);
  return listOccupancies(db, tunnelIds);
}

/** Returns the tunnels and the dates that span the occupancies of `batchIds`. */
export function getOccupiedScope(
  occupancies: readonly Occupancy[],
  batchIds: readonly string[],
): Required<TunnelScope> {
  const batchIdSet = new Set(batchIds);
  const selected = occupancies.filter(({ batchId }) => batchIdSet.has(batchId));
  const dates = selected.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  return {
    tunnelIds: [...new Set(selected.map(({ tunnelId }) => tunnelId))],
    range: { startDate: dates[0] ?? OPEN_END_DATE, endDate: dates.at(-1) ?? OPEN_END_DATE },
  };
}

/** Splits the costs in `scope` that are linked only to a tunnel, and lists the newest first. */
export async function listTunnelShares(
  db: Db,
  { range, tunnelIds }: TunnelScope,
  occupancies: readonly Occupancy[],
): Promise<TunnelShare[]> {
  const tunnelCosts = await db
    .select({
      id: costs.id,
      tunnelId: costs.tunnelId,
      date: costs.date,
      amountCents: costs.amountCents,
    })
    .from(costs)
    .where(
      and(
        matchesCostFilter({ range }),
        isNull(costs.batchId),
        tunnelIds ? inArray(costs.tunnelId, tunnelIds) : isNotNull(costs.tunnelId),
      ),
    )
    .orderBy(desc(costs.date), desc(costs.id));
  return allocateTunnelCosts(tunnelCosts, occupancies);
}
