import { and, eq } from 'drizzle-orm';

import { measurements, type Batch, type Crop, type Measurement, type Plant } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { findRecord, getRecord } from './records';

/** `batch` and `crop` are null until they have synced to this phone. */
export interface PlantDetail {
  plant: Plant;
  batch: Batch | null;
  crop: Crop | null;
  measurements: Measurement[];
  isReadOnly: boolean;
}

/** Lists the measurements oldest first, and none when `plantId` is null. */
export async function listMeasurements(db: Db, plantId: string | null): Promise<Measurement[]> {
  if (plantId === null) return [];
  return db
    .select()
    .from(measurements)
    .where(and(eq(measurements.plantId, plantId), isNotDeleted(measurements)))
    .orderBy(measurements.date, measurements.id);
}

export async function getPlantDetail(db: Db, plantId: string): Promise<PlantDetail> {
  const plant = await getRecord(db, 'plant', plantId);
  const batch = await findRecord(db, 'batch', plant.batchId);
  return {
    plant,
    batch,
    crop: await findRecord(db, 'crop', batch?.cropId),
    measurements: await listMeasurements(db, plantId),
    isReadOnly: batch?.status === 'completed',
  };
}
