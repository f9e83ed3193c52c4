import { setImmediate } from 'node:timers/promises';

import { createRange } from '@/domain/collections';
import { Simulation } from '@dev/simulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 100);

// Node frees native SQLite statements only between turns of the event loop.
afterEach(() => setImmediate());

test.each(createRange(FIRST_SEED, SEED_COUNT))(
  'three devices converge and lose no edit with seed %d',
  async (seed) => {
    const { serverRecords, devices, lostVersions } = await new Simulation(seed).run();
    const expectedState = { records: serverRecords, unsyncedCount: 0 };
    expect(devices).toEqual([expectedState, expectedState, expectedState]);
    expect(lostVersions).toEqual([]);
  },
);
