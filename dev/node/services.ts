import { v7 } from 'uuid';

import type { Clock } from '@/services/clock';
import type { FileService } from '@/services/files';
import type { ServerConnection } from '@/services/network';
import type { KeyValueStorage } from '@/services/storage';
import type { StorageServices } from '@/sync/localFarm';

import { createNodeSqlite } from './sqlite';

export function encodeDataUri(bytes: Uint8Array): string {
  return `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`;
}

function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'));
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createMemoryFiles(): FileService {
  const urisByPath = new Map<string, string>();
  const listPaths = (directory: string): string[] =>
    [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    findUri: async (path) => urisByPath.get(path) ?? null,
    writeFile: async (path, bytes) => void urisByPath.set(path, encodeDataUri(bytes)),
    listFileNames: async (directory) =>
      listPaths(directory).map((path) => path.slice(directory.length + 1)),
    deleteFile: async (path) => void urisByPath.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => urisByPath.delete(path)),
    createJpegFormPart: async (uri) => new Blob([decodeDataUri(uri)]),
  };
}

/** A connection to a real server that receives no live updates. */
export function connectToServer(baseUrl: string): ServerConnection {
  return { baseUrl, openLiveSocket: () => () => undefined };
}

/** The storage of one phone, in Node. Images are data URIs and keep their size. */
export function createNodeServices(
  server: ServerConnection,
  clock: Clock = { now: Date.now },
): StorageServices {
  return {
    clock,
    server,
    files: createMemoryFiles(),
    ids: { createId: () => v7() },
    images: { resizeToJpeg: async (uri) => decodeDataUri(uri) },
    secureStorage: createMemoryStorage(),
    sqlite: createNodeSqlite(),
  };
}
