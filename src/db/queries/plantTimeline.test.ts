import { buildPlantedTunnel } from '@dev/testing/builders';
import { buildSpray } from '@dev/testing/inputBuilders';
import { createTestPhone } from '@dev/testing/testPhone';

import { listLatestTimelineEntries, listTimelineEntries } from './plantTimeline';
import { saveMeasurement } from '../commands/measurements';
import { addPlantPhoto, changePlants } from '../commands/plants';

let phone;
let plantId;
let tunnelTarget;

function writeOn(date, command, ...args) {
  phone.clock.setTime(`${date}T05:00`);
  return phone.write(command, ...args);
}

const listEntries = (filter) => phone.read(listTimelineEntries, plantId, filter, 50);

beforeEach(async () => {
  phone = await createTestPhone('2027-04-01T08:00');
  const farm = await phone.write(buildPlantedTunnel);
  [plantId] = farm.plantIds;
  tunnelTarget = { targetType: 'tunnel', targetId: farm.tunnelId };
});

test('a dead plant lists only the sprays of its lifetime', async () => {
  await writeOn('2027-04-08', buildSpray, tunnelTarget);
  await writeOn('2027-04-10', changePlants, [plantId], { type: 'setHealth', health: 'dead' });
  await writeOn('2027-04-15', buildSpray, tunnelTarget);
  expect(await listEntries('application')).toMatchObject([{ date: '2027-04-08' }]);
});

test('a back-dated measurement sorts by its own date', async () => {
  await writeOn('2027-04-08', changePlants, [plantId], { type: 'advanceStage' });
  await writeOn('2027-04-09', saveMeasurement, { plantId, date: '2027-04-05', heightMm: 120 });
  expect((await listEntries('all')).map((entry) => entry.date)).toEqual([
    '2027-04-08',
    '2027-04-05',
    '2027-04-01',
  ]);
});

test('the photos of one day are one entry', async () => {
  await writeOn('2027-04-08', addPlantPhoto, plantId, 'photo-1');
  await writeOn('2027-04-08', addPlantPhoto, plantId, 'photo-2');
  expect(await listEntries('photos')).toMatchObject([{ photoIds: ['photo-2', 'photo-1'] }]);
});

test('the summary keeps the newest entry of each kind', async () => {
  await writeOn('2027-04-08', buildSpray, tunnelTarget);
  await writeOn('2027-04-09', buildSpray, tunnelTarget);
  expect(await phone.read(listLatestTimelineEntries, plantId)).toMatchObject([
    { kind: 'application', date: '2027-04-09' },
    { kind: 'stage', date: '2027-04-01' },
  ]);
});
