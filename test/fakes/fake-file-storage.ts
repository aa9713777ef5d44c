import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';

import type { FileStorage } from '../../src/services/files/file-storage.ts';

export const FAKE_FILE_SCHEME = 'fake-file';

interface ByteStore {
  get: (path: string) => Promise<Uint8Array | undefined>;
  update: (path: string, updater: (bytes?: Uint8Array) => Uint8Array) => Promise<void>;
  delMany: (paths: string[]) => Promise<void>;
  keys: () => Promise<string[]>;
}

export function createMemoryByteStore(): ByteStore {
  const files = new Map<string, Uint8Array>();
  return {
    get: async (path) => files.get(path),
    update: async (path, updater) => void files.set(path, updater(files.get(path))),
    delMany: async (paths) => paths.forEach((path) => files.delete(path)),
    keys: async () => [...files.keys()],
  };
}

/** Files in a key-value store: memory in tests, IndexedDB in the browser preview. */
export function createFakeFileStorage(store: ByteStore): FileStorage {
  const listPathsUnder = async (directory: string): Promise<string[]> =>
    (await store.keys()).filter((path) => path.startsWith(`${directory}/`));

  async function readExistingFile(path: string): Promise<Uint8Array> {
    const bytes = await store.get(path);
    if (!bytes) throw new Error(`The file "${path}" does not exist`);
    return bytes;
  }

  return {
    readText: async (path) => {
      const bytes = await store.get(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    readBytes: (path) => store.get(path),
    getSize: async (path) => (await store.get(path))?.length,
    getMd5: async (path) => {
      const bytes = await store.get(path);
      return bytes && computeMd5(bytes);
    },
    readRange: async (path, offset, length) =>
      (await readExistingFile(path)).slice(offset, offset + length),
    write: (path, content) => store.update(path, () => appendContent(undefined, content)),
    append: (path, content) => store.update(path, (bytes) => appendContent(bytes, content)),
    move: async (fromPath, toPath) => {
      const bytes = await readExistingFile(fromPath);
      await store.update(toPath, () => bytes);
      await store.delMany([fromPath]);
    },
    remove: async (path) => store.delMany([path, ...(await listPathsUnder(path))]),
    listNames: async (directory) => {
      const paths = await listPathsUnder(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]))];
    },
    getFreeBytes: async () => Infinity,
    getUri: (path) => `${FAKE_FILE_SCHEME}://${path}`,
  };
}

export function computeMd5(bytes: Uint8Array): string {
  return bytesToHex(md5(bytes));
}

function appendContent(
  head: Uint8Array = new Uint8Array(),
  content: string | Uint8Array,
): Uint8Array {
  const tail = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}
