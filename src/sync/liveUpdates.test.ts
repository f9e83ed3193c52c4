import { saveCrop } from '@/db/commands/crops';
import { listCrops } from '@/db/queries/crops';
import { createTestPhone } from '@dev/testing/testPhone';

import { LiveUpdates } from './liveUpdates';

let phone;
let otherPhone;
let liveUpdates;
let runningSync;
let requestSync;
let openLiveSocket;

const addCrop = (device) => device.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });

async function pushFromOtherPhone() {
  await addCrop(otherPhone);
  await otherPhone.synchronize();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  otherPhone = await createTestPhone();
  phone = await otherPhone.addPhone();
  requestSync = jest.fn(() => {
    runningSync = phone.synchronize();
  });
  openLiveSocket = jest.spyOn(phone.services.server, 'openLiveSocket');
  liveUpdates = new LiveUpdates({
    client: phone.client,
    database: phone.database,
    server: phone.services.server,
    requestSync,
    waitForSync: async () => runningSync,
    onError: (error) => {
      throw error;
    },
  });
  liveUpdates.connect();
  await jest.advanceTimersByTimeAsync(0);
  requestSync.mockClear();
});

afterEach(() => {
  liveUpdates.stop();
  jest.restoreAllMocks();
});

test("another phone's change is pulled at once", async () => {
  await pushFromOtherPhone();
  expect(await phone.read(listCrops)).toHaveLength(1);
});

test("the phone's own push requests no second sync", async () => {
  await addCrop(phone);
  runningSync = phone.synchronize();
  await jest.advanceTimersByTimeAsync(0);
  expect(requestSync).not.toHaveBeenCalled();
});

test('a change made while the socket was closed is pulled after the reconnect', async () => {
  phone.server.closeSockets();
  await jest.advanceTimersByTimeAsync(0);
  await pushFromOtherPhone();
  expect(await phone.read(listCrops)).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await phone.read(listCrops)).toHaveLength(1);
});

test('a reconnect uses a refreshed token', async () => {
  phone.server.expireAccessTokens();
  phone.server.closeSockets();
  await jest.advanceTimersByTimeAsync(2000);
  await pushFromOtherPhone();
  expect(await phone.read(listCrops)).toHaveLength(1);
});

test('the delay doubles while the socket fails to open', async () => {
  openLiveSocket.mockClear().mockImplementation(({ onClose }) => {
    void Promise.resolve().then(onClose);
    return () => undefined;
  });
  phone.server.closeSockets();
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);
  expect(openLiveSocket).toHaveBeenCalledTimes(3);
});

test('stopping cancels a reconnect', async () => {
  phone.server.closeSockets();
  liveUpdates.stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(openLiveSocket).toHaveBeenCalledTimes(1);
});
