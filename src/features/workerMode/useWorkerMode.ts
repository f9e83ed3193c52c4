import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { setWorkerMode } from '@/store/session';

import { createPin, deletePin } from './pinStorage';

interface WorkerModeControls {
  startWorkerMode: (pin: string) => Promise<void>;
  /** The caller must have verified the PIN or the account's password. */
  endWorkerMode: () => Promise<void>;
}

export function useWorkerMode(): WorkerModeControls {
  const { secureStorage } = useServices();
  const dispatch = useAppDispatch();
  return {
    async startWorkerMode(pin) {
      await createPin(secureStorage, pin);
      dispatch(setWorkerMode(true));
    },
    async endWorkerMode() {
      await deletePin(secureStorage);
      dispatch(setWorkerMode(false));
    },
  };
}
