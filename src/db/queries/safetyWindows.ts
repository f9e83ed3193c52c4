import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { combineDateAndTime } from '@/domain/dates';
import {
  getIntervalEnd,
  isHarvestInWindow,
  type HarvestTime,
  type Intervals,
  type IntervalType,
  type IntervalWindow,
} from '@/domain/safety';
import type { ApplicationMethod, Instant, Target } from '@/types/records';

import { plants, products, tunnels } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { coversBatch, coversTunnel, selectTargetName } from './applicationCoverage';
import {
  hasInterval,
  queryIntervalSources,
  selectEndSeconds,
  type IntervalSource,
} from './safetySources';

/** The REI or PHI of one application. A name is null until its record has synced. */
export interface SafetyWindow extends Target, Intervals, IntervalWindow {
  applicationId: string;
  method: ApplicationMethod;
  productName: string | null;
  targetName: string | null;
}

type WindowRow = Omit<SafetyWindow, 'endsAt'>;

/** The batch column of `selectBatchTargets`. */
export const COVERED_BATCH_ID = sql<string>`batch_targets.batch_id`;

export function selectWindowFields(source: IntervalSource): {
  [Name in keyof WindowRow]: SQL<WindowRow[Name]>;
} {
  const { table, isInEffect, productId, ...fields } = source;
  return {
    ...fields,
    productName: sql`(select ${products.name} from ${products} where ${products.id} = ${productId})`,
    targetName: selectTargetName(source),
  };
}

/**
 * Pairs each batch with the targets through which a PHI can reach it: itself, its treated plants
 * and its tunnels. The recursion seeks from tunnel to tunnel, so that it reads no list of plants.
 */
export function selectBatchTargets(source: IntervalSource, batchIds: readonly string[]): SQL {
  return sql`(
    with recursive batch_tunnels(batch_id, tunnel_id) as (
      select value, '' from json_each(${JSON.stringify(batchIds)})
      union all
      select batch_id, (
        select min(${plants.tunnelId}) from ${plants}
        where ${plants.batchId} = batch_tunnels.batch_id and ${isNotDeleted(plants)}
          and ${plants.tunnelId} > batch_tunnels.tunnel_id)
      from batch_tunnels where tunnel_id is not null)
    select batch_id, tunnel_id as target_id from batch_tunnels where tunnel_id > ''
    union select value, value from json_each(${JSON.stringify(batchIds)})
    union select ${plants.batchId}, ${plants.id} from ${source.table} cross join ${plants}
      where ${hasInterval(source, 'phi')} and ${source.targetType} = 'plant'
        and ${plants.id} = ${source.targetId} and ${isInList(plants.batchId, batchIds)}
  ) as batch_targets`;
}

/** The join condition between `selectBatchTargets` and `source`. */
export function setsPhiOnBatch(source: IntervalSource, batchId: SQLWrapper): SQL {
  return sql`${hasInterval(source, 'phi')} and ${source.targetId} = batch_targets.target_id
    and ${coversBatch(source, batchId)}`;
}

export function addWindowEnd<Row extends WindowRow>(
  type: IntervalType,
  row: Row,
): Row & SafetyWindow {
  return { ...row, endsAt: getIntervalEnd(type, row) };
}

/** Keeps the version of each application that ends last, and sorts the latest end first. */
export function mergeWindows(windows: readonly SafetyWindow[]): SafetyWindow[] {
  const sortedWindows = [...windows].sort((a, b) => Date.parse(b.endsAt) - Date.parse(a.endsAt));
  const versionGroups = groupBy(sortedWindows, (window) => window.applicationId);
  return [...versionGroups.values()].map(([latest]) => latest);
}

/** Lists each PHI that ends after `instant`, once per batch of `batchIds` that it covers. */
export async function listPhiWindows(
  db: Db,
  batchIds: readonly string[],
  instant: Instant,
): Promise<(SafetyWindow & { batchId: string })[]> {
  const rows = await queryIntervalSources(db, (source) =>
    db
      .select({ ...selectWindowFields(source), batchId: COVERED_BATCH_ID })
      .from(selectBatchTargets(source, batchIds))
      .crossJoin(source.table)
      .where(
        and(
          sql`${selectEndSeconds(source, 'phi')} >= unixepoch(${instant})`,
          setsPhiOnBatch(source, COVERED_BATCH_ID),
        ),
      ),
  );
  return rows.map((row) => addWindowEnd('phi', row)).filter(({ endsAt }) => endsAt > instant);
}

/** Lists each running REI once per tunnel that it closes. `tunnelId` is null if there is none. */
export async function listReiWindows(
  db: Db,
  now: Instant,
): Promise<(SafetyWindow & { tunnelId: string | null })[]> {
  const rows = await queryIntervalSources(db, (source) =>
    db
      .select({ ...selectWindowFields(source), tunnelId: sql<string | null>`${tunnels.id}` })
      .from(source.table)
      .leftJoin(tunnels, coversTunnel(source, tunnels.id))
      .where(
        and(
          hasInterval(source, 'rei'),
          sql`${selectEndSeconds(source, 'rei')} >= unixepoch(${now})`,
        ),
      ),
  );
  return rows.map((row) => addWindowEnd('rei', row)).filter(({ endsAt }) => endsAt > now);
}

export async function listHarvestPhiWindows(
  db: Db,
  harvest: HarvestTime & { batchId: string },
): Promise<SafetyWindow[]> {
  const windows = await listPhiWindows(db, [harvest.batchId], combineDateAndTime(harvest.date));
  return mergeWindows(windows.filter((window) => isHarvestInWindow(harvest, window)));
}
