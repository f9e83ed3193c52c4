import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { uploadPhoto } from '@/api/media';
import { completeUpload, postponeUpload, rejectUpload } from '@/db/commands/photos';
import type { FarmDatabase } from '@/db/database';
import { findNextUpload } from '@/db/queries/photos';
import type { FileService } from '@/services/files';

import type { PhotoStore } from './photoStore';

interface PhotoQueueOptions {
  database: FarmDatabase;
  client: ApiClient;
  photoStore: PhotoStore;
  files: FileService;
}

/** Uploads one queued photo. Returns false when none waits. A failed upload stays queued. */
export async function uploadNextPhoto({
  database,
  client,
  photoStore,
  files,
}: PhotoQueueOptions): Promise<boolean> {
  const photo = await database.read(findNextUpload);
  if (!photo) return false;
  const uri = await files.findUri(photoStore.getPath(photo.id, 'full'));
  try {
    const remotePath =
      uri && (await uploadPhoto(client, photo, await files.createJpegFormPart(uri)));
    await database.write((transaction) => completeUpload(transaction, photo.id, remotePath));
  } catch (error) {
    if (!(error instanceof ApiError && error.isRejection)) {
      await database.write((transaction) => postponeUpload(transaction, photo.id));
      throw error;
    }
    await database.write((transaction) => rejectUpload(transaction, photo.id, error));
  }
  return true;
}
