import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import { normalizeCode } from '@/domain/codes';
import type { BatchStatus } from '@/types/records';

import { batches, crops, plants, tunnels, type Batch, type Plant, type Tunnel } from '../schema';
import { containsText, isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';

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

/** Lists the first living plants whose code contains `searchText`. */
export function listPlantOptions(
  db: Db,
  searchText: string,
): Promise<Pick<Plant, 'id' | 'code' | 'stage'>[]> {
  const code = normalizeCode(searchText);
  const paddedCode = code.replace(/\bB(\d)\b/, 'B0$1');
  return db
    .select({ id: plants.id, code: plants.code, stage: plants.stage })
    .from(plants)
    .where(
      and(
        isLivingPlant,
        or(containsText(plants.code, code), containsText(plants.code, paddedCode)),
      ),
    )
    .limit(MAX_PLANT_OPTIONS);
}
