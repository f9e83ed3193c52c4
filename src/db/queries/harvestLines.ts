import { and, eq, getTableColumns } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';

import { batches, buyers, crops, harvests, phiOverrides, tunnels, type Harvest } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import type { CropVariety } from './applicationLines';
import { listPhiViolations, type PhiViolation } from './safetyViolations';

export interface HarvestRegisterLine extends Harvest, CropVariety {
  batchName: string | null;
  tunnelCode: string | null;
  buyerName: string | null;
  violation: PhiViolation | null;
  /** Kept when `violation` ends because its application was corrected or deleted. */
  overrideReasons: string[];
}

export async function listHarvestLines(
  db: Db,
  ids: readonly string[],
): Promise<HarvestRegisterLine[]> {
  const rows = await db
    .select({
      ...getTableColumns(harvests),
      batchName: batches.name,
      variety: batches.variety,
      cropName: crops.name,
      tunnelCode: tunnels.code,
      buyerName: buyers.name,
    })
    .from(harvests)
    .leftJoin(batches, eq(batches.id, harvests.batchId))
    .leftJoin(crops, eq(crops.id, batches.cropId))
    .leftJoin(tunnels, eq(tunnels.id, harvests.tunnelId))
    .leftJoin(buyers, eq(buyers.id, harvests.buyerId))
    .where(isInList(harvests.id, ids));
  const pickingIds = rows.map((row) => row.pickingId);
  const overrides = await db
    .select()
    .from(phiOverrides)
    .where(and(isInList(phiOverrides.pickingId, pickingIds), isNotDeleted(phiOverrides)))
    .orderBy(phiOverrides.createdAt);
  const violations = await listPhiViolations(db, [...new Set(rows.map((row) => row.batchId))]);
  const overridesByPicking = groupBy(overrides, ({ pickingId }) => pickingId);
  const violationsByPicking = groupBy(violations, ({ pickingId }) => pickingId);
  return rows.map((row) => ({
    ...row,
    violation: violationsByPicking.get(row.pickingId)?.[0] ?? null,
    overrideReasons: overridesByPicking.get(row.pickingId)?.map(({ reason }) => reason) ?? [],
  }));
}
