import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './types';

export const expoFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const destination = new File(Paths.document, path);

    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },

  getUri: (path) => new File(Paths.document, path).uri,

  listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);

    return Promise.resolve(directory.exists ? directory.list().map((file) => file.name) : []);
  },

  deleteFile(path) {
    new File(Paths.document, path).delete();

    return Promise.resolve();
  },
};
