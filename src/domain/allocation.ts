import type { CalendarDate } from '@/types/records';

import { groupBy, sumBy } from './collections';
import type { DateRange } from './dates';

/** The days on which plants of a batch, planted on one date, stood in a tunnel. */
export interface Occupancy extends DateRange {
  batchId: string;
  tunnelId: string;
  plantCount: number;
}

/** What a cost or a dose is linked to. */
export interface CostLinks {
  batchId: string | null;
  tunnelId: string | null;
}

export interface TunnelCost {
  id: string;
  tunnelId: string | null;
  date: CalendarDate;
  amountCents: number;
}

export interface TunnelShare {
  costId: string;
  /** Null when the tunnel held no batch, which leaves the cost not allocated. */
  batchId: string | null;
  shareCents: number;
  /** The number of batches that share the cost. */
  batchCount: number;
}

/** Splits `total` into integers in proportion to `weights`. The first part takes the remainder. */
function splitByWeight(total: number, weights: readonly number[]): number[] {
  const weightSum = sumBy(weights, (weight) => weight);
  const parts = weights.map((weight) => Math.floor((total * weight) / weightSum));
  const remainder = total - sumBy(parts, (part) => part);
  return parts.map((part, index) => (index === 0 ? part + remainder : part));
}

function splitCost(cost: TunnelCost, tunnelOccupancies: readonly Occupancy[]): TunnelShare[] {
  const { id: costId, date, amountCents } = cost;
  const present = tunnelOccupancies.filter(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
  const batchIds = [...new Set(present.map(({ batchId }) => batchId))];
  const batchCount = batchIds.length;
  if (batchCount === 0) return [{ costId, batchId: null, shareCents: amountCents, batchCount }];
  const parts = splitByWeight(
    amountCents,
    batchIds.map(() => 1),
  );
  return batchIds.map((batchId, index) => ({
    costId,
    batchId,
    shareCents: parts[index] ?? 0,
    batchCount,
  }));
}

/**
 * Splits each cost equally among the batches in its tunnel on its date. `occupancies` must list
 * the oldest batch first, which then takes the spare cents.
 */
export function allocateTunnelCosts(
  costs: readonly TunnelCost[],
  occupancies: readonly Occupancy[],
): TunnelShare[] {
  const occupanciesByTunnel = groupBy(occupancies, ({ tunnelId }): string | null => tunnelId);
  return costs.flatMap((cost) => splitCost(cost, occupanciesByTunnel.get(cost.tunnelId) ?? []));
}

/**
 * Keeps the part of each item that belongs to `tunnelId`, or everything when it is null. An item
 * that is linked only to a batch is split among the tunnels of that batch by plant count.
 */
export function selectTunnelPortions<Item extends CostLinks & { amount: number }>(
  items: Item[],
  tunnelId: string | null,
  occupancies: readonly Occupancy[],
): Item[] {
  if (tunnelId === null) return items;
  const occupanciesByBatch = groupBy(occupancies, ({ batchId }): string | null => batchId);
  return items.flatMap((item) => {
    if (item.tunnelId !== null) return item.tunnelId === tunnelId ? [item] : [];
    const tunnels = groupBy(
      occupanciesByBatch.get(item.batchId) ?? [],
      (occupancy) => occupancy.tunnelId,
    );
    const plantCounts = [...tunnels.values()].map((group) =>
      sumBy(group, ({ plantCount }) => plantCount),
    );
    const amount = splitByWeight(item.amount, plantCounts)[[...tunnels.keys()].indexOf(tunnelId)];
    return amount === undefined ? [] : [{ ...item, amount }];
  });
}
