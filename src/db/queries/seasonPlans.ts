import { and, countDistinct, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { batches, crops, plants, seasonPlans, type Crop, type SeasonPlan } from '../schema';
import { isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';

export interface SeasonPlanSummary extends SeasonPlan {
  crop: Crop | null;
  /** The planned bags of its batches. A batch without that figure counts its planted bags. */
  batchedBags: number;
}

function listMatchingPlans(db: Db, condition?: SQL): Promise<SeasonPlanSummary[]> {
  const plantedBags = db
    .select({ bagCount: countDistinct(plants.bagId) })
    .from(plants)
    .where(and(eq(plants.batchId, batches.id), isNotDeleted(plants)));
  return db
    .select({
      ...getTableColumns(seasonPlans),
      crop: crops,
      batchedBags: sumOrZero(sql`coalesce(${batches.plannedBags}, ${plantedBags})`),
    })
    .from(seasonPlans)
    .leftJoin(crops, eq(crops.id, seasonPlans.cropId))
    .leftJoin(batches, and(eq(batches.seasonPlanId, seasonPlans.id), isNotDeleted(batches)))
    .where(and(condition, isNotDeleted(seasonPlans)))
    .groupBy(seasonPlans.id)
    .orderBy(seasonPlans.startDate, seasonPlans.id);
}

export async function findSeasonPlan(db: Db, planId: string): Promise<SeasonPlanSummary | null> {
  const [plan] = await listMatchingPlans(db, eq(seasonPlans.id, planId));
  return plan ?? null;
}
