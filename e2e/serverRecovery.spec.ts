import { expect, test } from '@playwright/test';

import { countRows } from '@/db/queries/records';
import { bags } from '@/db/schema';
import { openAccount, type NodeFarm } from '@dev/node/account';
import { connectToServer, createNodeServices } from '@dev/node/services';
import { buildTunnel } from '@dev/testing/builders';
import { TEST_CREDENTIALS } from '@dev/testing/testPhone';

import { startDeployment } from './support/deployment';

const BAGS_PER_TUNNEL = 1500;

let deployment: Awaited<ReturnType<typeof startDeployment>>;
let phone: NodeFarm;

const signInPhone = () =>
  openAccount(createNodeServices(connectToServer(deployment.url)), TEST_CREDENTIALS);
const addTunnel = (name: string) =>
  phone.database.write((transaction) =>
    buildTunnel(transaction, { name, bagsPerRow: BAGS_PER_TUNNEL }),
  );

async function countBagsOnNewPhone() {
  const newPhone = await signInPhone();
  await newPhone.synchronize();
  return newPhone.database.read((db) => countRows(db, bags));
}

test.beforeEach(async () => {
  deployment = await startDeployment(test.info().outputDir);
  phone = await signInPhone();
});

test.afterEach(() => deployment.destroy());

test('no record is lost when the server is killed during a push', async () => {
  await addTunnel('T1');
  await phone.synchronize();
  await addTunnel('T2');

  // The lock holds the push inside its transaction until the server is killed.
  const blocker = await deployment.connect();
  await blocker.query('begin; lock table records in share mode');
  const interruptedSync = expect(phone.synchronize()).rejects.toMatchObject({ code: 'network' });
  await expect
    .poll(
      async () =>
        (
          await blocker.query(
            "select from pg_locks where relation = 'records'::regclass and not granted",
          )
        ).rowCount,
    )
    .toBe(1);
  await deployment.restartAround(() => blocker.end());
  await interruptedSync;
  await phone.synchronize();

  expect(await countBagsOnNewPhone()).toBe(2 * BAGS_PER_TUNNEL);
});

test('no acknowledged record is lost when an older backup is restored', async () => {
  await addTunnel('T1');
  await phone.synchronize();
  await deployment.createBackup();
  await addTunnel('T2');
  await phone.synchronize();

  await deployment.restoreBackup();
  expect(await countBagsOnNewPhone()).toBe(BAGS_PER_TUNNEL);
  await phone.synchronize();

  expect(await countBagsOnNewPhone()).toBe(2 * BAGS_PER_TUNNEL);
});
