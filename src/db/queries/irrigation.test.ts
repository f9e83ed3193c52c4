import { buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { createTestPhone } from '@dev/testing/testPhone';
import { buildRecipe } from '@dev/testing/waterBuilders';

import { listIrrigationLogs, listTunnelWaterings, listWeeklyVolumes } from './irrigation';
import { createIrrigationLog, deleteIrrigationLog } from '../commands/irrigation';
import { deleteRecipe } from '../commands/recipes';

const NO_FILTER = { range: null, tunnelId: null };
const TODAY = '2027-01-09';

let phone, tunnelId;

const createLog = (date, volumeMl, fields) =>
  phone.write(createIrrigationLog, { tunnelId, date, volumeMl, recipeId: null, ...fields });

beforeEach(async () => {
  phone = await createTestPhone();
  ({ tunnelId } = await phone.write(buildPlantedTunnel));
});

test('sums a week from Monday through Sunday', async () => {
  await createLog('2026-12-28', 1000);
  await createLog('2027-01-03', 2000);
  await createLog('2027-01-04', 4000);
  expect(await phone.read(listWeeklyVolumes, NO_FILTER)).toMatchObject([
    { weekStart: '2026-12-28', volumeMl: 3000 },
    { weekStart: '2027-01-04', volumeMl: 4000 },
  ]);
});

test('leaves a deleted log out of the totals', async () => {
  await phone.write(deleteIrrigationLog, await createLog(TODAY, 1000), 'Log deleted');
  expect(await phone.read(listWeeklyVolumes, NO_FILTER)).toEqual([]);
});

test('takes the last volume from the latest date, not the latest entry', async () => {
  await createLog('2027-01-08', 600_000);
  await createLog('2027-01-02', 100_000);
  expect(await phone.read(listTunnelWaterings, TODAY)).toMatchObject([{ lastVolumeMl: 600_000 }]);
});

test('reports each tunnel separately', async () => {
  await phone.write(buildTunnel, { name: 'T2' });
  await createLog(TODAY, 1000);
  await createLog(TODAY, 2000);
  expect(await phone.read(listTunnelWaterings, TODAY)).toMatchObject([
    { code: 'T1', todayVolumeMl: 3000, lastDate: TODAY, hasLivingPlants: true },
    { code: 'T2', todayVolumeMl: 0, lastDate: null, hasLivingPlants: false },
  ]);
});

test('lists a log whose tunnel has not synced', async () => {
  await phone.write((transaction) =>
    transaction.create('irrigationLog', {
      tunnelId: transaction.createId(),
      date: TODAY,
      volumeMl: 1,
    }),
  );
  expect(await phone.read(listIrrigationLogs, NO_FILTER, 10)).toMatchObject([{ tunnel: null }]);
});

describe('a deleted recipe', () => {
  beforeEach(async () => {
    const { recipeId } = await phone.write(buildRecipe);
    await createLog(TODAY, 1000, { recipeId });
    await phone.write(deleteRecipe, recipeId);
  });

  test('is still named on its logs', async () => {
    expect(await phone.read(listIrrigationLogs, NO_FILTER, 10)).toMatchObject([
      { recipeName: 'Growth mix' },
    ]);
  });

  test('is not prefilled', async () => {
    expect(await phone.read(listTunnelWaterings, TODAY)).toMatchObject([{ lastRecipeId: null }]);
  });
});
