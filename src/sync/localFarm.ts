import { ApiClient } from '@/api/client';
import { createHttpClient } from '@/api/http';
import { createSyncTransport } from '@/api/sync';
import { createTokenStore } from '@/api/tokenStore';
import { updateSyncState } from '@/db/commands/serverRecords';
import { FarmDatabase } from '@/db/database';
import { getSyncState } from '@/db/queries/syncState';
import type { Services } from '@/services';

import { SyncEngine } from './engine';
import { uploadNextPhoto } from './photoQueue';
import { getPhotoDirectory, PhotoStore } from './photoStore';

export type StorageServices = Pick<
  Services,
  'clock' | 'files' | 'ids' | 'images' | 'secureStorage' | 'server' | 'sqlite'
>;

/** One account's records and photos on this phone, with their link to the server. */
export interface LocalFarm {
  database: FarmDatabase;
  photoStore: PhotoStore;
  client: ApiClient;
  /** Exchanges records, then uploads photos. */
  synchronize(onProgress?: (pulledCount: number) => void): Promise<void>;
}

export function getDatabaseName(accountId: string): string {
  return `farm-${accountId}.db`;
}

/**
 * Secure storage never leaves the phone, so a `deviceId` that it lacks came with a database file
 * from another phone's backup. Two phones with one id would overwrite each other without a conflict.
 */
async function ensureUniqueDeviceId(
  { secureStorage, ids }: StorageServices,
  database: FarmDatabase,
): Promise<void> {
  const state = await database.read(getSyncState);
  const key = `deviceId.${state.farmId}`;
  if ((await secureStorage.getItem(key)) === state.deviceId) return;
  const deviceId = ids.createId();
  await database.write(({ db }) => updateSyncState(db, { deviceId }));
  await secureStorage.setItem(key, deviceId);
}

export async function openLocalFarm(
  services: StorageServices,
  { accountId, farmId }: { accountId: string; farmId: string },
  onSessionExpired?: () => void,
): Promise<LocalFarm> {
  const { clock, files, ids, secureStorage, server, sqlite } = services;
  const connection = await sqlite.openDatabase(getDatabaseName(accountId));
  const database = await FarmDatabase.open({ connection, farmId, clock, ids });
  await ensureUniqueDeviceId(services, database);

  const client = new ApiClient({
    http: createHttpClient(server),
    tokenStore: createTokenStore(secureStorage, accountId),
    onSessionExpired,
  });
  const engine = new SyncEngine(database, createSyncTransport(client));
  const photoStore = new PhotoStore({ services, database, client, accountId });

  return {
    database,
    photoStore,
    client,
    async synchronize(onProgress) {
      // Records sync between photos, so a long photo queue never delays a spray record.
      do {
        await engine.synchronize(onProgress);
      } while (await uploadNextPhoto({ database, client, photoStore, files }));
    },
  };
}

/** Removes the account's database and photos. The database must be closed. */
export async function deleteLocalFarm(
  { sqlite, files }: StorageServices,
  accountId: string,
): Promise<void> {
  await sqlite.deleteDatabase(getDatabaseName(accountId));
  await files.deleteDirectory(getPhotoDirectory(accountId));
}
