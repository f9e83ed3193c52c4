import { createMemoryStorage } from '@dev/node/services';

import { createPin, deletePin, loadPinAccess, verifyPin } from './pinStorage';

const getInstant = (minute) => new Date(Date.UTC(2027, 0, 9, 2, minute)).toISOString();

let storage;

async function failAttempts(minutes) {
  for (const minute of minutes) await verifyPin(storage, '0000', getInstant(minute));
}

beforeEach(async () => {
  storage = createMemoryStorage();
  await createPin(storage, '2580');
});

test('the fifth attempt needs no delay', async () => {
  await failAttempts([0, 0, 0, 0]);
  expect(await verifyPin(storage, '2580', getInstant(0))).toBe(true);
});

test('after five failures the right PIN is refused for five minutes', async () => {
  await failAttempts([0, 0, 0, 0, 0]);
  expect(await verifyPin(storage, '2580', getInstant(4))).toBe(false);
  expect(await verifyPin(storage, '2580', getInstant(5))).toBe(true);
});

test('ten failures lock the PIN whatever the clock says', async () => {
  await failAttempts([0, 0, 0, 0, 0, 5, 10, 15, 20, 25]);
  expect(await verifyPin(storage, '2580', getInstant(100_000))).toBe(false);
});

test('an attempt that cannot be stored is not answered', async () => {
  storage.setItem = () => Promise.reject(new Error('Storage is full'));
  await expect(verifyPin(storage, '2580', getInstant(0))).rejects.toThrow('Storage is full');
});

test('a missing PIN counts as locked', async () => {
  await deletePin(storage);
  expect(await loadPinAccess(storage, getInstant(0))).toEqual({ status: 'locked' });
});
