import { calculateGerminationRate } from '@/domain/nursery';
import { buildBatch, buildTunnel } from '@dev/testing/builders';
import { buildSowing } from '@dev/testing/nurseryBuilders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { saveCrop } from './crops';
import { deleteBed, recordSeedlingLoss, saveSowing, transplantSeedlings } from './nursery';
import { changePlants, deletePlants } from './plants';
import { getBatchDetail } from '../queries/batches';
import { getSowing, listBeds, listFinishedSowings } from '../queries/nursery';

let phone;
let tunnel;
let sowing;

function runTransplant(seedlingCount, overrides = {}) {
  return phone.write(transplantSeedlings, {
    seedlingId: sowing.seedlingId,
    seedlingCount,
    batch: { name: 'Pepper' },
    bagIds: tunnel.bagIds,
    plantedOn: '2027-01-09',
    ...overrides,
  });
}

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('with 1,400 sown, 90 lost and 1,250 transplanted', () => {
  let plantIds;

  beforeEach(async () => {
    tunnel = await phone.write(buildTunnel, { rowCount: 11, bagsPerRow: 125 });
    sowing = await phone.write(buildSowing, { sownCount: 1400, lostCount: 90 });
    ({ plantIds } = await runTransplant(1250));
  });

  test('60 seedlings remain', async () => {
    expect(await phone.read(listBeds)).toMatchObject([{ seedlingCount: 60 }]);
  });

  test('transplanting 61 is refused', async () => {
    await expect(runTransplant(61)).rejects.toMatchObject({
      code: 'nursery.errors.notEnoughSeedlings',
      params: { count: 60 },
    });
  });

  test('the sown count cannot be corrected to below 1,340', async () => {
    await expect(
      phone.write(saveSowing, { ...sowing.input, sownCount: 1339 }, sowing.seedlingId),
    ).rejects.toThrow('sownCountTooLow');
  });

  test('a deleted plant returns to the sowing', async () => {
    await phone.write(deletePlants, [plantIds[0]]);
    expect(await phone.read(listBeds)).toMatchObject([{ seedlingCount: 61 }]);
  });

  test('a dead plant stays transplanted', async () => {
    await phone.write(changePlants, [plantIds[0]], { type: 'setHealth', health: 'dead' });
    expect(await phone.read(listBeds)).toMatchObject([{ seedlingCount: 60 }]);
  });
});

describe('with 10 seedlings and 4 bags', () => {
  beforeEach(async () => {
    tunnel = await phone.write(buildTunnel);
    sowing = await phone.write(buildSowing, { sownDate: '2026-12-05' });
  });

  test('seedlings that do not fit stay in the bed', async () => {
    await runTransplant(10);
    expect(await phone.read(listBeds)).toMatchObject([{ seedlingCount: 6 }]);
  });

  test('a batch without a sow date takes that of the sowing', async () => {
    const { batchId } = await phone.write(buildBatch, { sowDate: null });
    await runTransplant(4, { batch: { id: batchId } });
    expect(await phone.read(getBatchDetail, batchId)).toMatchObject({ sowDate: '2026-12-05' });
  });

  test('a batch of another crop is refused', async () => {
    const cropId = await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
    const { batchId } = await phone.write(buildBatch, { cropId });
    await expect(runTransplant(4, { batch: { id: batchId } })).rejects.toThrow('cropMismatch');
  });

  test('a transplant before the sowing is refused', async () => {
    await expect(runTransplant(4, { plantedOn: '2026-12-04' })).rejects.toThrow(
      'transplantBeforeSowing',
    );
  });

  test('each loss lowers the germination rate', async () => {
    await phone.write(recordSeedlingLoss, sowing.seedlingId, 1);
    await phone.write(recordSeedlingLoss, sowing.seedlingId, 2);
    expect(calculateGerminationRate(await phone.read(getSowing, sowing.seedlingId))).toBe(0.7);
  });

  test('a sowing without seedlings is finished', async () => {
    await phone.write(recordSeedlingLoss, sowing.seedlingId, 10);
    expect(await phone.read(listFinishedSowings, sowing.input.bedId, 50)).toHaveLength(1);
  });

  test('the bed cannot be deleted', async () => {
    await expect(phone.write(deleteBed, sowing.input.bedId)).rejects.toThrow('bedHoldsSeedlings');
  });

  test('a sowing stays visible when another phone deleted its bed', async () => {
    await phone.write(recordSeedlingLoss, sowing.seedlingId, 10);
    const secondPhone = await phone.addPhone();
    await secondPhone.write(deleteBed, sowing.input.bedId);
    await phone.write(saveSowing, sowing.input);
    await synchronizeAll(phone, secondPhone);
    expect(await secondPhone.read(listBeds)).toMatchObject([{ seedlingCount: 10 }]);
  });
});
