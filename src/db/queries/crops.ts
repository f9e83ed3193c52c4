import { and, count, eq, getTableColumns, sql } from 'drizzle-orm';

import { batches, crops, type Batch, type Crop } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { getRecord } from './records';

export interface CropSummary extends Crop {
  activeBatchCount: number;
}

export interface CropDetail {
  crop: Crop;
  batches: Batch[];
}

export function listCrops(db: Db): Promise<CropSummary[]> {
  return db
    .select({ ...getTableColumns(crops), activeBatchCount: count(batches.id) })
    .from(crops)
    .leftJoin(
      batches,
      and(eq(batches.cropId, crops.id), eq(batches.status, 'active'), isNotDeleted(batches)),
    )
    .where(isNotDeleted(crops))
    .groupBy(crops.id)
    .orderBy(sql`${crops.name} collate nocase`);
}

export async function getCropDetail(db: Db, cropId: string): Promise<CropDetail> {
  return {
    crop: await getRecord(db, 'crop', cropId),
    batches: await db
      .select()
      .from(batches)
      .where(
        and(
          eq(batches.cropId, cropId),
          isNotDeleted(batches),
          sql`${batches.status} != 'completed'`,
        ),
      )
      .orderBy(batches.status, batches.name),
  };
}
