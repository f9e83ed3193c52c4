import {
  buildActiveBatch,
  buildBatch,
  buildPlantedTunnel,
  buildTunnel,
} from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';

import { listPlantOptions } from './pickerOptions';
import { createUnplacedPlants } from '../commands/planting';

let phone;

const listInitialOptions = () => phone.read(listPlantOptions, '');

beforeEach(async () => {
  phone = await createTestPhone();
});

test('the plant picker opens with the first planted tunnel by code', async () => {
  await phone.write(buildTunnel, { name: 'T1' });
  await phone.write(buildPlantedTunnel, { name: 'T10', bagsPerRow: 1 });
  await phone.write(buildPlantedTunnel, { name: 'T2', bagsPerRow: 1 });
  expect(await listInitialOptions()).toMatchObject([{ code: 'T2-R1-B01-1' }]);
});

test('the plant picker skips an empty first row', async () => {
  const { bagIds } = await phone.write(buildTunnel, { rowCount: 2, bagsPerRow: 1 });
  await phone.write(buildActiveBatch, { bagIds: bagIds.slice(1) });
  expect(await listInitialOptions()).toMatchObject([{ code: 'T1-R2-B01-1' }]);
});

test('the plant picker lists plants without a bag when no bag is planted', async () => {
  const { batchId } = await phone.write(buildBatch);
  const planting = { batchId, method: 'transplant', plantedOn: '2027-01-09', plantCount: 1 };
  const [id] = await phone.write(createUnplacedPlants, planting);
  expect(await listInitialOptions()).toMatchObject([{ id }]);
});
