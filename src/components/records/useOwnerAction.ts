import { useIsWorkerMode } from '@/hooks/useStore';

import type { Action } from '../common';

/** Returns `action`, or `false` in worker mode, where the screen that it opens does not exist. */
export function useOwnerAction(action: Action): Action | false {
  return !useIsWorkerMode() && action;
}
