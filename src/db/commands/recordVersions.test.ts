import { buildActiveBatch, buildPlantedTunnel, buildTunnel } from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { changePlants } from './plants';
import { keepCurrentVersion, keepCurrentVersions, restoreVersion } from './recordVersions';
import { deleteTunnel, updateTunnel } from './tunnels';
import { findRecord } from '../queries/records';
import { countConflicts, getConflictGroup, getReviewHistory } from '../queries/recordVersions';

let phone;
let otherPhone;
let planted;
let emptyTunnel;

/** Returns the id of the newest losing version of `type`. */
async function createConflict(type, losingCommand, winningCommand) {
  phone.clock.setTime('2027-01-09T08:00');
  await otherPhone.write(losingCommand);
  phone.clock.setTime('2027-01-09T09:00');
  await phone.write(winningCommand);
  await synchronizeAll(otherPhone, phone);
  return (await phone.read(getConflictGroup, type, 1)).versions[0].id;
}

const editTunnel = (fields) => (transaction) =>
  updateTunnel(transaction, emptyTunnel.tunnelId, { name: 'T2', ...fields });
const removeTunnel = (transaction) => deleteTunnel(transaction, emptyTunnel.tunnelId);
const createNameConflict = () =>
  createConflict('tunnel', editTunnel({ name: 'Older' }), editTunnel({ name: 'Newer' }));
const getFirstBag = () => phone.read(findRecord, 'bag', emptyTunnel.bagIds[0]);

beforeEach(async () => {
  phone = await createTestPhone();
  planted = await phone.write(buildPlantedTunnel);
  emptyTunnel = await phone.write(buildTunnel, { name: 'T2' });
  otherPhone = await phone.addPhone();
});

test('keeping a version settles the conflict on every phone', async () => {
  await phone.write(keepCurrentVersion, await createNameConflict());
  await synchronizeAll(phone, otherPhone);
  expect(await otherPhone.read(countConflicts)).toBe(0);
});

test('a restored version reaches the other phone without a new conflict', async () => {
  await phone.write(restoreVersion, await createNameConflict());
  await synchronizeAll(phone, otherPhone);
  expect((await otherPhone.read(findRecord, 'tunnel', emptyTunnel.tunnelId)).name).toBe('Older');
  expect(await otherPhone.read(countConflicts)).toBe(0);
});

test('the version that a restore replaces joins the history', async () => {
  await phone.write(restoreVersion, await createNameConflict());
  await synchronizeAll(phone, otherPhone);
  const { versions } = await otherPhone.read(getReviewHistory, 10);
  expect(versions.map(({ version }) => version.data.name).sort()).toEqual(['Newer', 'Older']);
});

test('keeping all settles only one record type', async () => {
  await createNameConflict();
  await createConflict(
    'plant',
    (transaction) => changePlants(transaction, planted.plantIds, { type: 'advanceStage' }),
    (transaction) => changePlants(transaction, planted.plantIds, { type: 'complete' }),
  );
  expect(await phone.write(keepCurrentVersions, 'plant')).toBe(4);
  expect(await phone.read(countConflicts)).toBe(1);
});

test("restoring a tunnel's code recodes its bags", async () => {
  const versionId = await createConflict(
    'tunnel',
    editTunnel({ code: 'A' }),
    editTunnel({ code: 'B' }),
  );
  await phone.write(restoreVersion, versionId);
  expect((await getFirstBag()).code).toBe('A-R1-B01');
});

test('restoring a deleted tunnel restores its bags', async () => {
  const versionId = await createConflict('tunnel', editTunnel({ name: 'Older' }), removeTunnel);
  await phone.write(restoreVersion, versionId);
  expect((await getFirstBag()).deleted).toBe(false);
});

test('a deletion is not restored while the tunnel holds living plants', async () => {
  const versionId = await createConflict(
    'tunnel',
    (transaction) => transaction.delete('tunnel', [emptyTunnel.tunnelId]),
    editTunnel({ name: 'Newer' }),
  );
  await phone.write(buildActiveBatch, { bagIds: emptyTunnel.bagIds });
  await expect(phone.write(restoreVersion, versionId)).rejects.toThrow('farm.errors.holdsPlants');
});
