import { isUnexpectedError } from '@/hooks/useErrorHandler';
import type { FarmSession } from '@/hooks/useFarm';
import type { Services } from '@/services';
import type { AppStore } from '@/store';
import { expireSession, type Account } from '@/store/session';
import { updateSyncStatus } from '@/store/syncStatus';
import { openLocalFarm } from '@/sync/localFarm';
import { SyncScheduler } from '@/sync/scheduler';

/** Opens the account's local farm, and syncs it after writes, on reconnect and on foreground. */
export async function startFarmSession(
  services: Services,
  store: AppStore,
  account: Account,
): Promise<FarmSession> {
  const { crashReporter, device } = services;
  const farm = await openLocalFarm(services, account, () => {
    if (store.getState().session.account?.accountId === account.accountId)
      store.dispatch(expireSession());
  });
  const canSync = (): boolean =>
    store.getState().syncStatus.isOnline && !store.getState().session.isExpired;
  const scheduler = new SyncScheduler({
    canSync,
    runSync: () =>
      farm.synchronize((pulledCount) => store.dispatch(updateSyncStatus({ pulledCount }))),
    onPhaseChange: (phase) => store.dispatch(updateSyncStatus({ phase, pulledCount: 0 })),
    onError(error) {
      if (isUnexpectedError(error)) crashReporter.reportError(error);
    },
  });
  const requestSync = (): void => scheduler.requestSync();

  let couldSync = canSync();
  const unsubscribers = [
    device.subscribeToForeground(requestSync),
    farm.database.subscribe(({ hasLocalEdits }) => {
      if (hasLocalEdits) scheduler.notifyWrite();
    }),
    store.subscribe(() => {
      if (couldSync === canSync()) return;
      couldSync = canSync();
      requestSync();
    }),
  ];

  crashReporter.setAccountId(account.accountId);
  farm.photoStore.deleteUnusedFiles().catch(crashReporter.reportError);
  requestSync();

  return {
    ...farm,
    requestSync,
    close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      scheduler.stop();
      crashReporter.setAccountId(null);
      return farm.database.close();
    },
  };
}
