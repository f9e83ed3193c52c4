import { createRange } from '@/domain/collections';

import { createCachedExecutor } from './statementCache';

let prepare;
let finalizedSources;
let execute;

beforeEach(() => {
  finalizedSources = [];
  prepare = jest.fn(async (source) => ({
    execute: async () => [],
    finalize: async () => finalizedSources.push(source),
  }));
  execute = createCachedExecutor(prepare);
});

test('a repeated query is prepared once', async () => {
  await execute('select 1');
  await execute('select 1');
  expect(prepare).toHaveBeenCalledTimes(1);
});

test('a write is finalized at once', async () => {
  await execute('delete from crops');
  expect(finalizedSources).toEqual(['delete from crops']);
});

test('a full cache finalizes its least recently used query', async () => {
  for (const number of [...createRange(1, 150), 1, 151]) await execute(`select ${number}`);
  expect(finalizedSources).toEqual(['select 2']);
});
