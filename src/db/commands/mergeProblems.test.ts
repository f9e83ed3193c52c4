import { buildActiveBatch, buildBatch, buildTunnel } from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { deleteBag } from './bags';
import {
  deletePlantsInDeletedLocations,
  renumberDuplicatePlants,
  resolveSharedBags,
  restoreTunnelStructure,
} from './mergeProblems';
import { createUnplacedPlants } from './planting';
import { changePlants } from './plants';
import { deleteRow } from './rows';
import { createTunnel, deleteTunnel } from './tunnels';
import { MERGE_PROBLEM_QUERIES } from '../queries/mergeProblems';
import { listRecordsByIds } from '../queries/records';

let phone;
let otherPhone;
let tunnel;

async function listProblems() {
  return (await Promise.all(MERGE_PROBLEM_QUERIES.map((query) => phone.read(query)))).flat();
}

async function listCodes(type, ids) {
  const records = await phone.read(listRecordsByIds, type, ids);
  return records.flatMap((record) => (record.deleted ? [] : record.code)).sort();
}

beforeEach(async () => {
  phone = await createTestPhone();
  tunnel = await phone.write(buildTunnel, { bagsPerRow: 3 });
  otherPhone = await phone.addPhone();
  phone.clock.setTime('2027-01-09T08:00');
});

test('a replanted bag is no problem', async () => {
  const { plantIds } = await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds });
  await phone.write(changePlants, plantIds, { type: 'complete' });
  await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds });
  expect(await listProblems()).toEqual([]);
});

test('one tunnel code from two phones is a duplicate', async () => {
  await phone.write(createTunnel, { name: 'T2' });
  await otherPhone.write(createTunnel, { name: 't2 ' });
  await synchronizeAll(phone, otherPhone);
  expect(await listProblems()).toMatchObject([{ type: 'duplicateTunnelCode', code: 'T2' }]);
});

describe('when two phones plant the same bag', () => {
  let kept;
  let removed;

  beforeEach(async () => {
    kept = await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds.slice(0, 2) });
    removed = await otherPhone.write(buildActiveBatch, { bagIds: tunnel.bagIds.slice(1) });
    await synchronizeAll(phone, otherPhone);
  });

  test('the bag is listed once', async () => {
    expect(await listProblems()).toMatchObject([{ type: 'sharedBags', bagCount: 1 }]);
  });

  test('keeping one batch leaves the other its own bags', async () => {
    await phone.write(resolveSharedBags, {
      tunnelId: tunnel.tunnelId,
      keptBatchId: kept.batchId,
      removedBatchId: removed.batchId,
    });
    expect(await listCodes('plant', removed.plantIds)).toEqual(['T1-R1-B03-1']);
    expect(await listProblems()).toEqual([]);
  });

  test('the code stays a duplicate after one plant ends', async () => {
    await phone.write(changePlants, removed.plantIds, { type: 'complete' });
    expect(await listProblems()).toEqual([
      { type: 'duplicatePlantCodes', firstCode: 'T1-R1-B02-1', codeCount: 1 },
    ]);
  });
});

test('renumbering gives unplaced plants from two phones their own codes', async () => {
  const { batchId } = await phone.write(buildBatch);
  await synchronizeAll(phone, otherPhone);
  const input = { batchId, plantCount: 2, method: 'transplant', plantedOn: '2027-01-09' };
  const plantIds = [
    ...(await phone.write(createUnplacedPlants, input)),
    ...(await otherPhone.write(createUnplacedPlants, input)),
  ];
  await synchronizeAll(phone, otherPhone);
  await phone.write(renumberDuplicatePlants);
  const codes = await listCodes('plant', plantIds);
  expect(codes.map((code) => code.split('-').at(-1))).toEqual(['1', '2', '3', '4']);
});

describe('when one phone deletes the tunnel that another plants', () => {
  beforeEach(async () => {
    await otherPhone.write(deleteBag, tunnel.bagIds[2]);
    phone.clock.setTime('2027-01-09T09:00');
    await otherPhone.write(deleteTunnel, tunnel.tunnelId);
    await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds.slice(0, 1) });
    await synchronizeAll(phone, otherPhone);
  });

  test('the tunnel is listed with its living plants', async () => {
    expect(await listProblems()).toEqual([
      { type: 'deletedLocation', tunnelId: tunnel.tunnelId, plantCount: 1 },
    ]);
  });

  test('restoring brings back the bags deleted with it, and no earlier ones', async () => {
    await phone.write(restoreTunnelStructure, tunnel.tunnelId);
    expect(await listCodes('bag', tunnel.bagIds)).toEqual(['T1-R1-B01', 'T1-R1-B02']);
    expect(await listProblems()).toEqual([]);
  });

  test('deleting the plants settles it', async () => {
    await phone.write(deletePlantsInDeletedLocations, tunnel.tunnelId);
    expect(await listProblems()).toEqual([]);
  });
});

test('a deleted row with living plants is listed', async () => {
  await otherPhone.write(deleteRow, tunnel.rowIds[0]);
  await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds });
  await synchronizeAll(phone, otherPhone);
  expect(await listProblems()).toMatchObject([{ type: 'deletedLocation', plantCount: 3 }]);
});
