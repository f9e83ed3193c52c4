import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { FarmDatabase } from '@/db/database';
import { DEFAULT_FARM_PROFILE, type FarmProfile } from '@/db/queries/farm';
import type { LocalFarm } from '@/sync/localFarm';

import { useRequiredContext } from './useRequiredContext';

/** The signed-in account's local farm, while it syncs by itself. */
export interface FarmSession extends LocalFarm {
  requestSync(): void;
  /** Stops syncing and closes the database. */
  close(): Promise<void>;
}

export const FarmSessionContext = createContext<FarmSession | null>(null);
export const FarmProfileContext = createContext<FarmProfile>(DEFAULT_FARM_PROFILE);

export function useFarmSession(): FarmSession {
  return useRequiredContext(FarmSessionContext, 'FarmSessionContext');
}

export function useDatabase(): FarmDatabase {
  return useFarmSession().database;
}

export function useFarmProfile(): FarmProfile {
  return useContext(FarmProfileContext);
}

export function useFarmName(): string {
  const { t } = useTranslation();
  return useFarmProfile().name ?? t('common.defaultFarmName');
}
