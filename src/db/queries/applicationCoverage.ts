import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { CalendarDate } from '@/types/records';

import { batches, plants, tunnels } from '../schema';
import { isInList, isNotDeleted } from '../sql';

/** The columns or values that say where and when a product was applied. */
export type ApplicationScope = Record<'targetType' | 'targetId' | 'appliedAt', SQLWrapper | string>;

export function toLocalDate(instant: SQLWrapper | string): SQL<CalendarDate> {
  return sql`date(${instant}, 'localtime')`;
}

/** The tunnel's code, the batch's name or the plant's code. Null until the target has synced. */
export function selectTargetName({ targetType, targetId }: ApplicationScope): SQL<string | null> {
  return sql`case ${targetType}
    when 'tunnel' then (select ${tunnels.code} from ${tunnels} where ${tunnels.id} = ${targetId})
    when 'batch' then (select ${batches.name} from ${batches} where ${batches.id} = ${targetId})
    else (select ${plants.code} from ${plants} where ${plants.id} = ${targetId}) end`;
}

/** True for the target batch, a target plant's batch, and a batch in the target tunnel that day. */
export function coversBatch(
  { targetType, targetId, appliedAt }: ApplicationScope,
  batchId: SQLWrapper | string,
): SQL {
  const date = toLocalDate(appliedAt);
  return sql`case ${targetType}
    when 'batch' then ${targetId} = ${batchId}
    when 'plant' then exists (select 1 from ${plants}
      where ${plants.id} = ${targetId} and ${plants.batchId} = ${batchId})
    else exists (select 1 from ${plants} indexed by plants_by_batch
      where ${plants.batchId} = ${batchId} and ${isNotDeleted(plants)}
        and ${plants.tunnelId} = ${targetId} and ${plants.plantedOn} <= ${date}
        and (${plants.endedOn} is null or ${plants.endedOn} >= ${date})) end`;
}

/**
 * Like `coversBatch`, for a search through many applications. It first rules out the tunnels that
 * never held one of `batchIds`, and the days after a batch was completed.
 */
export function coversAnyBatch(scope: ApplicationScope, batchIds: readonly string[]): SQL {
  const isDirect = sql`${scope.targetType} != 'tunnel'`;
  return sql`(${isDirect} or ${scope.targetId} in (select ${tunnels.id} from ${tunnels}
      where exists (select 1 from ${plants} indexed by plants_by_batch
        where ${isInList(plants.batchId, batchIds)} and ${isNotDeleted(plants)}
          and ${plants.tunnelId} = ${tunnels.id})))
    and exists (select 1 from ${batches} where ${isInList(batches.id, batchIds)}
      and (${isDirect} or ${batches.completedOn} is null
        or ${batches.completedOn} >= ${toLocalDate(scope.appliedAt)})
      and ${coversBatch(scope, batches.id)})`;
}

/** True for the target tunnel, and for each tunnel that has held the target since that day. */
export function coversTunnel(
  { targetType, targetId, appliedAt }: ApplicationScope,
  tunnelId: SQLWrapper | string,
): SQL {
  return sql`case ${targetType}
    when 'tunnel' then ${targetId} = ${tunnelId}
    when 'plant' then exists (select 1 from ${plants}
      where ${plants.id} = ${targetId} and ${plants.tunnelId} = ${tunnelId})
    else exists (select 1 from ${plants} indexed by plants_by_batch
      where ${plants.batchId} = ${targetId} and ${isNotDeleted(plants)}
        and ${plants.tunnelId} = ${tunnelId}
        and (${plants.endedOn} is null or ${plants.endedOn} >= ${toLocalDate(appliedAt)})) end`;
}
