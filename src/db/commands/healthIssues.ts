import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import type { Health } from '@/types/records';

import { listPhotos } from '../queries/photos';
import { healthIssues, plants, type HealthIssue } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db, RecordFields, Transaction } from '../types';
import { assertNotInFuture } from './logDates';
import { savePhotoChanges } from './photos';
import { changePlants, getEditablePlants } from './plants';

export interface IssueReportInput extends Omit<
  RecordFields<'healthIssue'>,
  'plantId' | 'reportId' | 'resolvedOn'
> {
  photos?: PhotoChanges;
}

/** The issues of a report: that of `plantId`, or all of them when it is left out. */
export interface IssueSelection {
  reportId: string;
  plantId?: string;
}

function listIssues(
  db: Db,
  { reportId, plantId }: IssueSelection,
  condition?: SQL,
): Promise<Pick<HealthIssue, 'id' | 'plantId'>[]> {
  return db
    .select({ id: healthIssues.id, plantId: healthIssues.plantId })
    .from(healthIssues)
    .leftJoin(plants, eq(plants.id, healthIssues.plantId))
    .where(
      and(
        eq(healthIssues.reportId, reportId),
        plantId === undefined ? undefined : eq(healthIssues.plantId, plantId),
        isNotDeleted(healthIssues),
        condition,
      ),
    );
}

async function getEditableIssueIds(db: Db, reportId: string): Promise<string[]> {
  const issues = await listIssues(db, { reportId });
  const plantIds = issues.map((issue) => issue.plantId);
  await getEditablePlants(db, plantIds);
  return issues.map((issue) => issue.id);
}

/** Creates one issue per plant and returns their shared `reportId`. `health` also marks the plants. */
export async function createIssueReport(
  transaction: Transaction,
  plantIds: readonly string[],
  { photos = NO_PHOTO_CHANGES, ...fields }: IssueReportInput,
  health?: Health,
): Promise<string> {
  assertNotInFuture(transaction, fields.date);
  const affectedPlants = await getEditablePlants(transaction.db, plantIds);
  const reportId = transaction.createId();
  await transaction.createMany(
    'healthIssue',
    affectedPlants.map((plant) => ({ ...fields, reportId, plantId: plant.id })),
  );
  await savePhotoChanges(transaction, { ownerType: 'healthIssue', ownerId: reportId }, photos);
  if (health) await changePlants(transaction, plantIds, { type: 'setHealth', health });
  return reportId;
}

export async function updateIssueReport(
  transaction: Transaction,
  reportId: string,
  { photos = NO_PHOTO_CHANGES, ...fields }: IssueReportInput,
): Promise<void> {
  assertNotInFuture(transaction, fields.date);
  const issueIds = await getEditableIssueIds(transaction.db, reportId);
  await transaction.updateMany(
    'healthIssue',
    issueIds.map((id) => ({ ...fields, id })),
  );
  await savePhotoChanges(transaction, { ownerType: 'healthIssue', ownerId: reportId }, photos);
}

export async function deleteIssueReport(transaction: Transaction, reportId: string): Promise<void> {
  await transaction.delete('healthIssue', await getEditableIssueIds(transaction.db, reportId));
  const photoIds = (await listPhotos(transaction.db, [reportId])).map((photo) => photo.id);
  await transaction.delete('photo', photoIds);
}

/** Resolves or reopens the selected issues of living plants. An earlier `resolvedOn` is kept. */
export async function setIssuesResolved(
  transaction: Transaction,
  selection: IssueSelection,
  isResolved: boolean,
): Promise<void> {
  const needsChange = isResolved
    ? isNull(healthIssues.resolvedOn)
    : isNotNull(healthIssues.resolvedOn);
  const issues = await listIssues(transaction.db, selection, and(isLivingPlant, needsChange));
  await transaction.updateMany(
    'healthIssue',
    issues.map(({ id }) => ({ id, resolvedOn: isResolved ? transaction.today : null })),
  );
}
