import type { ApiClient } from '@/api/client';
import { downloadPhoto, type PhotoSize } from '@/api/media';
import type { FarmDatabase } from '@/db/database';
import { findRecord, listRecordsByIds } from '@/db/queries/records';
import { PHOTO_LONG_EDGE_PX } from '@/domain/photos';
import type { Services } from '@/services';

interface PhotoStoreOptions {
  services: Pick<Services, 'files' | 'images' | 'ids'>;
  database: FarmDatabase;
  client: ApiClient;
  accountId: string;
}

export function getPhotoDirectory(accountId: string): string {
  return `photos/${accountId}`;
}

/** The photo files of one account: those taken on this phone and those it has viewed. */
export class PhotoStore {
  constructor(private readonly options: PhotoStoreOptions) {}

  getPath(photoId: string, size: PhotoSize): string {
    return `${getPhotoDirectory(this.options.accountId)}/${photoId}.${size}.jpg`;
  }

  /** Resizes a camera or gallery image into the store, and returns the id for its photo record. */
  async importImage(sourceUri: string): Promise<string> {
    const { ids, images, files } = this.options.services;
    const photoId = ids.createId();
    await files.writeFile(
      this.getPath(photoId, 'full'),
      await images.resizeToJpeg(sourceUri, PHOTO_LONG_EDGE_PX),
    );
    return photoId;
  }

  /**
   * Returns a local URI, after downloading the file if needed. Without a connection, a stored
   * thumbnail stands in for the full size. Null means that the photo is not uploaded yet.
   */
  async resolveUri(photoId: string, size: PhotoSize): Promise<string | null> {
    const { services, database, client } = this.options;
    const fullUri = await services.files.findUri(this.getPath(photoId, 'full'));
    if (fullUri) return fullUri;
    const thumbnailUri = await services.files.findUri(this.getPath(photoId, 'thumbnail'));
    if (thumbnailUri && size === 'thumbnail') return thumbnailUri;

    const photo = await database.read((db) => findRecord(db, 'photo', photoId));
    if (!photo?.remotePath) return null;
    try {
      await services.files.writeFile(
        this.getPath(photoId, size),
        await downloadPhoto(client, photoId, size),
      );
    } catch (error) {
      if (thumbnailUri) return thumbnailUri;
      throw error;
    }
    return services.files.findUri(this.getPath(photoId, size));
  }

  /** Removes the files of deleted photos and of discarded forms. Call it while no form is open. */
  async deleteUnusedFiles(): Promise<void> {
    const { services, database, accountId } = this.options;
    const directory = getPhotoDirectory(accountId);
    const fileNames = await services.files.listFileNames(directory);
    const getPhotoId = (fileName: string): string => fileName.slice(0, fileName.indexOf('.'));
    const photos = await database.read((db) =>
      listRecordsByIds(db, 'photo', fileNames.map(getPhotoId)),
    );
    const usedIds = new Set(photos.filter((photo) => !photo.deleted).map((photo) => photo.id));
    for (const fileName of fileNames) {
      if (!usedIds.has(getPhotoId(fileName)))
        await services.files.deleteFile(`${directory}/${fileName}`);
    }
  }
}
