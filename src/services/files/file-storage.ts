/** The app's private files. Paths are relative and `/`-separated; writes create directories. */
export interface FileStorage {
  /** Resolves to undefined if the file is missing, as do `readBytes`, `getSize` and `getMd5`. */
  readText: (path: string) => Promise<string | undefined>;
  readBytes: (path: string) => Promise<Uint8Array | undefined>;
  getSize: (path: string) => Promise<number | undefined>;
  getMd5: (path: string) => Promise<string | undefined>;
  /** Reads up to `length` bytes. Rejects if the file is missing. */
  readRange: (path: string, offset: number, length: number) => Promise<Uint8Array>;
  /** Replaces the file. An interrupted write never leaves partial content under `path`. */
  write: (path: string, content: string | Uint8Array) => Promise<void>;
  append: (path: string, content: string | Uint8Array) => Promise<void>;
  /** Moves a file, replacing `toPath`. */
  move: (fromPath: string, toPath: string) => Promise<void>;
  /** Removes a file or a whole directory, if it exists. */
  remove: (path: string) => Promise<void>;
  /** Returns the names of a directory's entries; none if it is missing. */
  listNames: (directory: string) => Promise<string[]>;
  getFreeBytes: () => Promise<number>;
  getUri: (path: string) => string;
}
