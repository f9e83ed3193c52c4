import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getHarvestDefaults } from './harvestDefaults';
import { deleteBuyer, saveBuyer } from '../commands/sales';

let phone, unpicked, picked, buyerId;

beforeEach(async () => {
  phone = await createTestPhone();
  unpicked = await phone.write(buildPlantedTunnel, { name: 'T1' });
  picked = await phone.write(buildPlantedTunnel, { name: 'T2' });
  buyerId = await phone.write(saveBuyer, { name: 'Green Basket' });
  await phone.write(buildPicking, { batchId: picked.batchId, buyerId, lines: [{ price: 700 }] });
});

test('without a context, the defaults come from the batch that was picked last', async () => {
  expect(await phone.read(getHarvestDefaults, {})).toEqual({
    batchId: picked.batchId,
    tunnelId: picked.tunnelId,
    buyerId,
    lines: [{ grade: 'gradeA', pricePerKgCents: 700_00 }],
  });
});

test('a tunnel context selects the batch that grows in it', async () => {
  const { batchId, tunnelId } = unpicked;
  expect(await phone.read(getHarvestDefaults, { tunnelId })).toEqual({
    batchId,
    tunnelId,
    buyerId: null,
    lines: [],
  });
});

test('a tunnel that does not hold the batch is replaced by one that does', async () => {
  const context = { batchId: picked.batchId, tunnelId: unpicked.tunnelId };
  expect((await phone.read(getHarvestDefaults, context)).tunnelId).toBe(picked.tunnelId);
});

test('a deleted buyer is not prefilled', async () => {
  await phone.write(deleteBuyer, buyerId);
  expect((await phone.read(getHarvestDefaults, {})).buyerId).toBeNull();
});
