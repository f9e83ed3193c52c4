import { buildActiveBatch, buildBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { activateBatch, completeBatch, endCrop, updateBatch } from './batches';
import { changePlants, deletePlants } from './plants';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

test('activation needs a sow date', async () => {
  const { batchId } = await phone.write(buildBatch, { sowDate: null });
  await expect(phone.write(activateBatch, batchId)).rejects.toThrow('needsSowDate');
});

test('activation needs a plant', async () => {
  const { batchId } = await phone.write(buildBatch);
  await expect(phone.write(activateBatch, batchId)).rejects.toThrow('needsPlant');
});

describe('with 1,180 living and 70 dead plants', () => {
  let farm;

  async function finishBatch() {
    await phone.write(endCrop, farm.batchId);
    await phone.write(completeBatch, farm.batchId);
  }

  beforeEach(async () => {
    farm = await phone.write(buildPlantedTunnel, { rowCount: 10, bagsPerRow: 125 });
    await phone.write(changePlants, farm.plantIds.slice(0, 70), {
      type: 'setHealth',
      health: 'dead',
    });
  });

  test('completion is blocked', async () => {
    await expect(phone.write(completeBatch, farm.batchId)).rejects.toMatchObject({
      params: { count: 1180 },
    });
  });

  test('deleted plants do not block completion', async () => {
    await phone.write(deletePlants, farm.plantIds.slice(71));
    await expect(phone.write(completeBatch, farm.batchId)).rejects.toMatchObject({
      params: { count: 1 },
    });
  });

  test('ending the crop frees 1,250 bags', async () => {
    await finishBatch();
    expect((await phone.write(buildActiveBatch, { bagIds: farm.bagIds })).plantIds).toHaveLength(
      1250,
    );
  });

  test('the completed batch is read-only', async () => {
    await finishBatch();
    await expect(phone.write(updateBatch, farm.batchId, { name: 'Other' })).rejects.toThrow(
      'readOnly',
    );
  });

  test('the plants of the completed batch are read-only', async () => {
    await finishBatch();
    expect(await phone.write(changePlants, farm.plantIds, { type: 'revertStage' })).toMatchObject({
      skippedCounts: { batchCompleted: 1250 },
    });
  });
});
