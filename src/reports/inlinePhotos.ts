import { fromByteArray } from 'base64-js';

import type { ImageService } from '@/services/files';
import type { PhotoStore } from '@/sync/photoStore';

import type { ExportContext } from './context';

export interface PhotoSource {
  photoStore: Pick<PhotoStore, 'resolveUri'>;
  images: ImageService;
}

/** About 280 dpi at the printed size. */
const REPORT_PHOTO_LONG_EDGE_PX = 640;

async function findDataUri(
  { photoStore, images }: PhotoSource,
  photoId: string,
): Promise<string | null> {
  try {
    const uri = await photoStore.resolveUri(photoId, 'full');
    if (!uri) return null;
    const bytes = await images.resizeToJpeg(uri, REPORT_PHOTO_LONG_EDGE_PX);
    return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
  } catch {
    // A failed download or an unreadable file must not fail the report, which marks the gap.
    return null;
  }
}

/** Maps each id to a data URI, or to null. One photo is decoded at a time, to bound memory. */
export async function loadInlinePhotos(
  source: PhotoSource,
  photoIds: readonly string[],
  reportProgress: ExportContext['reportProgress'],
): Promise<Map<string, string | null>> {
  const dataUris = new Map<string, string | null>();
  for (const photoId of photoIds) {
    dataUris.set(photoId, await findDataUri(source, photoId));
    await reportProgress(dataUris.size / photoIds.length);
  }
  return dataUris;
}
