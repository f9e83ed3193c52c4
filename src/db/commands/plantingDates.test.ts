import { combineDateAndTime } from '@/domain/dates';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { completeBatch, endCrop } from './batches';
import { createUnplacedPlants, placePlants } from './planting';
import { setPlantingDate } from './plantingDates';
import { changePlants } from './plants';
import { findRecord } from '../queries/records';

let phone;
let farm;

const setDate = (date, plantIds = farm.plantIds) => phone.write(setPlantingDate, plantIds, date);

beforeEach(async () => {
  phone = await createTestPhone('2027-04-10T08:00');
  farm = await phone.write(buildPlantedTunnel);
  phone.clock.setTime('2027-04-20T08:00');
});

test('a corrected planting date moves the start of the history', async () => {
  await setDate('2027-04-03');
  const at = combineDateAndTime('2027-04-03');
  expect(await phone.read(findRecord, 'plant', farm.plantIds[0])).toMatchObject({
    plantedOn: '2027-04-03',
    stageChangedAt: at,
    history: [{ at }],
  });
});

test('a plant that was placed later keeps its history from before the bag', async () => {
  const { batchId } = farm;
  const planting = { batchId, method: 'directSowing', plantedOn: '2027-04-01', plantCount: 1 };
  const plantIds = await phone.write(createUnplacedPlants, planting);
  const { bagIds } = await phone.write(buildTunnel, { name: 'T2' });
  await phone.write(placePlants, { batchId, bagIds });
  await setDate('2027-04-18', plantIds);
  expect(await phone.read(findRecord, 'plant', plantIds[0])).toMatchObject({
    plantedOn: '2027-04-18',
    history: [{ at: combineDateAndTime('2027-04-01') }],
  });
});

test('a planting date after a change of stage is refused', async () => {
  await phone.write(changePlants, [farm.plantIds[0]], { type: 'advanceStage' });
  phone.clock.setTime('2027-04-25T08:00');
  await expect(setDate('2027-04-21')).rejects.toThrow('plantedAfterChange');
});

test('a planting date cannot move into the future', async () => {
  await expect(setDate('2027-04-21')).rejects.toThrow('futureDate');
});

test('a completed batch keeps its planting dates', async () => {
  await phone.write(endCrop, farm.batchId);
  await phone.write(completeBatch, farm.batchId);
  await expect(setDate('2027-04-03')).rejects.toThrow('readOnly');
});
