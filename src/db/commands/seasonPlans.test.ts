import { buildActiveBatch, buildBatch, buildTunnel } from '@dev/testing/builders';
import { buildSeasonPlan } from '@dev/testing/nurseryBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { deleteBatch } from './batches';
import { deleteSeasonPlan } from './seasonPlans';
import { getBatchDetail } from '../queries/batches';
import { findSeasonPlan } from '../queries/seasonPlans';

let phone;
let seasonPlanId;

beforeEach(async () => {
  phone = await createTestPhone();
  seasonPlanId = await phone.write(buildSeasonPlan);
});

test('a plan cannot end before it starts', async () => {
  await expect(phone.write(buildSeasonPlan, { endDate: '2027-02-28' })).rejects.toThrow(
    'endBeforeStart',
  );
});

test('a plan cannot last more than three years', async () => {
  await expect(phone.write(buildSeasonPlan, { endDate: '2030-03-02' })).rejects.toThrow('tooLong');
});

test('a batch without planned bags counts the bags it has planted', async () => {
  const { bagIds } = await phone.write(buildTunnel);
  await phone.write(buildActiveBatch, { bagIds, seasonPlanId });
  expect(await phone.read(findSeasonPlan, seasonPlanId)).toMatchObject({ batchedBags: 4 });
});

test('a deleted batch returns its bags to the plan', async () => {
  const { batchId } = await phone.write(buildBatch, { seasonPlanId, plannedBags: 1250 });
  await phone.write(deleteBatch, batchId);
  expect(await phone.read(findSeasonPlan, seasonPlanId)).toMatchObject({ batchedBags: 0 });
});

test('a batch still names the season of a deleted plan', async () => {
  const { batchId } = await phone.write(buildBatch, { seasonPlanId });
  await phone.write(deleteSeasonPlan, seasonPlanId);
  expect((await phone.read(getBatchDetail, batchId)).seasonPlan.season).toBe('Yala 2027');
});
