import { unzipSync } from 'fflate';

import { deleteBuyer, saveBuyer } from '@/db/commands/sales';
import { RECORD_TYPES } from '@/db/recordTables';
import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { createExportContext, parseCsv } from '@dev/testing/exports';
import { createTestPhone } from '@dev/testing/testPhone';

import { buildDataArchive } from './dataArchive';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function exportFiles(overrides) {
  return unzipSync((await buildDataArchive({ ...createExportContext(phone), ...overrides })).bytes);
}

const exportRows = async (type) => parseCsv((await exportFiles())[`${type}.csv`]);

test('the archive has a CSV per record type', async () => {
  expect(Object.keys(await exportFiles())).toEqual(RECORD_TYPES.map((type) => `${type}.csv`));
});

test('a table of several pages is exported once and whole', async () => {
  const { bagIds } = await phone.write(buildTunnel, { rowCount: 10, bagsPerRow: 100 });
  expect((await exportRows('bag')).map((row) => row.id)).toEqual([...bagIds].sort());
});

test('progress is reported after each page', async () => {
  await phone.write(buildTunnel, { rowCount: 10, bagsPerRow: 100 });
  const ratios = [];
  await exportFiles({ reportProgress: async (ratio) => ratios.push(ratio) });
  expect(ratios.slice(-2)).toEqual([expect.closeTo(0.5, 1), 1]);
});

test('a deleted record is included and marked', async () => {
  await phone.write(deleteBuyer, await phone.write(saveBuyer, { name: 'ශ්‍රී' }));
  expect(await exportRows('buyer')).toMatchObject([{ name: 'ශ්‍රී', deleted: 'true' }]);
});

test('a list field is exported as JSON', async () => {
  await phone.write(buildPlantedTunnel);
  const [plant] = await exportRows('plant');
  expect(JSON.parse(plant.history)).toEqual(expect.any(Array));
});
