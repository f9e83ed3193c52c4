import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import type { Credentials } from '@/api/auth';
import type { Command } from '@/db/types';
import { openAccount, type NodeFarm } from '@dev/node/account';
import { connectToServer, createNodeServices } from '@dev/node/services';

import { Phone } from './phone';

interface Fixtures {
  /** The login of an account that only this test uses. */
  credentials: Credentials;
  /** That account, registered, on a phone without screens that runs in Node. */
  nodeFarm: NodeFarm;
  /** Runs a command on `nodeFarm` and syncs the result to the server. */
  seedFarm: <Result>(command: Command<Result>) => Promise<Result>;
  /** Launches a fresh install. The test fails if the app logs an error. */
  launchPhone: () => Promise<Phone>;
  /** Launches a fresh install and signs in to the account. */
  signInPhone: () => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  credentials: async ({}, provide) =>
    provide({ email: `${randomUUID().slice(0, 8)}@example.com`, password: 'test-password' }),

  nodeFarm: async ({ credentials }, provide) =>
    provide(
      await openAccount(
        createNodeServices(connectToServer(process.env.E2E_SERVER_URL!)),
        credentials,
      ),
    ),

  seedFarm: ({ nodeFarm }, provide) =>
    provide(async (command) => {
      const result = await nodeFarm.database.write(command);
      await nodeFarm.synchronize();
      return result;
    }),

  async launchPhone({ browser }, provide) {
    const phones: Phone[] = [];
    await provide(async () => {
      const phone = new Phone(await (await browser.newContext()).newPage());
      phones.push(phone);
      await phone.launchApp();
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.consoleErrors)).toEqual([]);
  },

  signInPhone: ({ launchPhone, credentials, nodeFarm }, provide) =>
    provide(async () => {
      const phone = await launchPhone();
      await phone.signIn({ ...credentials, email: nodeFarm.account.email });
      return phone;
    }),
});

export { expect };
