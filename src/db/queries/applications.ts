import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lt,
  or,
  type SQL,
} from 'drizzle-orm';

import { addDays, combineDateAndTime, type DateRange } from '@/domain/dates';
import { RuleError } from '@/domain/ruleError';
import type { CalendarDate, ProductType, Target } from '@/types/records';

import { applications, products, type Application, type StockLot } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { coversAnyBatch, coversTunnel, selectTargetName } from './applicationCoverage';
import { findRecord } from './records';

/** A joined field is null until its record has synced. */
export interface ApplicationSummary extends Application {
  productName: string | null;
  productType: ProductType | null;
  targetName: string | null;
}

export interface ApplicationFilter {
  range: DateRange;
  tunnelId: string | null;
  productType: ProductType | null;
}

export interface ApplicationDetail {
  application: ApplicationSummary;
  lot: StockLot | null;
  /** Every application of its tank that is not deleted, in the order of entry. */
  tankApplications: ApplicationSummary[];
}

const NO_LIMIT = -1;

function listSummaries(
  db: Db,
  condition: SQL | undefined,
  limit = NO_LIMIT,
): Promise<ApplicationSummary[]> {
  // Without a join, SQLite can stop reading each index range at `limit`.
  const pageIds = db
    .select({ id: applications.id })
    .from(applications)
    .where(condition)
    .orderBy(desc(applications.appliedAt))
    .limit(limit);
  return db
    .select({
      ...getTableColumns(applications),
      productName: products.name,
      productType: products.type,
      targetName: selectTargetName(applications),
    })
    .from(applications)
    .leftJoin(products, eq(products.id, applications.productId))
    .where(inArray(applications.id, pageIds))
    .orderBy(desc(applications.appliedAt), applications.id);
}

export function isAppliedBetween(
  startDate: CalendarDate,
  endDate: CalendarDate | null,
): SQL | undefined {
  return and(
    gte(applications.appliedAt, combineDateAndTime(startDate)),
    endDate ? lt(applications.appliedAt, combineDateAndTime(addDays(endDate, 1))) : undefined,
  );
}

export function listApplications(
  db: Db,
  { range, tunnelId, productType }: ApplicationFilter,
  limit: number,
): Promise<ApplicationSummary[]> {
  const condition = and(
    isNotDeleted(applications),
    isAppliedBetween(range.startDate, range.endDate),
    tunnelId ? coversTunnel(applications, tunnelId) : undefined,
    productType
      ? inArray(
          applications.productId,
          db.select({ id: products.id }).from(products).where(eq(products.type, productType)),
        )
      : undefined,
  );
  return listSummaries(db, condition, limit);
}

/** Lists what was applied to the plant, and to its batch or tunnel while it lived. */
export async function listPlantApplications(
  db: Db,
  plantId: string,
  limit: number,
): Promise<ApplicationSummary[]> {
  const plant = await findRecord(db, 'plant', plantId);
  if (!plant) return [];
  const parentIds = [plant.batchId, plant.tunnelId].filter((id) => id !== null);
  const reachesPlant = or(
    eq(applications.targetId, plantId),
    and(
      inArray(applications.targetId, parentIds),
      isAppliedBetween(plant.plantedOn, plant.endedOn),
    ),
  );
  return listSummaries(db, and(isNotDeleted(applications), reachesPlant), limit);
}

function coversTarget({ targetType, targetId }: Target): SQL {
  return targetType === 'batch'
    ? coversAnyBatch(applications, [targetId])
    : coversTunnel(applications, targetId);
}

/** Lists the latest applications on the farm, a tunnel or a batch, without irrigation's own. */
export function listRecentApplications(
  db: Db,
  limit: number,
  target?: Target,
): Promise<ApplicationSummary[]> {
  const condition = and(
    isNotDeleted(applications),
    isNull(applications.irrigationLogId),
    target && coversTarget(target),
  );
  return listSummaries(db, condition, limit);
}

/** Includes a deleted application, which registers and unreviewed conflicts still link to. */
export async function getApplicationDetail(
  db: Db,
  applicationId: string,
): Promise<ApplicationDetail> {
  const [application] = await listSummaries(db, eq(applications.id, applicationId));
  if (!application) throw new RuleError('common.errors.recordMissing');
  const tankApplications = await listSummaries(
    db,
    and(eq(applications.tankId, application.tankId), isNotDeleted(applications)),
  );
  return {
    application,
    lot: await findRecord(db, 'stockLot', application.lotId),
    tankApplications,
  };
}
