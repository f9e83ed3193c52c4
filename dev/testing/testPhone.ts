import type { Db, Transaction } from '@/db/types';
import type { Clock } from '@/services/clock';
import type { StorageServices } from '@/sync/localFarm';

import { MemoryServer, type Interceptor } from '../memoryServer';
import { openAccount, type NodeFarm } from '../node/account';
import { createNodeServices } from '../node/services';

export const TEST_CREDENTIALS = { email: 'grower@example.com', password: 'test-password' };

/** A clock that moves only when a test sets it. Times are local, as in `2027-01-09T07:20`. */
export class TestClock implements Clock {
  constructor(private localTime = '2027-01-09T07:20') {}

  now(): number {
    return new Date(this.localTime).getTime();
  }

  setTime(localTime: string): void {
    this.localTime = localTime;
  }
}

/** A signed-in phone with real SQLite and the real sync engine, on an in-memory server. */
export interface TestPhone extends NodeFarm {
  services: StorageServices;
  server: MemoryServer;
  /** Shared with the server and with the phones from `addPhone`. */
  clock: TestClock;
  write<Args extends unknown[], Result>(
    command: (transaction: Transaction, ...args: Args) => Promise<Result>,
    ...args: Args
  ): Promise<Result>;
  read<Args extends unknown[], Result>(
    query: (db: Db, ...args: Args) => Promise<Result>,
    ...args: Args
  ): Promise<Result>;
  /** Routes this phone's requests through `interceptor`, or directly again when it is null. */
  interceptRequests(interceptor: Interceptor | null): void;
  /** Syncs this phone, then returns a second one that has pulled the same farm. */
  addPhone(): Promise<TestPhone>;
}

async function connectPhone(server: MemoryServer, clock: TestClock): Promise<TestPhone> {
  let interceptor: Interceptor | null = null;
  const connection = server.connect((request, forward) =>
    interceptor ? interceptor(request, forward) : forward(),
  );
  const services = createNodeServices(connection, clock);
  const farm = await openAccount(services, TEST_CREDENTIALS);
  return {
    ...farm,
    services,
    server,
    clock,
    write: (command, ...args) =>
      farm.database.write((transaction) => command(transaction, ...args)),
    read: (query, ...args) => farm.database.read((db) => query(db, ...args)),
    interceptRequests(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    async addPhone() {
      await farm.synchronize();
      const secondPhone = await connectPhone(server, clock);
      await secondPhone.synchronize();
      return secondPhone;
    },
  };
}

export function createTestPhone(localTime?: string): Promise<TestPhone> {
  const clock = new TestClock(localTime);
  return connectPhone(new MemoryServer(clock), clock);
}

/** Syncs the phones in order, twice, so that each has the changes of all the others. */
export async function synchronizeAll(...phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.synchronize();
}
