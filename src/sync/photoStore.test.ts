import { savePhotoChanges } from '@/db/commands/photos';
import { getUnsyncedCounts } from '@/db/queries/syncState';
import { createProblem } from '@dev/memoryServer';
import { encodeDataUri } from '@dev/node/services';
import { createTestPhone } from '@dev/testing/testPhone';

const IMAGE_URI = encodeDataUri(Uint8Array.of(1, 2, 3));

let phone;
let photoId;

function failUploads(status) {
  phone.interceptRequests(async ({ url }, forward) =>
    url === '/media' ? createProblem(status, 'failure') : forward(),
  );
}

beforeEach(async () => {
  phone = await createTestPhone();
  photoId = await phone.photoStore.importImage(IMAGE_URI);
  await phone.write(
    savePhotoChanges,
    { ownerType: 'farm', ownerId: phone.account.farmId },
    { addedIds: [photoId], removedIds: [] },
  );
});

test('a second phone keeps a photo that it has viewed', async () => {
  const secondPhone = await phone.addPhone();
  await secondPhone.photoStore.resolveUri(photoId, 'full');
  secondPhone.interceptRequests(async () => createProblem(503, 'unavailable'));
  expect(await secondPhone.photoStore.resolveUri(photoId, 'full')).toBe(IMAGE_URI);
});

test('a failed upload stays queued', async () => {
  failUploads(503);
  await expect(phone.synchronize()).rejects.toMatchObject({ status: 503 });
  expect(await phone.read(getUnsyncedCounts)).toMatchObject({ photoCount: 1, errorCount: 0 });
});

test('a photo that keeps failing does not hold up the next one', async () => {
  const addedIds = [await phone.photoStore.importImage(IMAGE_URI)];
  await phone.write(
    savePhotoChanges,
    { ownerType: 'farm', ownerId: phone.account.farmId },
    { addedIds, removedIds: [] },
  );
  phone.interceptRequests(async ({ url, data }, forward) =>
    url === '/media' && data.get('id') === photoId ? createProblem(500, 'internal') : forward(),
  );
  await expect(phone.synchronize()).rejects.toMatchObject({ status: 500 });
  await expect(phone.synchronize()).rejects.toMatchObject({ status: 500 });
  expect(await phone.read(getUnsyncedCounts)).toMatchObject({ photoCount: 1 });
});

test('a refused upload is in error', async () => {
  failUploads(415);
  await phone.synchronize();
  expect(await phone.read(getUnsyncedCounts)).toMatchObject({ photoCount: 1, errorCount: 1 });
});

test('only files without a photo record are deleted as unused', async () => {
  const discardedId = await phone.photoStore.importImage(IMAGE_URI);
  await phone.photoStore.deleteUnusedFiles();
  expect(await phone.photoStore.resolveUri(discardedId, 'full')).toBeNull();
  expect(await phone.photoStore.resolveUri(photoId, 'full')).toBe(IMAGE_URI);
});
