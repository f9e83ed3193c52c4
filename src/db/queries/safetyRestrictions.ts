import { and, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { groupBy, indexById } from '@/domain/collections';
import { getLatestEnd, type IntervalType } from '@/domain/safety';
import type { Instant, Target } from '@/types/records';

import { batches, plants, tunnels } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { findRecord, listRecordsByIds } from './records';
import { listPhiWindows, listReiWindows, mergeWindows, type SafetyWindow } from './safetyWindows';

/** A tunnel that nobody may enter, or a batch that nobody may harvest. */
export interface Restriction {
  type: IntervalType;
  /** For an REI whose target is in no tunnel, the target itself. */
  subjectId: string;
  /** Null until the subject has synced. */
  name: string | null;
  endsAt: Instant;
  windows: SafetyWindow[];
}

function buildRestriction(
  subject: Pick<Restriction, 'type' | 'subjectId' | 'name'>,
  windows: SafetyWindow[],
): Restriction {
  return { ...subject, endsAt: getLatestEnd(windows), windows: mergeWindows(windows) };
}

function hasLivingPlant(batchId: SQLWrapper | string, tunnelId: SQLWrapper | string): SQL {
  return sql`exists (select 1 from ${plants}
    where ${plants.batchId} = ${batchId} and ${plants.tunnelId} = ${tunnelId} and ${isLivingPlant})`;
}

async function listOpenBatchIds(db: Db, condition?: SQL): Promise<string[]> {
  const rows = await db
    .select({ id: batches.id })
    .from(batches)
    .where(and(isNotDeleted(batches), ne(batches.status, 'completed'), condition));
  return rows.map(({ id }) => id);
}

/** Returns the tunnels that work on `target` would enter, and the batches that it would touch. */
async function getTargetScope(
  db: Db,
  { targetType, targetId }: Target,
): Promise<{ tunnelIds: string[]; batchIds: string[] }> {
  if (targetType === 'tunnel') {
    const batchIds = await listOpenBatchIds(db, hasLivingPlant(batches.id, targetId));
    return { tunnelIds: [targetId], batchIds };
  }
  if (targetType === 'batch') {
    const rows = await db
      .select({ id: tunnels.id })
      .from(tunnels)
      .where(hasLivingPlant(targetId, tunnels.id));
    return { tunnelIds: rows.map(({ id }) => id), batchIds: [targetId] };
  }
  const plant = await findRecord(db, 'plant', targetId);
  return {
    tunnelIds: plant?.tunnelId ? [plant.tunnelId] : [],
    batchIds: plant ? [plant.batchId] : [],
  };
}

/** Lists what is closed at `now`, on the whole farm or around `target`. */
export async function listEntryRestrictions(
  db: Db,
  now: Instant,
  target?: Target,
): Promise<Restriction[]> {
  const windowsBySubject = groupBy(
    await listReiWindows(db, now),
    (window) => window.tunnelId ?? window.targetId,
  );
  if (windowsBySubject.size === 0) return [];
  const tunnelsById = indexById(await listRecordsByIds(db, 'tunnel', [...windowsBySubject.keys()]));
  const restrictions = [...windowsBySubject].map(([subjectId, windows]) => {
    const name = tunnelsById.get(subjectId)?.code ?? windows[0].targetName;
    return buildRestriction({ type: 'rei', subjectId, name }, windows);
  });
  if (!target) return restrictions;
  const { tunnelIds, batchIds } = await getTargetScope(db, target);
  const scopeIds = [
    target.targetId,
    ...tunnelIds,
    ...(target.targetType === 'plant' ? batchIds : []),
  ];
  return restrictions.filter(({ subjectId }) => scopeIds.includes(subjectId));
}

/** Lists the batches inside a PHI at `now`, on the whole farm or around `target`. */
export async function listHarvestRestrictions(
  db: Db,
  now: Instant,
  target?: Target,
): Promise<Restriction[]> {
  const batchIds = target
    ? (await getTargetScope(db, target)).batchIds
    : await listOpenBatchIds(db);
  const windowsByBatch = groupBy(
    await listPhiWindows(db, batchIds, now),
    (window) => window.batchId,
  );
  const batchesById = indexById(await listRecordsByIds(db, 'batch', [...windowsByBatch.keys()]));
  return [...windowsByBatch].map(([subjectId, windows]) => {
    const name = batchesById.get(subjectId)?.name ?? null;
    return buildRestriction({ type: 'phi', subjectId, name }, windows);
  });
}

/** Lists the ids of what is closed at `now`, and of the batches that grow in a closed tunnel. */
export async function listClosedIds(db: Db, now: Instant): Promise<string[]> {
  const subjectIds = (await listEntryRestrictions(db, now)).map(({ subjectId }) => subjectId);
  const growsInClosedTunnel = sql`exists (select 1 from json_each(${JSON.stringify(subjectIds)}) as closed
    where ${hasLivingPlant(batches.id, sql`closed.value`)})`;
  return [...subjectIds, ...(await listOpenBatchIds(db, growsInClosedTunnel))];
}
