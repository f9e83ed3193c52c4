import { and, desc, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';

import { groupBy, sumBy } from '@/domain/collections';
import { countRemainingSeedlings } from '@/domain/nursery';
import { RuleError } from '@/domain/ruleError';

import {
  batches,
  crops,
  nurseryBeds,
  plants,
  seedlings,
  type Batch,
  type Crop,
  type NurseryBed,
  type Seedling,
} from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { getRecord } from './records';

export interface Sowing extends Seedling {
  transplantedCount: number;
  crop: Crop | null;
  batch: Batch | null;
  bed: NurseryBed | null;
}

export interface BedSummary extends NurseryBed {
  /** The sowings that still have seedlings in the bed. */
  sowings: Sowing[];
  seedlingCount: number;
}

function buildTransplantedCount(db: Db): SQL<number> {
  return db.$count(plants, and(eq(plants.seedlingId, seedlings.id), isNotDeleted(plants)));
}

function buildHasSeedlings(db: Db): SQL {
  return gt(sql`${seedlings.sownCount} - ${seedlings.lostCount}`, buildTransplantedCount(db));
}

/** Lists the newest sowings first. SQLite reads a negative `limit` as no limit. */
function listSowings(db: Db, condition: SQL | undefined, limit = -1): Promise<Sowing[]> {
  return db
    .select({
      ...getTableColumns(seedlings),
      transplantedCount: buildTransplantedCount(db),
      crop: crops,
      batch: batches,
      bed: nurseryBeds,
    })
    .from(seedlings)
    .leftJoin(crops, eq(crops.id, seedlings.cropId))
    .leftJoin(batches, eq(batches.id, seedlings.batchId))
    .leftJoin(nurseryBeds, eq(nurseryBeds.id, seedlings.bedId))
    .where(and(condition, isNotDeleted(seedlings)))
    .orderBy(desc(seedlings.sownDate), desc(seedlings.id))
    .limit(limit);
}

function summarizeBed(bed: NurseryBed, sowings: Sowing[] = []): BedSummary {
  return { ...bed, sowings, seedlingCount: sumBy(sowings, countRemainingSeedlings) };
}

/** A bed that one phone deleted while another sowed in it is listed until it is empty. */
export async function listBeds(db: Db): Promise<BedSummary[]> {
  const beds = await db
    .select()
    .from(nurseryBeds)
    .orderBy(sql`${nurseryBeds.name} collate nocase`);
  const sowings = await listSowings(db, buildHasSeedlings(db));
  const sowingsByBed = groupBy(sowings, (sowing) => sowing.bedId);
  return beds
    .filter((bed) => !bed.deleted || sowingsByBed.has(bed.id))
    .map((bed) => summarizeBed(bed, sowingsByBed.get(bed.id)));
}

export async function getBed(db: Db, bedId: string): Promise<BedSummary> {
  return summarizeBed(
    await getRecord(db, 'nurseryBed', bedId),
    await listSowings(db, and(eq(seedlings.bedId, bedId), buildHasSeedlings(db))),
  );
}

export function listFinishedSowings(db: Db, bedId: string, limit: number): Promise<Sowing[]> {
  return listSowings(
    db,
    and(eq(seedlings.bedId, bedId), sql`not (${buildHasSeedlings(db)})`),
    limit,
  );
}

export function listBatchSowings(db: Db, batchId: string): Promise<Sowing[]> {
  return listSowings(db, eq(seedlings.batchId, batchId));
}

export async function getSowing(db: Db, seedlingId: string): Promise<Sowing> {
  const [sowing] = await listSowings(db, eq(seedlings.id, seedlingId));
  if (!sowing) throw new RuleError('common.errors.recordMissing');
  return sowing;
}
