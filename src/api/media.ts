import type { Photo } from '@/db/schema';

import type { ApiClient } from './client';

/** A photo cannot be split into pages, and takes longer than 20 s on a 2G connection. */
const TRANSFER_TIMEOUT_MS = 120_000;

export type PhotoSize = 'full' | 'thumbnail';

/** Returns the photo's `remotePath`. */
export async function uploadPhoto(client: ApiClient, photo: Photo, file: Blob): Promise<string> {
  const data = new FormData();
  data.append('id', photo.id);
  data.append('ownerType', photo.ownerType);
  data.append('ownerId', photo.ownerId);
  data.append('file', file);
  const { remotePath } = await client.request<{ remotePath: string }>({
    method: 'POST',
    url: '/media',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return remotePath;
}

export async function downloadPhoto(
  client: ApiClient,
  photoId: string,
  size: PhotoSize,
): Promise<Uint8Array> {
  const body = await client.request<ArrayBuffer>({
    url: `/media/${photoId}`,
    params: size === 'thumbnail' ? { size } : undefined,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(body);
}
