import { useEffect } from 'react';

import { isUnexpectedError } from '@/hooks/useErrorHandler';
import { useFarmSession } from '@/hooks/useFarm';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { LiveUpdates } from '@/sync/liveUpdates';

import { waitForSync } from './waitForSync';

/** Runs live updates while the phone is online and its session is valid. */
export function LiveUpdateListener(): null {
  const { crashReporter, device, server } = useServices();
  const { client, database, requestSync } = useFarmSession();
  const store = useAppStore();
  const canConnect = useAppSelector(
    ({ session, syncStatus }) => syncStatus.isOnline && !session.isExpired,
  );

  useEffect(() => {
    if (!canConnect) return;
    const liveUpdates = new LiveUpdates({
      client,
      database,
      server,
      requestSync,
      waitForSync: () => waitForSync(store),
      onError(error) {
        if (isUnexpectedError(error)) crashReporter.reportError(error);
      },
    });
    liveUpdates.connect();
    // The system can drop a background app's socket without a close event.
    const unsubscribe = device.subscribeToForeground(() => liveUpdates.connect());
    return () => {
      unsubscribe();
      liveUpdates.stop();
    };
  }, [canConnect, client, crashReporter, database, device, requestSync, server, store]);

  return null;
}
