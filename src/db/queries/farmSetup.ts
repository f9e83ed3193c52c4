import { bags } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listTunnelOptions } from './pickerOptions';

/** Returns the first tunnel's id while the farm has no bag. */
export async function findTunnelIdToSetUp(db: Db): Promise<string | null> {
  const [bag] = await db.select({ id: bags.id }).from(bags).where(isNotDeleted(bags)).limit(1);
  if (bag) return null;
  const [tunnel] = await listTunnelOptions(db);
  return tunnel?.id ?? null;
}
