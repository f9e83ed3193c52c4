import {
  buildActiveBatch,
  buildBatch,
  buildPlantedTunnel,
  buildTunnel,
} from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getRecord } from './records';
import { listSearchMatches } from './search';
import { endCrop } from '../commands/batches';
import { createUnplacedPlants } from '../commands/planting';
import { deleteTunnel, updateTunnel } from '../commands/tunnels';

let phone;
let farm;

async function searchFarm(searchText, options = {}) {
  const matches = await phone.read(listSearchMatches, searchText, {
    limit: 50,
    isPlantsOnly: false,
    ...options,
  });
  return matches.map((match) => `${match.type} ${match.code ?? match.traceCode ?? match.name}`);
}

beforeEach(async () => {
  phone = await createTestPhone();
  farm = await phone.write(buildPlantedTunnel, { name: 'T3', rowCount: 4, bagsPerRow: 17 });
});

test('a code without separators or padding finds the plant and its bag', async () => {
  expect(await searchFarm('t3r4b7')).toEqual(['plant T3-R4-B07-1', 'bag T3-R4-B07']);
});

test('a replanted bag lists its current plant before its past one', async () => {
  await phone.write(endCrop, farm.batchId);
  await phone.write(buildActiveBatch, { bagIds: farm.bagIds });
  expect(await searchFarm('t3 r4 b17')).toEqual([
    'plant T3-R4-B17-2',
    'plant T3-R4-B17-1',
    'bag T3-R4-B17',
  ]);
});

test('a row lists its plants in bag order, up to the limit', async () => {
  expect(await searchFarm('t3 r2', { limit: 2 })).toEqual([
    'plant T3-R2-B01-1',
    'plant T3-R2-B02-1',
  ]);
});

test('a row and bag without a tunnel are found in every tunnel', async () => {
  await phone.write(buildTunnel, { name: 'T4' });
  expect((await searchFarm('r1 b2')).sort()).toEqual(['bag T4-R1-B02', 'plant T3-R1-B02-1']);
});

test('a tunnel is found by a part of its name', async () => {
  await phone.write(updateTunnel, farm.tunnelId, { name: 'Roadside' });
  expect(await searchFarm('ROAD')).toEqual(['tunnel T3']);
});

test('a deleted tunnel and its bags are not found', async () => {
  const { tunnelId } = await phone.write(buildTunnel, { name: 'T4' });
  await phone.write(deleteTunnel, tunnelId);
  expect(await searchFarm('t4')).toEqual([]);
});

test('a batch is found by words of its name and its crop', async () => {
  expect(await searchFarm('bell red')).toEqual(['batch Red pepper']);
});

test('a percent sign finds only a percent sign', async () => {
  await phone.write(buildBatch, { name: '50% shade' });
  expect(await searchFarm('%')).toEqual(['batch 50% shade']);
});

test('a pasted page of text finds nothing', async () => {
  expect(await searchFarm('lorem ipsum '.repeat(2000))).toEqual([]);
});

test('a plant without a bag is found by its code', async () => {
  const [plantId] = await phone.write(createUnplacedPlants, {
    batchId: farm.batchId,
    method: 'transplant',
    plantedOn: '2027-01-09',
    plantCount: 1,
  });
  const { code } = await phone.read(getRecord, 'plant', plantId);
  expect(await searchFarm(code.toLowerCase().replaceAll('-', ' '))).toEqual([`plant ${code}`]);
});

test('the start of a trace code finds a harvest once, whatever its grade count', async () => {
  const picking = {
    pickingId: farm.batchId,
    batchId: farm.batchId,
    traceCode: 'K7M2XQ9D',
    date: '2027-01-09',
    marketableGrams: 1000,
    wasteGrams: 0,
  };
  await phone.write((transaction) =>
    transaction.createMany(
      'harvest',
      ['premium', 'gradeA'].map((grade) => ({ ...picking, grade })),
    ),
  );
  expect(await searchFarm('k7m2-xq')).toEqual(['harvest K7M2XQ9D']);
});

test('a search for plants only leaves the bag out', async () => {
  expect(await searchFarm('t3r4b7', { isPlantsOnly: true })).toEqual(['plant T3-R4-B07-1']);
});
