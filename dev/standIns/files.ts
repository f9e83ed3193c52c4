import type { FileService } from '@/services/files';

function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function listFileNames(directory: string): Promise<string[]> {
  const paths = (await (await openCache()).keys()).map((request) => new URL(request.url).pathname);
  const prefix = `/${directory}/`;
  return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
}

async function deleteFile(path: string): Promise<void> {
  await (await openCache()).delete(`/${path}`);
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const files: FileService = {
  listFileNames,
  deleteFile,
  async findUri(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async writeFile(path, bytes) {
    await (await openCache()).put(`/${path}`, new Response(bytes.slice()));
  },
  async deleteDirectory(directory) {
    for (const fileName of await listFileNames(directory))
      await deleteFile(`${directory}/${fileName}`);
  },
  createJpegFormPart: async (uri) => (await fetch(uri)).blob(),
};
