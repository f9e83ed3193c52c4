import { screen } from '@testing-library/react-native';

import { findSeasonPlan } from '@/db/queries/seasonPlans';
import { buildBatch, buildTunnel } from '@dev/testing/builders';
import { buildSeasonPlan } from '@dev/testing/nurseryBuilders';
import { fillField, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let planId;

beforeEach(async () => {
  phone = await createTestPhone();
  planId = await phone.write(buildSeasonPlan);
});

test('a preset fills in its dates', async () => {
  await renderApp(phone, { route: 'SeasonPlanForm' });
  await pressButton('Maha 2027/28', 'radio');
  expect(await screen.findByRole('button', { name: 'Until: 29 Feb 2028' })).toBeOnTheScreen();
});

test('saving a plan shows its season', async () => {
  await renderApp(phone, { route: 'Seasons' });
  await pressButton('Add plan');
  await pressButton('Other', 'radio');
  await fillField('Season name', 'Trial');
  await pickOption('Crop', 'Bell pepper');
  await fillField('Target bags', '40');
  await pressButton('Save');
  expect(await screen.findByText('0 of 40 bags in batches')).toBeOnTheScreen();
});

test('plans beyond the bags of the farm warn', async () => {
  await phone.write(buildTunnel, { bagsPerRow: 100 });
  await renderApp(phone, { route: 'Seasons' });
  expect(await screen.findByText('2,400 bags more than the farm has')).toBeOnTheScreen();
});

test('with 1,250 of 2,500 bags used, the next batch offers 1,250', async () => {
  await phone.write(buildBatch, { seasonPlanId: planId, plannedBags: 1250 });
  await renderApp(phone, { route: 'SeasonPlan', params: { planId } });
  await pressButton('Create batch');
  expect(await screen.findByLabelText('Planned bags')).toHaveDisplayValue('1250');
});

test('a created batch keeps the link to its plan', async () => {
  await renderApp(phone, { route: 'SeasonPlan', params: { planId } });
  await pressButton('Create batch');
  await pressButton('Save');
  await screen.findByText('Bell pepper, Yala 2027');
  expect(await phone.read(findSeasonPlan, planId)).toMatchObject({ batchedBags: 2500 });
});

test('the tile names the next season', async () => {
  await renderApp(phone, { route: 'Tabs', params: { screen: 'More' } });
  expect(await screen.findByText('Yala 2027')).toBeOnTheScreen();
});
