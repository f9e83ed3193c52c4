import { buildPlantedTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { completeBatch, endCrop } from './batches';
import { deleteMeasurement, saveMeasurement } from './measurements';
import { listMeasurements } from '../queries/plantDetail';

let phone;
let farm;

const measurePlant = (fields) =>
  phone.write(saveMeasurement, { plantId: farm.plantIds[0], date: '2027-01-09', ...fields });

async function finishBatch() {
  await phone.write(endCrop, farm.batchId);
  await phone.write(completeBatch, farm.batchId);
}

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  farm = await phone.write(buildPlantedTunnel);
});

test('a count of 0 is a measurement', async () => {
  await measurePlant({ fruitCount: 0 });
  expect(await phone.read(listMeasurements, farm.plantIds[0])).toMatchObject([
    { fruitCount: 0, heightMm: null },
  ]);
});

test('a measurement without a value is refused', async () => {
  await expect(measurePlant({ heightMm: null })).rejects.toThrow('emptyMeasurement');
});

test('a measurement dated in the future is refused', async () => {
  await expect(measurePlant({ heightMm: 820, date: '2027-01-10' })).rejects.toThrow('futureDate');
});

test('a plant of a completed batch cannot be measured', async () => {
  await finishBatch();
  await expect(measurePlant({ heightMm: 820 })).rejects.toThrow('readOnly');
});

test('a measurement in a completed batch cannot be deleted', async () => {
  const measurementId = await measurePlant({ heightMm: 820 });
  await finishBatch();
  await expect(phone.write(deleteMeasurement, measurementId)).rejects.toThrow('readOnly');
});
