import {
  buildActiveBatch,
  buildBatch,
  buildPlantedTunnel,
  buildTunnel,
} from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { getTunnelLayout } from './bagGrid';
import { getTunnelSummary, listTunnelSummaries } from './tunnels';
import { deleteBag } from '../commands/bags';
import { completeBatch, endCrop } from '../commands/batches';
import { plantBags } from '../commands/planting';
import { changePlants } from '../commands/plants';
import { deleteTunnel } from '../commands/tunnels';

let phone;

const setHealth = (plantId, health) =>
  phone.write(changePlants, [plantId], { type: 'setHealth', health });
const listFirstRowBags = async (tunnelId) =>
  (await phone.read(getTunnelLayout, tunnelId)).rows[0].bags;

beforeEach(async () => {
  phone = await createTestPhone();
});

test('a dead plant frees its bag', async () => {
  const { tunnelId, plantIds } = await phone.write(buildPlantedTunnel);
  await setHealth(plantIds[0], 'dead');
  expect(await phone.read(getTunnelSummary, tunnelId)).toMatchObject({
    bagCount: 4,
    plantedBagCount: 3,
  });
});

test('stressed and diseased plants need care', async () => {
  const { tunnelId, plantIds } = await phone.write(buildPlantedTunnel);
  await setHealth(plantIds[0], 'stressed');
  await setHealth(plantIds[1], 'diseased');
  expect(await phone.read(getTunnelSummary, tunnelId)).toMatchObject({ needCareCount: 2 });
});

test('a bag with two plants counts as one planted bag', async () => {
  const { tunnelId, bagIds } = await phone.write(buildTunnel);
  const { batchId } = await phone.write(buildBatch);
  await phone.write(plantBags, {
    batchId,
    bagIds: [bagIds[0]],
    plantsPerBag: 2,
    method: 'transplant',
    plantedOn: '2027-01-09',
  });
  expect(await phone.read(getTunnelSummary, tunnelId)).toMatchObject({
    plantCount: 2,
    plantedBagCount: 1,
  });
});

test('the batches of a tunnel are listed largest first, each with its own planting date', async () => {
  const { tunnelId, bagIds } = await phone.write(buildTunnel);
  await phone.write(buildActiveBatch, {
    name: 'Small',
    bagIds: bagIds.slice(0, 1),
    plantedOn: '2027-01-02',
  });
  await phone.write(buildActiveBatch, {
    name: 'Large',
    bagIds: bagIds.slice(1),
    plantedOn: '2027-01-05',
  });
  expect((await phone.read(getTunnelSummary, tunnelId)).batches).toMatchObject([
    { name: 'Large', plantedOn: '2027-01-05' },
    { name: 'Small', plantedOn: '2027-01-02' },
  ]);
});

test('a deleted bag leaves the grid', async () => {
  const { tunnelId, bagIds } = await phone.write(buildTunnel);
  await phone.write(deleteBag, bagIds[1]);
  expect((await listFirstRowBags(tunnelId)).map((bag) => bag.position)).toEqual([1, 3, 4]);
});

test('an empty bag keeps the plant that died in it', async () => {
  const { tunnelId, plantIds } = await phone.write(buildPlantedTunnel);
  await setHealth(plantIds[0], 'dead');
  expect((await listFirstRowBags(tunnelId))[0].deadPlant).toMatchObject({ id: plantIds[0] });
});

test('a dead plant leaves the grid when its batch is completed', async () => {
  const { tunnelId, batchId, plantIds } = await phone.write(buildPlantedTunnel);
  await setHealth(plantIds[0], 'dead');
  await phone.write(endCrop, batchId);
  await phone.write(completeBatch, batchId);
  expect((await listFirstRowBags(tunnelId))[0].deadPlant).toBeUndefined();
});

describe('a tunnel that one phone deleted while another planted it', () => {
  let tunnel;
  let batch;

  beforeEach(async () => {
    tunnel = await phone.write(buildTunnel);
    const secondPhone = await phone.addPhone();
    await secondPhone.write(deleteTunnel, tunnel.tunnelId);
    batch = await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds.slice(0, 2) });
    await synchronizeAll(phone, secondPhone);
  });

  test('stays in the list', async () => {
    expect(await phone.read(listTunnelSummaries)).toMatchObject([
      { deleted: true, plantCount: 2, bagCount: 2 },
    ]);
  });

  test('shows its planted bags in the grid', async () => {
    expect(await listFirstRowBags(tunnel.tunnelId)).toHaveLength(2);
  });

  test('leaves the list when its plants have ended', async () => {
    await phone.write(endCrop, batch.batchId);
    expect(await phone.read(listTunnelSummaries)).toEqual([]);
  });
});
