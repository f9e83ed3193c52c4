import { buildActiveBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { completeBatch, endCrop } from './batches';
import { createUnplacedPlants, plantBags } from './planting';
import { addPlantPhoto, changePlants, deletePlants } from './plants';
import { findRecord } from '../queries/records';

const MARK_DEAD = { type: 'setHealth', health: 'dead' };

let phone;
let farm;
let planting;

const getPlant = (id = farm.plantIds[0]) => phone.read(findRecord, 'plant', id);
const changeFirstPlant = (action) => phone.write(changePlants, [farm.plantIds[0]], action);

beforeEach(async () => {
  phone = await createTestPhone('2027-04-10T08:00');
  farm = await phone.write(buildPlantedTunnel);
  planting = {
    batchId: farm.batchId,
    bagIds: farm.bagIds,
    method: 'directSowing',
    plantedOn: '2027-04-10',
  };
});

test('a plant advances one stage and keeps its history', async () => {
  await changeFirstPlant({ type: 'advanceStage' });
  expect((await getPlant()).history.map((entry) => entry.stage)).toEqual([
    'seedling',
    'vegetative',
  ]);
});

test('a plant ends on the day that it dies', async () => {
  await changeFirstPlant(MARK_DEAD);
  expect(await getPlant()).toMatchObject({ endedOn: '2027-04-10' });
});

test('a bulk action counts what it skipped', async () => {
  await changeFirstPlant(MARK_DEAD);
  expect(await phone.write(changePlants, farm.plantIds, { type: 'advanceStage' })).toEqual({
    changedCount: 3,
    skippedCounts: { dead: 1 },
  });
});

test('a replacement takes the next seq of its bag', async () => {
  await changeFirstPlant(MARK_DEAD);
  const { plantIds } = await phone.write(plantBags, planting);
  expect(await Promise.all(plantIds.map(getPlant))).toMatchObject([{ code: 'T1-R1-B01-2' }]);
});

test('a direct sowing starts at Seed', async () => {
  const [plantId] = await phone.write(createUnplacedPlants, { ...planting, plantCount: 1 });
  expect(await getPlant(plantId)).toMatchObject({ stage: 'seed' });
});

test('a dead plant is not revived into a bag that another batch holds', async () => {
  await changeFirstPlant(MARK_DEAD);
  await phone.write(buildActiveBatch, { bagIds: [farm.bagIds[0]] });
  expect(await changeFirstPlant({ type: 'setHealth', health: 'healthy' })).toEqual({
    changedCount: 0,
    skippedCounts: { bagUnavailable: 1 },
  });
});

test('a dead plant is not revived beside its replacement', async () => {
  await changeFirstPlant(MARK_DEAD);
  phone.clock.setTime('2027-04-10T09:00');
  await phone.write(plantBags, planting);
  expect(await changeFirstPlant({ type: 'setHealth', health: 'healthy' })).toEqual({
    changedCount: 0,
    skippedCounts: { bagUnavailable: 1 },
  });
});

test('a dead plant is revived beside one that was planted with it', async () => {
  await changeFirstPlant(MARK_DEAD);
  const { plantIds } = await phone.write(plantBags, { ...planting, plantsPerBag: 2 });
  await phone.write(changePlants, [plantIds[0]], MARK_DEAD);
  await phone.write(changePlants, [plantIds[0]], { type: 'setHealth', health: 'healthy' });
  expect(await getPlant(plantIds[0])).toMatchObject({ health: 'healthy' });
});

test('a planting date in the future is refused', async () => {
  await expect(
    phone.write(createUnplacedPlants, { ...planting, plantCount: 1, plantedOn: '2027-04-11' }),
  ).rejects.toThrow('futureDate');
});

test('a plant that was marked Dead by mistake lives again', async () => {
  await changeFirstPlant(MARK_DEAD);
  await changeFirstPlant({ type: 'setHealth', health: 'stressed' });
  expect(await getPlant()).toMatchObject({ health: 'stressed', endedOn: null });
});

describe('a plant of a completed batch', () => {
  beforeEach(async () => {
    await phone.write(endCrop, farm.batchId);
    await phone.write(completeBatch, farm.batchId);
  });

  test('keeps its stage', async () => {
    expect(await changeFirstPlant({ type: 'revertStage' })).toEqual({
      changedCount: 0,
      skippedCounts: { batchCompleted: 1 },
    });
  });

  test('takes no photo', async () => {
    await expect(phone.write(addPlantPhoto, farm.plantIds[0], 'photo-1')).rejects.toThrow(
      'readOnly',
    );
  });

  test('cannot be deleted', async () => {
    await expect(phone.write(deletePlants, farm.plantIds)).rejects.toThrow('readOnly');
  });
});
