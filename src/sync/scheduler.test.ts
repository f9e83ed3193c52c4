import { SyncScheduler } from './scheduler';

let runSync;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  runSync = jest.fn().mockResolvedValue(undefined);
  scheduler = new SyncScheduler({
    runSync,
    canSync: () => true,
    onPhaseChange: jest.fn(),
    onError: jest.fn(),
  });
});

afterEach(() => scheduler.stop());

test('syncs again after five minutes', async () => {
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('a burst of writes shares one sync', async () => {
  scheduler.notifyWrite();
  scheduler.notifyWrite();
  await jest.advanceTimersByTimeAsync(2000);
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('requests during a sync cause one more', async () => {
  [1, 2, 3].forEach(() => scheduler.requestSync());
  await jest.advanceTimersByTimeAsync(1000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('the delay doubles after each failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  runSync.mockRejectedValue(new Error('unreachable'));
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(4000 + 8000 + 16_000);
  expect(runSync).toHaveBeenCalledTimes(4);
});
