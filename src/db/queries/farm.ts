import type { Language } from '@/types/records';

import { farms, tunnels } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { countRows } from './records';

export interface FarmProfile {
  name: string | null;
  currency: string;
  /** Null until a farm record is saved or pulled. */
  language: Language | null;
}

export const DEFAULT_FARM_PROFILE: FarmProfile = { name: null, currency: 'LKR', language: null };

export async function getFarmProfile(db: Db): Promise<FarmProfile> {
  const [profile] = await db
    .select({ name: farms.name, currency: farms.currency, language: farms.language })
    .from(farms);
  return profile ?? DEFAULT_FARM_PROFILE;
}

/** An empty farm has no tunnels. */
export async function isFarmEmpty(db: Db): Promise<boolean> {
  return (await countRows(db, tunnels, isNotDeleted(tunnels))) === 0;
}
