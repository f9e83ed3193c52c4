import { and, count, desc, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { RecordSnapshot } from '@/domain/recordFields';
import { RuleError } from '@/domain/ruleError';
import type { FarmRecordType } from '@/types/features/syncReview';
import type { RecordType } from '@/types/records';

import { RECORD_TYPES, recordTables, type StoredRecord } from '../recordTables';
import { recordVersions, type RecordVersion } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { countRows, findRecord, getRecord } from './records';
import { getRelatedRecords, listReferences, type RelatedRecords } from './relatedRecords';

const PREVIEW_SIZE = 3;
const MAX_OTHER_VERSIONS = 20;

export interface VersionPage {
  versions: RecordVersion[];
  /** The current records of `versions`, and all that either of them names. */
  related: RelatedRecords;
}

/** The conflicts of one record type. `versions` holds only one page of them. */
export interface ConflictGroup extends VersionPage {
  recordType: FarmRecordType;
  conflictCount: number;
}

export interface VersionPair {
  version: RecordVersion;
  current: StoredRecord<RecordType>;
}

export interface VersionDetail extends VersionPair {
  otherVersions: RecordVersion[];
  related: RelatedRecords;
}

const isVisible = and(
  isNotDeleted(recordVersions),
  isInList(
    recordVersions.recordType,
    RECORD_TYPES.filter((type) => type !== 'recordVersion'),
  ),
);

export function isConflict(recordType?: RecordType): SQL | undefined {
  return and(
    eq(recordVersions.reviewed, false),
    isVisible,
    recordType && eq(recordVersions.recordType, recordType),
  );
}

export function toSnapshot({ recordType, version }: RecordVersion): RecordSnapshot {
  return { type: recordType, fields: { ...version.data, deleted: version.deleted } };
}

function listVersions(
  db: Db,
  condition: SQL | undefined,
  limit: number,
  order: SQL = desc(recordVersions.updatedAt),
): Promise<RecordVersion[]> {
  return db.select().from(recordVersions).where(condition).orderBy(order).limit(limit);
}

/** The conflicts of a bulk change have one timestamp, so records with a code are sorted by it. */
function getCodeOrder(recordType: RecordType): SQL | undefined {
  const table = recordTables[recordType];
  if (!('code' in table)) return undefined;
  return sql`(select ${table.code} from ${table} where ${table.id} = ${recordVersions.recordId})`;
}

async function buildPage(db: Db, versions: RecordVersion[]): Promise<VersionPage> {
  const references = versions.flatMap((version) => [
    { type: version.recordType, id: version.recordId },
    ...listReferences(toSnapshot(version)),
  ]);
  return { versions, related: await getRelatedRecords(db, references) };
}

export function countConflicts(db: Db, recordType?: RecordType): Promise<number> {
  return countRows(db, recordVersions, isConflict(recordType));
}

export async function getConflictGroup(
  db: Db,
  recordType: FarmRecordType,
  limit: number,
): Promise<ConflictGroup> {
  return {
    recordType,
    conflictCount: await countConflicts(db, recordType),
    ...(await buildPage(
      db,
      await listVersions(db, isConflict(recordType), limit, getCodeOrder(recordType)),
    )),
  };
}

/** Small groups come first, so that a bulk change does not hide them. */
export async function listConflictGroups(db: Db): Promise<ConflictGroup[]> {
  const types = await db
    .select({ recordType: recordVersions.recordType })
    .from(recordVersions)
    .where(isConflict())
    .groupBy(recordVersions.recordType)
    .orderBy(count(), recordVersions.recordType);
  const groups: ConflictGroup[] = [];
  for (const { recordType } of types)
    groups.push(await getConflictGroup(db, recordType as FarmRecordType, PREVIEW_SIZE));
  return groups;
}

export async function getReviewHistory(db: Db, limit: number): Promise<VersionPage> {
  const isReviewed = and(eq(recordVersions.reviewed, true), isVisible);
  return buildPage(db, await listVersions(db, isReviewed, limit));
}

/** The current record may be a deleted one. */
export async function getVersionPair(db: Db, versionId: string): Promise<VersionPair> {
  const version = await getRecord(db, 'recordVersion', versionId);
  const current = await findRecord(db, version.recordType, version.recordId);
  if (!current) throw new RuleError('common.errors.recordMissing');
  return { version, current };
}

export async function getVersionDetail(db: Db, versionId: string): Promise<VersionDetail> {
  const { version, current } = await getVersionPair(db, versionId);
  const otherVersions = await listVersions(
    db,
    and(
      eq(recordVersions.recordId, current.id),
      ne(recordVersions.id, versionId),
      isNotDeleted(recordVersions),
    ),
    MAX_OTHER_VERSIONS,
  );
  const { related } = await buildPage(db, [version, ...otherVersions]);
  return { version, current, otherVersions, related };
}
