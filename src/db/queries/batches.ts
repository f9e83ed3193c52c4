import { and, count, desc, eq, getTableColumns, min, sql } from 'drizzle-orm';

import { summarizePlantGroups, type BatchPlantTotals, type PlantGroup } from '@/domain/batches';
import { groupBy } from '@/domain/collections';
import type { BatchStatus } from '@/types/records';

import { batches, crops, plants, tunnels, type Batch, type Crop, type SeasonPlan } from '../schema';
import { isInList, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { TUNNEL_ORDER } from './pickerOptions';
import { findRecord, getRecord } from './records';
import { findSeasonPlan, type SeasonPlanSummary } from './seasonPlans';

export interface BatchSummary extends Batch, BatchPlantTotals {
  crop: Crop | null;
}

export interface BatchDetail extends BatchSummary {
  seasonPlan: SeasonPlan | null;
}

export interface BatchFormContext {
  batch: Batch | null;
  crop: Crop | null;
  plan: SeasonPlanSummary | null;
}

function listPlantGroups(db: Db, batchIds: readonly string[]): Promise<PlantGroup[]> {
  const { batchId, tunnelId, plantedOn, endedOn, stage, health } = plants;
  // The inner grouping follows the index plants_by_batch, so SQLite sorts groups and not plants.
  const groups = db
    .select({ batchId, tunnelId, plantedOn, stage, health, plantCount: count().as('plant_count') })
    .from(plants)
    .where(and(isInList(batchId, batchIds), isNotDeleted(plants)))
    .groupBy(batchId, tunnelId, plantedOn, endedOn, stage, health)
    .as('plant_groups');
  return db
    .select({
      batchId: groups.batchId,
      tunnel: { id: tunnels.id, code: tunnels.code, name: tunnels.name },
      stage: groups.stage,
      health: groups.health,
      firstPlantedOn: sql<string>`${min(groups.plantedOn)}`,
      plantCount: sumOrZero(groups.plantCount),
    })
    .from(groups)
    .leftJoin(tunnels, eq(tunnels.id, groups.tunnelId))
    .groupBy(groups.batchId, groups.tunnelId, groups.stage, groups.health)
    .orderBy(TUNNEL_ORDER);
}

export async function countBatchesByStatus(db: Db): Promise<Record<BatchStatus, number>> {
  const groups = await db
    .select({ status: batches.status, batchCount: count() })
    .from(batches)
    .where(isNotDeleted(batches))
    .groupBy(batches.status);
  const counts = { planning: 0, active: 0, completed: 0 };
  for (const { status, batchCount } of groups) counts[status] = batchCount;
  return counts;
}

/** Lists the most recently completed batches first, and otherwise the newest. */
export async function listBatches(
  db: Db,
  status: BatchStatus,
  limit: number,
): Promise<BatchSummary[]> {
  const page = await db
    .select({ ...getTableColumns(batches), crop: crops })
    .from(batches)
    .leftJoin(crops, eq(crops.id, batches.cropId))
    .where(and(eq(batches.status, status), isNotDeleted(batches)))
    .orderBy(desc(batches.completedOn), desc(batches.createdAt), desc(batches.id))
    .limit(limit);
  const batchIds = page.map((batch) => batch.id);
  const groupsByBatch = groupBy(await listPlantGroups(db, batchIds), (group) => group.batchId);
  return page.map((batch) => ({
    ...batch,
    ...summarizePlantGroups(groupsByBatch.get(batch.id) ?? []),
  }));
}

export async function getBatchDetail(db: Db, batchId: string): Promise<BatchDetail> {
  const batch = await getRecord(db, 'batch', batchId);
  return {
    ...batch,
    ...summarizePlantGroups(await listPlantGroups(db, [batchId])),
    crop: await findRecord(db, 'crop', batch.cropId),
    seasonPlan: await findRecord(db, 'seasonPlan', batch.seasonPlanId),
  };
}

export async function getBatchFormContext(
  db: Db,
  ids: { batchId?: string; cropId?: string; seasonPlanId?: string },
): Promise<BatchFormContext> {
  const plan = ids.seasonPlanId ? await findSeasonPlan(db, ids.seasonPlanId) : null;
  return {
    batch: ids.batchId ? await getRecord(db, 'batch', ids.batchId) : null,
    crop: plan?.crop ?? (await findRecord(db, 'crop', ids.cropId)),
    plan,
  };
}
