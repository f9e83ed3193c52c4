import { and, desc, eq, exists, inArray, max, ne, sql } from 'drizzle-orm';

import type { HarvestLine } from '@/domain/harvests';

import { batches, harvests, plants, tunnels } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { getPicking, listPickings } from './harvests';
import { TUNNEL_ORDER } from './pickerOptions';
import { findRecord } from './records';

export interface HarvestContext {
  batchId?: string;
  tunnelId?: string;
}

export interface HarvestDefaults {
  batchId: string | null;
  tunnelId: string | null;
  buyerId: string | null;
  lines: Pick<HarvestLine, 'grade' | 'pricePerKgCents'>[];
}

/** Lists the tunnels that hold, or have held, a plant of the batch. */
export async function listBatchTunnelIds(db: Db, batchId: string): Promise<string[]> {
  const plantTunnelIds = db
    .select({ tunnelId: plants.tunnelId })
    .from(plants)
    .where(and(eq(plants.batchId, batchId), isNotDeleted(plants)));
  const batchTunnels = await db
    .select({ id: tunnels.id })
    .from(tunnels)
    .where(and(inArray(tunnels.id, plantTunnelIds), isNotDeleted(tunnels)))
    .orderBy(TUNNEL_ORDER);
  return batchTunnels.map((tunnel) => tunnel.id);
}

/** Prefers the active batch that was picked last, then the oldest. */
async function findDefaultBatchId(db: Db, tunnelId: string | undefined): Promise<string | null> {
  const lastHarvestDate = db
    .select({ date: max(harvests.date) })
    .from(harvests)
    .where(and(eq(harvests.batchId, batches.id), isNotDeleted(harvests)));
  const isInTunnel = tunnelId
    ? exists(
        db
          .select({ batchId: plants.batchId })
          .from(plants)
          .where(and(eq(plants.tunnelId, tunnelId), eq(plants.batchId, batches.id), isLivingPlant)),
      )
    : undefined;
  const [batch] = await db
    .select({ id: batches.id })
    .from(batches)
    .where(and(isNotDeleted(batches), ne(batches.status, 'completed'), isInTunnel))
    .orderBy(desc(eq(batches.status, 'active')), sql`${lastHarvestDate} desc`, batches.createdAt)
    .limit(1);
  return batch?.id ?? null;
}

/** Prefills a new picking from `context` and from its batch's last picking. */
export async function getHarvestDefaults(
  db: Db,
  context: HarvestContext,
): Promise<HarvestDefaults> {
  const batchId = context.batchId ?? (await findDefaultBatchId(db, context.tunnelId));
  if (batchId === null) return { batchId, tunnelId: null, buyerId: null, lines: [] };

  const [latest] = await listPickings(db, { batchId }, 1);
  const lastPicking = latest && (await getPicking(db, latest.pickingId));
  const buyer = await findRecord(db, 'buyer', lastPicking?.buyerId);
  const tunnelIds = await listBatchTunnelIds(db, batchId);
  const candidateIds = [context.tunnelId, lastPicking?.tunnelId, ...tunnelIds];
  return {
    batchId,
    tunnelId: candidateIds.find((id) => id && tunnelIds.includes(id)) ?? null,
    buyerId: buyer && !buyer.deleted ? buyer.id : null,
    lines: (lastPicking?.lines ?? []).map(({ grade, pricePerKgCents }) => ({
      grade,
      pricePerKgCents,
    })),
  };
}
