import { and, desc, eq, ne } from 'drizzle-orm';

import { batches, type Batch } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { findOnlyTunnelId } from './bagSelection';
import { getSowing, listBeds, type BedSummary, type Sowing } from './nursery';
import { findRecord } from './records';

export interface SowingFormContext {
  sowing: Sowing | null;
  batch: Batch | null;
  beds: BedSummary[];
}

export interface TransplantContext {
  sowing: Sowing;
  /** The Planning and Active batches of the sowing's crop. */
  openBatches: Batch[];
  onlyTunnelId: string | null;
}

export async function getSowingFormContext(
  db: Db,
  seedlingId?: string,
  batchId?: string,
): Promise<SowingFormContext> {
  return {
    sowing: seedlingId ? await getSowing(db, seedlingId) : null,
    batch: await findRecord(db, 'batch', batchId),
    beds: await listBeds(db),
  };
}

export async function getTransplantContext(db: Db, seedlingId: string): Promise<TransplantContext> {
  const sowing = await getSowing(db, seedlingId);
  return {
    sowing,
    openBatches: await db
      .select()
      .from(batches)
      .where(
        and(
          eq(batches.cropId, sowing.cropId),
          ne(batches.status, 'completed'),
          isNotDeleted(batches),
        ),
      )
      .orderBy(desc(batches.createdAt)),
    onlyTunnelId: await findOnlyTunnelId(db),
  };
}
