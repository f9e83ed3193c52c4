import { getSyncState } from '@/db/queries/syncState';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppSelector } from '@/hooks/useStore';

/** True while this phone's first sync runs, when a missing record may still be on the server. */
export function useIsFirstPull(): boolean {
  const isSyncing = useAppSelector((state) => state.syncStatus.phase === 'syncing');
  const { data: syncState } = useDatabaseQuery(getSyncState);
  return isSyncing && !syncState?.lastSyncedAt;
}
