import type { TunnelShare } from '@/domain/allocation';
import { indexById } from '@/domain/collections';

import type { Db } from '../types';
import { listCosts, type Cost } from './costs';
import { listPickings, type PickingSummary } from './harvests';
import { getOccupiedScope, listOccupanciesAroundBatch, listTunnelShares } from './tunnelShares';

export const PROFIT_PARTS = ['revenue', 'linkedCost', 'tunnelShare'] as const;
export type ProfitPart = (typeof PROFIT_PARTS)[number];

/** One of the records that add up to a part of a batch's profit. */
export type ProfitEntry =
  | { type: 'picking'; id: string; picking: PickingSummary }
  | { type: 'cost'; id: string; cost: Cost; share?: TunnelShare };

async function listRevenueEntries(db: Db, batchId: string, limit: number): Promise<ProfitEntry[]> {
  const pickings = await listPickings(db, { batchId }, limit);
  return pickings.map((picking) => ({ type: 'picking', id: picking.latestLineId, picking }));
}

async function listShareEntries(db: Db, batchId: string, limit: number): Promise<ProfitEntry[]> {
  const occupancies = await listOccupanciesAroundBatch(db, batchId);
  const allShares = await listTunnelShares(
    db,
    getOccupiedScope(occupancies, [batchId]),
    occupancies,
  );
  const shares = allShares.filter((share) => share.batchId === batchId).slice(0, limit);
  const costsById = indexById(
    await listCosts(db, { ids: shares.map(({ costId }) => costId) }, limit),
  );
  return shares.flatMap((share) => {
    const cost = costsById.get(share.costId);
    return cost ? { type: 'cost', id: cost.id, cost, share } : [];
  });
}

/** Lists the newest first. */
export async function listProfitEntries(
  db: Db,
  batchId: string,
  part: ProfitPart,
  limit: number,
): Promise<ProfitEntry[]> {
  if (part === 'revenue') return listRevenueEntries(db, batchId, limit);
  if (part === 'tunnelShare') return listShareEntries(db, batchId, limit);
  const linkedCosts = await listCosts(db, { batchId }, limit);
  return linkedCosts.map((cost) => ({ type: 'cost', id: cost.id, cost }));
}
