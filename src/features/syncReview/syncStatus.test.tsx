import { act, screen, waitFor } from '@testing-library/react-native';

import { saveCrop } from '@/db/commands/crops';
import { updateFarm } from '@/db/commands/farm';
import { savePhotoChanges } from '@/db/commands/photos';
import { updateSyncState } from '@/db/commands/serverRecords';
import { getUnsyncedCounts } from '@/db/queries/syncState';
import { createProblem } from '@dev/memoryServer';
import { encodeDataUri } from '@dev/node/services';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

async function renderOnline(options) {
  const device = await renderApp(phone, options);
  await act(async () => device.setOnline(true));
}

async function refusePhoto(status, code) {
  const photoId = await phone.photoStore.importImage(encodeDataUri(Uint8Array.of(1)));
  const owner = { ownerType: 'farm', ownerId: phone.account.farmId };
  await phone.write(savePhotoChanges, owner, { addedIds: [photoId], removedIds: [] });
  phone.interceptRequests(async ({ url }, forward) =>
    url === '/media' ? createProblem(status, code) : forward(),
  );
  await phone.synchronize();
  phone.interceptRequests(null);
}

async function waitUntilQueueIsEmpty() {
  await waitFor(async () => expect((await phone.read(getUnsyncedCounts)).totalCount).toBe(0));
}

beforeEach(async () => {
  phone = await createTestPhone();
});

test('"Sync now" ends a backoff', async () => {
  phone.interceptRequests(async () => createProblem(503, 'unavailable'));
  await renderOnline({ route: 'SyncStatus' });
  await screen.findByText('Not yet');
  phone.interceptRequests(null);
  await pressButton('Sync now');
  expect(await screen.findByText('Today, 7:20 AM', {}, { timeout: 500 })).toBeOnTheScreen();
});

test('a refused record syncs after it is edited', async () => {
  await phone.write(saveCrop, { name: '', daysToHarvest: 50 });
  await renderOnline({ route: 'SyncStatus' });
  await screen.findByText(/^The server did not accept a value/);
  await pressButton('Edit');
  await fillField('Name', 'Okra');
  await pressButton('Save');
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test.each([
  [413, 'too_large', /too large for the server/],
  [415, 'unsupported_media', /cannot read this image/],
  [413, 'quota_exceeded', /photo storage is full/],
  [400, 'code_of_a_newer_server', /The server refused this/],
])('a photo refused with %d %s shows its reason', async (status, code, expected) => {
  await refusePhoto(status, code);
  await renderApp(phone, { route: 'SyncStatus' });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('Today leads to a refused change', async () => {
  await refusePhoto(413, 'too_large');
  await renderApp(phone);
  await pressButton('1 change is only on this phone');
  expect(await screen.findByText(/too large for the server/)).toBeOnTheScreen();
});

test('"Try again" sends a refused photo', async () => {
  await refusePhoto(413, 'quota_exceeded');
  await renderOnline({ route: 'SyncStatus' });
  await pressButton('Try again');
  await waitUntilQueueIsEmpty();
  expect(phone.server.getFarm(phone.account.email).media.size).toBe(1);
});

test('a refused photo can be deleted', async () => {
  await refusePhoto(415, 'unsupported_media');
  await renderOnline({ route: 'SyncStatus' });
  await pressButton('Delete');
  await screen.findByText('Delete this photo?');
  await pressButton('Delete');
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('a first download shows its progress on Today', async () => {
  const cropId = await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
  phone.interceptRequests(async ({ url }, forward) => {
    const reply = await forward();
    if (url !== '/sync/pull') return reply;
    const isFirstPage = reply.body.records[0]?.id === cropId;
    return isFirstPage
      ? { ...reply, body: { ...reply.body, hasMore: true } }
      : new Promise(() => undefined);
  });
  await renderOnline();
  expect(await screen.findByText(/^1 record so far/)).toBeOnTheScreen();
});

test.each([
  [5, false],
  [6, true],
  [-6, true],
])('with a clock offset of %d minutes the clock banner is %s', async (minutes, expected) => {
  await phone.write(({ db }) => updateSyncState(db, { clockOffsetMs: minutes * 60_000 }));
  await renderApp(phone, { route: 'SyncStatus' });
  await screen.findByText('Last sync');
  expect(screen.queryByText("This phone's clock is wrong") !== null).toBe(expected);
});

test("another phone's change shows without any action", async () => {
  const otherPhone = await phone.addPhone();
  await renderOnline();
  await screen.findByText('Synced');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await otherPhone.write(updateFarm, { name: 'Hill View' });
  await act(() => otherPhone.synchronize());
  expect(await screen.findByText('Hill View')).toBeOnTheScreen();
});
