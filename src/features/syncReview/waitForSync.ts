import type { AppStore } from '@/store';

/** Resolves when no sync is running. */
export function waitForSync(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkPhase);
    function checkPhase(): void {
      if (store.getState().syncStatus.phase === 'syncing') return;
      unsubscribe();
      resolve();
    }
    checkPhase();
  });
}
