import { and, eq } from 'drizzle-orm';

import { decodeLabel } from '@/domain/labels';

import { plants, type Bag, type Plant } from '../schema';
import { isLivingPlant } from '../sql';
import type { Db } from '../types';
import { findRecord, getRecord } from './records';

export type ScanResult =
  /** `foreign` is not a label of this app. `unknown` is one whose record is not on this phone. */
  | { status: 'foreign' | 'unknown' | 'deleted' }
  | { status: 'tunnel'; tunnelId: string }
  | { status: 'row'; tunnelId: string; rowId: string }
  | { status: 'plant'; plantId: string }
  | { status: 'emptyBag'; bag: Bag }
  | { status: 'sharedBag'; plants: Plant[] };

async function getBagResult(db: Db, bagId: string): Promise<ScanResult> {
  const bag = await getRecord(db, 'bag', bagId);
  const livingPlants = await db
    .select()
    .from(plants)
    .where(and(eq(plants.bagId, bagId), isLivingPlant))
    .orderBy(plants.seq);
  if (livingPlants.length > 1) return { status: 'sharedBag', plants: livingPlants };
  const [plant] = livingPlants;
  return plant ? { status: 'plant', plantId: plant.id } : { status: 'emptyBag', bag };
}

/** Returns what the text of a scanned QR code refers to now. */
export async function getScanResult(db: Db, payload: string): Promise<ScanResult> {
  const label = decodeLabel(payload);
  if (!label) return { status: 'foreign' };
  const { type, id } = label;
  const record = await findRecord(db, type, id);
  if (!record) return { status: 'unknown' };
  if (record.deleted) return { status: 'deleted' };

  switch (type) {
    case 'tunnel':
      return { status: 'tunnel', tunnelId: id };
    case 'row':
      return { status: 'row', rowId: id, tunnelId: (await getRecord(db, 'row', id)).tunnelId };
    case 'bag':
      return getBagResult(db, id);
    case 'plant':
      return { status: 'plant', plantId: id };
  }
}
