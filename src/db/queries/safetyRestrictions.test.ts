import { combineDateAndTime } from '@/domain/dates';
import { buildActiveBatch, buildBatch, buildTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import {
  listClosedIds,
  listEntryRestrictions,
  listHarvestRestrictions,
} from './safetyRestrictions';

const NOW = combineDateAndTime('2027-07-01', '16:00');

let phone, firstTunnel, secondTunnel, pepper, tomato;

const sprayTarget = (targetType, targetId) =>
  phone.write(buildSpray, { targetType, targetId, reiHours: 12, phiDays: 7 });
const listNames = async (query, ...args) =>
  (await phone.read(query, ...args)).map(({ name }) => name).sort();

beforeEach(async () => {
  phone = await createTestPhone('2027-07-01T16:00');
  firstTunnel = await phone.write(buildTunnel, { name: 'T1' });
  secondTunnel = await phone.write(buildTunnel, { name: 'T2' });
  pepper = await phone.write(buildActiveBatch, {
    bagIds: [firstTunnel.bagIds[0], secondTunnel.bagIds[0]],
  });
  tomato = await phone.write(buildActiveBatch, {
    name: 'Tomato',
    bagIds: [secondTunnel.bagIds[1]],
  });
});

test('a sprayed batch closes every tunnel that holds it', async () => {
  await sprayTarget('batch', pepper.batchId);
  expect(await listNames(listEntryRestrictions, NOW)).toEqual(['T1', 'T2']);
});

test('a sprayed plant closes only its tunnel', async () => {
  await sprayTarget('plant', tomato.plantIds[0]);
  expect(await listNames(listEntryRestrictions, NOW)).toEqual(['T2']);
});

test('a sprayed batch in no tunnel is closed under its own name', async () => {
  const { batchId } = await phone.write(buildBatch, { name: 'Seedlings' });
  await sprayTarget('batch', batchId);
  expect(await listNames(listEntryRestrictions, NOW)).toEqual(['Seedlings']);
});

test.each([
  ['03:59', ['T1']],
  ['04:00', []],
])(
  'at %s after a 12 hour REI from 16:00, the closed tunnels are %j',
  async (time, expectedNames) => {
    await sprayTarget('tunnel', firstTunnel.tunnelId);
    expect(await listNames(listEntryRestrictions, combineDateAndTime('2027-07-02', time))).toEqual(
      expectedNames,
    );
  },
);

test('a tunnel is closed on a phone whose clock is behind the spray', async () => {
  await sprayTarget('tunnel', firstTunnel.tunnelId);
  expect(await listNames(listEntryRestrictions, combineDateAndTime('2027-07-01', '15:50'))).toEqual(
    ['T1'],
  );
});

test('a plant is closed by a spray on another batch in its tunnel', async () => {
  await sprayTarget('batch', pepper.batchId);
  const target = { targetType: 'plant', targetId: tomato.plantIds[0] };
  expect(await listNames(listEntryRestrictions, NOW, target)).toEqual(['T2']);
});

test('the closed ids are the tunnel and the batches that grow in it', async () => {
  await sprayTarget('tunnel', firstTunnel.tunnelId);
  expect(await phone.read(listClosedIds, NOW)).toEqual([firstTunnel.tunnelId, pepper.batchId]);
});

test('a tunnel shows the PHI of a batch that was sprayed in another tunnel', async () => {
  await sprayTarget('tunnel', firstTunnel.tunnelId);
  const target = { targetType: 'tunnel', targetId: secondTunnel.tunnelId };
  expect(await listNames(listHarvestRestrictions, NOW, target)).toEqual(['Red pepper']);
});
