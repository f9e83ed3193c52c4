import { and, countDistinct, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { getLongestIntervals, type Intervals } from '@/domain/safety';
import type { ProductType } from '@/types/records';

import { applications, batches, crops, plants, products, stockLots, tunnels } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { coversBatch, coversTunnel, selectTargetName, toLocalDate } from './applicationCoverage';
import { isAppliedBetween, type ApplicationSummary } from './applications';
import { queryIntervalSources } from './safetySources';

export interface CropVariety {
  cropName: string | null;
  variety: string | null;
}

/** An application with all that a register prints about it. */
export interface ApplicationLine extends ApplicationSummary {
  activeIngredient: string | null;
  lotNumber: string | null;
  tunnelCodes: string | null;
  crops: CropVariety[];
  /** While it is true, `reiHours` and `phiDays` are the longest of the conflicting versions. */
  hasConflict: boolean;
}

function hasProductType(type: ProductType): SQL {
  return sql`${applications.productId} in (select ${products.id} from ${products}
    where ${products.type} = ${type})`;
}

/** A sprayed product of type `other`, such as a wetting agent, belongs with the pesticides. */
export const isFertilizerApplication = sql`(${hasProductType('fertilizer')}
  or (${applications.method} != 'spray' and ${hasProductType('other')}))`;

/** Also true for any product applied with an interval, and for one that has not synced yet. */
export const isPesticideApplication = sql`(not ${isFertilizerApplication}
  or ${applications.reiHours} > 0 or ${applications.phiDays} > 0)`;

/** The products of one tank count as one spray. */
export async function countSprays(
  db: Db,
  { startDate, endDate }: DateRange,
  condition?: SQL,
): Promise<number> {
  const [result] = await db
    .select({ sprayCount: countDistinct(applications.tankId) })
    .from(applications)
    .where(
      and(
        isNotDeleted(applications),
        isAppliedBetween(startDate, endDate),
        isPesticideApplication,
        condition,
      ),
    );
  return result?.sprayCount ?? 0;
}

/**
 * A subquery of `(application_id, applied_at, batch_id)`, with a row for each batch that an
 * application matching `condition` covers. `candidates` spares it a test of every batch.
 */
export function selectCoveredBatches(condition: SQL | undefined): SQL {
  const targetIds = sql`(select ${applications.targetId} from ${applications} where ${condition})`;
  return sql`(
    with candidates(target_id, batch_id) as materialized (
      select ${batches.id}, ${batches.id} from ${batches} where ${batches.id} in ${targetIds}
      union all
      select ${plants.id}, ${plants.batchId} from ${plants} where ${plants.id} in ${targetIds}
      union all
      select ${tunnels.id}, ${batches.id} from ${tunnels} cross join ${batches}
      where ${tunnels.id} in ${targetIds}
        and exists (select 1 from ${plants} indexed by plants_by_batch
          where ${plants.batchId} = ${batches.id} and ${isNotDeleted(plants)}
            and ${plants.tunnelId} = ${tunnels.id}))
    select ${applications.id} as application_id, ${applications.appliedAt} as applied_at,
      ${batches.id} as batch_id
    from ${applications} cross join candidates cross join ${batches}
    where ${condition} and candidates.target_id = ${applications.targetId}
      and ${batches.id} = candidates.batch_id
      and (${applications.targetType} != 'tunnel' or ${batches.completedOn} is null
        or ${batches.completedOn} >= ${toLocalDate(applications.appliedAt)})
      and ${coversBatch(applications, batches.id)})`;
}

function listCoveredCrops(
  db: Db,
  ids: readonly string[],
): Promise<(CropVariety & { id: string })[]> {
  return db
    .selectDistinct({
      id: sql<string>`covered.application_id`,
      cropName: crops.name,
      variety: batches.variety,
    })
    .from(sql`${selectCoveredBatches(isInList(applications.id, ids))} as covered`)
    .leftJoin(batches, eq(batches.id, sql`covered.batch_id`))
    .leftJoin(crops, eq(crops.id, batches.cropId));
}

function listIntervalVersions(
  db: Db,
  ids: readonly string[],
): Promise<(Intervals & { id: string })[]> {
  return queryIntervalSources(db, ({ table, applicationId, isInEffect, reiHours, phiDays }) =>
    db
      .select({ id: applicationId, reiHours, phiDays })
      .from(table)
      .where(and(isInEffect, isInList(applicationId, ids))),
  );
}

/** Lists the applications `ids`, deleted or not, in no particular order. */
export async function listApplicationLines(
  db: Db,
  ids: readonly string[],
): Promise<ApplicationLine[]> {
  const rows = await db
    .select({
      ...getTableColumns(applications),
      productName: products.name,
      productType: products.type,
      activeIngredient: products.activeIngredient,
      lotNumber: stockLots.lotNumber,
      targetName: selectTargetName(applications),
      tunnelCodes: sql<string | null>`(select group_concat(${tunnels.code}, ', ') from ${tunnels}
        where ${coversTunnel(applications, tunnels.id)})`,
    })
    .from(applications)
    .leftJoin(products, eq(products.id, applications.productId))
    .leftJoin(stockLots, eq(stockLots.id, applications.lotId))
    .where(isInList(applications.id, ids));
  const cropsById = groupBy(await listCoveredCrops(db, ids), ({ id }) => id);
  const versionsById = groupBy(await listIntervalVersions(db, ids), ({ id }) => id);
  return rows.map((row) => {
    const versions = versionsById.get(row.id) ?? [];
    return {
      ...row,
      ...getLongestIntervals([row, ...versions]),
      crops: cropsById.get(row.id) ?? [],
      hasConflict: versions.length > (row.deleted ? 0 : 1),
    };
  });
}
