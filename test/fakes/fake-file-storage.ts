import type { FileStorage } from '../../src/services/files/file-storage.ts';

export interface ByteStore {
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

  return {
    readText: async (path) => {
      const bytes = await store.get(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    readBytes: (path) => store.get(path),
    getSize: async (path) => (await store.get(path))?.length,
    write: (path, content) => store.update(path, () => appendContent(undefined, content)),
    append: (path, content) => store.update(path, (bytes) => appendContent(bytes, content)),
    move: async (fromPath, toPath) => {
      const bytes = await store.get(fromPath);
      if (!bytes) throw new Error(`The file "${fromPath}" does not exist`);
      await store.update(toPath, () => bytes);
      await store.delMany([fromPath]);
    },
    remove: async (path) => store.delMany([path, ...(await listPathsUnder(path))]),
    listNames: async (directory) => {
      const paths = await listPathsUnder(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]))];
    },
    getUri: (path) => `fake-file://${path}`,
  };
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
