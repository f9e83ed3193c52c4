import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findRecord } from '@/db/queries/records';
import type { StoredRecord } from '@/db/recordTables';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RecordType } from '@/types/records';

import { QueryScreen } from '../common';

export interface RecordLoaderProps<Type extends RecordType> {
  type: Type;
  /** Undefined for a form that creates a record. */
  id: string | undefined;
  children: (record: StoredRecord<Type> | null) => ReactNode;
}

/** Loads the record that a form edits, so that the form mounts with its values. */
export function RecordLoader<Type extends RecordType>({
  type,
  id,
  children,
}: RecordLoaderProps<Type>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(findRecord<Type>, type, id);
  if (id === undefined) return children(null);
  return (
    <QueryScreen title={t('common.edit')} query={query}>
      {children}
    </QueryScreen>
  );
}
