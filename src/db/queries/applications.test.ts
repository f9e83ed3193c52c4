import { combineDateAndTime, toCalendarDate } from '@/domain/dates';
import { buildActiveBatch, buildTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { findLastIntervals } from './applicationDefaults';
import { listApplications, listPlantApplications } from './applications';
import { saveCrop } from '../commands/crops';
import { changePlants } from '../commands/plants';

let phone, tunnel, tomato;

const sprayTunnel = () =>
  phone.write(buildSpray, {
    targetType: 'tunnel',
    targetId: tunnel.tunnelId,
    reiHours: 12,
    phiDays: 7,
  });

async function plantCrop(name, bagId) {
  const cropId = await phone.write(saveCrop, { name, daysToHarvest: 60 });
  return phone.write(buildActiveBatch, { name, cropId, bagIds: [bagId] });
}

beforeEach(async () => {
  phone = await createTestPhone('2027-04-08T16:00');
  tunnel = await phone.write(buildTunnel);
  tomato = await plantCrop('Tomato', tunnel.bagIds[0]);
});

test('a plant lists only the tunnel sprays from while it lived', async () => {
  await sprayTunnel();
  phone.clock.setTime('2027-04-10T08:00');
  await phone.write(changePlants, tomato.plantIds, { type: 'setHealth', health: 'dead' });
  phone.clock.setTime('2027-04-15T16:00');
  await sprayTunnel();
  const applications = await phone.read(listPlantApplications, tomato.plantIds[0], 50);
  expect(applications.map(({ appliedAt }) => toCalendarDate(appliedAt))).toEqual(['2027-04-08']);
});

test('the tunnel filter keeps what was applied to a batch in that tunnel', async () => {
  const otherTunnel = await phone.write(buildTunnel, { name: 'T2' });
  await phone.write(buildSpray, { targetType: 'tunnel', targetId: otherTunnel.tunnelId });
  await phone.write(buildSpray, { targetType: 'batch', targetId: tomato.batchId });
  const filter = {
    range: { startDate: '2027-04-08', endDate: '2027-04-08' },
    tunnelId: tunnel.tunnelId,
    productType: null,
  };
  expect(await phone.read(listApplications, filter, 50)).toMatchObject([{ targetName: 'Tomato' }]);
});

describe('the intervals of a product last used on tomato', () => {
  let productId;

  const findIntervals = (targetType, targetId) =>
    phone.read(findLastIntervals, productId, {
      targetType,
      targetId,
      appliedAt: combineDateAndTime('2027-04-20'),
    });

  beforeEach(async () => {
    ({ productId } = await sprayTunnel());
    phone.clock.setTime('2027-04-20T08:00');
  });

  test('prefill for another tomato batch', async () => {
    const { batchId } = await phone.write(buildActiveBatch, {
      cropId: tomato.cropId,
      bagIds: [tunnel.bagIds[1]],
    });
    expect(await findIntervals('batch', batchId)).toEqual({ reiHours: 12, phiDays: 7 });
  });

  test('do not prefill for cucumber', async () => {
    const { batchId } = await plantCrop('Cucumber', tunnel.bagIds[1]);
    expect(await findIntervals('batch', batchId)).toBeNull();
  });

  test('do not prefill for a tunnel that now also holds cucumber', async () => {
    await plantCrop('Cucumber', tunnel.bagIds[1]);
    expect(await findIntervals('tunnel', tunnel.tunnelId)).toBeNull();
  });
});
