import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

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

/** Names the indexes, because SQLite would otherwise read the open tasks of the whole farm. */
function matchEither(condition: SQL | undefined, byTarget: SQL, byBatch: SQL): SQL {
  return sql`${tasks}.rowid in (
    select rowid from ${tasks} indexed by tasks_by_target where ${and(byTarget, condition)}
    union all
    select rowid from ${tasks} indexed by tasks_by_batch where ${and(byBatch, condition)})`;
}

/** Matches the tasks of a batch and of its plants that meet `condition`. */
export function isTaskOfBatch(batchId: string, condition: SQL | undefined): SQL {
  return matchEither(condition, eq(tasks.targetId, batchId), eq(tasks.batchId, batchId));
}

/**
 * Matches the tasks of a tunnel, of the batches planted in it and of its plants that meet
 * `condition`. The plant tasks of a rule match by their batch, because they share one card.
 */
export function isTaskOfTunnel(tunnelId: string, condition: SQL | undefined): SQL {
  const isInTunnel = sql`${plants.tunnelId} = ${tunnelId} and ${isNotDeleted(plants)}`;
  const batchIds = sql`
    select ${batches.id} from ${batches}
    where exists (select 1 from ${plants} where ${plants.batchId} = ${batches.id} and ${isInTunnel})`;
  return matchEither(
    condition,
    sql`${tasks.targetId} in (select ${tunnelId} union all ${batchIds})`,
    sql`${tasks.batchId} in (${batchIds}) and (${tasks.ruleId} is not null or exists (
      select 1 from ${plants} where ${plants.id} = ${tasks.targetId} and ${isInTunnel}))`,
  );
}
