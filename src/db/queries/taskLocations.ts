import { and, eq, max, min, sql, type SQL } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { Target, TargetType } from '@/types/records';

import { batches, plants, type Batch, type Tunnel } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listRecordsByIds } from './records';

/** Where a target is. A part that does not apply, or has not reached this phone, is null. */
export interface TargetLocation {
  /** Null for a batch that is planted in several tunnels. */
  tunnel: Pick<Tunnel, 'id' | 'code' | 'name'> | null;
  batch: Pick<Batch, 'id' | 'name'> | null;
  plantCode: string | null;
}

export type Located<Item> = Item & { location: TargetLocation };

interface BatchLocation extends Pick<Batch, 'id' | 'name'> {
  tunnelId: string | null;
}

/** The lowest or highest tunnel id among the plants of a `batches` row, from one index entry. */
export function selectTunnelId(db: Db, aggregate: typeof min): SQL<string | null> {
  return sql`${db
    .select({ tunnelId: aggregate(plants.tunnelId) })
    .from(plants)
    .where(and(eq(plants.batchId, batches.id), isNotDeleted(plants)))}`;
}

async function listBatchLocations(db: Db, batchIds: string[]): Promise<BatchLocation[]> {
  const rows = await db
    .select({
      id: batches.id,
      name: batches.name,
      firstTunnelId: selectTunnelId(db, min),
      lastTunnelId: selectTunnelId(db, max),
    })
    .from(batches)
    .where(isInList(batches.id, batchIds));
  return rows.map(({ firstTunnelId, lastTunnelId, ...batch }) => ({
    ...batch,
    tunnelId: firstTunnelId === lastTunnelId ? firstTunnelId : null,
  }));
}

/** Adds the location of its target to each item, in three queries for any number of items. */
export async function attachLocations<Item extends Target>(
  db: Db,
  items: readonly Item[],
): Promise<Located<Item>[]> {
  const listTargetIds = (type: TargetType): string[] =>
    items.filter((item) => item.targetType === type).map((item) => item.targetId);
  const targetPlants = await listRecordsByIds(db, 'plant', listTargetIds('plant'));
  const targetBatches = await listBatchLocations(db, [
    ...listTargetIds('batch'),
    ...targetPlants.map((plant) => plant.batchId),
  ]);
  const targetTunnels = await listRecordsByIds(db, 'tunnel', [
    ...listTargetIds('tunnel'),
    ...[...targetPlants, ...targetBatches].flatMap(({ tunnelId }) => tunnelId ?? []),
  ]);
  const plantsById = indexById(targetPlants);
  const batchesById = indexById(targetBatches);
  const tunnelsById = indexById(targetTunnels);

  return items.map((item) => {
    const plant = plantsById.get(item.targetId);
    const batch = batchesById.get(plant?.batchId ?? item.targetId) ?? null;
    const tunnel = tunnelsById.get((plant ?? batch)?.tunnelId ?? item.targetId) ?? null;
    return { ...item, location: { tunnel, batch, plantCode: plant?.code ?? null } };
  });
}
