import { getEvidenceRange } from '@/domain/audits';
import { buildBatch, buildPlantedTunnel } from '@dev/testing/builders';
import { buildPicking } from '@dev/testing/harvestBuilders';
import { buildSpray, buildStock } from '@dev/testing/inputBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { countEvidence } from './auditEvidence';
import { saveTank } from '../commands/applications';
import { recountLot } from '../commands/stock';

let phone, batchId, plantIds, target;

beforeEach(async () => {
  phone = await createTestPhone();
  const planted = await phone.write(buildPlantedTunnel);
  ({ batchId, plantIds } = planted);
  target = { targetType: 'tunnel', targetId: planted.tunnelId };
});

const countRecords = (questionKey, auditDate = '2027-01-09') =>
  phone.read(countEvidence, questionKey, getEvidenceRange(auditDate));

test('a lot counts as expired from the day after its expiry', async () => {
  await phone.write(buildStock, { expiry: '2027-01-08' });
  await phone.write(buildStock, { expiry: '2027-01-09' });
  expect(await countRecords('expiredStock')).toBe(1);
});

test('an empty lot does not count as expired stock', async () => {
  const { lotId } = await phone.write(buildStock, { expiry: '2027-01-08' });
  await phone.write(recountLot, { lotId, countedBaseUnits: 0 });
  expect(await countRecords('expiredStock')).toBe(0);
});

test('only sprays without an operator are counted', async () => {
  await phone.write(buildSpray, target);
  await phone.write(buildSpray, { ...target, operator: 'Nimal' });
  expect(await countRecords('trainedOperators')).toBe(1);
});

test.each([
  ['2027-01-08', 0],
  ['2028-01-08', 1],
  ['2028-01-09', 0],
])('an audit on %s counts a spray of 9 January 2027 %i times', async (auditDate, expectedCount) => {
  await phone.write(buildSpray, target);
  expect(await countRecords('trainedOperators', auditDate)).toBe(expectedCount);
});

test('an overridden harvest inside a waiting period is counted', async () => {
  await phone.write(buildSpray, { ...target, phiDays: 7 });
  await phone.write(buildPicking, { batchId, overrideReason: 'For seed' });
  expect(await countRecords('harvestIntervals')).toBe(1);
});

test('a picking of two grades without a buyer counts once', async () => {
  await phone.write(buildPicking, { batchId, lines: [{}, { grade: 'gradeB' }] });
  expect(await countRecords('deliveryTracing')).toBe(1);
});

test('only batches without a seed lot are counted', async () => {
  await phone.write(buildBatch, { seedLot: 'SL-77' });
  expect(await countRecords('seedLots')).toBe(1);
});

test('a fertilizer needs no registration number', async () => {
  await phone.write(buildStock, { type: 'fertilizer' });
  await phone.write(buildStock, { type: 'pesticide' });
  expect(await countRecords('registeredProducts')).toBe(1);
});

test('a spray is not a fertilizer record', async () => {
  const stock = await phone.write(buildStock, { type: 'fertilizer' });
  await phone.write(saveTank, {
    ...target,
    method: 'drench',
    lines: [{ ...stock, actualDoseBaseUnits: 1000 }],
  });
  await phone.write(buildSpray, target);
  expect(await countRecords('fertilizerRecords')).toBe(1);
});

test('an issue reported on several plants counts once', async () => {
  await phone.write((transaction) => {
    const issue = {
      reportId: transaction.createId(),
      type: 'pest',
      severity: 1,
      date: transaction.today,
    };
    return transaction.createMany(
      'healthIssue',
      plantIds.map((plantId) => ({ ...issue, plantId })),
    );
  });
  expect(await countRecords('weeklyScouting')).toBe(1);
});

test('irrigation logs are counted', async () => {
  await phone.write((transaction) =>
    transaction.create('irrigationLog', {
      tunnelId: target.targetId,
      date: transaction.today,
      volumeMl: 1000,
    }),
  );
  expect(await countRecords('irrigationRecords')).toBe(1);
});
