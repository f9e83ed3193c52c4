import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { photos, photoUploads, type Photo } from '../schema';
import { isInList, isNotDeleted } from '../sql';
import type { Db } from '../types';

/** Returns the photos of the records `ownerIds`, newest first. */
export function listPhotos(db: Db, ownerIds: readonly string[]): Promise<Photo[]> {
  return db
    .select()
    .from(photos)
    .where(and(isInList(photos.ownerId, ownerIds), isNotDeleted(photos)))
    .orderBy(desc(photos.takenAt), desc(photos.id));
}

export async function findNextUpload(db: Db): Promise<Photo | null> {
  const [next] = await db
    .select({ photo: photos })
    .from(photoUploads)
    .innerJoin(photos, eq(photos.id, photoUploads.photoId))
    .where(isNull(photoUploads.errorCode))
    .orderBy(sql`${photoUploads}.rowid`)
    .limit(1);
  return next?.photo ?? null;
}
