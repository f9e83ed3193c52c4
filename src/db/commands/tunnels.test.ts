import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { createBags, deleteBag } from './bags';
import { endCrop } from './batches';
import { createRows, deleteRow } from './rows';
import { createTunnel, deleteTunnel, updateTunnel } from './tunnels';
import { findRecord } from '../queries/records';

let phone;
let farm;

const getCode = async (type, id) => (await phone.read(findRecord, type, id)).code;

beforeEach(async () => {
  phone = await createTestPhone();
  farm = await phone.write(buildPlantedTunnel);
});

test('a code that differs only in case and spaces is a duplicate', async () => {
  await expect(phone.write(createTunnel, { name: 'Other', code: 't1 ' })).rejects.toThrow(
    'duplicateCode',
  );
});

test('renaming a tunnel changes no code', async () => {
  await phone.write(updateTunnel, farm.tunnelId, { name: 'Upper terrace' });
  expect(await getCode('plant', farm.plantIds[0])).toBe('T1-R1-B01-1');
});

test('a new tunnel code recodes its bags and plants', async () => {
  await phone.write(updateTunnel, farm.tunnelId, { name: 'T1', code: 'north' });
  expect(await getCode('bag', farm.bagIds[0])).toBe('NORTH-R1-B01');
  expect(await getCode('plant', farm.plantIds[0])).toBe('NORTH-R1-B01-1');
});

test('living plants block deleting their tunnel', async () => {
  await expect(phone.write(deleteTunnel, farm.tunnelId)).rejects.toMatchObject({
    code: 'farm.errors.holdsPlants',
    params: { code: 'T1', count: 4 },
  });
});

test('living plants block deleting their row', async () => {
  await expect(phone.write(deleteRow, farm.rowIds[0])).rejects.toThrow('holdsPlants');
});

test('a living plant blocks deleting its bag', async () => {
  await expect(phone.write(deleteBag, farm.bagIds[0])).rejects.toThrow('holdsPlants');
});

test('a deleted tunnel that held plants keeps its code', async () => {
  await phone.write(endCrop, farm.batchId);
  await phone.write(deleteTunnel, farm.tunnelId);
  await expect(phone.write(createTunnel, { name: 'T1' })).rejects.toThrow('reservedCode');
});

test('numbering skips a deleted bag that held a plant', async () => {
  await phone.write(endCrop, farm.batchId);
  await phone.write(deleteBag, farm.bagIds[3]);
  const [bagId] = await phone.write(createBags, { rowId: farm.rowIds[0], bagCount: 1 });
  expect(await getCode('bag', bagId)).toBe('T1-R1-B05');
});

test('numbering reuses a deleted row that never held a plant', async () => {
  const { tunnelId, rowIds } = await phone.write(buildTunnel, { name: 'T2', rowCount: 2 });
  await phone.write(deleteRow, rowIds[1]);
  const [rowId] = await phone.write(createRows, { tunnelId, rowCount: 1, bagsPerRow: 1 });
  expect(await phone.read(findRecord, 'row', rowId)).toMatchObject({ index: 2, deleted: false });
});

test('more than 10,000 bags in one step are refused', async () => {
  await expect(
    phone.write(createRows, { tunnelId: farm.tunnelId, rowCount: 11, bagsPerRow: 1000 }),
  ).rejects.toThrow('tooManyBags');
});
