import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { IntervalType } from '@/domain/safety';

import { applications, recordVersions, type Application } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { countRows } from './records';

const FIELD_NAMES = [
  'productId',
  'targetType',
  'targetId',
  'method',
  'appliedAt',
  'reiHours',
  'phiDays',
] as const;

type FieldName = (typeof FIELD_NAMES)[number];
type SourceFields = { [Name in FieldName]: SQL<Application[Name]> };

/** A table whose rows set safety intervals, read through the fields of an application. */
export interface IntervalSource extends SourceFields {
  table: SQLiteTable;
  applicationId: SQL<string>;
  isInEffect: SQL;
}

function mapFields(selectField: (name: FieldName) => SQL): SourceFields {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, selectField(name)])) as SourceFields;
}

const STORED_APPLICATIONS: IntervalSource = {
  ...mapFields((name) => sql`${applications[name]}`),
  table: applications,
  applicationId: sql`${applications.id}`,
  isInEffect: isNotDeleted(applications),
};

/** The losing version of a conflict counts until it is reviewed, so the longer interval holds. */
const CONFLICTING_VERSIONS: IntervalSource = {
  ...mapFields((name) => sql`json_extract(${recordVersions.version}, ${`$.data.${name}`})`),
  table: recordVersions,
  applicationId: sql`${recordVersions.recordId}`,
  isInEffect: sql`${recordVersions.reviewed} = 0 and ${recordVersions.recordType} = 'application'
    and not json_extract(${recordVersions.version}, '$.deleted')`,
};

/** Runs `query` on the stored applications and on their unreviewed versions. */
export async function queryIntervalSources<Row>(
  db: Db,
  query: (source: IntervalSource) => Promise<Row[]>,
): Promise<Row[]> {
  const rows = await query(STORED_APPLICATIONS);
  const hasConflicts = (await countRows(db, recordVersions, CONFLICTING_VERSIONS.isInEffect)) > 0;
  return hasConflicts ? [...rows, ...(await query(CONFLICTING_VERSIONS))] : rows;
}

/** Matches the condition of the partial index for `type`. */
export function hasInterval(source: IntervalSource, type: IntervalType): SQL {
  return sql`${source.isInEffect} and ${type === 'rei' ? source.reiHours : source.phiDays} > 0`;
}

/** The interval's end in whole epoch seconds. Matches the expression of the index for `type`. */
export function selectEndSeconds(source: IntervalSource, type: IntervalType): SQL {
  return type === 'rei'
    ? sql`unixepoch(${source.appliedAt}) + ${source.reiHours} * 3600`
    : sql`unixepoch(${source.appliedAt}) + ${source.phiDays} * 86400`;
}
