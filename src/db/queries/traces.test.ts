import { combineDateAndTime } from '@/domain/dates';
import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getLotTrace } from './lotTraces';
import { getTrace } from './traces';
import { deleteApplications, saveTank } from '../commands/applications';
import { deleteBuyer, saveBuyer } from '../commands/sales';

let phone, planted;

beforeEach(async () => {
  phone = await createTestPhone('2026-07-01T16:00');
  planted = await phone.write(buildPlantedTunnel);
});

const sprayTarget = (targetType, targetId) => phone.write(buildSpray, { targetType, targetId });
const sprayTunnel = () => sprayTarget('tunnel', planted.tunnelId);
const addPicking = (fields) => phone.write(buildPicking, { batchId: planted.batchId, ...fields });
const listSprayIds = async (pickingId) =>
  (await phone.read(getTrace, pickingId)).applicationIds.pesticide;

describe("a picking's trace", () => {
  test('lists the sprays on its tunnel, its batch and its plants', async () => {
    await sprayTunnel();
    await sprayTarget('batch', planted.batchId);
    await sprayTarget('plant', planted.plantIds[0]);
    expect(await listSprayIds(await addPicking())).toHaveLength(3);
  });

  test('leaves out a spray in another tunnel', async () => {
    await sprayTarget('tunnel', (await phone.write(buildTunnel, { name: 'T2' })).tunnelId);
    expect(await listSprayIds(await addPicking())).toEqual([]);
  });

  test('leaves out a tunnel spray from before the planting', async () => {
    const { tunnelId, bagIds } = await phone.write(buildTunnel, { name: 'T2' });
    await sprayTarget('tunnel', tunnelId);
    phone.clock.setTime('2026-07-03T08:00');
    const { batchId } = await phone.write(buildActiveBatch, { bagIds });
    expect(await listSprayIds(await addPicking({ batchId }))).toEqual([]);
  });

  test('leaves out a spray of the next day', async () => {
    const pickingId = await addPicking();
    phone.clock.setTime('2026-07-02T00:00');
    await sprayTunnel();
    expect(await listSprayIds(pickingId)).toEqual([]);
  });

  test('leaves out a spray after the picking time', async () => {
    await sprayTunnel();
    const pickingId = await addPicking({ pickedAt: combineDateAndTime('2026-07-01', '07:00') });
    expect(await listSprayIds(pickingId)).toEqual([]);
  });

  test('leaves out a deleted spray', async () => {
    await phone.write(deleteApplications, [(await sprayTunnel()).applicationId], 'Logged twice');
    expect(await listSprayIds(await addPicking())).toEqual([]);
  });

  test('names the tunnel and the day of planting', async () => {
    const { plantings } = await phone.read(getTrace, await addPicking());
    expect(plantings).toMatchObject([{ tunnel: { code: 'T1' }, plantedOn: '2026-07-01' }]);
  });

  test('still names a deleted buyer', async () => {
    const buyerId = await phone.write(saveBuyer, { name: 'Sunil' });
    const pickingId = await addPicking({ buyerId });
    await phone.write(deleteBuyer, buyerId);
    expect((await phone.read(getTrace, pickingId)).buyer.name).toBe('Sunil');
  });
});

describe("a lot's trace", () => {
  test('lists only the pickings after its first application', async () => {
    await addPicking();
    phone.clock.setTime('2026-07-02T08:00');
    const { lotId } = await sprayTunnel();
    const pickingId = await addPicking();
    expect((await phone.read(getLotTrace, lotId, 50)).pickings).toMatchObject([{ pickingId }]);
  });

  test('counts a picking once after two applications', async () => {
    const { lotId, productId } = await sprayTunnel();
    await phone.write(saveTank, {
      targetType: 'batch',
      targetId: planted.batchId,
      method: 'spray',
      lines: [{ lotId, productId, actualDoseBaseUnits: 1000, reiHours: 0, phiDays: 0 }],
    });
    const buyerId = await phone.write(saveBuyer, { name: 'Sunil' });
    await addPicking({ buyerId, lines: [{ kg: 10 }, { grade: 'gradeB', kg: 5 }] });
    expect((await phone.read(getLotTrace, lotId, 50)).buyers).toMatchObject([
      { buyerName: 'Sunil', pickingCount: 1, marketableGrams: 15_000 },
    ]);
  });
});
