import { combineDateAndTime } from '@/domain/dates';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { enforcePhi, PhiViolationError } from './phiOverrides';
import { listPhiViolations } from '../queries/safetyViolations';

let phone, farm;

const sprayTunnel = (options) =>
  phone.write(buildSpray, {
    targetType: 'tunnel',
    targetId: farm.tunnelId,
    phiDays: 7,
    ...options,
  });

async function logPicking(transaction, { reason, ...fields } = {}) {
  const pickingId = transaction.createId();
  const buyerId = await transaction.create('buyer', { name: 'Green Basket' });
  const line = {
    pickingId,
    buyerId,
    traceCode: 'K7M2',
    batchId: farm.batchId,
    date: transaction.today,
    wasteGrams: 0,
    ...fields,
  };
  await transaction.createMany('harvest', [
    { ...line, grade: 'premium', marketableGrams: 50_000 },
    { ...line, grade: 'gradeA', marketableGrams: 30_000 },
  ]);
  await enforcePhi(transaction, pickingId, reason);
  return pickingId;
}

beforeEach(async () => {
  phone = await createTestPhone('2027-06-01T07:00');
  farm = await phone.write(buildPlantedTunnel);
  phone.clock.setTime('2027-07-01T16:00');
});

test.each([undefined, '  '])(
  'a harvest inside a PHI is refused with the reason %j',
  async (reason) => {
    await sprayTunnel();
    await expect(phone.write(logPicking, { reason })).rejects.toThrow(PhiViolationError);
  },
);

test('a harvest on the last day of a PHI is refused', async () => {
  await sprayTunnel({ appliedAt: combineDateAndTime('2027-07-01', '00:30') });
  phone.clock.setTime('2027-07-08T18:00');
  await expect(phone.write(logPicking)).rejects.toThrow(PhiViolationError);
});

test('a picking time after the end of the PHI needs no reason', async () => {
  await sprayTunnel();
  phone.clock.setTime('2027-07-08T18:00');
  await phone.write(logPicking, { pickedAt: combineDateAndTime('2027-07-08', '16:30') });
  expect(await phone.read(listPhiViolations)).toEqual([]);
});

test('an override keeps its reason', async () => {
  await sprayTunnel();
  await phone.write(logPicking, { reason: 'For seed only' });
  expect(await phone.read(listPhiViolations)).toMatchObject([
    { reasons: ['For seed only'], needsReason: false },
  ]);
});

test('an override does not cover a spray that is logged later', async () => {
  await sprayTunnel();
  await phone.write(logPicking, { reason: 'For seed only' });
  await sprayTunnel({ appliedAt: combineDateAndTime('2027-06-29') });
  expect(await phone.read(listPhiViolations)).toMatchObject([{ needsReason: true }]);
});

describe('a spray and a harvest logged on two offline phones', () => {
  let secondPhone, pickingId;

  beforeEach(async () => {
    secondPhone = await phone.addPhone();
    await sprayTunnel();
    pickingId = await secondPhone.write(logPicking);
    await synchronizeAll(phone, secondPhone);
  });

  test('show the harvest and its buyer on both', async () => {
    for (const reader of [phone, secondPhone]) {
      expect(await reader.read(listPhiViolations)).toMatchObject([
        { marketableGrams: 80_000, buyerName: 'Green Basket', needsReason: true },
      ]);
    }
  });

  test('need a reason from only one phone', async () => {
    await phone.write(enforcePhi, pickingId, 'Buyer told, crates recalled');
    await synchronizeAll(phone, secondPhone);
    expect(await secondPhone.read(listPhiViolations)).toMatchObject([{ needsReason: false }]);
  });
});
