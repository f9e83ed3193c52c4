import { and, desc, eq, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { sortByIds } from '@/domain/registers';
import type { CalendarDate } from '@/types/records';

import {
  applications,
  plants,
  tunnels,
  type Batch,
  type Buyer,
  type Crop,
  type Tunnel,
} from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { coversBatch, toLocalDate } from './applicationCoverage';
import {
  isPesticideApplication,
  listApplicationLines,
  type ApplicationLine,
} from './applicationLines';
import { getPicking, type Picking } from './harvests';
import { findRecord } from './records';
import { findPhiViolation, type PhiViolation } from './safetyViolations';

export const TRACE_GROUPS = ['pesticide', 'fertilizer'] as const;

export type TraceGroup = (typeof TRACE_GROUPS)[number];

interface Planting {
  tunnel: Tunnel;
  plantedOn: CalendarDate | null;
}

/** The chain of one picking. A record is null when it is not set or has not synced. */
export interface Trace {
  picking: Picking;
  batch: Batch | null;
  crop: Crop | null;
  /** The picking's tunnel, or every tunnel of its batch when it names none. */
  plantings: Planting[];
  /** What reached the batch before the picking, newest first. */
  applicationIds: Record<TraceGroup, string[]>;
  buyer: Buyer | null;
  violation: PhiViolation | null;
}

/** Without a picking time, every application of the picking's day counts. */
export function isAppliedBeforePicking(
  appliedAt: SQLWrapper,
  { date, pickedAt }: Record<'date' | 'pickedAt', SQLWrapper | string | null>,
): SQL {
  return sql`coalesce(${appliedAt} <= ${pickedAt}, ${toLocalDate(appliedAt)} <= ${date})`;
}

async function listPlantings(db: Db, { batchId, tunnelId }: Picking): Promise<Planting[]> {
  const plantedOn = db
    .select({ date: min(plants.plantedOn) })
    .from(plants)
    .where(and(eq(plants.batchId, batchId), isNotDeleted(plants), eq(plants.tunnelId, tunnels.id)));
  return db
    .select({ tunnel: tunnels, plantedOn: sql<CalendarDate | null>`${plantedOn}` })
    .from(tunnels)
    .where(tunnelId ? eq(tunnels.id, tunnelId) : sql`${plantedOn} is not null`)
    .orderBy(tunnels.code);
}

async function listApplicationIds(db: Db, picking: Picking): Promise<Trace['applicationIds']> {
  const batchPlants = sql`from ${plants} where ${plants.batchId} = ${picking.batchId}`;
  const rows = await db
    .select({ id: applications.id, isPesticide: sql`${isPesticideApplication}`.mapWith(Boolean) })
    .from(applications)
    .where(
      and(
        // Limits the search to the index ranges of the batch's own targets.
        sql`${applications.targetId} in (select ${picking.batchId}
          union select ${plants.tunnelId} ${batchPlants} union select ${plants.id} ${batchPlants})`,
        isNotDeleted(applications),
        isAppliedBeforePicking(applications.appliedAt, picking),
        coversBatch(applications, picking.batchId),
      ),
    )
    .orderBy(desc(applications.appliedAt), desc(applications.id));
  return {
    pesticide: rows.filter((row) => row.isPesticide).map((row) => row.id),
    fertilizer: rows.filter((row) => !row.isPesticide).map((row) => row.id),
  };
}

export async function getTrace(db: Db, pickingId: string): Promise<Trace> {
  const picking = await getPicking(db, pickingId);
  const batch = await findRecord(db, 'batch', picking.batchId);
  return {
    picking,
    batch,
    crop: await findRecord(db, 'crop', batch?.cropId),
    plantings: await listPlantings(db, picking),
    applicationIds: await listApplicationIds(db, picking),
    buyer: await findRecord(db, 'buyer', picking.buyerId),
    violation: await findPhiViolation(db, pickingId),
  };
}

/** Lists the applications `ids`, in that order. */
export async function listTraceApplications(db: Db, ids: string[]): Promise<ApplicationLine[]> {
  return sortByIds(await listApplicationLines(db, ids), ids);
}
