import type { RecordType } from '../records';

/** The record types that a grower sees. A `recordVersion` only describes one of them. */
export type FarmRecordType = Exclude<RecordType, 'recordVersion'>;

export type SyncReviewRoutes = {
  SyncStatus: undefined;
  Review: undefined;
  Conflicts: { recordType: FarmRecordType };
  Conflict: { versionId: string };
  ReviewHistory: undefined;
};
