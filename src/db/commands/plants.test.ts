import { buildActiveBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { createUnplacedPlants, placePlant, plantBags } from './planting';
import { changePlants } from './plants';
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

test('an unplaced plant takes the code of the bag it is placed in', async () => {
  const [plantId] = await phone.write(createUnplacedPlants, { ...planting, plantCount: 1 });
  await phone.write(placePlant, plantId, farm.bagIds[1]);
  expect(await getPlant(plantId)).toMatchObject({ code: 'T1-R1-B02-2' });
});

test('a dead plant is not revived into a bag that another batch holds', async () => {
  await changeFirstPlant(MARK_DEAD);
  await phone.write(buildActiveBatch, { bagIds: [farm.bagIds[0]] });
  expect(await changeFirstPlant({ type: 'setHealth', health: 'healthy' })).toEqual({
    changedCount: 0,
    skippedCounts: { bagUnavailable: 1 },
  });
});

test('a planting date in the future is refused', async () => {
  await expect(
    phone.write(createUnplacedPlants, { ...planting, plantCount: 1, plantedOn: '2027-04-11' }),
  ).rejects.toThrow('futureDate');
});
