import { and, desc, eq, exists, inArray, sql } from 'drizzle-orm';

import { isLiving } from '@/domain/plants';
import type { BatchStatus } from '@/types/records';

import { batches, crops, plants, tunnels, type Batch, type Plant, type Tunnel } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listPlantAndBagMatches } from './plantSearch';

const MAX_PLANT_OPTIONS = 50;

export interface BatchOption extends Pick<Batch, 'id' | 'name' | 'status'> {
  cropName: string | null;
  illustration: string | null;
}

/** Sorts T2 before T10. */
export const TUNNEL_ORDER = sql`length(${tunnels.code}), ${tunnels.code}`;

export function listTunnelOptions(db: Db): Promise<Tunnel[]> {
  return db.select().from(tunnels).where(isNotDeleted(tunnels)).orderBy(TUNNEL_ORDER);
}

/** Lists active batches first, then the newest. */
export function listBatchOptions(db: Db, statuses: BatchStatus[]): Promise<BatchOption[]> {
  return db
    .select({
      id: batches.id,
      name: batches.name,
      status: batches.status,
      cropName: crops.name,
      illustration: crops.illustration,
    })
    .from(batches)
    .leftJoin(crops, eq(crops.id, batches.cropId))
    .where(and(isNotDeleted(batches), inArray(batches.status, statuses)))
    .orderBy(desc(eq(batches.status, 'active')), desc(batches.createdAt));
}

async function findFirstPlantedTunnelCode(db: Db): Promise<string | undefined> {
  const livingPlants = db
    .select({ tunnelId: plants.tunnelId })
    .from(plants)
    .where(and(eq(plants.tunnelId, tunnels.id), isLivingPlant));
  const [tunnel] = await db
    .select({ code: tunnels.code })
    .from(tunnels)
    .where(exists(livingPlants))
    .orderBy(TUNNEL_ORDER)
    .limit(1);
  return tunnel?.code;
}

/**
 * Lists the first living plants that match `searchText`. A blank one matches the first planted
 * tunnel, or else the plants without a bag.
 */
export async function listPlantOptions(
  db: Db,
  searchText: string,
): Promise<Pick<Plant, 'id' | 'code' | 'stage'>[]> {
  const code = searchText.trim() || (await findFirstPlantedTunnelCode(db));
  const matches = await listPlantAndBagMatches(db, code ?? '', {
    limit: MAX_PLANT_OPTIONS,
    isPlantsOnly: true,
  });
  return matches.filter((match) => match.type === 'plant').filter(isLiving);
}
