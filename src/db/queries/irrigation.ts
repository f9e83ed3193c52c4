import { and, between, desc, eq, exists, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { DateRange } from '@/domain/dates';
import type { WateringStatus } from '@/domain/water';
import type { CalendarDate } from '@/types/records';

import {
  fertigationRecipes,
  irrigationLogs,
  plants,
  tunnels,
  type IrrigationLog,
  type Tunnel,
} from '../schema';
import { isLivingPlant, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { TUNNEL_ORDER } from './pickerOptions';

export type TunnelName = Pick<Tunnel, 'code' | 'name'>;

export interface IrrigationFilter {
  range: DateRange | null;
  tunnelId: string | null;
}

/** A joined field is null until its record has synced. */
export interface IrrigationSummary extends IrrigationLog {
  tunnel: TunnelName | null;
  recipeName: string | null;
}

export interface WeeklyVolume {
  tunnelId: string;
  tunnel: TunnelName | null;
  weekStart: CalendarDate;
  volumeMl: number;
  /** The part of `volumeMl` that was logged with a recipe. */
  fertigatedMl: number;
}

export interface TunnelWatering extends TunnelName, WateringStatus {
  id: string;
  lastVolumeMl: number | null;
  /** Null when the last log had no recipe, or its recipe is deleted. */
  lastRecipeId: string | null;
  todayVolumeMl: number;
}

const tunnelNameColumns = { code: tunnels.code, name: tunnels.name };

function matchesFilter({ range, tunnelId }: IrrigationFilter): SQL | undefined {
  return and(
    isNotDeleted(irrigationLogs),
    range ? between(irrigationLogs.date, range.startDate, range.endDate) : undefined,
    tunnelId ? eq(irrigationLogs.tunnelId, tunnelId) : undefined,
  );
}

export function listIrrigationLogs(
  db: Db,
  filter: IrrigationFilter,
  limit: number,
): Promise<IrrigationSummary[]> {
  return db
    .select({
      ...getTableColumns(irrigationLogs),
      tunnel: tunnelNameColumns,
      recipeName: fertigationRecipes.name,
    })
    .from(irrigationLogs)
    .leftJoin(tunnels, eq(tunnels.id, irrigationLogs.tunnelId))
    .leftJoin(fertigationRecipes, eq(fertigationRecipes.id, irrigationLogs.recipeId))
    .where(matchesFilter(filter))
    .orderBy(desc(irrigationLogs.date), desc(irrigationLogs.id))
    .limit(limit);
}

export function listWeeklyVolumes(db: Db, filter: IrrigationFilter): Promise<WeeklyVolume[]> {
  const { tunnelId, date, volumeMl, recipeId } = irrigationLogs;
  const weekStart = sql<CalendarDate>`date(${date}, 'weekday 0', '-6 days')`;
  return db
    .select({
      tunnelId,
      tunnel: tunnelNameColumns,
      weekStart,
      volumeMl: sumOrZero(volumeMl),
      fertigatedMl: sumOrZero(sql`case when ${recipeId} is not null then ${volumeMl} end`),
    })
    .from(irrigationLogs)
    .leftJoin(tunnels, eq(tunnels.id, tunnelId))
    .where(matchesFilter(filter))
    .groupBy(weekStart, tunnelId)
    .orderBy(TUNNEL_ORDER, weekStart);
}

export function listTunnelWaterings(db: Db, today: CalendarDate): Promise<TunnelWatering[]> {
  const isTunnelLog = and(eq(irrigationLogs.tunnelId, tunnels.id), isNotDeleted(irrigationLogs));
  const lastLog = alias(irrigationLogs, 'last_log');
  const lastLogId = db
    .select({ id: irrigationLogs.id })
    .from(irrigationLogs)
    .where(isTunnelLog)
    .orderBy(desc(irrigationLogs.date), desc(irrigationLogs.id))
    .limit(1);
  const todayVolume = db
    .select({ volumeMl: sumOrZero(irrigationLogs.volumeMl) })
    .from(irrigationLogs)
    .where(and(isTunnelLog, eq(irrigationLogs.date, today)));
  const livingPlants = db
    .select({ tunnelId: plants.tunnelId })
    .from(plants)
    .where(and(eq(plants.tunnelId, tunnels.id), isLivingPlant));
  return db
    .select({
      id: tunnels.id,
      ...tunnelNameColumns,
      lastDate: lastLog.date,
      lastVolumeMl: lastLog.volumeMl,
      lastRecipeId: fertigationRecipes.id,
      todayVolumeMl: sql<number>`${todayVolume}`,
      hasLivingPlants: exists(livingPlants).mapWith(Boolean),
    })
    .from(tunnels)
    .leftJoin(lastLog, eq(lastLog.id, lastLogId))
    .leftJoin(
      fertigationRecipes,
      and(eq(fertigationRecipes.id, lastLog.recipeId), isNotDeleted(fertigationRecipes)),
    )
    .where(isNotDeleted(tunnels))
    .orderBy(TUNNEL_ORDER);
}
