import { deleteAccount } from '@/api/account';
import { createTokenStore } from '@/api/tokenStore';
import { useAccount, useAuthRequest } from '@/features/auth';
import { useFarmSession } from '@/hooks/useFarm';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/session';
import { deleteLocalFarm } from '@/sync/localFarm';

/** Returns a function that deletes the account on the server, and only then on this phone. */
export function useAccountDeletion(): (password: string) => Promise<void> {
  const services = useServices();
  const session = useFarmSession();
  const dispatch = useAppDispatch();
  const sendRequest = useAuthRequest();
  const { accountId, email } = useAccount();

  return async (password) => {
    await sendRequest(() => deleteAccount(session.client, { email, password }));
    await session.close();
    dispatch(signOut());
    await createTokenStore(services.secureStorage, accountId).clear();
    await deleteLocalFarm(services, accountId);
  };
}
