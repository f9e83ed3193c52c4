import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Target } from '@/types/records';

import { batches, plants, tasks, tunnels } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';

/**
 * Holds for a dead or completed plant, a completed batch, and any deleted target. A target that
 * has not reached this phone yet has not ended.
 */
export function hasEndedTarget({
  targetType,
  targetId,
}: Target | Record<keyof Target, SQLWrapper>): SQL {
  return sql`(case ${targetType}
    when 'plant' then exists (
      select 1 from ${plants} where ${plants.id} = ${targetId} and not ${isLivingPlant})
    when 'batch' then exists (
      select 1 from ${batches}
      where ${batches.id} = ${targetId} and (${batches.deleted} or ${batches.status} = 'completed'))
    else exists (select 1 from ${tunnels} where ${tunnels.id} = ${targetId} and ${tunnels.deleted})
  end)`;
}

export async function isTargetEnded(db: Db, target: Target): Promise<boolean> {
  const rows = await db.values(sql`select 1 where ${hasEndedTarget(target)}`);
  return rows.length > 0;
}

/** Matches the tasks of a batch and of its plants. */
export function isTaskOfBatch(batchId: string): SQL {
  return sql`(${tasks.targetId} = ${batchId} or ${tasks.batchId} = ${batchId})`;
}

/**
 * Matches the tasks of a tunnel, of the batches planted in it and of its plants. The plant tasks
 * of a rule match by their batch, because they share one card and are completed together.
 */
export function isTaskOfTunnel(tunnelId: string): SQL {
  const isInTunnel = sql`${plants.tunnelId} = ${tunnelId} and ${isNotDeleted(plants)}`;
  const batchIds = sql`
    select ${batches.id} from ${batches}
    where exists (select 1 from ${plants} where ${plants.batchId} = ${batches.id} and ${isInTunnel})`;
  return sql`(
    ${tasks.targetId} in (select ${tunnelId} union all ${batchIds})
    or (${tasks.batchId} in (${batchIds})
      and (${tasks.ruleId} is not null or exists (
        select 1 from ${plants} where ${plants.id} = ${tasks.targetId} and ${isInTunnel}))))`;
}
