import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from './file-storage.ts';

// One name suffices, because a write and its move run without yielding.
const TEMPORARY_PATH = 'write.tmp';

export const deviceFileStorage: FileStorage = {
  readText: async (path) => findFile(path)?.text(),
  readBytes: async (path) => findFile(path)?.bytes(),
  getSize: async (path) => findFile(path)?.size,
  getMd5: async (path) => findFile(path)?.md5 ?? undefined,
  readRange: async (path, offset, length) => {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  write: async (path, content) => {
    getFile(TEMPORARY_PATH).write(content);
    moveFile(TEMPORARY_PATH, path);
  },
  append: async (path, content) => {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    file.write(content, { append: true });
  },
  move: async (fromPath, toPath) => moveFile(fromPath, toPath),
  remove: async (path) => {
    const { exists, isDirectory } = Paths.info(getUri(path));
    if (exists) (isDirectory ? new Directory(getUri(path)) : getFile(path)).delete();
  },
  listNames: async (path) => {
    const directory = new Directory(getUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  getUri,
};

function getUri(path: string): string {
  return Paths.join(Paths.document, path);
}

function getFile(path: string): File {
  return new File(getUri(path));
}

function findFile(path: string): File | undefined {
  const file = getFile(path);
  return file.exists ? file : undefined;
}

function moveFile(fromPath: string, toPath: string): void {
  const target = getFile(toPath);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  getFile(fromPath).moveSync(target, { overwrite: true });
}
