import { encodeLabel } from '@/domain/labels';
import { buildActiveBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { getScanResult } from './scanResults';
import { changePlants, deletePlants } from '../commands/plants';
import { updateTunnel } from '../commands/tunnels';

let phone;
let farm;

const scanLabel = (type, id) => phone.read(getScanResult, encodeLabel({ type, id }));

beforeEach(async () => {
  phone = await createTestPhone();
  farm = await phone.write(buildPlantedTunnel, { bagsPerRow: 1 });
});

test('a bag label finds the replacement of a dead plant', async () => {
  await phone.write(changePlants, farm.plantIds, { type: 'setHealth', health: 'dead' });
  const { plantIds } = await phone.write(buildActiveBatch, { bagIds: farm.bagIds });
  expect(await scanLabel('bag', farm.bagIds[0])).toEqual({ status: 'plant', plantId: plantIds[0] });
});

test('a bag label finds its plant after the tunnel is recoded', async () => {
  await phone.write(updateTunnel, farm.tunnelId, { name: 'North', code: 'N1' });
  expect(await scanLabel('bag', farm.bagIds[0])).toEqual({
    status: 'plant',
    plantId: farm.plantIds[0],
  });
});

test('a row label names its tunnel', async () => {
  expect(await scanLabel('row', farm.rowIds[0])).toEqual({
    status: 'row',
    rowId: farm.rowIds[0],
    tunnelId: farm.tunnelId,
  });
});

test('a label of another farm is unknown', async () => {
  expect(await scanLabel('bag', '0194a7c2-3d94-7e58-a0c7-52e8d41f9b36')).toEqual({
    status: 'unknown',
  });
});

test('a label of a deleted record says so', async () => {
  await phone.write(deletePlants, farm.plantIds);
  expect(await scanLabel('plant', farm.plantIds[0])).toEqual({ status: 'deleted' });
});
