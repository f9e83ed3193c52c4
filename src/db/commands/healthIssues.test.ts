import { buildPlantedTunnel } from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { completeBatch, endCrop } from './batches';
import {
  createIssueReport,
  deleteIssueReport,
  setIssuesResolved,
  updateIssueReport,
} from './healthIssues';
import { changePlants } from './plants';
import {
  countOpenIssues,
  listAffectedPlants,
  listIssueReports,
  listPlantIssues,
} from '../queries/healthIssues';
import { listPhotos } from '../queries/photos';

const THRIPS = { type: 'pest', severity: 2, name: 'Thrips', date: '2027-01-09' };
const PHOTO_CHANGES = { addedIds: ['0194a7c2-3d94-7e58-a0c7-52e8d41f9b36'], removedIds: [] };

let phone;
let farm;

const reportIssue = (fields, health) =>
  phone.write(createIssueReport, farm.plantIds, { ...THRIPS, ...fields }, health);
const listReports = (filter) => phone.read(listIssueReports, filter, 50);

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  farm = await phone.write(buildPlantedTunnel, { bagsPerRow: 2 });
});

test('an issue on several plants is listed once', async () => {
  await reportIssue();
  expect(await listReports('open')).toMatchObject([
    { name: 'Thrips', plantCount: 2, tunnelCodes: 'T1' },
  ]);
});

test('open reports are listed most severe first', async () => {
  for (const severity of [2, 3, 1]) await reportIssue({ severity });
  expect((await listReports('open')).map((report) => report.severity)).toEqual([3, 2, 1]);
});

test('a plant with two issues counts once', async () => {
  await reportIssue();
  await reportIssue({ name: 'Mites' });
  expect(await phone.read(countOpenIssues)).toEqual({ reportCount: 2, plantCount: 2 });
});

test('a report can set the health of its plants', async () => {
  const reportId = await reportIssue({}, 'diseased');
  expect(await phone.read(listAffectedPlants, reportId, 50)).toMatchObject([
    { health: 'diseased' },
    { health: 'diseased' },
  ]);
});

test('the plants of a report share its photos', async () => {
  await reportIssue({ photos: PHOTO_CHANGES });
  expect(await phone.read(listPlantIssues, farm.plantIds[1])).toMatchObject([{ photoCount: 1 }]);
});

test('a report is not closed while one of its plants is unresolved', async () => {
  await phone.write(
    setIssuesResolved,
    { reportId: await reportIssue(), plantId: farm.plantIds[0] },
    true,
  );
  expect(await listReports('closed')).toEqual([]);
});

test('resolving a report keeps the date of a plant resolved earlier', async () => {
  const reportId = await reportIssue();
  await phone.write(setIssuesResolved, { reportId, plantId: farm.plantIds[0] }, true);
  phone.clock.setTime('2027-01-12T07:20');
  await phone.write(setIssuesResolved, { reportId }, true);
  expect(await phone.read(listAffectedPlants, reportId, 50)).toMatchObject([
    { resolvedOn: '2027-01-09' },
    { resolvedOn: '2027-01-12' },
  ]);
});

test('two offline phones that each resolve a plant close the report together', async () => {
  const reportId = await reportIssue();
  const secondPhone = await phone.addPhone();
  await phone.write(setIssuesResolved, { reportId, plantId: farm.plantIds[0] }, true);
  await secondPhone.write(setIssuesResolved, { reportId, plantId: farm.plantIds[1] }, true);
  await synchronizeAll(phone, secondPhone);
  expect(await listReports('closed')).toMatchObject([{ reportId }]);
});

test('an issue leaves the open list when its plants die', async () => {
  await reportIssue();
  await phone.write(changePlants, farm.plantIds, { type: 'setHealth', health: 'dead' });
  expect(await listReports('open')).toEqual([]);
});

test('an edit reaches every plant of the report', async () => {
  await phone.write(updateIssueReport, await reportIssue(), { ...THRIPS, name: 'Mites' });
  const issues = await Promise.all(farm.plantIds.map((id) => phone.read(listPlantIssues, id)));
  expect(issues.flat()).toMatchObject([{ name: 'Mites' }, { name: 'Mites' }]);
});

test('deleting a report deletes its photos', async () => {
  const reportId = await reportIssue({ photos: PHOTO_CHANGES });
  await phone.write(deleteIssueReport, reportId);
  expect(await phone.read(listPhotos, [reportId])).toEqual([]);
});

test('an issue dated in the future is refused', async () => {
  await expect(reportIssue({ date: '2027-01-10' })).rejects.toThrow('futureDate');
});

test('an issue in a completed batch cannot be edited', async () => {
  const reportId = await reportIssue();
  await phone.write(endCrop, farm.batchId);
  await phone.write(completeBatch, farm.batchId);
  await expect(phone.write(updateIssueReport, reportId, THRIPS)).rejects.toThrow('readOnly');
});
