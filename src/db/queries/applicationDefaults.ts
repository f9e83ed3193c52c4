import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import { getLongestIntervals, type Intervals } from '@/domain/safety';
import type { Instant, Target } from '@/types/records';

import { applications, batches, type Application } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { coversAnyBatch, coversBatch } from './applicationCoverage';
import { getRecordSyncState } from './syncState';

/** Skips the applications of irrigation logs, whose values nobody typed. */
export async function findLastUse(
  db: Db,
  productId: string,
  condition?: SQL,
): Promise<Application | null> {
  const [application] = await db
    .select()
    .from(applications)
    .where(
      and(
        eq(applications.productId, productId),
        isNotDeleted(applications),
        isNull(applications.irrigationLogId),
        condition,
      ),
    )
    .orderBy(desc(applications.appliedAt), desc(applications.createdAt))
    .limit(1);
  return application ?? null;
}

/**
 * Returns the longest intervals among the product's last use on each crop in the target. It is
 * null when any of those crops has no such use, or one with an unreviewed conflict.
 */
export async function findLastIntervals(
  db: Db,
  productId: string,
  scope: Target & { appliedAt: Instant },
): Promise<Intervals | null> {
  const allBatches = await db
    .select({ id: batches.id, cropId: batches.cropId })
    .from(batches)
    .where(isNotDeleted(batches));
  const coveredCrops = await db
    .selectDistinct({ cropId: batches.cropId })
    .from(batches)
    .where(and(isNotDeleted(batches), coversBatch(scope, batches.id)));
  const lastUses: Application[] = [];
  for (const { cropId } of coveredCrops) {
    const batchIds = allBatches.filter((batch) => batch.cropId === cropId).map(({ id }) => id);
    const lastUse = await findLastUse(db, productId, coversAnyBatch(applications, batchIds));
    if (!lastUse || (await getRecordSyncState(db, lastUse.id)) === 'conflict') return null;
    lastUses.push(lastUse);
  }
  return lastUses.length > 0 ? getLongestIntervals(lastUses) : null;
}
