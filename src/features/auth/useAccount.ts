import { useState } from 'react';

import { useAppStore } from '@/hooks/useStore';
import type { Account } from '@/store/session';

/** Returns the account that was signed in when the component mounted. */
export function useAccount(): Account {
  const store = useAppStore();
  const [account] = useState(() => store.getState().session.account);
  if (!account) throw new Error('useAccount was called while session.account is null');
  return account;
}
