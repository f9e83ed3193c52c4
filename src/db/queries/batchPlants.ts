import { and, eq } from 'drizzle-orm';

import { normalizeCode } from '@/domain/codes';
import type { Stage } from '@/types/records';

import { bags, plants, rows, tunnels, type Plant } from '../schema';
import { containsText, isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { TUNNEL_ORDER } from './pickerOptions';

export type BatchPlant = Pick<Plant, 'id' | 'code' | 'stage' | 'health' | 'bagId'>;

export interface BatchPlantFilter {
  batchId: string;
  /** Keeps the living plants at this stage. Null keeps every plant. */
  stage: Stage | null;
  searchText: string;
}

/** Lists plants without a bag first, then the others in bag order. */
export function listBatchPlants(
  db: Db,
  { batchId, stage, searchText }: BatchPlantFilter,
  limit: number,
): Promise<BatchPlant[]> {
  return db
    .select({
      id: plants.id,
      code: plants.code,
      stage: plants.stage,
      health: plants.health,
      bagId: plants.bagId,
    })
    .from(plants)
    .leftJoin(bags, eq(bags.id, plants.bagId))
    .leftJoin(rows, eq(rows.id, bags.rowId))
    .leftJoin(tunnels, eq(tunnels.id, plants.tunnelId))
    .where(
      and(
        eq(plants.batchId, batchId),
        stage ? and(isLivingPlant, eq(plants.stage, stage)) : isNotDeleted(plants),
        containsText(plants.code, normalizeCode(searchText)),
      ),
    )
    .orderBy(TUNNEL_ORDER, rows.index, bags.position, plants.seq)
    .limit(limit);
}
