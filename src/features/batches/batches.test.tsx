import { screen } from '@testing-library/react-native';

import { endCrop } from '@/db/commands/batches';
import { saveCrop } from '@/db/commands/crops';
import { createUnplacedPlants } from '@/db/commands/planting';
import { changePlants } from '@/db/commands/plants';
import { saveCarePlanStep } from '@/db/commands/taskRules';
import { listBatches } from '@/db/queries/batches';
import { countTaskRules } from '@/db/queries/taskRules';
import { buildActiveBatch, buildBatch, buildTunnel } from '@dev/testing/builders';
import { fillField, pickDate, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('the batch form', () => {
  beforeEach(async () => {
    await phone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
    await renderApp(phone, { route: 'BatchForm' });
  });

  test('names a batch after its crop', async () => {
    await pickOption('Crop', 'Okra');
    await pressButton('Save');
    expect(await screen.findByText('Okra, January 2027')).toBeOnTheScreen();
  });

  test('keeps a typed name', async () => {
    await fillField('Name', 'Trial');
    await pickOption('Crop', 'Okra');
    await pressButton('Save');
    expect(await screen.findByText('Trial')).toBeOnTheScreen();
  });

  test('refuses a transplant before the sowing', async () => {
    await pickOption('Crop', 'Okra');
    await pickDate('Planned transplant', '2027-01-01T12:00');
    await pressButton('Save');
    expect(await screen.findByText('This cannot be before the sowing date.')).toBeOnTheScreen();
  });
});

test('activating a batch without plants explains why not', async () => {
  const { batchId } = await phone.write(buildBatch);
  await renderApp(phone, { route: 'Batch', params: { batchId } });
  await pressButton('Activate');
  expect(await screen.findByText(/Add at least one plant/)).toBeOnTheScreen();
});

test('a batch opens before its crop has arrived', async () => {
  const { batchId } = await phone.write(buildBatch, { cropId: 'missing' });
  await renderApp(phone, { route: 'Batch', params: { batchId } });
  expect(await screen.findByText('Not in bags yet')).toBeOnTheScreen();
});

describe('an active batch', () => {
  let batchId;

  beforeEach(async () => {
    const { bagIds } = await phone.write(buildTunnel);
    const batch = await phone.write(buildActiveBatch, { bagIds, plantedOn: '2026-11-16' });
    await phone.write(changePlants, [batch.plantIds[0]], { type: 'advanceStage' });
    batchId = batch.batchId;
  });

  test('shows its expected harvest date', async () => {
    await renderApp(phone, { route: 'Batch', params: { batchId } });
    expect(await screen.findByText('First harvest about 30 Jan')).toBeOnTheScreen();
  });

  test('shows its plants by stage', async () => {
    await renderApp(phone, { route: 'Batch', params: { batchId } });
    expect(await screen.findAllByText(/^(Seedling 3|Vegetative 1)$/)).toHaveLength(2);
  });

  test('explains why it cannot be completed', async () => {
    await renderApp(phone, { route: 'Batch', params: { batchId } });
    await pressButton('Complete');
    expect(await screen.findByText(/4 plants are still growing/)).toBeOnTheScreen();
  });

  test('ends its crop after a confirmation', async () => {
    await renderApp(phone, { route: 'Batch', params: { batchId } });
    await pressButton('End crop');
    await screen.findByText('End this crop?');
    await pressButton('End crop');
    expect(await screen.findByText('Crop ended')).toBeOnTheScreen();
  });

  test('is completed once its crop has ended', async () => {
    await phone.write(endCrop, batchId);
    await renderApp(phone, { route: 'Batch', params: { batchId } });
    await pressButton('Complete');
    await screen.findByText('Complete this batch?');
    await pressButton('Complete');
    expect(await screen.findByText('This batch is closed')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await renderApp(phone, { route: 'Batch', params: { batchId } });
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText(/Its 4 plants are deleted too/);
    await pressButton('Delete');
    await screen.findByText('Deleted');
    expect(await phone.read(listBatches, 'active', 50)).toEqual([]);
  });

  test('says when no plant matches a search', async () => {
    await renderApp(phone, { route: 'BatchPlants', params: { batchId } });
    await screen.findByText('T1-R1-B01-1');
    await fillField('Search', 'b99');
    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });
});

describe('activating a batch whose crop has a care plan', () => {
  let batchId;

  beforeEach(async () => {
    const batch = await phone.write(buildBatch);
    batchId = batch.batchId;
    const planting = { batchId, method: 'transplant', plantedOn: '2027-01-09', plantCount: 1 };
    await phone.write(createUnplacedPlants, planting);
    await phone.write(saveCarePlanStep, {
      cropId: batch.cropId,
      type: 'pruning',
      triggerStage: 'flowering',
    });
    await renderApp(phone, { route: 'Batch', params: { batchId } });
    await pressButton('Activate');
  });

  test('turns the steps into rules when the offer is accepted', async () => {
    await pressButton('Use care plan');
    await screen.findByText('Care plan added to the batch');
    expect(await phone.read(countTaskRules, batchId)).toBe(1);
  });

  test('creates no rule when the offer is declined', async () => {
    await pressButton('Not now');
    await screen.findByText('Active');
    expect(await phone.read(countTaskRules, batchId)).toBe(0);
  });
});
