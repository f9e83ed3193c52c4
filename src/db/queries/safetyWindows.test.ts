import { combineDateAndTime } from '@/domain/dates';
import { buildActiveBatch, buildTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { deleteApplications } from '../commands/applications';
import { changePlants } from '../commands/plants';
import { recordVersions } from '../schema';
import { listHarvestPhiWindows, listReiWindows } from './safetyWindows';

let phone, tunnel, batch;

const plantBag = (index) => phone.write(buildActiveBatch, { bagIds: [tunnel.bagIds[index]] });
const sprayTunnel = (options) =>
  phone.write(buildSpray, { targetType: 'tunnel', targetId: tunnel.tunnelId, ...options });
const listWindows = ({ batchId }, date, reader = phone) =>
  reader.read(listHarvestPhiWindows, { batchId, date, pickedAt: null });

beforeEach(async () => {
  phone = await createTestPhone('2027-06-01T07:00');
  tunnel = await phone.write(buildTunnel, { name: 'T3' });
  batch = await plantBag(0);
  phone.clock.setTime('2027-07-01T16:00');
});

test('a tunnel spray covers every batch in the tunnel that day', async () => {
  const secondBatch = await plantBag(1);
  await sprayTunnel({ phiDays: 7 });
  expect(await listWindows(batch, '2027-07-06')).toHaveLength(1);
  expect(await listWindows(secondBatch, '2027-07-06')).toHaveLength(1);
});

test('a tunnel spray does not cover a batch planted later', async () => {
  await sprayTunnel({ phiDays: 7 });
  phone.clock.setTime('2027-07-03T07:00');
  expect(await listWindows(await plantBag(1), '2027-07-06')).toEqual([]);
});

test('the day of a spray just after midnight is the local day', async () => {
  phone.clock.setTime('2027-07-02T00:30');
  await sprayTunnel({ phiDays: 7 });
  expect(await listWindows(await plantBag(1), '2027-07-06')).toHaveLength(1);
});

test.each([
  ['2027-07-01T18:00', 1],
  ['2027-07-02T07:00', 0],
])(
  'a batch that ended on 1 July and a spray at %s give %i windows',
  async (sprayTime, expectedCount) => {
    await phone.write(changePlants, batch.plantIds, { type: 'complete' });
    phone.clock.setTime(sprayTime);
    await sprayTunnel({ phiDays: 7 });
    expect(await listWindows(batch, '2027-07-03')).toHaveLength(expectedCount);
  },
);

test('a spray on one plant covers its batch', async () => {
  await phone.write(buildSpray, { targetType: 'plant', targetId: batch.plantIds[0], phiDays: 7 });
  expect(await listWindows(batch, '2027-07-06')).toHaveLength(1);
});

test('a spray on a batch covers only that batch', async () => {
  const secondBatch = await plantBag(1);
  await phone.write(buildSpray, { targetType: 'batch', targetId: batch.batchId, phiDays: 7 });
  expect(await listWindows(batch, '2027-07-06')).toHaveLength(1);
  expect(await listWindows(secondBatch, '2027-07-06')).toEqual([]);
});

test('the latest end comes first', async () => {
  await sprayTunnel({ phiDays: 14 });
  phone.clock.setTime('2027-07-05T16:00');
  await sprayTunnel({ phiDays: 3 });
  const [window] = await listWindows(batch, '2027-07-06');
  expect(window.endsAt).toBe(combineDateAndTime('2027-07-15', '16:00'));
});

test('a deleted application has no window', async () => {
  const { applicationId } = await sprayTunnel({ phiDays: 7 });
  await phone.write(deleteApplications, [applicationId], 'Wrong tunnel');
  expect(await listWindows(batch, '2027-07-06')).toEqual([]);
});

describe('an application changed on two phones', () => {
  let secondPhone, applicationId;

  const correctIntervals = (writer, intervals) =>
    writer.write((transaction) => transaction.update('application', applicationId, intervals));

  beforeEach(async () => {
    ({ applicationId } = await sprayTunnel({ phiDays: 3 }));
    secondPhone = await phone.addPhone();
    await correctIntervals(phone, { reiHours: 48, phiDays: 14 });
    phone.clock.setTime('2027-07-01T17:00');
  });

  test('keeps the longer PHI on both phones', async () => {
    await correctIntervals(secondPhone, { phiDays: 7 });
    await synchronizeAll(phone, secondPhone);
    for (const reader of [phone, secondPhone]) {
      expect(await listWindows(batch, '2027-07-06', reader)).toMatchObject([{ phiDays: 14 }]);
    }
  });

  test('keeps the longer REI when the stored one is 0', async () => {
    await correctIntervals(secondPhone, { phiDays: 7 });
    await synchronizeAll(phone, secondPhone);
    expect(await phone.read(listReiWindows, combineDateAndTime('2027-07-03'))).toMatchObject([
      { tunnelId: tunnel.tunnelId, reiHours: 48 },
    ]);
  });

  test('keeps the PHI when the other phone deleted it', async () => {
    await secondPhone.write(deleteApplications, [applicationId], 'Entered twice');
    await synchronizeAll(phone, secondPhone);
    expect(await listWindows(batch, '2027-07-12')).toHaveLength(1);
  });

  test('takes the stored PHI once the conflict is reviewed', async () => {
    await correctIntervals(secondPhone, { phiDays: 7 });
    await synchronizeAll(phone, secondPhone);
    const [version] = await phone.read((db) => db.select().from(recordVersions));
    await phone.write((transaction) =>
      transaction.update('recordVersion', version.id, { reviewed: true }),
    );
    expect(await listWindows(batch, '2027-07-06')).toMatchObject([{ phiDays: 7 }]);
  });
});
