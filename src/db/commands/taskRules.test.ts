import { buildActiveBatch, buildBatch, buildTunnel } from '@dev/testing/builders';
import { listOpenDueDates, listOpenTasks } from '@dev/testing/taskQueries';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { endCrop } from './batches';
import { createUnplacedPlants, plantBags } from './planting';
import { changePlants } from './plants';
import { catchUpTasks } from './taskCatchUp';
import { applyCarePlan, deleteTaskRule, saveCarePlanStep, saveTaskRule } from './taskRules';
import { listTaskRules, listUnappliedSteps } from '../queries/taskRules';
import { runWithUndoLog, undoCommand } from '../undo';

const ADVANCE = { type: 'advanceStage' };

let phone;
let tunnel;
let batch;

beforeEach(async () => {
  phone = await createTestPhone('2027-04-05T07:20');
  tunnel = await phone.write(buildTunnel);
  batch = await phone.write(buildActiveBatch, {
    sowDate: '2027-03-01',
    bagIds: tunnel.bagIds.slice(0, 2),
  });
});

function addRule(fields, targetType = 'tunnel', targetId = tunnel.tunnelId) {
  return phone.write(saveTaskRule, {
    type: 'pruning',
    target: { targetType, targetId },
    ...fields,
  });
}

function advanceFirstPlant(device = phone) {
  return device.write(changePlants, [batch.plantIds[0]], ADVANCE);
}

async function catchUpOn(date) {
  phone.clock.setTime(`${date}T07:20`);
  await phone.write(catchUpTasks);
}

test.each([
  {},
  { triggerStage: 'flowering', triggerDaysAfterPlanting: 3 },
  { triggerStage: 'completed' },
])('a rule with the trigger %j is refused', async (trigger) => {
  await expect(addRule(trigger)).rejects.toThrow('tasks.errors.invalidTrigger');
});

describe('a stage rule', () => {
  test('creates a task for each plant on the day that it reaches the stage', async () => {
    await addRule({ triggerStage: 'vegetative' });
    phone.clock.setTime('2027-04-12T07:20');
    await phone.write(changePlants, batch.plantIds, ADVANCE);
    expect(await phone.read(listOpenDueDates)).toEqual(['2027-04-12', '2027-04-12']);
  });

  test('ignores plants outside its target', async () => {
    await addRule({ triggerStage: 'vegetative' }, 'plant', batch.plantIds[1]);
    await phone.write(changePlants, batch.plantIds, ADVANCE);
    expect(await phone.read(listOpenTasks)).toMatchObject([{ targetId: batch.plantIds[1] }]);
  });

  test('fires for new plants at its stage, and not for those already there', async () => {
    await addRule({ triggerStage: 'seedling' });
    const { plantIds } = await phone.write(buildActiveBatch, { bagIds: [tunnel.bagIds[2]] });
    expect(await phone.read(listOpenTasks)).toMatchObject([{ targetId: plantIds[0] }]);
  });

  test('creates no second task when the plant goes back and forward again', async () => {
    await addRule({ triggerStage: 'vegetative' });
    await advanceFirstPlant();
    phone.clock.setTime('2027-04-06T07:20');
    await phone.write(changePlants, [batch.plantIds[0]], { type: 'revertStage' });
    await advanceFirstPlant();
    expect(await phone.read(listOpenDueDates)).toEqual(['2027-04-05']);
  });

  test('fires again after the advance was undone', async () => {
    await addRule({ triggerStage: 'vegetative' });
    const { undoLog } = await phone.write(runWithUndoLog, (transaction) =>
      changePlants(transaction, [batch.plantIds[0]], ADVANCE),
    );
    await phone.write(undoCommand, undoLog);
    phone.clock.setTime('2027-04-06T07:20');
    await advanceFirstPlant();
    expect(await phone.read(listOpenDueDates)).toEqual(['2027-04-06']);
  });

  test('creates one task per rule when two phones advance the same plant', async () => {
    await addRule({ triggerStage: 'vegetative', type: 'watering' });
    await addRule({ triggerStage: 'vegetative', type: 'pestControl' });
    const secondPhone = await phone.addPhone();
    await advanceFirstPlant();
    phone.clock.setTime('2027-04-06T07:20');
    await advanceFirstPlant(secondPhone);
    await synchronizeAll(phone, secondPhone);
    const types = (await secondPhone.read(listOpenTasks)).map((task) => task.type);
    expect(types.sort()).toEqual(['pestControl', 'watering']);
  });

  test('does not fire when the crop is ended', async () => {
    await addRule({ triggerStage: 'vegetative' });
    await phone.write(endCrop, batch.batchId);
    expect(await phone.read(listOpenTasks)).toEqual([]);
  });

  test('does not fire once it is deleted', async () => {
    await phone.write(deleteTaskRule, await addRule({ triggerStage: 'vegetative' }));
    await advanceFirstPlant();
    expect(await phone.read(listOpenTasks)).toEqual([]);
  });
});

