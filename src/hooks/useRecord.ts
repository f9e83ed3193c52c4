import { findRecord } from '@/db/queries/records';
import type { StoredRecord } from '@/db/recordTables';
import type { RecordType } from '@/types/records';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the record, deleted or not. It is undefined while it loads, and when there is none. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): StoredRecord<Type> | undefined {
  const { data: record } = useDatabaseQuery(findRecord<Type>, type, id);
  return record && record.id === id ? record : undefined;
}
