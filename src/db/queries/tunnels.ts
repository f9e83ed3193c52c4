import {
  and,
  count,
  countDistinct,
  eq,
  exists,
  getTableColumns,
  min,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { countPlants, type Occupancy } from '@/domain/bagGrid';
import { groupBy, sumBy } from '@/domain/collections';
import type { PlantState } from '@/domain/plants';
import { RuleError } from '@/domain/ruleError';
import type { CalendarDate } from '@/types/records';

import { bags, batches, crops, plants, tunnels, type Tunnel } from '../schema';
import { isInList, isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { TUNNEL_ORDER } from './pickerOptions';

/** A batch with living plants in a tunnel. A field is null until its batch or crop has synced. */
export interface TunnelBatch {
  id: string;
  name: string | null;
  illustration: string | null;
  daysToHarvest: number | null;
  /** The batch's first planting in this tunnel. */
  plantedOn: CalendarDate;
  plantCount: number;
}

export interface TunnelSummary extends Tunnel, Occupancy {
  /** Largest first. */
  batches: TunnelBatch[];
}

type PlantGroup = TunnelBatch & PlantState & { tunnelId: string | null };

/** A merge can leave living plants in a deleted tunnel, which then stays visible. */
export function isVisibleTunnel(db: Db): SQL | undefined {
  const livingPlants = db
    .select({ tunnelId: plants.tunnelId })
    .from(plants)
    .where(and(eq(plants.tunnelId, tunnels.id), isLivingPlant));
  return or(isNotDeleted(tunnels), exists(livingPlants));
}

/** Counts living plants by tunnel, batch, stage and health, from indexes alone. */
function listPlantGroups(db: Db, tunnelIds: string[]): Promise<PlantGroup[]> {
  const { tunnelId, batchId, stage, health } = plants;
  const groups = db
    .select({ tunnelId, batchId, stage, health, plantCount: count().as('plant_count') })
    .from(plants)
    .where(and(isInList(tunnelId, tunnelIds), isLivingPlant))
    .groupBy(tunnelId, batchId, stage, health)
    .as('plant_groups');
  const firstPlanting = db
    .select({ plantedOn: min(plants.plantedOn) })
    .from(plants)
    .where(and(eq(batchId, groups.batchId), isNotDeleted(plants), eq(tunnelId, groups.tunnelId)));
  return db
    .select({
      id: groups.batchId,
      tunnelId: groups.tunnelId,
      stage: groups.stage,
      health: groups.health,
      plantCount: groups.plantCount,
      name: batches.name,
      illustration: crops.illustration,
      daysToHarvest: crops.daysToHarvest,
      plantedOn: sql<CalendarDate>`${firstPlanting}`,
    })
    .from(groups)
    .leftJoin(batches, eq(batches.id, groups.batchId))
    .leftJoin(crops, eq(crops.id, batches.cropId));
}

function mergeByBatch(groups: PlantGroup[]): TunnelBatch[] {
  return [...groupBy(groups, (group) => group.id).values()]
    .map((batchGroups) => {
      const { tunnelId, stage, health, ...batch } = batchGroups[0];
      return { ...batch, plantCount: sumBy(batchGroups, (group) => group.plantCount) };
    })
    .sort((a, b) => b.plantCount - a.plantCount);
}

/** Lists every visible tunnel, or only `tunnelId`. */
export async function listTunnelSummaries(db: Db, tunnelId?: string): Promise<TunnelSummary[]> {
  const bagCount = db
    .select({ bagCount: count() })
    .from(bags)
    .where(and(eq(bags.tunnelId, tunnels.id), isNotDeleted(bags)));
  const plantedBagCount = db
    .select({ bagCount: countDistinct(plants.bagId) })
    .from(plants)
    .where(and(eq(plants.tunnelId, tunnels.id), isLivingPlant));
  const visibleTunnels = await db
    .select({
      ...getTableColumns(tunnels),
      bagCount: sql<number>`${bagCount}`,
      plantedBagCount: sql<number>`${plantedBagCount}`,
    })
    .from(tunnels)
    .where(and(isVisibleTunnel(db), tunnelId === undefined ? undefined : eq(tunnels.id, tunnelId)))
    .orderBy(TUNNEL_ORDER);

  const tunnelIds = visibleTunnels.map((tunnel) => tunnel.id);
  const groupsByTunnel = groupBy(await listPlantGroups(db, tunnelIds), (group) => group.tunnelId);
  return visibleTunnels.map((tunnel) => {
    const groups = groupsByTunnel.get(tunnel.id) ?? [];
    return {
      ...tunnel,
      ...countPlants(groups),
      // After a merge, plants can stand in deleted bags.
      bagCount: Math.max(tunnel.bagCount, tunnel.plantedBagCount),
      batches: mergeByBatch(groups),
    };
  });
}

export async function getTunnelSummary(db: Db, tunnelId: string): Promise<TunnelSummary> {
  const [tunnel] = await listTunnelSummaries(db, tunnelId);
  if (!tunnel) throw new RuleError('common.errors.recordMissing');
  return tunnel;
}
