import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppState, AppStore } from '@/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** In worker mode a screen shows no prices, money, deletes or links to the owner's screens. */
export function useIsWorkerMode(): boolean {
  return useAppSelector((state) => state.session.isWorkerMode);
}
