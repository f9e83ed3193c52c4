import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { ApiError } from '@/api/errors';
import { getUnsyncedCounts } from '@/db/queries/syncState';
import { recordTables, type StoredRecord } from '@/db/recordTables';
import type { Account } from '@/store/session';
import {
  deleteLocalFarm,
  openLocalFarm,
  type LocalFarm,
  type StorageServices,
} from '@/sync/localFarm';
import type { RecordType } from '@/types/records';

import { serializeRow } from './editLog';
import { openAccount } from '../node/account';
import { TEST_CREDENTIALS } from '../testing/testPhone';

export interface DeviceState {
  /** The content of each record, sorted. */
  records: string[];
  unsyncedCount: number;
}

/** A phone with the app's real database and sync engine, which can restart at any time. */
export class SimulatedDevice {
  private syncingFarm: LocalFarm | null = null;

  private constructor(
    private readonly services: StorageServices,
    private readonly account: Account,
    public farm: LocalFarm,
  ) {}

  static async signIn(services: StorageServices): Promise<SimulatedDevice> {
    const farm = await openAccount(services, TEST_CREDENTIALS);
    return new SimulatedDevice(services, farm.account, farm);
  }

  /** Syncs unless a sync is running. A network fault or a restart may interrupt it. */
  async attemptSync(): Promise<void> {
    const { farm } = this;
    if (this.syncingFarm === farm) return;
    this.syncingFarm = farm;
    try {
      await farm.synchronize();
    } catch (error) {
      const hasRestarted = farm !== this.farm;
      if (!(error instanceof ApiError) && !hasRestarted) throw error;
    } finally {
      this.syncingFarm = null;
    }
  }

  async restartApp(): Promise<void> {
    await this.farm.database.close();
    this.farm = await openLocalFarm(this.services, this.account);
  }

  getState(types: Iterable<RecordType>): Promise<DeviceState> {
    return this.farm.database.read(async (db) => {
      const records: string[] = [];
      for (const type of types) {
        const table: SQLiteTable = recordTables[type];
        const rows = (await db.select().from(table)) as StoredRecord<RecordType>[];
        records.push(...rows.map(serializeRow));
      }
      return { records: records.sort(), unsyncedCount: (await getUnsyncedCounts(db)).totalCount };
    });
  }

  async deleteFarm(): Promise<void> {
    await this.farm.database.close();
    await deleteLocalFarm(this.services, this.account.accountId);
  }
}
