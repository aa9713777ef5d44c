/** The app's private files. Paths are relative and `/`-separated; writes create directories. */
export interface FileStorage {
  /** Resolves to undefined if the file is missing, as do `readBytes` and `getSize`. */
  readText: (path: string) => Promise<string | undefined>;
  readBytes: (path: string) => Promise<Uint8Array | undefined>;
  getSize: (path: string) => Promise<number | undefined>;
  /** Replaces the file. An interrupted write never leaves partial content under `path`. */
  write: (path: string, content: string | Uint8Array) => Promise<void>;
  append: (path: string, content: string | Uint8Array) => Promise<void>;
  /** Moves a file, replacing `toPath`. */
  move: (fromPath: string, toPath: string) => Promise<void>;
  /** Removes a file or a whole directory, if it exists. */
  remove: (path: string) => Promise<void>;
  /** Returns the names of a directory's entries; none if it is missing. */
  listNames: (directory: string) => Promise<string[]>;
  getUri: (path: string) => string;
}
