import { useTranslation } from 'react-i18next';

import { getUnsyncedCounts } from '@/db/queries/syncState';
import { joinParts } from '@/i18n/formatters';
import type { Tone } from '@/theme/colors';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useAppSelector } from './useStore';

export interface SyncSummary {
  text: string;
  tone: Tone;
}

/** Describes the state of sync in one line. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { isOnline, phase, pulledCount } = useAppSelector((state) => state.syncStatus);
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const counts = useDatabaseQuery(getUnsyncedCounts);
  const { totalCount = 0, errorCount = 0 } = counts.data ?? {};
  const savedLocally = totalCount > 0 && t('common.sync.savedOnPhone', { count: totalCount });

  if (isExpired)
    return { text: joinParts(t('common.sync.signInAgain'), savedLocally), tone: 'warning' };
  if (!isOnline)
    return { text: joinParts(t('common.sync.offline'), savedLocally), tone: 'neutral' };
  if (phase === 'failed')
    return { text: joinParts(t('common.sync.unreachable'), savedLocally), tone: 'warning' };
  if (phase === 'syncing' && pulledCount > 0)
    return { text: t('common.sync.downloading', { count: pulledCount }), tone: 'info' };
  if (phase === 'syncing' || totalCount > errorCount || counts.isPending)
    return { text: t('common.sync.syncing'), tone: 'info' };
  if (errorCount > 0)
    return { text: t('common.sync.refused', { count: errorCount }), tone: 'error' };
  return { text: t('common.sync.synced'), tone: 'primary' };
}
