import { CanceledError } from 'axios';

import { findRecord } from '@/db/queries/records';
import { getRecordSyncState, getSyncState, getUnsyncedCounts } from '@/db/queries/syncState';
import { createProblem } from '@dev/memoryServer';
import { buildTunnel } from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

let phone;
let secondPhone;
let buyerId;

const renameBuyer = (device, name) =>
  device.write((transaction) => transaction.update('buyer', buyerId, { name }));
const getBuyerName = async (device) => (await device.read(findRecord, 'buyer', buyerId)).name;
const getBuyerState = (device = phone) => device.read(getRecordSyncState, buyerId);

function recordExchanges() {
  const exchanges = [];
  phone.interceptRequests(async (request, forward) => {
    const reply = await forward();
    exchanges.push({
      url: request.url,
      sent: JSON.parse(request.data ?? 'null'),
      received: reply.body,
    });
    return reply;
  });
  return exchanges;
}

beforeEach(async () => {
  phone = await createTestPhone();
  buyerId = await phone.write((transaction) => transaction.create('buyer', { name: 'Nimal' }));
  secondPhone = await phone.addPhone();
});

test('text reaches the second phone as it was typed', async () => {
  await renameBuyer(phone, 'ශ්\u200dරී "=1+1" <b>');
  await synchronizeAll(phone, secondPhone);
  expect(await getBuyerName(secondPhone)).toBe('ශ්\u200dරී "=1+1" <b>');
});

test('a sync with no changes makes one request', async () => {
  const exchanges = recordExchanges();
  await phone.synchronize();
  expect(exchanges).toHaveLength(1);
});

test('a phone does not download its own writes', async () => {
  await renameBuyer(phone, 'Kamal');
  const exchanges = recordExchanges();
  await phone.synchronize();
  expect(exchanges.at(-1).received.records).toEqual([]);
});

test('safety records are pushed first', async () => {
  await renameBuyer(phone, 'Kamal');
  await phone.write((transaction) =>
    transaction.create('phiOverride', { pickingId: buyerId, reason: 'Sample', applicationIds: [] }),
  );
  const exchanges = recordExchanges();
  await phone.synchronize();
  expect(exchanges[0].sent.records.map((record) => record.type)).toEqual(['phiOverride', 'buyer']);
});

describe('when two phones edit one record', () => {
  beforeEach(async () => {
    await renameBuyer(phone, 'Older');
    phone.clock.setTime('2027-01-09T08:00');
    await renameBuyer(secondPhone, 'Newer');
    await synchronizeAll(secondPhone, phone);
  });

  test('the newer edit wins on both', async () => {
    expect([await getBuyerName(phone), await getBuyerName(secondPhone)]).toEqual([
      'Newer',
      'Newer',
    ]);
  });

  test('the record is in conflict on both', async () => {
    expect([await getBuyerState(phone), await getBuyerState(secondPhone)]).toEqual([
      'conflict',
      'conflict',
    ]);
  });
});

test('an edit made during a push is pushed too', async () => {
  await renameBuyer(phone, 'First');
  phone.interceptRequests(async (_request, forward) => {
    phone.interceptRequests(null);
    await renameBuyer(phone, 'Second');
    return forward();
  });
  await phone.synchronize();
  await secondPhone.synchronize();
  expect(await getBuyerName(secondPhone)).toBe('Second');
});

test.each([500, 408, 429])('status %d keeps the queue', async (status) => {
  await renameBuyer(phone, 'Kamal');
  phone.interceptRequests(async () => createProblem(status, 'failure'));
  await expect(phone.synchronize()).rejects.toMatchObject({ status });
  expect(await getBuyerState()).toBe('pending');
});

test("a proxy's 404 keeps the queue", async () => {
  await renameBuyer(phone, 'Kamal');
  phone.interceptRequests(async () => ({ status: 404 }));
  await expect(phone.synchronize()).rejects.toMatchObject({ status: 404 });
  expect(await getBuyerState()).toBe('pending');
});

test('an edit that was begun before a pull conflicts with the pulled version', async () => {
  const { cursor } = await phone.read(getSyncState);
  await renameBuyer(secondPhone, 'Sunil');
  await synchronizeAll(secondPhone, phone);
  await phone.database.write(
    (transaction) => transaction.update('buyer', buyerId, { name: 'Kamal' }),
    cursor,
  );
  await phone.synchronize();
  expect(await getBuyerState()).toBe('conflict');
});

test('a timeout halves the page', async () => {
  await phone.write(buildTunnel, { bagsPerRow: 98 });
  phone.interceptRequests(() => Promise.reject(new CanceledError()));
  await expect(phone.synchronize()).rejects.toMatchObject({ code: 'timeout' });
  const exchanges = recordExchanges();
  await phone.synchronize();
  expect(exchanges[0].sent.records).toHaveLength(50);
});

test('a 413 splits the page until it fits', async () => {
  await phone.write(buildTunnel, { bagsPerRow: 20 });
  phone.interceptRequests(async (request, forward) =>
    request.data?.length > 2000 ? createProblem(413, 'too_large') : forward(),
  );
  await phone.synchronize();
  expect(await phone.read(getUnsyncedCounts)).toMatchObject({ totalCount: 0 });
});

test('a rejected record is in error', async () => {
  await renameBuyer(phone, '');
  await phone.synchronize();
  expect(await getBuyerState()).toBe('error');
});

test('an edit sends a rejected record again', async () => {
  await renameBuyer(phone, '');
  await phone.synchronize();
  await renameBuyer(phone, 'Kamal');
  await phone.synchronize();
  expect(await getBuyerState()).toBe('synced');
});

test('a server restored from a backup receives the later edits again', async () => {
  const serverFarm = phone.server.getFarm(phone.account.email);
  const backup = serverFarm.createBackup();
  await renameBuyer(phone, 'Kamal');
  await phone.synchronize();
  serverFarm.restoreBackup(backup);
  await synchronizeAll(phone, secondPhone);
  expect(await getBuyerName(secondPhone)).toBe('Kamal');
});

test("updatedAt follows the server's clock", async () => {
  const serverTime = '2030-01-01T00:00:00.000Z';
  phone.interceptRequests(async (_request, forward) => ({
    status: 200,
    body: { ...(await forward()).body, serverTime },
  }));
  await phone.synchronize();
  await renameBuyer(phone, 'Kamal');
  expect(await phone.read(findRecord, 'buyer', buyerId)).toMatchObject({ updatedAt: serverTime });
});

test('parallel 401s share one refresh', async () => {
  phone.server.expireAccessTokens();
  const exchanges = recordExchanges();
  await Promise.all([1, 2, 3].map(() => phone.client.request({ url: '/sync/pull' })));
  expect(exchanges.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
});

test('a refused refresh keeps the queue', async () => {
  await renameBuyer(phone, 'Kamal');
  phone.server.endSessions();
  await expect(phone.synchronize()).rejects.toMatchObject({ code: 'session_expired' });
  expect(await getBuyerState()).toBe('pending');
});
