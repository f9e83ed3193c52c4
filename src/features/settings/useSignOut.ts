import { useTranslation } from 'react-i18next';

import { endSession } from '@/api/auth';
import { createHttpClient } from '@/api/http';
import { createTokenStore } from '@/api/tokenStore';
import { getUnsyncedCounts } from '@/db/queries/syncState';
import { useFarmSession } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { signOut } from '@/store/session';
import { deleteLocalFarm } from '@/sync/localFarm';

/**
 * Removes the account's files, unless they hold unsynced changes or the session has expired. A
 * server restored from a backup expires sessions, and this phone may then hold the only copy.
 */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const session = useFarmSession();
  const feedback = useFeedback();
  const dispatch = useAppDispatch();
  const accountId = useAppSelector((state) => state.session.account?.accountId);
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const syncedMessage = t(isExpired ? 'settings.signOut.expired' : 'settings.signOut.synced');

  return async () => {
    const { totalCount: count } = await session.database.read(getUnsyncedCounts);
    const isConfirmed = await feedback.requestConfirmation({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.unsynced', { count }) : syncedMessage,
      confirmLabel: t('settings.signOut.action'),
    });
    if (!isConfirmed || !accountId) return;

    // Both calls join the database's queue at once, so no write can come between them.
    const [finalCounts] = await Promise.all([
      session.database.read(getUnsyncedCounts),
      session.close(),
    ]);
    dispatch(signOut());
    const tokenStore = createTokenStore(services.secureStorage, accountId);
    const tokens = await tokenStore.load();
    await tokenStore.clear();
    if (finalCounts.totalCount === 0 && !isExpired) await deleteLocalFarm(services, accountId);
    // Offline, the server's session is left to expire. The phone no longer holds its tokens.
    if (tokens)
      await endSession(createHttpClient(services.server), tokens.refreshToken).catch(
        () => undefined,
      );
  };
}
