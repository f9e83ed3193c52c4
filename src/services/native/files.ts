import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../files';

export const files: FileService = {
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async writeFile(path, bytes) {
    const partialFile = new File(Paths.document, `${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    partialFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteFile(path) {
    new File(Paths.document, path).delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  // React Native's FormData streams a file from this descriptor, and does not accept a Blob.
  createJpegFormPart: async (uri) =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
