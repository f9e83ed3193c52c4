import { buildActiveBatch, buildBatch, buildTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { createUnplacedPlants, placePlants, plantBags } from './planting';
import { countSelectedBags, getPlantingDefaults, listEmptyBagIds } from '../queries/bagSelection';
import { listBatchPlants } from '../queries/batchPlants';

let phone;
let tunnel;
let planting;

async function listPlantCodes() {
  const filter = { batchId: planting.batchId, stage: null, searchText: '' };
  return (await phone.read(listBatchPlants, filter, 50)).map((plant) => plant.code);
}

beforeEach(async () => {
  phone = await createTestPhone();
  tunnel = await phone.write(buildTunnel, { rowCount: 2, bagsPerRow: 3 });
  const { batchId } = await phone.write(buildBatch);
  planting = { batchId, bagIds: tunnel.bagIds, method: 'transplant', plantedOn: '2027-01-09' };
});

test('a range applies to each selected row', async () => {
  const { rowIds, bagIds } = tunnel;
  expect(await phone.read(listEmptyBagIds, { rowIds, positions: [2, 3] })).toEqual(
    [1, 2, 4, 5].map((index) => bagIds[index]),
  );
});

test('a bag with a living plant is not counted as empty', async () => {
  await phone.write(plantBags, { ...planting, maxPlantCount: 2 });
  expect(await phone.read(countSelectedBags, { tunnelId: tunnel.tunnelId })).toEqual({
    bagCount: 6,
    emptyCount: 4,
  });
});

test('the default batch is the largest one in the tunnel', async () => {
  await phone.write(plantBags, { ...planting, maxPlantCount: 1 });
  const { batchId } = await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds.slice(1, 4) });
  expect(await phone.read(getPlantingDefaults, { bagIds: tunnel.bagIds.slice(4) })).toMatchObject({
    batchId,
  });
});

test('bags are filled in order until the plants run out', async () => {
  await phone.write(plantBags, { ...planting, plantsPerBag: 2, maxPlantCount: 3 });
  expect(await listPlantCodes()).toEqual(['T1-R1-B01-1', 'T1-R1-B01-2', 'T1-R1-B02-1']);
});

describe('with two plants without a bag', () => {
  let plantIds;

  beforeEach(async () => {
    plantIds = await phone.write(createUnplacedPlants, { ...planting, plantCount: 2 });
  });

  test('placed plants take the codes of their bags', async () => {
    await phone.write(placePlants, planting);
    expect(await listPlantCodes()).toEqual(['T1-R1-B01-1', 'T1-R1-B02-1']);
  });

  test('one bag takes only the first plant', async () => {
    const bagIds = tunnel.bagIds.slice(0, 1);
    expect(await phone.write(placePlants, { ...planting, bagIds })).toEqual([plantIds[0]]);
  });

  test('a single plant can be placed', async () => {
    expect(await phone.write(placePlants, { ...planting, plantId: plantIds[1] })).toEqual([
      plantIds[1],
    ]);
  });

  test('occupied bags are refused', async () => {
    await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds });
    await expect(phone.write(placePlants, planting)).rejects.toThrow('noEmptyBags');
  });
});
