export interface RandomAccessFile {
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Overwrites that range and leaves the rest of the file as it is. */
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files addressed by URI. Directory URIs have no trailing slash, and a name that comes from the user
 * enters a URI through `encodeURIComponent`. Writing, copying and moving require the target's directory to exist.
 */
export interface FileStore {
  /** The backup-excluded directory that holds the database and every stored file. `openSqlite` creates it. */
  libraryUri: string;
  /** The app's cache directory, which the system may purge at any time. */
  cacheUri: string;
  getFreeBytes(): Promise<number>;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the decoded names of the direct children, or none when the directory does not exist. */
  listDirectory(uri: string): Promise<string[]>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(uri: string): Promise<void>;
  /** Streams outside JavaScript memory and replaces an existing target. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Replaces an existing target. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing entry is not an error. */
  removeEntry(uri: string): Promise<void>;
  /** Streams outside JavaScript memory and returns lowercase hex. */
  computeSha256(uri: string): Promise<string>;
  /** Reads the whole file, or at most its first `maxByteCount` bytes. */
  readBytes(uri: string, maxByteCount?: number): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** The file must exist. */
  openFile(uri: string): Promise<RandomAccessFile>;
}
