import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRecordSyncState } from '@/db/queries/syncState';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { Icon } from '../common';

const MARKS = {
  pending: { name: 'cloud-upload-outline', color: 'muted' },
  conflict: { name: 'call-split', color: 'warning' },
  error: { name: 'cloud-alert', color: 'error' },
} as const;

/** A small mark on a record that is pending, in conflict or in error. */
export function SyncMark({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: state = 'synced' } = useDatabaseQuery(getRecordSyncState, recordId);
  if (state === 'synced') return null;
  return (
    <View accessible role="img" aria-label={t(`common.syncMarks.${state}`)}>
      <Icon {...MARKS[state]} size={16} />
    </View>
  );
}
