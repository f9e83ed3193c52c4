import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { getLongestIntervals, type Intervals } from '@/domain/safety';
import type { Instant, Target } from '@/types/records';

import { applications, batches, type Application } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { coversBatch } from './applicationCoverage';
import { getRecordSyncState } from './syncState';

/** Skips the applications of irrigation logs, whose values nobody typed. */
export async function findLastUse(db: Db, productId: string, condition?: SQL): Promise<Application | null> {
  const [application] = await db
    .select()
    .from(applications)
    .where(and(eq(applications.productId, productId), isNotDeleted(applications), isNull(applications.irrigationLogId), condition))
    .orderBy(desc(applications.appliedAt), desc(applications.createdAt))
    .limit(1);
  return application ?? null;
}

function coversCrop(cropId: string): SQL {
  return sql`exists (select 1 from ${batches}
    where ${batches.cropId} = ${cropId} and ${coversBatch(applications, batches.id)})`;
}

/**
 * Returns the longest intervals among the product's last use on each crop in the target. It is
 * null when any of those crops has no such use, or one with an unreviewed conflict.
 */
export async function findLastIntervals(db: Db, productId: string, scope: Target & { appliedAt: Instant }): Promise<Intervals | null> {
  const coveredCrops = await db
    .selectDistinct({ cropId: batches.cropId })
    .from(batches)
    .where(and(isNotDeleted(batches), coversBatch(scope, batches.id)));
  const lastUses: Application[] = [];
  for (const { cropId } of coveredCrops) {
    const lastUse = await findLastUse(db, productId, coversCrop(cropId));
    if (!lastUse || (await getRecordSyncState(db, lastUse.id)) === 'conflict') return null;
    lastUses.push(lastUse);
  }
  return lastUses.length > 0 ? getLongestIntervals(lastUses) : null;
}
