import { and, count, countDistinct, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { RuleError } from '@/domain/ruleError';
import type { CalendarDate } from '@/types/records';

import {
  batches,
  healthIssues,
  photos,
  plants,
  tunnels,
  type HealthIssue,
  type Plant,
} from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';

export type ReportFilter = 'open' | 'closed';

/** The issues that were reported together. `id` and `plantId` are those of any one of them. */
export interface IssueReport extends HealthIssue {
  plantCode: string;
  /** Separated by commas. Null when none of the plants is in a bag. */
  tunnelCodes: string | null;
  plantCount: number;
  livingPlantCount: number;
  openCount: number;
  /** True when any of the plants belongs to a completed batch. */
  isReadOnly: boolean;
}

export interface AffectedPlant extends Pick<Plant, 'id' | 'code' | 'health' | 'endedOn'> {
  resolvedOn: CalendarDate | null;
}

export interface PlantIssue extends HealthIssue {
  photoCount: number;
}

const isIssuePlant = and(eq(plants.id, healthIssues.plantId), isNotDeleted(plants));
const isOpenIssue = sql`(${healthIssues.resolvedOn} is null and ${isLivingPlant})`;

const REPORT_COLUMNS = {
  ...getTableColumns(healthIssues),
  plantCode: plants.code,
  tunnelCodes: sql<string | null>`replace(group_concat(distinct ${tunnels.code}), ',', ', ')`,
  plantCount: count(),
  livingPlantCount: sql<number>`count(*) filter (where ${isLivingPlant})`,
  openCount: sql<number>`count(*) filter (where ${isOpenIssue})`,
  isReadOnly: sql`count(*) filter (where ${batches.status} = 'completed')`.mapWith(Boolean),
};

function selectReports(
  db: Db,
  clauses: { where?: SQL; having?: SQL; orderBy?: SQL[]; limit: number },
): Promise<IssueReport[]> {
  return (
    db
      .select(REPORT_COLUMNS)
      .from(healthIssues)
      .innerJoin(plants, isIssuePlant)
      .leftJoin(tunnels, eq(tunnels.id, plants.tunnelId))
      .leftJoin(batches, eq(batches.id, plants.batchId))
      .where(and(isNotDeleted(healthIssues), clauses.where))
      .groupBy(healthIssues.reportId)
      .having(clauses.having)
      // A `reportId` is a UUIDv7, so it sorts by the time of reporting.
      .orderBy(...(clauses.orderBy ?? []), desc(healthIssues.reportId))
      .limit(clauses.limit)
  );
}

/** Open reports are listed most severe first, and their counts cover only the open issues. */
export function listIssueReports(
  db: Db,
  filter: ReportFilter,
  limit: number,
): Promise<IssueReport[]> {
  if (filter === 'closed')
    return selectReports(db, { having: eq(REPORT_COLUMNS.openCount, 0), limit });
  return selectReports(db, {
    where: isOpenIssue,
    orderBy: [desc(healthIssues.severity), desc(healthIssues.date)],
    limit,
  });
}

export async function getIssueReport(db: Db, reportId: string): Promise<IssueReport> {
  const [report] = await selectReports(db, {
    where: eq(healthIssues.reportId, reportId),
    limit: 1,
  });
  if (!report) throw new RuleError('common.errors.recordMissing');
  return report;
}

export async function countOpenIssues(
  db: Db,
): Promise<{ reportCount: number; plantCount: number }> {
  const [counts] = await db
    .select({
      reportCount: countDistinct(healthIssues.reportId),
      plantCount: countDistinct(healthIssues.plantId),
    })
    .from(healthIssues)
    .innerJoin(plants, isIssuePlant)
    .where(and(isNotDeleted(healthIssues), isOpenIssue));
  return counts ?? { reportCount: 0, plantCount: 0 };
}

export function listAffectedPlants(
  db: Db,
  reportId: string,
  limit: number,
): Promise<AffectedPlant[]> {
  return db
    .select({
      id: plants.id,
      code: plants.code,
      health: plants.health,
      endedOn: plants.endedOn,
      resolvedOn: healthIssues.resolvedOn,
    })
    .from(healthIssues)
    .innerJoin(plants, isIssuePlant)
    .where(and(eq(healthIssues.reportId, reportId), isNotDeleted(healthIssues)))
    .orderBy(sql`length(${plants.code})`, plants.code)
    .limit(limit);
}

export function listPlantIssues(db: Db, plantId: string): Promise<PlantIssue[]> {
  return db
    .select({ ...getTableColumns(healthIssues), photoCount: count(photos.id) })
    .from(healthIssues)
    .leftJoin(photos, and(eq(photos.ownerId, healthIssues.reportId), isNotDeleted(photos)))
    .where(and(eq(healthIssues.plantId, plantId), isNotDeleted(healthIssues)))
    .groupBy(healthIssues.id);
}
