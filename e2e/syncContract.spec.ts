import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createSyncTransport, type SyncTransport } from '@/api/sync';
import type { ServerConnection } from '@/services/network';
import type { PushedRecord } from '@/types/sync';
import { MemoryServer } from '@dev/memoryServer';
import { openAccount } from '@dev/node/account';
import { connectToServer, createNodeServices } from '@dev/node/services';

const [EARLIER, STORED, LATER] = ['01', '02', '03'].map((hour) => `2027-01-09T${hour}:00:00.000Z`);
const [DEVICE_A, DEVICE_B] = [randomUUID(), randomUUID()];

const memoryServer = new MemoryServer();
const SERVERS = {
  'in-memory server': () => memoryServer.connect(),
  'Go server': () => connectToServer(process.env.E2E_SERVER_URL!),
};

async function registerFarm(server: ServerConnection) {
  const { client } = await openAccount(createNodeServices(server), {
    email: `${randomUUID()}@example.com`,
    password: 'test-password',
  });
  return createSyncTransport(client);
}

function buildBuyer(fields: Partial<PushedRecord> = {}): PushedRecord {
  return {
    type: 'buyer',
    id: randomUUID(),
    createdAt: EARLIER!,
    updatedAt: STORED!,
    deleted: false,
    data: { name: 'Nimal' },
    ...fields,
  };
}

for (const [serverName, connect] of Object.entries(SERVERS)) {
  test.describe(`sync contract: ${serverName}`, () => {
    let transport: SyncTransport;
    let buyer: PushedRecord;

    const pushRecord = async (deviceId: string, record: PushedRecord) =>
      (await transport.push(deviceId, JSON.stringify([record]))).results[0]!;
    const pushEdit = (deviceId: string, fields: Partial<PushedRecord>) =>
      pushRecord(deviceId, { ...buyer, data: { name: 'Kamal' }, ...fields });
    const pullRecords = async (since?: string) =>
      (await transport.pull({ since, limit: 100 })).records;

    test.beforeEach(async () => {
      transport = await registerFarm(connect());
      buyer = buildBuyer();
      await pushRecord(DEVICE_A, buyer);
    });

    test('a pull returns a pushed record with its revision', async () => {
      expect(await pullRecords()).toEqual([
        { ...buyer, generated: false, revision: expect.any(String) },
      ]);
    });

    test('a repeated push writes nothing', async () => {
      const { results, cursor, previousCursor } = await transport.push(
        DEVICE_A,
        JSON.stringify([buyer]),
      );
      expect({ results, cursor }).toEqual({
        results: [{ id: buyer.id, status: 'accepted' }],
        cursor: previousCursor,
      });
    });

    test('a record pushed late is delivered after the cursor', async () => {
      const { cursor } = await transport.pull({ limit: 100 });
      const { id } = await pushRecord(DEVICE_B, buildBuyer({ updatedAt: EARLIER }));
      expect(await pullRecords(cursor)).toMatchObject([{ id }]);
    });

    test('pages continue from their cursor', async () => {
      const { id } = await pushRecord(DEVICE_A, buildBuyer());
      const firstPage = await transport.pull({ limit: 1 });
      const secondPage = await transport.pull({ limit: 1, since: firstPage.cursor });
      expect([firstPage, secondPage]).toMatchObject([
        { records: [{ id: buyer.id }], hasMore: true },
        { records: [{ id }], hasMore: false },
      ]);
    });

    test('an edit of the stored revision is accepted', async () => {
      const [stored] = await pullRecords();
      expect(
        await pushEdit(DEVICE_B, { updatedAt: LATER, baseRevision: stored!.revision }),
      ).toEqual({ id: buyer.id, status: 'accepted' });
    });

    test('an older push from the same device returns the stored record', async () => {
      expect(await pushEdit(DEVICE_A, { updatedAt: EARLIER })).toMatchObject({
        status: 'accepted',
        record: { data: { name: 'Nimal' } },
      });
    });

    test('a newer concurrent edit moves the stored version to history', async () => {
      await pushEdit(DEVICE_B, { updatedAt: LATER });
      expect(await pullRecords()).toMatchObject([
        {
          type: 'recordVersion',
          generated: true,
          data: {
            recordId: buyer.id,
            reviewed: false,
            version: { updatedAt: STORED, data: { name: 'Nimal' } },
          },
        },
        { id: buyer.id, data: { name: 'Kamal' } },
      ]);
    });

    test('the stored version wins a tie', async () => {
      expect(await pushEdit(DEVICE_B, {})).toMatchObject({
        status: 'conflict',
        record: { data: { name: 'Nimal' } },
        history: { data: { version: { data: { name: 'Kamal' } } } },
      });
    });

    test('a repeated losing push adds no history', async () => {
      const firstResult = await pushEdit(DEVICE_B, { updatedAt: EARLIER });
      expect(await pushEdit(DEVICE_B, { updatedAt: EARLIER })).toEqual(firstResult);
    });

    test('equal content from another device is no conflict', async () => {
      expect(await pushEdit(DEVICE_B, { updatedAt: LATER, data: buyer.data })).toMatchObject({
        status: 'accepted',
      });
    });

    test('a generated record never replaces a stored one', async () => {
      expect(await pushEdit(DEVICE_B, { updatedAt: LATER, generated: true })).toMatchObject({
        status: 'accepted',
        record: { data: { name: 'Nimal' } },
      });
    });

    test('any edit replaces a generated record', async () => {
      const { id } = await pushRecord(DEVICE_A, buildBuyer({ generated: true }));
      expect(await pushEdit(DEVICE_B, { id, updatedAt: EARLIER })).toEqual({
        id,
        status: 'accepted',
      });
    });

    test('keys that a push leaves out are kept', async () => {
      const { id } = await pushRecord(
        DEVICE_A,
        buildBuyer({ data: { name: 'Nimal', contact: '077', newerField: 1 } }),
      );
      const { record } = await pushEdit(DEVICE_A, {
        id,
        updatedAt: LATER,
        data: { name: 'Kamal', contact: null },
      });
      expect(record!.data).toEqual({ name: 'Kamal', contact: null, newerField: 1 });
    });

    const INVALID_FIELDS = {
      'a missing field': { data: {} },
      'a wrong type': { data: { name: 5 } },
      'U+0000': { data: { name: 'a\0b' } },
      'an unpaired surrogate': { data: { name: 'a\ud800' } },
      'a malformed id': { id: 'buyer-1' },
      'a malformed instant': { updatedAt: 'yesterday' },
      'too much data': { data: { name: 'Nimal', extra: 'x'.repeat(70_000) } },
    };
    for (const [cause, fields] of Object.entries(INVALID_FIELDS)) {
      test(`${cause} rejects only its record`, async () => {
        const { results } = await transport.push(
          DEVICE_A,
          JSON.stringify([buildBuyer(fields), buildBuyer()]),
        );
        expect(results.map((result) => result.status)).toEqual(['rejected', 'accepted']);
      });
    }

    test('an id that belongs to another type is rejected', async () => {
      expect(
        await pushEdit(DEVICE_A, { type: 'tunnel', data: { name: 'T1', code: 'T1' } }),
      ).toMatchObject({ status: 'rejected' });
    });

    test('another farm sees none of the records', async () => {
      const otherFarm = await registerFarm(connect());
      expect(await otherFarm.pull({ limit: 100 })).toMatchObject({ records: [] });
    });
  });
}
