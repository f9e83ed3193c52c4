import {
  and,
  countDistinct,
  eq,
  getTableColumns,
  gte,
  lte,
  max,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import { RuleError } from '@/domain/ruleError';
import { calculatePeakBags, findCurrentSeason, type Season } from '@/domain/seasons';
import type { CalendarDate } from '@/types/records';

import {
  bags,
  batches,
  crops,
  plants,
  seasonPlans,
  type Batch,
  type Crop,
  type SeasonPlan,
} from '../schema';
import { isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { countRows } from './records';

export interface SeasonPlanSummary extends SeasonPlan {
  crop: Crop | null;
  /** The planned bags of its batches. A batch without that figure counts its planted bags. */
  batchedBags: number;
}

export interface BagCapacity {
  /** The most bags that plans need on one day. */
  peakBags: number;
  farmBagCount: number;
}

export interface SeasonOverview {
  seasons: Season[];
  season: Season;
  plans: SeasonPlanSummary[];
  capacity: BagCapacity;
}

function listMatchingPlans(db: Db, condition: SQL): Promise<SeasonPlanSummary[]> {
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

export async function getSeasonPlanDetail(
  db: Db,
  planId: string,
): Promise<{ plan: SeasonPlanSummary; batches: Batch[] }> {
  const plan = await findSeasonPlan(db, planId);
  if (!plan) throw new RuleError('common.errors.recordMissing');
  return {
    plan,
    batches: await db
      .select()
      .from(batches)
      .where(and(eq(batches.seasonPlanId, planId), isNotDeleted(batches)))
      .orderBy(batches.createdAt),
  };
}

/** Lists the seasons that have plans, in date order. A season spans all of its plans. */
export function listSeasons(db: Db): Promise<Season[]> {
  return db
    .select({
      name: seasonPlans.season,
      startDate: sql<CalendarDate>`${min(seasonPlans.startDate)}`,
      endDate: sql<CalendarDate>`${max(seasonPlans.endDate)}`,
    })
    .from(seasonPlans)
    .where(isNotDeleted(seasonPlans))
    .groupBy(seasonPlans.season)
    .orderBy(min(seasonPlans.startDate));
}

/** Counts the plans of every season that overlap `range`, except `excludedPlanId`. */
export async function getBagCapacity(
  db: Db,
  range: DateRange,
  excludedPlanId?: string,
): Promise<BagCapacity> {
  const plans = await db
    .select()
    .from(seasonPlans)
    .where(
      and(
        lte(seasonPlans.startDate, range.endDate),
        gte(seasonPlans.endDate, range.startDate),
        isNotDeleted(seasonPlans),
      ),
    );
  const countedPlans = plans.filter((plan) => plan.id !== excludedPlanId);
  return {
    peakBags: calculatePeakBags(countedPlans, range),
    farmBagCount: await countRows(db, bags, isNotDeleted(bags)),
  };
}

/** Describes `seasonName`, or else the current season. Returns `null` when there is no plan. */
export async function getSeasonOverview(
  db: Db,
  today: CalendarDate,
  seasonName?: string,
): Promise<SeasonOverview | null> {
  const seasons = await listSeasons(db);
  const season =
    seasons.find(({ name }) => name === seasonName) ?? findCurrentSeason(seasons, today);
  if (!season) return null;
  return {
    seasons,
    season,
    plans: await listMatchingPlans(db, eq(seasonPlans.season, season.name)),
    capacity: await getBagCapacity(db, season),
  };
}