describe('a days-after-planting rule', () => {
  test('catches up a missed day, counted from the transplant', async () => {
    await addRule({ triggerDaysAfterPlanting: 21 }, 'batch', batch.batchId);
    await catchUpOn('2027-04-28');
    expect(await phone.read(listOpenDueDates)).toEqual(['2027-04-26']);
  });

  test('creates nothing before its day', async () => {
    await addRule({ triggerDaysAfterPlanting: 21 });
    await catchUpOn('2027-04-25');
    expect(await phone.read(listOpenTasks)).toEqual([]);
  });

  test('creates one task for each batch in its tunnel', async () => {
    await addRule({ triggerDaysAfterPlanting: 2 });
    phone.clock.setTime('2027-04-06T07:20');
    const laterBatch = await phone.write(buildActiveBatch, { bagIds: tunnel.bagIds.slice(2) });
    await catchUpOn('2027-04-10');
    expect(await phone.read(listOpenTasks)).toMatchObject([
      { targetId: batch.batchId, dueDate: '2027-04-07' },
      { targetId: laterBatch.batchId, dueDate: '2027-04-08' },
    ]);
  });

  test('creates one task for its plant', async () => {
    await addRule({ triggerDaysAfterPlanting: 0 }, 'plant', batch.plantIds[0]);
    await catchUpOn('2027-04-05');
    expect(await phone.read(listOpenTasks)).toMatchObject([{ targetId: batch.plantIds[0] }]);
  });

  test('does not fire again for bags that join the batch later', async () => {
    await addRule({ triggerDaysAfterPlanting: 2 });
    await catchUpOn('2027-04-10');
    await phone.write(plantBags, {
      batchId: batch.batchId,
      bagIds: tunnel.bagIds,
      method: 'transplant',
      plantedOn: '2027-04-10',
    });
    await catchUpOn('2027-04-20');
    expect(await phone.read(listOpenDueDates)).toEqual(['2027-04-07']);
  });

  test('does not fire for a day before it was created', async () => {
    phone.clock.setTime('2027-04-28T07:20');
    await addRule({ triggerDaysAfterPlanting: 21 });
    await catchUpOn('2027-04-29');
    expect(await phone.read(listOpenTasks)).toEqual([]);
  });

  test('does not count from a planned date or from plants without a bag', async () => {
    const { batchId } = await phone.write(buildBatch, { transplantDate: '2027-04-06' });
    await phone.write(createUnplacedPlants, {
      batchId,
      plantCount: 1,
      method: 'transplant',
      plantedOn: '2027-04-05',
    });
    await addRule({ triggerDaysAfterPlanting: 1 }, 'batch', batchId);
    await catchUpOn('2027-04-20');
    expect(await phone.read(listOpenTasks)).toEqual([]);
  });
});

describe('a care plan', () => {
  beforeEach(() =>
    phone.write(saveCarePlanStep, {
      cropId: batch.cropId,
      type: 'fertilizing',
      triggerDaysAfterPlanting: 14,
      repeat: 'weekly',
    }),
  );

  test('creates its tasks for the batch that it is applied to', async () => {
    await phone.write(applyCarePlan, batch.batchId);
    await catchUpOn('2027-04-19');
    expect(await phone.read(listOpenTasks)).toMatchObject([
      { type: 'fertilizing', repeat: 'weekly', targetId: batch.batchId, dueDate: '2027-04-19' },
    ]);
  });

  test('yields one rule per step when two phones apply it', async () => {
    const secondPhone = await phone.addPhone();
    await phone.write(applyCarePlan, batch.batchId);
    await secondPhone.write(applyCarePlan, batch.batchId);
    await synchronizeAll(phone, secondPhone);
    expect(await phone.read(listTaskRules, null, 50)).toHaveLength(1);
  });

  test('is not offered again for a rule that was deleted from the batch', async () => {
    await phone.write(applyCarePlan, batch.batchId);
    const [rule] = await phone.read(listTaskRules, batch.batchId, 50);
    await phone.write(deleteTaskRule, rule.id);
    expect(await phone.read(listUnappliedSteps, batch.batchId)).toEqual([]);
  });
});
